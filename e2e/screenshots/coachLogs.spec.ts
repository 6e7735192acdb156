import { test } from './fixtures';

test('coach meal card', async ({ app, capture, device, user }) => {
  await device.updateSettings({ notificationPermission: 'granted' });
  await device.launchAppAs(user, '/coach');
  await app.coach.sendMessage('I had 2 eggs, toast and a zorblax');
  await capture('coach-meal-draft', app.getButton('Log meal'));

  await app.getButton('Log meal').click();
  await capture('coach-meal-logged', app.getText('Logged'));

  await app.coach.sendMessage('How many calories do I have left?');
  await app.coach.sendMessage('What should I eat for dinner?');
  await capture('coach-nutrition', app.coach.links.first());

  await app.coach.sendMessage('I ate 9 kg of rice');
  await capture('coach-meal-over-limit', app.getText(/kcal limit/));

  await app.getButton('Discard').click();
  await capture('coach-meal-discarded', app.getText('Discarded'));
});

test('coach weigh-in card', async ({ app, capture, device, user }) => {
  await device.updateSettings({ notificationPermission: 'granted' });
  await device.launchAppAs(user, '/coach');
  await app.coach.sendMessage('I weighed 80.2 yesterday');
  await app.getButton('Log weight').click();
  await app.coach.sendMessage('Weighed 79.6 this morning');
  await capture('coach-weigh-in', app.getText(/^Down 0.6 kg/));
});

test('a meal and a weigh-in waiting to sync', async ({ app, capture, device, user }) => {
  await device.launchAppAs(user, '/coach');
  await app.coach.sendMessage('I had oatmeal with blueberries and a latte');
  await device.refuseRequests('/sync');
  await app.coach.sendMessage('Weighed 79.6 this morning');
  await app.getButton('Log weight').click();
  await app.getButton('Log meal').click();
  await app.openTab('Today');
  await app.getButton('View').click();
  await capture('sync-meal-and-weigh-in', app.getHeading('Waiting to sync'));
});
