import type { Locator } from '@playwright/test';

import { ExerciseListPage } from './ExerciseListPage';

export class PlanPage extends ExerciseListPage {
  /** Opens Plan from Today. */
  async open(): Promise<void> {
    await this.getButton(/^Plan Your/).click();
  }

  getSession(sessionName: string): Locator {
    return this.getButton(new RegExp(`^\\w+ \\d+ \\w+ ${sessionName}`));
  }

  async expandSessionOfNextWeek(sessionName: string): Promise<void> {
    await this.getButton('Next week').click();
    await this.getText('Next week').waitFor();
    await this.getSession(sessionName).click();
  }
}
