import { Region } from './Region';

export class LifeModePage extends Region {
  readonly reviewButton = this.getButton(/^(See my week|Review changes)$/);
  readonly approveButton = this.getButton('Approve');

  /** `date` is "yyyy-MM-dd". */
  async pickReturnDate(date: string): Promise<void> {
    await this.getButton(/^Usual plan returns:/).click();
    await this.root.getByLabel('Usual plan returns calendar').fill(date);
  }

  async approveChanges(): Promise<void> {
    await this.reviewButton.click();
    await this.approveButton.click();
  }
}
