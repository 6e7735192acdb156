import type { Locator } from '@playwright/test';

import { Region } from './Region';

export class HistoryPage extends Region {
  /** Opens History from Today. */
  async open(): Promise<void> {
    await this.getButton(/^History/).click();
  }

  /** Opens the most recent session with this name. */
  async openSession(sessionName: string): Promise<void> {
    await this.getButton(new RegExp(sessionName)).first().click();
    await this.getText('Tap a set to correct or delete it.').waitFor();
  }

  getSet(exerciseName: string, setName: string): Locator {
    return this.getButton(new RegExp(`^${exerciseName}, ${setName},`));
  }

  async openSetEditor(exerciseName: string, setName: string): Promise<Region<Locator>> {
    await this.getSet(exerciseName, setName).click();
    return this.getSheet(exerciseName);
  }
}
