import { expect, type Locator } from '@playwright/test';

import { Region } from './Region';

export class ProgressPage extends Region {
  getMuscleMap(): Locator {
    return this.root.getByRole('img', { name: /^Muscle map/ });
  }

  /** `summary` matches the start of the chart's text summary. */
  getChart(summary: RegExp): Locator {
    return this.root.getByRole('slider', { name: summary }).first();
  }

  async tapChest(): Promise<void> {
    const { width, height } = await this.getBox(this.getMuscleMap());
    await this.getMuscleMap().click({ position: { x: width * 0.23, y: height * 0.22 } });
  }

  /** Presses on the chart's middle and drags to `fraction` of its width, without releasing. */
  async scrubChart(chart: Locator, fraction: number): Promise<void> {
    await chart.hover();
    const { x, y, width, height } = await this.getBox(chart);
    await this.root.mouse.down();
    await this.root.mouse.move(x + width * fraction, y + height / 2, { steps: 5 });
  }

  async openWeighInSheet(): Promise<Region<Locator>> {
    await this.getButton('Weigh in').filter({ visible: true }).click();
    return this.getSheet('Weigh in');
  }

  async weighIn(weight: string): Promise<void> {
    const sheet = await this.openWeighInSheet();
    await expect(sheet.getField('Weight')).toBeFocused();
    await sheet.getField('Weight').fill(weight);
    await sheet.getButton('Save').click();
    await sheet.root.waitFor({ state: 'hidden' });
  }

  private async getBox(element: Locator) {
    const box = await element.boundingBox();
    if (!box) throw new Error(`${String(element)} is not visible.`);
    return box;
  }
}
