import type { Locator, Page } from '@playwright/test';

import { Region } from './Region';

export class AdjustSheet extends Region<Locator> {
  readonly approveButton = this.getButton('Approve');

  constructor(private readonly page: Page) {
    super(page.getByRole('dialog', { name: 'Adjust' }));
  }

  async open(): Promise<void> {
    await this.page.getByRole('button', { name: 'Adjust', exact: true }).click();
  }

  /** Opens the sheet from Today, and waits for the proposal card of the chip `label`. */
  async selectChoice(label: string): Promise<void> {
    await this.open();
    await this.getButton(label).click();
    await this.approveButton.waitFor();
  }

  async approveProposal(): Promise<void> {
    await this.approveButton.click();
    await this.root.waitFor({ state: 'hidden' });
  }
}
