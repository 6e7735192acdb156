import { expect, test } from '../support/fixtures';

test('acceptance check 5: dropping lunges changes the plan only after Approve', async ({
  app,
  device,
  user,
}) => {
  const listLunges = async () =>
    (await user.listPlannedExerciseIds()).filter((id) => id.includes('lunge'));
  const plannedLunges = await listLunges();
  expect(plannedLunges).not.toEqual([]);
  await device.launchAppAs(user, '/coach');

  await app.coach.sendMessage('Can we drop lunges?');
  await expect(app.getButton('Approve')).toBeVisible();
  expect(await listLunges()).toEqual(plannedLunges);

  await app.getButton('Approve').click();
  await expect(app.getText('Approved')).toBeVisible();
  expect(await listLunges()).toEqual([]);
});

test('offline messages survive a restart and are sent once, in order', async ({
  app,
  device,
  user,
}) => {
  await device.launchAppAs(user, '/coach');
  await app.coach.welcomeHeading.waitFor();
  await device.setOffline(true);
  await app.coach.submitMessage('What is RIR?');
  await app.coach.submitMessage('What am I doing today?');
  await device.launchApp('/coach');
  await expect(app.coach.offlineLabels).toHaveCount(2);

  await device.setOffline(false);

  await expect(app.coach.coachMessages).toHaveCount(2);
  await expect(app.coach.offlineLabels).toHaveCount(0);
  expect((await user.listMessages()).reverse()).toMatchObject([
    { body: 'What is RIR?' },
    { role: 'coach' },
    { body: 'What am I doing today?' },
    { role: 'coach' },
  ]);
});

test('the thread catches up on what it missed while offline', async ({ app, device, user }) => {
  await device.launchAppAs(user, '/coach');
  await app.coach.welcomeHeading.waitFor();
  await device.setOffline(true);
  await user.sendMessage('What is RIR?');

  await device.setOffline(false);

  await expect(app.coach.getUserMessage('What is RIR?')).toBeVisible();
});

test('scrolling up loads the earliest message', async ({ app, device, page, user }) => {
  await user.sendMessage('Hello coach');
  for (let index = 0; index < 25; index += 1) await user.sendMessage('Thanks');
  await device.launchAppAs(user, '/coach');
  await app.coach.coachMessages.first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(app.coach.getUserMessage('Hello coach')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test('a dictated message is sent', async ({ app, device, user }) => {
  await device.updateSettings({ transcript: 'What am I doing today' });
  await device.launchAppAs(user, '/coach');

  await app.getButton('Dictate').click();
  await expect(app.coach.messageField).toHaveValue('What am I doing today');
  await app.getButton('Stop dictating').click();
  await app.coach.sendButton.click();

  await expect(app.coach.coachMessages).toHaveCount(1);
});

test('the chosen personality is saved', async ({ app, device, user }) => {
  await device.launchAppAs(user, '/coach');

  await app.getButton('Personality: Warm').click();
  await app.getRadio(/^Loud/).click();

  await expect(app.getButton('Personality: Loud')).toBeVisible();
  await expect.poll(() => user.getProfile()).toMatchObject({ coach_persona: 'loud' });
});
