import { getPlan } from '../../client/api/generated';
import { DevicePanel, PANEL_VIEWPORT } from '../pages/DevicePanel';
import { SessionPage } from '../pages/SessionPage';
import { expect, test } from '../support/fixtures';
import { addSeconds, FIRST_MONDAY } from '../support/scenario';
import type { User } from '../support/User';

async function getNextSquatKg({ client }: User): Promise<number | undefined> {
  const { data: plan } = await getPlan({ client, throwOnError: true });
  return plan.sessions
    .filter(({ status }) => status === 'planned')
    .flatMap(({ exercises }) => exercises)
    .find(({ exercise_id }) => exercise_id === 'back_squat')
    ?.sets.at(-1)?.target_kg;
}

test.use({ viewport: PANEL_VIEWPORT });

test('a miss lightens the remaining sets, and not the next session', async ({
  device,
  page,
  server,
}) => {
  const user = await server.createUserWithHistory();
  await device.updateSettings({ notificationPermission: 'granted' });
  await device.launchAppAs(user);
  const panel = new DevicePanel(page);
  const session = new SessionPage(panel.app.root);
  await panel.app.getButton('Start session').click();
  await session.skipWarmups();
  const missedKg = await session.weightField.inputValue();

  await session.logSet({ reps: '2' });

  await expect(session.getText(/lighter for the rest/)).toBeVisible();
  const backOffKg = await session.weightField.inputValue();
  expect(Number(backOffKg) / Number(missedKg)).toBeCloseTo(0.9, 1);
  await expect(panel.spokenCues).toContainText(`${backOffKg} kilos`);

  await panel.getButton('Lock').click();
  await expect(panel.sessionCard.root).toContainText(`${backOffKg} kg`);
  // The lock screen ignores a press that follows a logged set as closely as a double tap.
  await device.setTime(addSeconds(FIRST_MONDAY, 180));
  await panel.logSet();
  await panel.getButton('Unlock').click();
  await session.finishEarly();
  await expect(session.getText(`${missedKg} kg × 2 · ${backOffKg} kg × 5`)).toBeVisible();

  await expect.poll(() => getNextSquatKg(user)).toBe(Number(missedKg));
});
