import type { Locator } from '@playwright/test';

import { Region } from './Region';

/** The entry screen, and the editor of a logged meal. */
export class MealEntryPage extends Region {
  /** The raised button in the tab bar. */
  readonly cameraButton = this.getButton('Log a meal');
  readonly textField = this.getField('What did you eat?');
  readonly saveButton = this.getButton('Save');
  readonly total = this.root.getByLabel(/^Total: /).first();
  readonly itemSheet = this.getSheet('Edit food');

  getItem(name: RegExp): Locator {
    return this.root
      .getByRole('group', { name: 'Foods in this meal' })
      .getByRole('button')
      .filter({ hasText: name });
  }

  async typeMeal(text: string): Promise<void> {
    await this.cameraButton.click();
    await this.getRadio('Text').click();
    await this.textField.fill(text);
  }
}
