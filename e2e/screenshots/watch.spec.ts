import path from 'node:path';

import snapshots from '../../client/watch/examples/snapshots.json';
import { ROOT_DIRECTORY } from '../../scripts/serverPython';
import { PANEL_VIEWPORT } from '../pages/DevicePanel';
import { WatchPanel } from '../pages/WatchPanel';
import { addSeconds, FIRST_MONDAY } from '../support/scenario';
import { test } from './fixtures';

const { planned, running } = snapshots;
const START = addSeconds(FIRST_MONDAY, 41 * 60);

test.use({ viewport: PANEL_VIEWPORT, captureViewports: [PANEL_VIEWPORT] });

/** The watch has one theme and one size, so each state is one picture. */
async function captureWatch({ watch }: WatchPanel, name: string, text: string | RegExp) {
  await watch.root.getByText(text).first().waitFor();
  await watch.root.page().mouse.move(0, 0);
  await watch.root.page().evaluate(() => document.fonts.ready);
  await watch.root.screenshot({ path: path.join(ROOT_DIRECTORY, `screenshots/watch-${name}.png`) });
}

test('watch-session', async ({ capture, device, page, server }) => {
  const panel = new WatchPanel(page);
  const user = await server.createUserWithHistory();
  await device.freezeTime(START);
  await device.launchAppAs(user);
  await captureWatch(panel, 'today', /kcal left/);

  await panel.press('Start session');
  await captureWatch(panel, 'warm-up', /^Warm-up/);
  await panel.skipWarmups();
  await device.freezeTime(addSeconds(START, 400));
  await captureWatch(panel, 'set', /46 kcal/);
  await panel.press('Log set');
  await device.freezeTime(addSeconds(START, 433));
  await captureWatch(panel, 'rest', /50 kcal/);
  await panel.app.getButton('Resume session').click();
  await panel.watch.root.scrollIntoViewIfNeeded();
  await capture('watch-phone-session', panel.app.getText('132 bpm'));

  await panel.press('Skip', ...Array<string>(20).fill('Increase'), 'Log set');
  await captureWatch(panel, 'confirm', 'Confirm');
  await panel.press('Decrease');
  await panel.heartRateCheckbox.uncheck();
  await captureWatch(panel, 'heart-rate-denied', 'Heart rate is off');
  await panel.press('Options');
  await captureWatch(panel, 'options', 'Finish session');
  await panel.press('Finish session');
  await captureWatch(panel, 'done', /logged/);

  await panel.app.getButton('Done').click();
  await panel.app.getButton(/^History/).click();
  await panel.app
    .getButton(/Full body A/)
    .first()
    .click();
  await capture('watch-phone-history', panel.app.getText('132 bpm'));
});

test('watch-calibration', async ({ device, page, user }) => {
  const panel = new WatchPanel(page);
  await device.launchAppAs(user);
  await panel.press('Start session');
  await panel.skipWarmups();
  await captureWatch(panel, 'calibration', /^As many good reps/);
  await panel.press('Log set');
  await captureWatch(panel, 'reps-to-spare', 'Reps to spare?');
});

test('watch-day', async ({ device, page, user }) => {
  const panel = new WatchPanel(page);
  const restDay = addSeconds(START, 86_400);
  await device.updateSettings({ transcript: '2 eggs, a slice of toast and a banana' });
  await device.freezeTime(restDay);
  await user.logMeal('300 g chicken breast and 400 g rice', restDay);
  await device.launchAppAs(user);

  await panel.foodButton.click();
  await captureWatch(panel, 'food', 'Protein left');
  await panel.press('Back', 'Say a meal');
  await captureWatch(panel, 'meal', 'Send to phone');
  await panel.press('Send to phone');
  await captureWatch(panel, 'meal-saved', 'Draft saved');
  await panel.press('Done', 'Run');
  await device.freezeTime(addSeconds(restDay, 754));
  await captureWatch(panel, 'run', '12:34');
  await panel.press('Discard');
  await captureWatch(panel, 'run-discard', 'Discard this run?');
  await panel.press('Back');
  await panel.inRangeCheckbox.uncheck();
  await panel.press('Finish run');
  await captureWatch(panel, 'run-saved', 'Run saved');
  await panel.press('Done');
  await captureWatch(panel, 'away', /No phone/);
});

test('watch-rest-day', async ({ device, page, server }) => {
  const panel = new WatchPanel(page);
  await device.setTime(addSeconds(START, 86_400));
  await device.launchAppAs(await server.createOnboardedUser());
  await panel.foodButton.waitFor();
  await captureWatch(panel, 'rest-day', 'Rest day');
});

test('watch-signed-out', async ({ device, page }) => {
  const panel = new WatchPanel(page);
  await device.launchApp();
  await captureWatch(panel, 'signed-out', 'Signed out');
});

const STORED_STATES = [
  { name: 'no-phone', text: 'No phone yet', state: {} },
  { name: 'update', text: 'Update Loadstar', state: { needsUpdate: true } },
  { name: 'no-plan', text: 'No plan yet', state: { snapshot: { ...planned, today: null } } },
  { name: 'rejected', text: /not saved/, state: { snapshot: planned, rejectedCount: 1 } },
  {
    name: 'no-sets',
    text: 'No sets to go',
    state: {
      snapshot: {
        ...running,
        today: { ...running.today, session: { ...running.today.session, sets: [] } },
      },
    },
  },
];

for (const { name, text, state } of STORED_STATES) {
  test(`watch-${name}`, async ({ device, page }) => {
    const json = JSON.stringify({ ...state, isInRange: false });
    await page.evaluate((value) => localStorage.setItem('watch-state', value), json);
    await device.launchApp();
    await captureWatch(new WatchPanel(page), name, text);
  });
}
