import { expect, test } from '../support/fixtures';
import { FIRST_TUESDAY } from '../support/scenario';

test.beforeEach(({ device, user }) => device.launchAppAs(user));

test('three taps lead from Today to an approved change', async ({ app, user }) => {
  await app.getButton('Adjust').click();
  await app.getButton('20 min').click();
  await app.getButton('Approve').click();

  await expect(app.getText('Shortened')).toBeVisible();
  expect((await user.getFirstSession()).estimated_minutes).toBeLessThanOrEqual(20);
});

test('Undo on the toast restores the session', async ({ app, user }) => {
  const { exercises } = await user.getFirstSession();
  await app.adjust.selectChoice('Lighter session');
  await app.adjust.approveProposal();

  await app.getButton('Undo').click();

  await expect(app.getText('Change undone')).toBeVisible();
  await expect(app.getText('Lighter')).toBeHidden();
  expect((await user.getFirstSession()).exercises).toEqual(exercises);
});

test('the toast leaves a pinned Start session uncovered', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.adjust.selectChoice('20 min');
  await app.adjust.approveProposal();

  const toastBounds = await page.getByTestId('toast').boundingBox();
  const buttonBounds = await app.today.startButton.boundingBox();

  expect(toastBounds!.y + toastBounds!.height).toBeLessThan(buttonBounds!.y);
});

test('a card that another device overtakes goes stale and is rebuilt', async ({ app, user }) => {
  await app.adjust.selectChoice('20 min');
  await user.changeFirstSession({ kind: 'remove_exercise', exercise_id: 'back_squat' });

  await app.adjust.approveButton.click();

  await expect(app.adjust.getText('Out of date')).toBeVisible();
  expect((await user.getFirstSession()).adjustments).toEqual([]);

  await app.adjust.getButton('Rebuild it').click();
  await app.adjust.approveProposal();

  await expect(app.getText('Shortened')).toBeVisible();
});

test('missing equipment replaces the lifts that need it', async ({ app }) => {
  await app.adjust.selectChoice('Squat rack');
  await app.adjust.approveProposal();

  await expect(app.getText('Less equipment')).toBeVisible();
  await expect(app.today.getExercise('Back squat')).toBeHidden();
});

test('moving the session makes today a rest day', async ({ app }) => {
  await app.adjust.selectChoice('Tomorrow');
  await app.adjust.approveProposal();

  await expect(app.getHeading('Rest day')).toBeVisible();
  await expect(app.getText('Up next · Tomorrow')).toBeVisible();
});

test('the next session can be adjusted on a rest day', async ({ app, device }) => {
  await device.setTime(FIRST_TUESDAY);
  await device.launchApp();

  await app.adjust.selectChoice('Lighter week');
  await app.adjust.approveProposal();

  await expect(app.getText('Lighter week')).toBeVisible();
});

test('an injury pauses lifts until replacements are approved', async ({ app }) => {
  await app.adjust.selectChoice('Knee');
  await app.adjust.getButton('Decline').click();

  await expect(app.today.getExercise('Back squat')).toContainText('Paused for your knee');

  await app.getButton('Get replacements').click();
  await app.getSheet('Replacements').getButton('Approve').click();

  await expect(app.getText('Replacements are in')).toBeVisible();
  await expect(app.today.getExercise('Back squat')).toBeHidden();
});

test('an adjustment and its undo reach a running session', async ({ app }) => {
  await app.today.startButton.click();
  await app.session.minimize();
  const runningBar = app.getButton(/^Return to/);
  await expect(runningBar).toContainText('Back squat');

  await app.adjust.selectChoice('Squat rack');
  await app.adjust.approveProposal();
  await expect(runningBar).not.toContainText('Back squat');

  await app.getButton('Undo').click();
  await expect(runningBar).toContainText('Back squat');
});

test('an injury reported during a session pauses its current lift', async ({ app }) => {
  await app.today.startButton.click();
  await app.session.logButton.waitFor();

  await app.adjust.selectChoice('Knee');
  await app.adjust.getButton('Close').click();

  await expect(app.getButton('Replace Back squat')).toBeVisible();
});
