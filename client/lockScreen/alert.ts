import { z } from 'zod';

import { buttonSchema, isRestButton } from './buttons';
import type { LockScreenContent } from './content';

export const alertSchema = z.object({
  title: z.string(),
  body: z.string(),
  /** The end of the rest. Null for a silent prompt, which offers "Log set" outside a rest. */
  timeMs: z.number().nullable(),
  buttons: z.array(buttonSchema),
});

export type SetAlert = z.infer<typeof alertSchema>;

function findLogPayload({ buttons }: Pick<SetAlert, 'buttons'>): string | undefined {
  return buttons.find((button) => !isRestButton(button))?.payload;
}

/** Returns the alert that the system should hold, given the one that it holds now. */
export function buildAlert(
  content: LockScreenContent,
  currentAlert: SetAlert | null,
  now: Date,
): SetAlert | null {
  const body = content.setSummary;
  if (body === null) return null;
  const buttons = content.buttons.filter(({ type }) => type !== 'skipRest');
  if (content.rest)
    return { title: 'Rest is over', body, timeMs: content.rest.deadlineMs, buttons };

  // An alert that is due stays until its set changes. The system may be about to deliver it.
  const isDue = currentAlert?.timeMs != null && currentAlert.timeMs <= now.getTime();
  if (
    isDue &&
    currentAlert.body === body &&
    findLogPayload(currentAlert) === findLogPayload(content)
  ) {
    return currentAlert;
  }
  return buttons.length > 0 ? { title: 'Ready when you are', body, timeMs: null, buttons } : null;
}
