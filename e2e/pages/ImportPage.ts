import { Region } from './Region';

const HEADER = 'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds';

export interface StrongSet {
  name: string;
  weight: number;
  reps: number;
  date?: string;
  distance?: number;
}

/** A Strong export, which states no unit. Its default date is the Friday before each test. */
export function createStrongExport(sets: StrongSet[]): string {
  const rows = sets.map(
    ({ name, weight, reps, date = '2026-02-27', distance = 0 }) =>
      `${date} 18:00:00,Evening workout,1h 5m,${name},1,${weight},${reps},${distance},0`,
  );
  return [HEADER, ...rows].join('\n');
}

export class ImportPage extends Region {
  readonly importButton = this.getButton(/^Import [\d,]+ sets?$/);
  readonly summaryHeading = this.getHeading('History imported');

  async chooseFile(content: string, name = 'strong_workouts.csv'): Promise<void> {
    const fileChooser = this.root.waitForEvent('filechooser');
    await this.getButton('Choose a file').click();
    await (
      await fileChooser
    ).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
  }

  async answerUnit(unit: 'Kilograms' | 'Pounds'): Promise<void> {
    await this.getRadio(unit).click();
    await this.getButton('Continue').click();
  }

  /** For a file whose names all match. Ends on the summary. */
  async importFile(content: string): Promise<void> {
    await this.chooseFile(content);
    await this.answerUnit('Kilograms');
    await this.importButton.click();
    await this.summaryHeading.waitFor();
  }
}
