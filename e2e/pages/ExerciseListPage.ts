import type { Locator } from '@playwright/test';

import { Region } from './Region';

/** A screen that lists the exercises of a planned session. */
export class ExerciseListPage extends Region {
  getExercise(exerciseName: string): Locator {
    return this.root
      .getByRole('button')
      .filter({ has: this.root.getByText(exerciseName, { exact: true }) });
  }

  /** Returns the exercise's sheet. */
  async openExercise(exerciseName: string): Promise<Region<Locator>> {
    await this.getExercise(exerciseName).click();
    return this.getSheet(exerciseName);
  }
}
