import { test } from './fixtures';

test.beforeEach(async ({ app, device, user }) => {
  await device.launchAppAs(user);
  await app.settings.open();
});

test('settings', async ({ app, capture }) => {
  await capture('settings', app.settings.getRow('Schedule'));

  await app.getRadio('lb').click();
  await capture('settings-units-card', app.getButton('Approve'));
  await app.getButton('Decline').click();
  await app.settings.proposal.root.waitFor({ state: 'hidden' });

  await capture('settings-account', app.settings.getRow('Delete account'), { scroll: true });
  await app.settings.getRow('Sign out').click();
  await capture('settings-sign-out', app.getDialog('Sign out?').root);
});

test('settings-glp1', async ({ app, capture }) => {
  await capture('settings-glp1', app.getText(/^Keep your muscle/), { scroll: true });

  await app.getSwitch('GLP-1 mode').click();
  await capture('settings-glp1-card', app.getButton('Approve'));
});

test('settings-schedule', async ({ app, capture }) => {
  await app.settings.getRow('Schedule').click();
  await capture('settings-schedule', app.getRadio('4'));

  await app.getRadio('4').click();
  await app.getButton('Review changes').click();
  await capture('settings-schedule-card', app.getButton('Approve'));
});

test('settings-equipment', async ({ app, capture }) => {
  await app.settings.getRow('Equipment').click();
  await capture('settings-equipment', app.getRadio('Full gym'));
  await capture('settings-equipment-bar', app.getField('Bar weight'), { scroll: true });

  await app.getRadio('Full gym').click();
  await app.getButton('Back').click();
  await capture('settings-unsaved', app.getDialog('Discard your changes?').root);
});

test('settings-body', async ({ app, capture }) => {
  await app.settings.getRow('Body and protein').click();
  await capture('settings-body', app.getField('Birth year'));
});

test('settings-diet', async ({ app, capture, device }) => {
  await app.settings.getRow('Diet and allergies').click();
  await capture('settings-diet', app.getRadio('Vegan'));

  await app.getRadio('Vegan').click();
  await device.setOffline(true);
  await app.getButton('Save').click();
  await capture('settings-diet-error', app.getText(/^We can’t reach/));
});

test('settings-offline', async ({ app, capture, device }) => {
  await app.settings.getRow('Schedule').click();
  await device.setOffline(true);
  await capture('settings-schedule-offline', app.getText(/^You’re offline/));
});
