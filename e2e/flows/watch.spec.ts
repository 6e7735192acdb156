import { PANEL_VIEWPORT } from '../pages/DevicePanel';
import { WatchPanel } from '../pages/WatchPanel';
import { expect, test } from '../support/fixtures';
import { addSeconds, FIRST_MONDAY, YOGURT } from '../support/scenario';

const START = addSeconds(FIRST_MONDAY, 600);

test.use({ viewport: PANEL_VIEWPORT });

test.beforeEach(async ({ device, page, user }) => {
  await device.updateSettings({ barcode: YOGURT.barcode, transcript: '2 eggs and a banana' });
  await device.freezeTime(START);
  await device.launchAppAs(user);
  await new WatchPanel(page).foodButton.waitFor();
});

test('acceptance check 12: a set from the watch appears with its heart rate when the phone opens', async ({
  page,
  user,
}) => {
  const panel = new WatchPanel(page);
  await panel.app.getButton('Start session').click();
  await panel.app.getButton('Skip warm-ups').click();
  await panel.watch.getHeading(/^Set 1 of/).waitFor();
  await panel.getButton('Kill app').click();

  await panel.press('Increase', 'Log set', '2 to spare');
  await panel.getButton('Restart app').click();
  await panel.app.getButton('Resume session').click();

  await expect(panel.app.getButton(/^Set 1, logged.*from your watch, 132 bpm/)).toBeVisible();
  await expect
    .poll(() => user.listLoggedSets())
    .toMatchObject([{ source: 'watch', heart_rate_bpm: 132 }]);
});

test('acceptance check 8: 2 scanned servings lower the kcal on the watch by both', async ({
  page,
}) => {
  const panel = new WatchPanel(page);
  const readKcal = async () => parseInt((await panel.foodButton.innerText()).replace(',', ''), 10);
  const initialKcal = await readKcal();

  await panel.app.getButton('Log a meal').click();
  await panel.app.getRadio('Barcode').click();
  await panel.app.getButton('Increase Amount').click();
  await panel.app.getButton('Save').click();

  await expect.poll(readKcal).toBe(initialKcal - 2 * YOGURT.servingKcal);
});

test('a whole session and a run, logged away from the phone, arrive complete', async ({
  device,
  page,
  user,
}) => {
  const panel = new WatchPanel(page);
  const plannedSets = (await user.getFirstSession()).exercises.flatMap(({ sets }) => sets);
  const getSetTime = (index: number) => addSeconds(START, 240 * (index + 1));
  const runStart = getSetTime(plannedSets.length);
  await panel.inRangeCheckbox.uncheck();

  await panel.press('Start session');
  for (const index of plannedSets.keys()) {
    await device.freezeTime(getSetTime(index));
    await panel.logSet();
  }
  await device.freezeTime(runStart);
  await panel.press('Finish session', 'Run');
  await device.freezeTime(addSeconds(runStart, 1200));
  await panel.press('Finish run');
  await panel.inRangeCheckbox.check();
  await panel.waitForAcknowledgements();

  await expect
    .poll(() => user.listCardioSessions())
    .toMatchObject([{ type: 'run', minutes: 20, kcal: 140, average_heart_rate_bpm: 132 }]);
  const session = await user.getFirstSession();
  expect([session.started_at, session.finished_at].map((time) => new Date(time ?? ''))).toEqual([
    START,
    runStart,
  ]);
  expect(session.logged_sets.map((set) => [set.planned_set_id, new Date(set.logged_at)])).toEqual(
    plannedSets.map(({ id }, index) => [id, getSetTime(index)]),
  );
});

test('a set logged on both devices is one set with its heart rate', async ({
  device,
  page,
  user,
}) => {
  const panel = new WatchPanel(page);
  await panel.press('Start session');
  await panel.skipWarmups();
  await panel.waitForAcknowledgements();
  await panel.inRangeCheckbox.uncheck();
  await panel.logSet();
  await device.freezeTime(addSeconds(START, 5));
  await panel.app.getButton('Resume session').click();
  await panel.app.getButton('Log set').click();
  await expect.poll(() => user.listLoggedSets()).toMatchObject([{ source: 'phone' }]);

  await panel.inRangeCheckbox.check();

  await expect
    .poll(() => user.listLoggedSets())
    .toMatchObject([{ source: 'watch', heart_rate_bpm: 132 }]);
});

test('a new lift done as told on the watch keeps its weight', async ({ page, user }) => {
  const panel = new WatchPanel(page);
  await panel.press('Start session');
  await panel.skipWarmups();

  await panel.press('Log set', '2 to spare');

  await expect.poll(() => user.listLoggedSets()).toMatchObject([{ rir: 2 }]);
  const [firstSet] = await user.listLoggedSets();
  const [exercise] = (await user.getFirstSession()).exercises;
  expect(exercise?.sets.at(-1)?.target_kg).toBe(firstSet?.kg);
});

test('a spoken meal becomes a parsed draft on the phone', async ({ page, user }) => {
  const panel = new WatchPanel(page);

  await panel.press('Say a meal', 'Send to phone');
  await panel.app.root.getByRole('tab', { name: 'Food' }).click();

  await expect(panel.app.getButton('Confirm')).toBeVisible();
  await expect
    .poll(() => user.listMeals())
    .toMatchObject([{ status: 'draft', method: 'watch_voice', entries: [{ quantity: 2 }, {}] }]);
});

test('a meal can be spoken during a session', async ({ page, user }) => {
  await new WatchPanel(page).press('Start session', 'Options', 'Say a meal', 'Send to phone');

  await expect.poll(() => user.listMeals()).toMatchObject([{ method: 'watch_voice' }]);
});
