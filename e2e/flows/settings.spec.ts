import { expect, test } from '../support/fixtures';

test('a schedule change shows a card and applies on approval', async ({ app, device, user }) => {
  await device.launchAppAs(user);
  await app.settings.open();
  await app.settings.getRow('Schedule').click();
  await app.getRadio('4').click();
  await app.getButton('Review changes').click();

  await expect(app.settings.proposal.getHeading('4 days · 45 min')).toBeVisible();
  expect(await user.getProfile()).toMatchObject({ weekdays: [0, 2, 4] });

  await app.settings.approveProposal();

  await expect(app.settings.getRow('Schedule')).toContainText('Mon, Tue, Thu, Fri');
  expect(await user.getProfile()).toMatchObject({ weekdays: [0, 1, 3, 4] });
  await app.getButton('Back').click();
  await expect(app.getHeading(/^Upper/)).toBeVisible();
});
