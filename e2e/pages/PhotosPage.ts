import type { Locator } from '@playwright/test';

import { Region } from './Region';

export class PhotosPage extends Region {
  readonly addButton = this.getButton('Add a photo');
  readonly shutterButton = this.getButton('Take photo');
  readonly libraryButton = this.getButton('Choose from library');
  readonly deleteButton = this.getButton('Delete photo');
  readonly deleteDialog = this.getDialog('Delete this photo?');

  /** `date` is as shown, such as "2 Mar 2026". */
  getTile(date: string): Locator {
    return this.getButton(new RegExp(`^Photo from ${date}`));
  }

  /** Steps the self-timer from 10 seconds through 3 to off. */
  async turnTimerOff(): Promise<void> {
    await this.getButton('Self-timer, 10 seconds').click();
    await this.getButton('Self-timer, 3 seconds').click();
  }
}
