import type { Page } from '@playwright/test';

import type { Server } from '../support/Server';
import { Region } from './Region';

export class SignInPage extends Region {
  readonly emailField = this.getField('Email');
  readonly codeField = this.getField('Six-digit code');

  constructor(
    page: Page,
    private readonly server: Server,
  ) {
    super(page);
  }

  /** Returns the code that the server sent. */
  async requestCode(email: string): Promise<string> {
    await this.emailField.fill(email);
    await this.getButton('Send code').click();
    await this.codeField.waitFor();
    return this.server.getLatestCode(email);
  }

  async signInWithCode(email: string): Promise<void> {
    await this.codeField.fill(await this.requestCode(email));
  }
}
