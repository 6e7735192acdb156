import { Region } from './Region';

/** Its answers are those of `DEFAULT_ANSWERS`. */
export class OnboardingPage extends Region {
  async answerAbout(): Promise<void> {
    await this.getRadio('Male').click();
    await this.getField('Birth year').fill('1994');
  }

  async answerBody(): Promise<void> {
    await this.getField('Your height').fill('180');
    await this.getField('Your weight').fill('82');
  }

  async continueTo(stepTitle: string): Promise<void> {
    await this.getButton(/^(Continue|Build my week)$/).click();
    await this.getHeading(stepTitle).waitFor();
  }

  /** Ends on the preview of the first week. `onAnswered` runs before each step is left. */
  async answerAllSteps(onAnswered?: (stepName: string) => Promise<void>): Promise<void> {
    await this.answerAbout();
    await onAnswered?.('about');

    await this.continueTo('Your body');
    await this.answerBody();
    await onAnswered?.('body');

    await this.continueTo('Lifted before?');
    await this.getRadio(/^Intermediate/).click();
    await onAnswered?.('experience');

    await this.continueTo('When do you train?');
    await this.getRadio('45 min').click();
    await onAnswered?.('schedule');

    await this.continueTo('Your equipment');
    await this.getRadio('Home barbell').click();
    await onAnswered?.('equipment');

    await this.continueTo('Anything to avoid?');
    await onAnswered?.('avoid');

    await this.continueTo('How do you eat?');
    await onAnswered?.('food');

    await this.continueTo('Your first week');
  }
}
