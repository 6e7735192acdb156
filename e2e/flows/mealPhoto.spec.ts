import { expect, test } from '../support/fixtures';

test('a photographed meal is saved with another dish, a new portion and a side', async ({
  app,
  device,
  user,
}) => {
  await device.launchAppAs(user);

  await app.mealEntry.cameraButton.click();
  await app.getButton('Take photo').click();
  await expect(app.getText('Sample')).toBeVisible();
  await app.getRadio('Lasagna').click();
  await app.mealEntry.getItem(/Lasagna/).click();
  await app.mealEntry.itemSheet.getRadio('grams').click();
  await app.mealEntry.itemSheet.getField('Amount').fill('300');
  await app.mealEntry.itemSheet.getButton('Done').click();
  await app.getButton('Add sides').click();
  await app.getField('Anything else?').fill('coleslaw');
  await app.getButton('Confirm').click();

  await expect(app.getHeading('Today')).toBeVisible();
  await expect
    .poll(() => user.listMeals())
    .toMatchObject([
      {
        method: 'photo',
        status: 'saved',
        photo_storage_key: expect.any(String),
        entries: [{ name: 'Lasagna', grams: 300 }, { name: 'Coleslaw' }],
      },
    ]);
});

test('a photo taken offline comes back as a draft to confirm', async ({ app, device, user }) => {
  await device.launchAppAs(user, '/food');
  await app.food.ring.waitFor();
  await device.setOffline(true);

  await app.getButton('Photo').click();
  await app.getButton('Take photo').click();
  await app.getButton('Finish later').click();
  await expect(app.getButton('Review')).toBeVisible();
  await expect(app.getText('Offline')).toBeVisible();
  await device.setOffline(false);
  await app.getButton('Confirm').click();

  await expect
    .poll(() => user.listMeals())
    .toMatchObject([{ status: 'saved', entries: [{ name: 'Cheese pizza' }] }]);
});

test('retaking a photo with no food leaves no draft', async ({ app, device, user }) => {
  await device.updateSettings({ cameraScene: 'blank' });
  await device.launchAppAs(user, '/food');
  await app.getButton('Photo').click();
  await app.getButton('Choose from library').click();
  await app.getHeading('No food found').waitFor();

  await app.getButton('Retake').click();
  await app.getButton('Take photo').waitFor();
  await app.getButton('Close').click();

  await expect(app.getHeading('Food')).toBeVisible();
  await expect(app.getButton('Review')).toBeHidden();
});

test('Retry starts a camera that failed to start', async ({ app, device, user }) => {
  await device.updateSettings({ cameraScene: 'failure' });
  await device.launchAppAs(user, '/food');
  await app.mealEntry.cameraButton.click();
  await app.getHeading('The camera didn’t start').waitFor();

  await device.updateSettings({ cameraScene: 'meal' });
  await app.getButton('Retry').click();

  await expect(app.getButton('Take photo')).toBeEnabled();
});
