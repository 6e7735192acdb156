import { createStrongExport, type StrongSet } from '../pages/ImportPage';
import { test } from './fixtures';

const DAY_MS = 24 * 60 * 60 * 1000;
const LAST_WORKOUT_MS = Date.parse('2026-02-27');
const LIFTS = [
  { name: 'Squat (Barbell)', weight: 120, reps: 5, setCount: 4 },
  { name: 'Bench Press (Barbell)', weight: 90, reps: 5, setCount: 4 },
  { name: 'Paused Bench', weight: 80, reps: 3, setCount: 3 },
  { name: 'Lat Pulldown (Cable)', weight: 70, reps: 10, setCount: 3 },
  { name: 'Spider Curl (Dumbbell)', weight: 44, reps: 12, setCount: 2 },
  { name: 'Sled push at the gym by the station (heavy day)', weight: 90, reps: 10, setCount: 1 },
];

function createWorkout(index: number): StrongSet[] {
  const date = new Date(LAST_WORKOUT_MS - 3 * index * DAY_MS).toISOString().slice(0, 10);
  const decrease = 2.5 * Math.floor(index / 10);
  return LIFTS.flatMap(({ setCount, weight, ...lift }) =>
    Array.from({ length: setCount }, () => ({ ...lift, weight: weight - decrease, date })),
  );
}

const EXPORT = createStrongExport([
  ...Array.from({ length: 128 }, (_, index) => createWorkout(index)).flat(),
  { name: 'Squat (Barbell)', weight: 2956, reps: 5 },
  { name: 'Squat (Barbell)', weight: 100, reps: 877777 },
  { name: 'Squat (Barbell)', weight: 100, reps: 5, date: '2062-02-27' },
  { name: 'Running', weight: 0, reps: 0, distance: 5 },
]);

test('import', async ({ app, capture, device, user }) => {
  test.slow();
  await device.launchAppAs(user, '/import');
  await capture('import-start', app.getHeading('Bring your history'));

  await app.imports.chooseFile(EXPORT);
  await capture('import-unit', app.getHeading('Which unit?'));

  await app.imports.answerUnit('Kilograms');
  await capture('import-preview', app.getHeading('From Strong'));

  await app.getButton(/3 rejected rows/).click();
  await capture('import-rejected-rows', app.getHeading('3 rejected rows'));

  await app.getButton('Back').click();
  await app.getButton('Match 3 exercises').click();
  await app.getCheckbox('Match Paused Bench to Bench press').click();
  await capture('import-matching', app.getHeading('Match exercises'));

  await app.getButton(/^Spider Curl/).click();
  await capture('import-picker', app.getHeading('Import as'));

  await app.getRadio(/^Keep as my own/).click();
  await capture('import-matched', app.getButton(/^Lat Pulldown/), { scroll: true });

  await app.imports.importButton.click();
  await capture('import-summary', app.imports.summaryHeading);

  await app.getButton('Undo').click();
  await capture('import-undo', app.getButton('Undo import'));

  await device.launchApp('/import');
  await capture('import-past', app.getButton(/^Undo /), { scroll: true });

  await app.imports.chooseFile(EXPORT);
  await app.imports.answerUnit('Kilograms');
  await capture('import-nothing-new', app.getHeading('Nothing new here'));

  await device.launchApp('/history');
  await app.getText('Evening workout').first().click();
  await capture('import-own-exercise', app.getButton(/^Sled push/), { scroll: true });
});

test('import-dumbbells', async ({ app, capture, device, user }) => {
  await device.launchAppAs(user, '/import');
  await app.imports.chooseFile(
    createStrongExport([{ name: 'Bench Press (Dumbbell)', weight: 60, reps: 8 }]),
  );
  await app.imports.answerUnit('Kilograms');
  await app.getRadio(/^Both together/).click();
  await capture('import-dumbbells', app.getHeading('One dumbbell or both?'));
});

test('import-progress', async ({ app, capture, device, user }) => {
  await device.launchAppAs(user, '/import');
  await app.imports.chooseFile(createStrongExport([{ name: 'Squat', weight: 100, reps: 5 }]));
  await app.imports.answerUnit('Kilograms');
  await device.stallRequests('/imports');
  await app.imports.importButton.click();
  await capture('import-progress', app.getHeading('Importing your workouts'));

  await device.stallRequests('/imports/preview');
  await device.launchApp('/import');
  await app.imports.chooseFile(EXPORT);
  await capture('import-reading', app.getHeading('Reading your file'));
});

test('import-errors', async ({ app, capture, device, user }) => {
  await device.refuseRequests('/imports');
  await device.launchAppAs(user, '/import');
  await capture('import-past-error', app.getButton('Retry'), { scroll: true });

  await app.imports.chooseFile('Date,Calories\n2026-02-27,2100', 'meals.csv');
  await capture('import-wrong-file', app.getText(/^This isn’t a workout export/));

  await device.setOffline(true);
  await capture('import-offline', app.getText(/Connect to import/));
});

test('import-onboarding', async ({ app, capture, device, server }) => {
  await device.launchAppAs(await server.signIn());
  await app.onboarding.answerAllSteps();
  await app.getButton(/Import from Strong or Hevy/).click();
  await app.imports.importFile(createStrongExport([{ name: 'Squat', weight: 100, reps: 5 }]));
  await app.getButton('Done').click();
  await capture('import-onboarding', app.getText('1 workout imported'));
});
