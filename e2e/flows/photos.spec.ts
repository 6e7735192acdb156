import { expect, test } from '../support/fixtures';
import { addPhotoHistory, listPhotos } from '../support/progressPhotos';

test('a retaken photo replaces the first, and counts in Phase Setup', async ({
  app,
  device,
  user,
}) => {
  await device.updateSettings({ cameraScene: 'landscape' });
  await device.launchAppAs(user, '/phase/setup');
  await app.photos.addButton.click();
  await app.photos.turnTimerOff();
  await app.photos.shutterButton.click();
  await expect(app.getText(/^Your feet are cut off/)).toBeVisible();

  await device.updateSettings({ cameraScene: 'person' });
  await app.getButton('Retake').click();
  await app.photos.shutterButton.click();
  await app.getHeading('Good pose').waitFor();
  await app.getButton('Keep').click();

  await expect(app.getText(/^A rough estimate from your details and photo/)).toBeVisible();
  expect(await listPhotos(user)).toMatchObject([{ check: { advice: null } }]);
});

test('a photo taken offline survives a kill and uploads once', async ({ app, device, user }) => {
  await device.launchAppAs(user, '/photos');
  await app.photos.addButton.click();
  await device.setOffline(true);
  await app.photos.libraryButton.click();
  await app.getHeading('Offline').waitFor();

  await device.launchApp('/photos');
  const tile = app.photos.getTile('2 Mar 2026');
  await expect(tile).toContainText('Offline');
  await device.setOffline(false);

  await expect(tile.locator('img[src*="signature="]')).toHaveJSProperty('naturalWidth', 600);
  expect(await listPhotos(user)).toHaveLength(1);
});

test('two photos are compared, and one is deleted', async ({ app, device, user }) => {
  await addPhotoHistory({ app, device, user }, [84, 82.5]);
  await device.launchApp('/photos');
  await app.getButton('Compare').click();
  await expect(app.getText('2 weeks · −1.5 kg')).toBeVisible();

  await app.getButton('Back').click();
  await app.photos.getTile('2 Mar 2026').click();
  await app.photos.deleteButton.click();
  await app.photos.deleteDialog.getButton('Delete').click();

  await expect(app.photos.getTile('16 Mar 2026')).toBeVisible();
  expect(await listPhotos(user)).toMatchObject([{ date: '2026-03-16' }]);
});
