import { ExerciseListPage } from './ExerciseListPage';

export class TodayPage extends ExerciseListPage {
  readonly startButton = this.getButton('Start session');
  readonly resumeButton = this.getButton('Resume session');
}
