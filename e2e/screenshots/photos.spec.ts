import { addPhotoHistory } from '../support/progressPhotos';
import { test } from './fixtures';

test('photos-capture', async ({ app, capture, device, page, user }) => {
  await device.launchAppAs(user, '/phase/setup');
  await capture('photos-setup-empty', app.photos.addButton, { scroll: true });

  await app.photos.addButton.click();
  await capture('photos-camera', app.photos.shutterButton);

  await app.photos.shutterButton.click();
  await capture('photos-countdown', page.getByRole('timer'));
  await capture('photos-good-pose', app.getHeading('Good pose'));

  await app.getButton('Keep').click();
  await capture('photos-setup-done', app.getText(/It counts in the estimate/), { scroll: true });
});

test('photos-problems', async ({ app, capture, device, user }) => {
  await device.updateSettings({ cameraScene: 'landscape', cameraPermission: 'denied' });
  await device.launchAppAs(user, '/photos/capture');
  await capture('photos-camera-denied', app.getButton('Choose a photo'));

  await app.getButton('Choose a photo').click();
  await capture('photos-advice', app.getHeading('One thing to fix'));

  await app.getButton('Retake').click();
  await app.getButton('Choose a photo').waitFor();
  await device.updateSettings({ cameraScene: 'person', isOffline: true });
  await app.getButton('Choose a photo').click();
  await capture('photos-offline', app.getHeading('Offline'));

  await device.launchApp('/photos');
  await capture('photos-gallery-offline', app.getText('Offline'));

  await device.stallRequests('/media');
  await app.photos.getTile('2 Mar 2026').click();
  await device.setOffline(false);
  await capture('photos-checking', app.getHeading('Checking your pose'));
});

test('photos-gallery', async ({ app, capture, device, user }) => {
  await addPhotoHistory({ app, device, user }, [86, 84.8, 83.9, 82.6]);
  await device.launchApp('/progress');
  await capture('photos-card', app.getButton('Compare'), { scroll: true });

  await app.getButton('All photos').click();
  await capture('photos-gallery', app.photos.getTile('2 Mar 2026'));

  await app.getButton('Compare').click();
  await capture('photos-compare', app.getRadio('Before'));

  await app.getButton('Back').click();
  await app.photos.getTile('2 Mar 2026').click();
  await capture('photos-view', app.photos.deleteButton);

  await device.setOffline(true);
  await app.photos.deleteButton.click();
  await app.photos.deleteDialog.getButton('Delete').click();
  await capture('photos-delete-offline', app.getText(/^We can’t reach/));
});

test('photos-empty', async ({ app, capture, device, user }) => {
  await device.launchAppAs(user, '/progress');
  await capture('photos-card-empty', app.photos.addButton, { scroll: true });

  await device.launchApp('/photos');
  await capture('photos-empty', app.getHeading('No photos yet'));
});

test('photos-unloaded', async ({ app, capture, device, page, user }) => {
  await device.stallRequests('/progress-photos');
  await device.launchAppAs(user, '/photos');
  await capture('photos-loading', page.getByLabel('Loading your photos'));

  await device.refuseRequests('/progress-photos');
  await device.launchApp('/photos');
  await capture('photos-error', app.getButton('Retry'));
});

test('photos-under-18', async ({ app, capture, device, server }) => {
  const user = await server.createOnboardedUser({ birth_year: 2010 });
  await device.launchAppAs(user, '/photos/capture');
  await capture('photos-under-18', app.getHeading('For ages 18 and over'));
});
