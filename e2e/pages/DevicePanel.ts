import { Region } from './Region';

/** The preview shows the phone frame and the device panel in a window of this size. */
export const PANEL_VIEWPORT = { width: 900, height: 920 };

export class DevicePanel extends Region {
  /** The app inside the phone frame. */
  readonly app = new Region(this.root.frameLocator('iframe').locator('body'));
  readonly lockScreen = new Region(this.root.getByRole('region', { name: 'Lock screen' }));
  readonly sessionCard = new Region(this.lockScreen.root.getByRole('group', { name: 'Session' }));
  readonly restAlert = new Region(this.lockScreen.root.getByRole('alert'));
  readonly restTimer = this.sessionCard.root.getByRole('timer');
  readonly logButton = this.sessionCard.getButton(/^Log( set|: 1\+ to spare)$/);
  readonly spokenCues = this.root.getByRole('log', { name: 'Spoken cues' });

  async startSessionAndLock(): Promise<void> {
    await this.app.getButton('Start session').click();
    await this.app.getButton('Log set').waitFor();
    await this.getButton('Lock').click();
  }

  /** Presses Log set, and waits until the lock screen has moved on. */
  async logSet(): Promise<void> {
    const summary = this.sessionCard.root.getByRole('button').first().locator('span').first();
    const text = await summary.textContent();
    await this.logButton.click();
    await summary.filter({ hasNotText: text ?? '' }).waitFor();
  }
}
