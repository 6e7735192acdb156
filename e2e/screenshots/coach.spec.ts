import { expect } from '../support/fixtures';
import { test } from './fixtures';

test('coach conversation', async ({ app, capture, device, server }) => {
  await device.launchAppAs(await server.createUserWithHistory(), '/coach');
  await app.coach.sendMessage('What did I squat last month?');
  await capture('coach-answer', app.getButton('Turn on notifications'));
  await app.getButton('Not now').click();

  await app.coach.sendMessage('Something hurts');
  await capture('coach-quick-replies', app.coach.quickReplies);

  await app.coach.sendMessage('I only have 30 minutes today');
  await capture('coach-proposal', app.getButton('Approve').first());

  await app.coach.sendMessage('How do I do a Romanian deadlift?');
  await capture('coach-link', app.coach.coachMessages.first());

  await app.coach.links.first().getByRole('button').first().click();
  await capture('coach-technique', app.getHeading('How to do it'));
  await app.getButton('Close').click();

  await app.getButton(/^Personality/).click();
  await capture('coach-personality', app.getRadio(/^Loud/));
});

test('coach proposal', async ({ app, capture, device, user }) => {
  await device.updateSettings({ notificationPermission: 'granted' });
  await device.launchAppAs(user, '/coach');
  await app.coach.sendMessage('Swap the back squat');
  await capture('coach-swap', app.getButton('Approve'));

  await app.getButton('Approve').click();
  await capture('coach-approved', app.getButton('Undo'));

  await app.getButton('Undo').click();
  await capture('coach-undone', app.getText('Undone'));
});

test('coach composer', async ({ app, capture, device, user }) => {
  await device.launchAppAs(user, '/coach');
  await capture('coach-empty', app.coach.welcomeHeading);

  await app.getButton('Dictate').click();
  await expect(app.coach.messageField).toHaveValue('I only have 30 minutes today');
  await capture('coach-dictation', app.getText('Listening…'));
  await app.getButton('Stop dictating').click();

  await app.coach.messageField.fill('My squat has felt slow for weeks. '.repeat(60));
  await capture('coach-too-long', app.getText(/^Up to 2,000/));
});

test('coach delivery', async ({ app, capture, device, user }) => {
  await device.updateSettings({
    notificationPermission: 'granted',
    microphonePermission: 'denied',
  });
  await device.launchAppAs(user);
  await app.today.startButton.click();
  await app.session.minimize();
  await user.sendMessage('What is RIR?');
  await capture('coach-badge', app.root.getByRole('tab', { name: 'Coach, 1 unread' }));

  await app.openTab('Coach');
  await app.coach.messageField.fill('A message that the server refuses\0');
  await app.coach.sendButton.click();
  await capture('coach-refused', app.getButton('Edit'));
  await app.getButton('Discard').click();
  await app.getDialog('Discard this message?').getButton('Discard').click();

  await device.setOffline(true);
  await app.coach.submitMessage('Can I swap the bench press?');
  await capture('coach-offline', app.coach.offlineLabels);

  await device.stallRequests('/coach/messages');
  await device.setOffline(false);
  await capture('coach-typing', app.coach.typingIndicator);
});

test('coach loading', async ({ app, capture, device, page, user }) => {
  await device.stallRequests('/coach/messages*');
  await device.launchAppAs(user, '/coach');
  await capture('coach-loading', page.getByLabel('Loading messages'));

  await device.refuseRequests('/coach/messages*');
  await device.launchApp('/coach');
  await capture('coach-error', app.getHeading('Your messages didn’t load'));

  await device.setOffline(true);
  await capture('coach-offline-empty', app.getHeading('You’re offline'));
});
