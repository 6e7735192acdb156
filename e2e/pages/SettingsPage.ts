import type { Locator } from '@playwright/test';

import { Region } from './Region';

export class SettingsPage extends Region {
  readonly proposal = this.getSheet('Review changes');

  /** Opens Settings from Today. */
  async open(): Promise<void> {
    await this.getButton('Settings').click();
  }

  getRow(title: string): Locator {
    return this.getButton(new RegExp(`^${title}`));
  }

  async approveProposal(): Promise<void> {
    await this.proposal.getButton('Approve').click();
    await this.proposal.root.waitFor({ state: 'hidden' });
  }

  async signOut(): Promise<void> {
    await this.getRow('Sign out').click();
    await this.getDialog('Sign out?').getButton('Sign out').click();
  }

  /** Starts on the deletion screen. */
  async confirmDeletion(): Promise<void> {
    await this.getButton('Delete my account').click();
    await this.getDialog('Delete your account?').getButton('Delete everything').click();
  }
}
