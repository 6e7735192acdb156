import { test } from './fixtures';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** Screens that load from one request, and whose own spec captures only their content. */
const SCREENS = [
  {
    name: 'history-detail',
    path: `/history/${UNKNOWN_ID}`,
    requestGlob: '/history*',
    loadingLabel: 'Loading the session',
  },
  {
    name: 'food-edit',
    path: `/meal/edit?id=${UNKNOWN_ID}`,
    requestGlob: '/meals/recent',
    loadingLabel: 'Loading the meal',
  },
  {
    name: 'phase-setup',
    path: '/phase/setup',
    requestGlob: '/phases/preview',
    loadingLabel: 'Loading phase setup',
  },
  {
    name: 'progress-records',
    path: '/trends/records',
    requestGlob: '/progress/records',
    loadingLabel: 'Loading your records',
  },
  {
    name: 'progress-exercise',
    path: '/trends/exercise?id=back_squat',
    requestGlob: '/progress/exercise{*,/**}',
    loadingLabel: 'Loading your sets',
  },
  {
    name: 'weigh-ins',
    path: '/trends/weigh-ins',
    requestGlob: '/weigh-ins*',
    loadingLabel: 'Loading your weigh-ins',
  },
];

for (const { name, path, requestGlob, loadingLabel } of SCREENS) {
  test(`${name}-unavailable`, async ({ app, capture, device, page, user }) => {
    await device.stallRequests(requestGlob);
    await device.launchAppAs(user, path);
    await capture(`${name}-loading`, page.getByLabel(loadingLabel));

    await device.refuseRequests(requestGlob);
    await device.launchApp(path);
    await capture(`${name}-error`, app.getButton('Retry'));
  });
}

test('missing-records', async ({ app, capture, device, user }) => {
  await device.launchAppAs(user, `/history/${UNKNOWN_ID}`);
  await capture('history-detail-missing', app.getHeading('Session not found'));

  await device.launchApp(`/meal/edit?id=${UNKNOWN_ID}`);
  await capture('food-edit-missing', app.getHeading('We can’t find that meal'));

  await device.launchApp(`/photos/view?id=${UNKNOWN_ID}`);
  await capture('photos-view-missing', app.getHeading('This photo was deleted'));

  await device.launchApp('/trends/exercise?id=back_squat');
  await capture('progress-exercise-empty', app.getHeading('No sets yet'));
});

test('food-search-unavailable', async ({ app, capture, device, page, user }) => {
  await device.stallRequests('/foods*');
  await device.launchAppAs(user, '/food');
  await app.getButton('Search').click();
  await capture('food-search-loading', page.getByLabel('Searching'));

  await device.refuseRequests('/foods*');
  await app.getField('Food or brand').fill('oats');
  await capture('food-search-error', app.getButton('Retry'));
});

test('food-search-empty', async ({ app, capture, device, user }) => {
  await device.launchAppAs(user, '/food');
  await app.getButton('Search').click();
  await capture('food-search-first', app.getHeading('Search any food'));

  await app.getField('Food or brand').fill('zzqx');
  await capture('food-search-empty', app.getText(/^Nothing matches/));
});

test('food-barcode-unavailable', async ({ app, capture, device, page, user }) => {
  await device.stallRequests('/products/*');
  await device.launchAppAs(user, '/meal?mode=barcode');
  await app.getButton('Type the digits').click();
  await app.getField('Barcode digits').fill('2000000000008');
  await app.getButton('Look it up').click();
  await capture('food-barcode-loading', page.getByLabel('Looking up the barcode'));

  await device.refuseRequests('/products/*');
  await device.updateSettings({ barcode: '2000000000015' });
  await app.getButton('Scan again').click();
  await capture('food-barcode-error', app.getButton('Retry'));
});

test('photos-compare-empty', async ({ app, capture, device, user }) => {
  await device.launchAppAs(user, '/photos/compare');
  await capture('photos-compare-empty', app.getHeading('It takes two photos'));
});

test('photos-refused', async ({ app, capture, device, page, server, user }) => {
  const json = { code: 'not_an_image', message: 'That file isn’t a photo.', field_errors: {} };
  await page.route(`${server.url}/media*`, async (route) =>
    route.fulfill({ headers: { 'Access-Control-Allow-Origin': '*' }, status: 422, json }),
  );
  await device.launchAppAs(user, '/photos/capture');
  await app.getButton('Choose from library').click();
  await capture('photos-refused', app.getHeading('Not saved'));
});
