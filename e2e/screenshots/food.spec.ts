import { addSeconds, FIRST_MONDAY, UNKNOWN_BARCODE, YOGURT } from '../support/scenario';
import type { User } from '../support/User';
import { test } from './fixtures';

const EVENING = addSeconds(FIRST_MONDAY, 9 * 3600);

async function logDay(user: User): Promise<void> {
  const getTime = (hourCount: number) => addSeconds(FIRST_MONDAY, hourCount * 3600);
  await user.logMeal('80 g oats, a scoop of whey and a banana', getTime(-1.25), {
    method: 'voice',
  });
  await user.logMeal('200 g chicken breast with 2 cups of rice', getTime(3.9));
  await user.logMeal('greek yogurt', getTime(6.4), { method: 'barcode' });
}

test.beforeEach(({ device }) => device.setTime(EVENING));

test('food-day', async ({ app, capture, device, user }) => {
  await logDay(user);
  await device.launchAppAs(user);
  await capture('food-today', app.getButton(/kcal left/), { scroll: true });

  await app.openTab('Food');
  await capture('food-day', app.food.meals.first());

  await app.food.meals.first().click();
  await capture('food-edit', app.mealEntry.total);

  await app.getButton('Close').click();
  await app.getButton('Text').click();
  await capture('food-text-recent', app.getHeading('Or start from a recent meal'));

  await app.getButton('Close').click();
  await app.getButton('Previous day').click();
  await capture('food-empty', app.getText('Nothing logged'));

  await app.getButton(/pick a day$/).click();
  await capture('food-pick-day', app.getSheet('Pick a day').root);
});

test('food-over', async ({ app, capture, device, user }) => {
  await logDay(user);
  await user.logMeal(
    '6 slices of pepperoni pizza, garlic bread, coleslaw, 2 beers and some zorblat',
    EVENING,
  );
  await user.logMeal('protein shake', EVENING, { method: 'watch_voice', status: 'draft' });
  await device.launchAppAs(user, '/food');
  await capture('food-over', app.getButton('Confirm'));

  await device.setOffline(true);
  await app.mealEntry.typeMeal('salmon with potatoes');
  await capture('food-text-offline', app.getText('No connection'));

  await app.mealEntry.saveButton.click();
  await capture('food-pending', app.getText('Saved · macros pending'), { scroll: true });
});

test('food-protein-offer', async ({ app, capture, device, server }) => {
  const user = await server.createOnboardedUser({ height_cm: 163, bodyweight_kg: 104 });
  await device.launchAppAs(user, '/food');
  await capture('food-protein-offer', app.getButton(/^Use \d+ g$/));
});

test('food-unavailable', async ({ app, capture, device, user }) => {
  await device.stallRequests('/meals/recent');
  await device.launchAppAs(user, '/food');
  await capture('food-loading', app.root.getByLabel('Loading your meals'));

  await device.refuseRequests('/meals/recent');
  await device.launchApp('/food');
  await capture('food-error', app.getButton('Retry'));
});

test('food-text', async ({ app, capture, device, user }) => {
  await device.launchAppAs(user, '/meal?mode=text');
  await capture('food-text-empty', app.mealEntry.textField);

  await app.mealEntry.textField.fill('2 eggs, toast w butter, a large latte and zorblat');
  await capture('food-text', app.mealEntry.getItem(/zorblat/i));

  await app.mealEntry.getItem(/latte/i).click();
  await capture('food-item', app.mealEntry.itemSheet.getButton('Done'));

  await app.mealEntry.itemSheet.getField('Amount').fill('2');
  await app.mealEntry.itemSheet.getButton('Search for another food').click();
  await app.getField('Food or brand').fill('greek yog');
  await capture('food-search', app.getHeading('Foods'));

  await app.mealEntry.itemSheet.getButton('Close').click();
  await capture('food-item-unsaved', app.getHeading('Keep your change?'));

  await app.getButton('Discard').click();
  await app.mealEntry.textField.fill('crisps and 2 kg peanut butter');
  await capture('food-over-limit', app.getText(/over the 5,000 kcal limit/));
});

test('food-shortcuts', async ({ app, capture, device, user }) => {
  await device.updateSettings({ transcript: 'two eggs and a slice of toast with butter' });
  await device.launchAppAs(user, '/food');
  await app.getButton('Quick add').click();
  await app.getButton('Log it').click();
  await capture('food-quick-add', app.getText(/^Enter calories/));

  await app.getButton('Close').click();
  await app.getButton('Voice').click();
  await capture('food-voice', app.mealEntry.getItem(/butter/i).first());
});

test('food-barcode', async ({ app, capture, device, user }) => {
  await device.launchAppAs(user, '/meal?mode=barcode');
  await capture('food-scan', app.getText('Line up the barcode'));

  await device.updateSettings({ barcode: YOGURT.barcode });
  await capture('food-product', app.getHeading(YOGURT.name));

  await device.updateSettings({ barcode: '' });
  await app.getButton('Scan again').click();
  await app.getButton('Type the digits').click();
  await app.getField('Barcode digits').fill('818290011328');
  await app.getButton('Look it up').click();
  await capture('food-bad-barcode', app.getText(/wrong digit/));

  await app.getField('Barcode digits').fill(UNKNOWN_BARCODE);
  await app.getButton('Look it up').click();
  await capture('food-barcode-miss', app.getButton('Type the label'));

  await app.getButton('Type the label').click();
  await capture('food-label', app.getButton('Save label'));

  await app.getButton('Save label').click();
  await capture('food-label-invalid', app.getText('Give it a short name.'));
});

test('food-denied', async ({ app, capture, device, user }) => {
  await device.updateSettings({ cameraPermission: 'denied', microphonePermission: 'denied' });
  await device.launchAppAs(user, '/meal');
  await capture('food-camera-fallback', app.mealEntry.textField);

  await app.getRadio('Barcode').click();
  await capture('food-camera-denied', app.getHeading('The camera is off'));
});
