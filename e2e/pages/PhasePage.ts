import { Region } from './Region';

export class PhasePage extends Region {
  readonly recommendationButton = this.getButton('See my recommendation');
  readonly acceptButton = this.getButton(/^Accept and/);
  readonly waistField = this.getField('Waist (optional)');
  readonly endButton = this.getButton('End this phase');
  readonly endDialog = this.getDialog('End this phase?');

  async addWeighIn(weight: string): Promise<void> {
    await this.getButton('Add a weigh-in').click();
    const sheet = this.getSheet('Weigh in');
    await sheet.getField('Weight').fill(weight);
    await sheet.getButton('Save').click();
  }
}
