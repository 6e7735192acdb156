import type { Locator } from '@playwright/test';

import { Region } from './Region';

export class MealPlanPage extends Region {
  readonly total = this.root.getByRole('group', { name: 'Day total' });

  getMeal(slotLabel: string): Region<Locator> {
    return new Region(this.root.getByRole('group', { name: slotLabel, exact: true }));
  }

  getRecipeName(slotLabel: string): Locator {
    return this.getMeal(slotLabel).getHeading(/./);
  }
}
