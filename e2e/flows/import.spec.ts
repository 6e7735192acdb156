import { createStrongExport } from '../pages/ImportPage';
import { expect, test } from '../support/fixtures';

const SQUAT = { name: 'Squat (Barbell)', weight: 100, reps: 5 };
const SQUAT_EXPORT = createStrongExport([SQUAT, SQUAT]);

test('an import from Settings sets today’s weight', async ({ app, device, user }) => {
  await device.launchAppAs(user);
  await app.settings.open();
  await app.settings.getRow('Import workouts').click();

  await app.imports.importFile(SQUAT_EXPORT);
  await app.getButton('Done').click();
  await app.getButton('Back').click();

  await expect(app.today.getExercise('Back squat')).toContainText('102.5 kg');
});

test('the combined weight of two dumbbells is halved', async ({ app, device, user }) => {
  await device.launchAppAs(user, '/import');
  await app.imports.chooseFile(
    createStrongExport([{ name: 'Bench Press (Dumbbell)', weight: 60, reps: 8 }]),
  );
  await app.imports.answerUnit('Kilograms');

  await app.getRadio(/^Both together/).click();
  await app.getButton('Continue').click();
  await app.imports.importButton.click();

  await app.imports.summaryHeading.waitFor();
  await expect(app.getText(/^30 kg/)).toBeVisible();
});

test('Back from reviewing the unit keeps the file', async ({ app, device, user }) => {
  await device.launchAppAs(user, '/import');
  await app.imports.chooseFile(SQUAT_EXPORT);
  await app.imports.answerUnit('Kilograms');
  await app.getButton(/^Unit/).click();
  await expect(app.getRadio('Kilograms')).toBeChecked();

  await app.getButton('Back').click();

  await expect(app.imports.importButton).toBeVisible();
});

test('an import during onboarding sets the first week', async ({ app, device, server }) => {
  await device.launchAppAs(await server.signIn());
  await app.onboarding.answerAllSteps();
  await app.getButton(/Import from Strong or Hevy/).click();

  await app.imports.importFile(SQUAT_EXPORT);
  await app.getButton('Done').click();

  await expect(app.getText(/102\.5 kg/)).toBeVisible();
});

test('matched and own exercises appear in History', async ({ app, device, user }) => {
  await device.launchAppAs(user, '/import');
  await app.imports.chooseFile(
    createStrongExport([
      { name: 'Paused Bench', weight: 220.462, reps: 3 },
      { name: 'Sled Push', weight: 110.231, reps: 10 },
    ]),
  );
  await app.imports.answerUnit('Pounds');
  await app.getButton('Match 2 exercises').click();
  await app.getCheckbox('Match Paused Bench to Bench press').click();
  await app.imports.importButton.click();
  await app.imports.summaryHeading.waitFor();

  await device.launchApp('/history');
  await app.getText('Evening workout').click();

  await expect(app.getButton(/^Bench press, .*100 kg × 3/)).toBeVisible();
  await expect(app.getButton(/^Sled Push, .*50 kg × 10/)).toBeVisible();
});

test('a file is imported once, until it is undone', async ({ app, device, user }) => {
  await device.launchAppAs(user, '/import');
  await app.imports.importFile(SQUAT_EXPORT);
  await device.launchApp('/import');
  await app.imports.chooseFile(SQUAT_EXPORT);
  await app.imports.answerUnit('Kilograms');
  await expect(app.getHeading('Nothing new here')).toBeVisible();

  await app.getButton('Choose another file').click();
  await app.getButton('Undo strong_workouts.csv').click();
  await app.getButton('Undo import').click();
  await app.getText('Import undone').waitFor();
  await app.imports.chooseFile(SQUAT_EXPORT);
  await app.imports.answerUnit('Kilograms');

  await expect(app.getButton('Import 2 sets')).toBeVisible();
});

test('a failed import keeps the choices for a retry', async ({ app, device, page, user }) => {
  await device.launchAppAs(user, '/import');
  await app.imports.chooseFile(createStrongExport([{ ...SQUAT, name: 'Paused Bench' }]));
  await app.imports.answerUnit('Kilograms');
  await app.getButton('Match 1 exercise').click();
  const suggestion = app.getCheckbox('Match Paused Bench to Bench press');
  await suggestion.click();
  await device.refuseRequests('/imports');

  await app.imports.importButton.click();

  await expect(page.getByRole('alert')).toContainText('We can’t reach Loadstar');
  await expect(suggestion).toBeChecked();
});
