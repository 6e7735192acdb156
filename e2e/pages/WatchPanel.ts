import { DevicePanel } from './DevicePanel';
import { Region } from './Region';

/** The device panel with its watch. */
export class WatchPanel extends DevicePanel {
  readonly watch = new Region(this.root.getByRole('region', { name: 'Watch' }));
  readonly inRangeCheckbox = this.getCheckbox('In range of the phone');
  readonly heartRateCheckbox = this.getCheckbox('Heart rate allowed');
  readonly foodButton = this.watch.getButton(/kcal left$/);
  readonly calibrationHint = this.watch.getText(/^As many good reps/);
  readonly watchTimer = this.watch.root.getByRole('timer');

  async press(...buttonNames: string[]): Promise<void> {
    for (const name of buttonNames) await this.watch.getButton(name).click();
  }

  /** Presses Log set, and answers the question of a calibration set. */
  async logSet(): Promise<void> {
    await this.watch.getButton('Log set').waitFor();
    const isCalibration = await this.calibrationHint.isVisible();
    await this.press('Log set');
    if (isCalibration) await this.press('2 to spare');
  }

  async skipWarmups(): Promise<void> {
    const heading = this.watch.getHeading(/^(Warm-up|Set) \d/);
    while ((await heading.innerText()).startsWith('Warm-up')) {
      await this.press('Options', 'Skip this set');
    }
  }

  async waitForAcknowledgements(): Promise<void> {
    await this.getText('0 unacknowledged events').waitFor();
  }
}
