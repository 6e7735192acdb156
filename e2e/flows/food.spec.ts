import type { Locator } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { FIRST_MONDAY, UNKNOWN_BARCODE, YOGURT } from '../support/scenario';

async function readKcal(element: Locator): Promise<number> {
  const label = (await element.getAttribute('aria-label')) ?? '';
  return parseInt(label.replace(',', ''), 10);
}

test('acceptance check 7: a set and a text meal logged offline show as saved, then sync', async ({
  app,
  device,
  user,
}) => {
  await device.launchAppAs(user);
  await app.getButton(/kcal left/).waitFor();
  await device.setOffline(true);

  await app.today.startButton.click();
  await app.session.skipWarmups();
  await app.session.logSet({ weight: '100', reps: '5', rir: '2' });
  await app.getButton('Minimise').click();
  await app.mealEntry.typeMeal('2 eggs and a banana');
  await app.mealEntry.saveButton.click();
  await app.openTab('Food');

  await expect(app.food.meals).toContainText([/2 eggs and a banana.*Saved · macros pending/]);
  await expect(app.getButton(/^Return to/)).toContainText(/Set 2/);
  expect(await user.listMeals()).toEqual([]);

  await device.setOffline(false);

  await expect.poll(() => user.listLoggedSets()).toMatchObject([{ kg: 100, reps: 5 }]);
  await expect
    .poll(() => user.listMeals())
    .toMatchObject([
      {
        date: '2026-03-02',
        entries: [{ quantity: 2 }, { name: expect.stringMatching(/banana/i) }],
      },
    ]);
  await expect(app.food.meals).toContainText([/P \d+ · C \d+ · F \d+/]);
});

test('acceptance check 8: 2 scanned servings take 3 taps and lower the kcal on Today by both', async ({
  app,
  device,
  user,
}) => {
  await device.updateSettings({ barcode: YOGURT.barcode });
  await device.launchAppAs(user);
  const rings = app.getButton(/kcal left/);
  const initialKcal = await readKcal(rings);

  await app.mealEntry.cameraButton.click();
  await app.getButton('Increase Amount').click();
  await app.mealEntry.saveButton.click();

  await expect.poll(() => readKcal(rings)).toBe(initialKcal - 2 * YOGURT.servingKcal);
  await expect
    .poll(() => user.listMeals())
    .toMatchObject([{ method: 'barcode', entries: [{ quantity: 2, grams: 300 }] }]);
});

test('a text meal takes 3 taps from any tab', async ({ app, device, page, user }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await device.launchAppAs(user);

  for (const tab of ['Today', 'Food', 'Coach', 'Progress']) {
    await app.openTab(tab);

    await app.mealEntry.cameraButton.click();
    await app.getRadio('Text').click();
    await expect(app.mealEntry.textField).toBeFocused();
    await page.keyboard.insertText('a banana');
    await expect(app.mealEntry.saveButton).toBeInViewport({ ratio: 1 });
    await app.mealEntry.saveButton.click();

    await expect(app.root.getByRole('tab', { name: tab, selected: true })).toBeVisible();
  }
  await expect.poll(() => user.listMeals()).toHaveLength(4);
});

test('a label typed after a barcode miss is found by the next scan', async ({
  app,
  device,
  user,
}) => {
  await device.updateSettings({ barcode: UNKNOWN_BARCODE });
  await device.launchAppAs(user);
  await app.mealEntry.cameraButton.click();
  await app.getButton('Type the label').click();
  await app.getField('Product name').fill('Market flapjack');
  await app.getField('Serving size').fill('30');
  await app.getField('Calories').fill('150');
  await app.getButton('Save label').click();
  await app.getHeading('Market flapjack').waitFor();

  await device.launchApp('/meal');

  await expect(app.getHeading('Market flapjack')).toBeVisible();
  await expect(app.mealEntry.total).toHaveAccessibleName(/^Total: 150 kcal/);
});

test('a meal that is swiped away comes back with Undo', async ({ app, device, user }) => {
  await user.logMeal('a banana', FIRST_MONDAY);
  await device.launchAppAs(user, '/food');

  await app.food.swipeAway(app.food.meals);
  await expect.poll(() => user.listMeals()).toEqual([]);
  await app.getButton('Undo').click();

  await expect(app.food.meals).toContainText([/banana/i]);
  await expect.poll(() => user.listMeals()).toHaveLength(1);
});

test('a changed portion is saved to the meal', async ({ app, device, user }) => {
  await user.logMeal('a banana', FIRST_MONDAY);
  await device.launchAppAs(user, '/food');

  await app.food.meals.click();
  await app.mealEntry.getItem(/banana/i).click();
  await app.mealEntry.itemSheet.getRadio('grams').click();
  await app.mealEntry.itemSheet.getField('Amount').fill('62,5');
  await app.mealEntry.itemSheet.getButton('Done').click();
  await app.mealEntry.saveButton.click();

  await expect(app.getHeading('Food')).toBeVisible();
  await expect.poll(() => user.listMeals()).toMatchObject([{ entries: [{ grams: 62.5 }] }]);
});

test('diet and allergies are saved from Settings', async ({ app, device, user }) => {
  await device.launchAppAs(user, '/settings');

  await app.settings.getRow('Diet and allergies').click();
  await app.getRadio('Vegan').click();
  await app.getCheckbox('Peanuts').click();
  await app.getButton('Save').click();

  await expect(app.settings.getRow('Diet and allergies')).toContainText('Vegan · no peanuts');
  expect(await user.getProfile()).toMatchObject({ diet_type: 'vegan', allergies: ['peanuts'] });
});

test('the offered protein target replaces the one on Food', async ({ app, device, server }) => {
  const user = await server.createOnboardedUser({ height_cm: 163, bodyweight_kg: 104 });
  await device.launchAppAs(user, '/food');

  await app.getButton('Use 133 g').click();

  await expect(app.getText('0 / 133 g')).toBeVisible();
});
