import { test } from './fixtures';

test.beforeEach(async ({ device, server }) => {
  await device.launchAppAs(await server.createUserWithHistory());
});

test('exercise', async ({ app, capture }) => {
  const details = await app.today.openExercise('Back squat');
  await capture('exercise', details.root);

  await details.getButton('Weight step').click();
  await capture('exercise-weight-step', app.getRadio('Default'));

  await app.getRadio('10 kg').click();
  await capture('exercise-weight-step-card', app.getButton('Approve'));
});

test('swap', async ({ app, capture, device }) => {
  const details = await app.today.openExercise('Back squat');
  await details.getButton('Swap').click();
  await capture('swap', app.swap.getAlternative('Front squat'));

  await device.setOffline(true);
  await capture('swap-offline', app.swap.getText('Swapping needs a connection'));
  await device.setOffline(false);

  await app.swap.selectAlternative('Front squat');
  await capture('swap-card', app.swap.approveButton);

  await app.swap.getButton(/^See /).click();
  await capture('swap-card-details', app.getSheet('Set by set').root);
});

test('swap-loading', async ({ app, capture, device, page }) => {
  await device.stallRequests('/**/alternatives');
  const details = await app.today.openExercise('Back squat');
  await details.getButton('Swap').click();
  await capture('swap-loading', page.getByLabel('Finding alternatives'));
});

test('swap-empty', async ({ app, capture, page }) => {
  await page.route('**/alternatives', async (route) =>
    route.fulfill({ response: await route.fetch(), json: [] }),
  );
  const details = await app.today.openExercise('Back squat');
  await details.getButton('Swap').click();
  await capture('swap-empty', app.swap.getText('Nothing else fits'));
});

test('swap-error', async ({ app, capture, device }) => {
  await device.refuseRequests('/**/alternatives');
  const details = await app.today.openExercise('Back squat');
  await details.getButton('Swap').click();
  await capture('swap-error', app.swap.getButton('Retry'));
});
