import type { Locator, Page } from '@playwright/test';

import { Region } from './Region';

export class SwapSheet extends Region<Locator> {
  readonly approveButton = this.getButton('Approve');

  constructor(page: Page) {
    super(page.getByRole('dialog', { name: 'Swap exercise' }));
  }

  getAlternative(exerciseName: string): Locator {
    return this.getText(exerciseName);
  }

  /** Opens the proposal card for the alternative. */
  async selectAlternative(exerciseName: string): Promise<void> {
    await this.getAlternative(exerciseName).click();
    await this.approveButton.waitFor();
  }

  async approveProposal(): Promise<void> {
    await this.approveButton.click();
    await this.root.waitFor({ state: 'hidden' });
  }
}
