import { addSeconds, FIRST_MONDAY, FIRST_SATURDAY } from '../support/scenario';
import { test } from './fixtures';

test('cardio-planned', async ({ app, capture, device, server }) => {
  await device.setTime(FIRST_SATURDAY);
  await device.launchAppAs(await server.createUserWithHistory());
  await capture('cardio-planned', app.getButton(/^Start (walk|run)$/));

  await app.getButton(/^Start (walk|run)$/).click();
  await app.getButton('Pause').waitFor();
  await device.setTime(addSeconds(FIRST_SATURDAY, 12 * 60));
  await app.getButton('Pause').click();
  await capture('cardio-paused', app.getButton('Resume'));
});

test('cardio', async ({ app, capture, device, server }) => {
  await device.launchAppAs(await server.createUserWithHistory());
  await capture('cardio-today', app.getButton('Add a walk or run'), { scroll: true });

  await app.getButton('Add a walk or run').click();
  await capture('cardio-new', app.getButton('Start timer'));

  await app.getField('Minutes').fill('0');
  await app.getButton('Log walk').click();
  await capture('cardio-invalid', app.getText(/^Enter whole minutes/));

  await app.getButton('Start timer').click();
  await app.getButton('Pause').waitFor();
  await device.setTime(addSeconds(FIRST_MONDAY, 18 * 60));
  await capture('cardio-timer', app.getButton('Pause'));

  await device.launchApp();
  await capture('cardio-today-running', app.getButton(/In progress/));

  await app.getButton(/In progress/).click();
  await device.setTime(addSeconds(FIRST_MONDAY, 5 * 3600));
  await app.getButton('Finish').click();
  await capture('cardio-long-timer', app.getField('Minutes'));

  await app.getField('Minutes').fill('35');
  await app.getButton(/^Log (walk|run)$/).click();
  await app.today.startButton.waitFor();
  await device.launchApp('/history');
  await capture('cardio-history', app.getButton(/^Delete/).first());
});
