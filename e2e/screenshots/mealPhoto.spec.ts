import type { Page } from '@playwright/test';

import type { MealEstimateResponse } from '../../client/api/generated';
import { test } from './fixtures';

const ESTIMATE_GLOB = '/media/*/meal-estimate';

/** Turns the stand-in's sample into a result that only the real models give. */
async function changeEstimates(page: Page, changes: Partial<MealEstimateResponse>): Promise<void> {
  await page.route(`**${ESTIMATE_GLOB}`, async (route) => {
    const response = await route.fetch();
    const json = { ...(await response.json()), is_sample: false, ...changes };
    await route.fulfill({ response, json });
  });
}

async function failEstimates(page: Page, code: string, message: string): Promise<void> {
  await page.route(`**${ESTIMATE_GLOB}`, async (route) => {
    const json = { code, message, field_errors: {} };
    await route.fulfill({ response: await route.fetch(), status: 503, json });
  });
}

test('meal-photo-camera-failure', async ({ app, capture, device, user }) => {
  await device.updateSettings({ cameraScene: 'failure' });
  await device.launchAppAs(user, '/food');
  await app.mealEntry.cameraButton.click();
  await capture('meal-photo-camera-failure', app.getHeading('The camera didn’t start'));
});

test('meal-photo', async ({ app, capture, device, page, user }) => {
  await device.launchAppAs(user, '/food');
  await app.mealEntry.cameraButton.click();
  await capture('meal-photo-camera', app.getText('Frame one dish, or a barcode'));

  await app.getButton('Take photo').click();
  await capture('meal-photo-sample', app.getHeading('Best match'));

  await changeEstimates(page, {});
  await app.getButton('Retake').click();
  await app.getButton('Take photo').click();
  await capture('meal-photo-estimate', app.getHeading('Best match'));

  await app.getButton('Add sides').click();
  await app.getField('Anything else?').fill('coleslaw and a cola');
  await capture('meal-photo-sides', app.mealEntry.getItem(/Coleslaw/), { scroll: true });

  await app.getButton('Confirm').click();
  await capture('meal-photo-logged', app.food.meals, { scroll: true });

  await app.food.meals.click();
  await capture('meal-photo-edit', app.getHeading('Edit meal'));
});

test('meal-photo-uncertain', async ({ app, capture, device, page, user }) => {
  await changeEstimates(page, { is_confident: false });
  await device.launchAppAs(user, '/meal');
  await app.getButton('Take photo').click();
  await capture('meal-photo-pick', app.getHeading('Which one is it?'));

  await changeEstimates(page, { is_confident: false, candidates: [] });
  await page.reload();
  await capture('meal-photo-unrecognised', app.getHeading('We don’t know this dish'));

  await changeEstimates(page, { is_food: false, is_confident: false, candidates: [] });
  await device.updateSettings({ cameraScene: 'blank' });
  await app.getButton('Retake').click();
  await app.getButton('Take photo').click();
  await capture('meal-photo-not-food', app.getHeading('No food found'));
});

test('meal-photo-unavailable', async ({ app, capture, device, page, user }) => {
  await device.stallRequests(ESTIMATE_GLOB);
  await device.launchAppAs(user, '/meal');
  await app.getButton('Take photo').click();
  await capture('meal-photo-loading', app.getHeading('Looking at your photo…'));

  await failEstimates(page, 'photo_models_unavailable', 'No models.');
  await page.reload();
  await capture('meal-photo-no-models', app.getHeading('No photo estimates'));

  await failEstimates(page, 'service_unavailable', 'Loadstar is busy. Try again in a moment.');
  await page.reload();
  await capture('meal-photo-error', app.getButton('Retry'));

  await device.updateSettings({ cameraPermission: 'denied' });
  await device.launchApp('/meal');
  await app.getRadio('Photo').click();
  await capture('meal-photo-denied', app.getHeading('The camera is off'));

  await device.updateSettings({ cameraPermission: 'granted', entitlementStatus: 'inactive' });
  await device.launchApp('/meal?mode=photo');
  await capture('meal-photo-locked', app.getHeading('Log a meal from a photo'));
});

test('meal-photo-offline', async ({ app, capture, device, user }) => {
  await device.launchAppAs(user, '/food');
  await app.food.ring.waitFor();
  await device.setOffline(true);
  await app.getButton('Photo').click();
  await app.getButton('Take photo').click();
  await capture('meal-photo-offline', app.getButton('Finish later'));

  await app.getButton('Finish later').click();
  await capture('meal-photo-queued', app.getButton('Review'), { scroll: true });

  await device.setOffline(false);
  await capture('meal-photo-draft', app.getButton('Confirm'), { scroll: true });
});
