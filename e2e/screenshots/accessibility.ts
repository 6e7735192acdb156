import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const FAILING_IMPACTS = ['serious', 'critical'];

/** Rules about web pages that do not apply to a phone app, each with the reason. */
const DISABLED_RULES = {
  'autocomplete-valid': 'React Native has its own values, such as birthdate-year for bday-year.',
  'scrollable-region-focusable': 'A phone scrolls by touch or screen reader, without key focus.',
};

/** Returns one line for each element with a serious or critical axe violation. */
export async function findAccessibilityFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page for each scan, which only cross-origin frames need.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules(Object.keys(DISABLED_RULES))
    .analyze();

  return violations.flatMap(({ id, nodes }) =>
    nodes
      .filter(({ impact }) => impact && FAILING_IMPACTS.includes(impact))
      .map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}
