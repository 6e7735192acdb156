import type { Locator } from '@playwright/test';

import { Region } from './Region';

export class CoachPage extends Region {
  readonly tab = this.root.getByRole('tab', { name: 'Coach' });
  readonly messageField = this.getField('Message your coach');
  readonly sendButton = this.getButton('Send');
  readonly typingIndicator = this.root.getByRole('status', { name: 'Your coach is typing' });
  readonly welcomeHeading = this.getHeading('What’s on your mind?');
  readonly offlineLabels = this.getText(/^Offline · sends/);
  readonly links = this.root.getByRole('group', { name: 'Links' });
  readonly quickReplies = this.root.getByRole('group', { name: 'Quick replies' });
  /** Newest first. */
  readonly coachMessages = this.root.getByLabel(/^Coach: /);

  getUserMessage(body: string): Locator {
    return this.root.getByLabel(`You: ${body}`, { exact: true });
  }

  /** Sends `body` without waiting for a reply. */
  async submitMessage(body: string): Promise<void> {
    await this.messageField.fill(body);
    await this.sendButton.click();
    await this.getUserMessage(body).first().waitFor();
  }

  async sendMessage(body: string): Promise<void> {
    await this.submitMessage(body);
    await this.typingIndicator.waitFor({ state: 'hidden' });
  }
}
