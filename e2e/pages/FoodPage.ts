import type { Locator } from '@playwright/test';

import { Region } from './Region';

export class FoodPage extends Region {
  readonly meals = this.root.getByRole('group', { name: 'Meals' }).getByRole('button');
  readonly ring = this.root.getByLabel(/^[\d,]+ kcal (left|over)$/).filter({ visible: true });

  async swipeAway(meal: Locator): Promise<void> {
    const box = await meal.boundingBox();
    if (!box) throw new Error('meal has no bounding box.');
    const y = box.y + box.height / 2;
    await this.root.mouse.move(box.x + box.width - 20, y);
    await this.root.mouse.down();
    await this.root.mouse.move(box.x + 20, y, { steps: 10 });
    await this.root.mouse.up();
  }
}
