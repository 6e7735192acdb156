import type { Locator, Page } from '@playwright/test';

import { Region } from './Region';

/** The text to type. An omitted field keeps its prefilled target. */
interface SetInput {
  weight?: string;
  reps?: string;
  rir?: '0' | '1' | '2' | '3+';
}

export class SessionPage extends Region<Page | Locator> {
  readonly currentSet = new Region(this.root.getByRole('group', { name: 'Current set' }));
  readonly weightField = this.currentSet.getField('Weight');
  readonly repsField = this.currentSet.getField('Reps');
  readonly logButton = this.currentSet.getButton('Log set');
  readonly restTimer = this.root.getByRole('group', { name: 'Rest timer' }).getByRole('timer');
  readonly addExerciseSheet = this.getSheet('Add exercise');

  /** `setName` is "Set 1" or "Warm-up 1". The row's accessible name lists the set's values. */
  getLoggedSet(setName: string): Locator {
    return this.getButton(new RegExp(`^${setName}, logged`));
  }

  async openExercise(exerciseName: string): Promise<void> {
    await this.getButton(new RegExp(`^${exerciseName} `)).click();
    await this.root.getByRole('group', { name: exerciseName, exact: true }).waitFor();
  }

  /** Opens the sheet of the expanded exercise. */
  async openDetails(exerciseName: string): Promise<void> {
    await this.getButton(new RegExp(`^${exerciseName} `)).click();
  }

  /** Searches for the exercise, and opens the proposal card that adds it. */
  async proposeExercise(exerciseName: string): Promise<void> {
    await this.addExerciseSheet.getField('Search exercises').fill(exerciseName);
    await this.addExerciseSheet.getText(exerciseName).click();
    await this.addExerciseSheet.getButton('Approve').waitFor();
  }

  async skipWarmups(): Promise<void> {
    await this.getButton('Skip warm-ups').click();
    await this.currentSet.getHeading('Set 1').waitFor();
  }

  async fillSet({ weight, reps, rir }: SetInput): Promise<void> {
    if (weight) await this.weightField.fill(weight);
    if (reps) await this.repsField.fill(reps);
    if (rir) await this.currentSet.getRadio(`${rir} to spare`).click();
  }

  /** Logs the current set, and waits until the editor has moved on. */
  async logSet(input: SetInput = {}): Promise<void> {
    // The next set has another editor, but can have the same name.
    const button = await this.logButton.elementHandle();
    await this.fillSet(input);
    await this.logButton.click();
    await button?.waitForElementState('hidden');
  }

  async logRemainingSets(): Promise<void> {
    while (await this.logButton.isVisible()) await this.logSet();
  }

  /** Finishes a session that has sets remaining, and waits for its summary. */
  async finishEarly(): Promise<void> {
    await this.getButton('Finish').click();
    await this.getDialog('Finish now?').getButton('Finish session').click();
    await this.getButton('Done').waitFor();
  }

  async closeSummary(): Promise<void> {
    await this.getButton('Done').click();
    await this.getHeading('Today').waitFor();
  }

  async minimize(): Promise<void> {
    await this.getButton('Minimise').click();
  }
}
