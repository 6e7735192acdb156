import { createEmail } from '../support/Server';
import { test } from './fixtures';

test('sign-in', async ({ app, capture, device, page }) => {
  await device.launchApp();
  await capture('sign-in', app.signIn.emailField);

  await app.signIn.emailField.fill('not an address');
  await app.getButton('Send code').click();
  await capture('sign-in-invalid', page.getByRole('alert'));

  const code = await app.signIn.requestCode(createEmail());
  await app.signIn.codeField.fill(code.slice(0, 3));
  await capture('sign-in-code', app.signIn.codeField);

  await app.signIn.codeField.fill(code === '000000' ? '111111' : '000000');
  await capture('sign-in-code-incorrect', page.getByRole('alert'));
});

test('sign-in-expired', async ({ app, capture, device, user }) => {
  await user.revokeToken();
  await device.launchAppAs(user);
  await capture('sign-in-expired', app.getText('Please sign in again'));
});

test('account-loading', async ({ capture, device, page, user }) => {
  await device.stallRequests();
  await device.launchAppAs(user);
  await capture('account-loading', page.getByLabel('Loading your account'));
});

test('account-error', async ({ app, capture, device, user }) => {
  await device.refuseRequests();
  await device.launchAppAs(user);
  await capture('account-error', app.getText('Your account didn’t load'));
});

test('sign-in-offline', async ({ app, capture, device }) => {
  await device.setOffline(true);
  await device.launchApp();
  await capture('sign-in-offline', app.getText(/^You’re offline/));
});
