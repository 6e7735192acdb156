import { waitFor } from '@testing-library/react-native';

import { queryKeys } from '@/api/queryKeys';
import { createDeferred } from '@/test/createDeferred';
import { createUser } from '@/test/factories';
import { FakeConnectivity } from '@/test/fakeAdapters';
import { FakePhotos, PICTURE } from '@/test/FakePhotos';
import { acceptPhotos } from '@/test/photoFactories';
import { createSignedInServices, requireAccount } from '@/test/signedInServices';
import { createId } from '@/utils/createId';

import type { PhotoPurpose } from './PhotoQueue';

const UPLOAD_ROUTE = 'POST /media';
const REGISTER_ROUTE = 'POST /progress-photos';

async function queuePhotoOffline(purpose: PhotoPurpose = 'progress') {
  const photos = new FakePhotos();
  const connectivity = new FakeConnectivity(false);
  const context = await createSignedInServices({ adapters: { connectivity, photos } });
  acceptPhotos(context.server);
  const { photoOutbox } = context.account;
  const { id } = await photoOutbox.addPhoto(PICTURE, { purpose, date: '2027-01-13' });
  return { ...context, connectivity, id, photoOutbox, photos };
}

it('uploads on reconnect, then caches the photo and deletes its local file', async () => {
  const { account, connectivity, id, photos } = await queuePhotoOffline();

  connectivity.setOnline(true);

  await waitFor(() => expect(photos.files.size).toBe(0));
  expect(account.queryClient.getQueryData(queryKeys.progressPhotos)).toMatchObject([{ id }]);
});

it('only uploads a meal photo', async () => {
  const { photoOutbox, server } = await queuePhotoOffline('meal');

  await photoOutbox.flush();

  expect(server.getRequests(UPLOAD_ROUTE)).toHaveLength(1);
  expect(server.getRequests(REGISTER_ROUTE)).toEqual([]);
});

it('sends a queued photo after a restart', async () => {
  const { id, photoOutbox, photos, server, services } = await queuePhotoOffline();
  photoOutbox.stop();

  const { storage, secureStore } = services;
  await createSignedInServices({ adapters: { photos, secureStore, storage }, server });

  await waitFor(() => expect(photos.files.size).toBe(0));
  expect(server.getRequests(REGISTER_ROUTE)).toMatchObject([{ body: { storage_key: id } }]);
});

it('keeps the photo after a server error', async () => {
  const { id, photoOutbox, photos, server } = await queuePhotoOffline();
  server.refuse(REGISTER_ROUTE, 503);

  await photoOutbox.flush();

  expect(photoOutbox.queue.getState()).toMatchObject([{ id, refusal: null }]);
  expect(photos.files.has(id)).toBe(true);
});

it('marks a refused photo with the message of the server', async () => {
  const { photoOutbox, server } = await queuePhotoOffline();
  server.refuse(UPLOAD_ROUTE, 422, { message: 'That photo is damaged.' });

  await photoOutbox.flush();

  expect(photoOutbox.queue.getState()).toMatchObject([{ refusal: 'That photo is damaged.' }]);
});

it('marks a photo whose file is missing, and sends the next', async () => {
  const { id, photoOutbox, photos } = await queuePhotoOffline();
  await photoOutbox.addPhoto(PICTURE, { purpose: 'progress', date: '2027-01-13' });
  photos.files.delete(id);

  await photoOutbox.flush();

  expect(photoOutbox.queue.getState()).toMatchObject([{ id, refusal: expect.any(String) }]);
});

it('does not register a photo that is discarded during its upload', async () => {
  const { id, photoOutbox, server } = await queuePhotoOffline();
  const response = createDeferred<unknown>();
  server.on(UPLOAD_ROUTE, () => response.promise);
  const flushed = photoOutbox.flush();
  await waitFor(() => expect(server.getRequests(UPLOAD_ROUTE)).toHaveLength(1));

  await photoOutbox.discardPhoto(id);
  response.resolve({ storage_key: id });
  await flushed;

  expect(server.getRequests(REGISTER_ROUTE)).toEqual([]);
});

it('hides a queued photo from the next account', async () => {
  const { services } = await queuePhotoOffline();

  await services.auth.signIn({ token: 'second-token', user: createUser({ id: createId() }) });

  expect(requireAccount(services).photoOutbox.queue.getState()).toEqual([]);
});

it('clears the downloaded photos when the account closes', async () => {
  const { account, photos } = await queuePhotoOffline();

  await account.close();

  expect(photos.clearImageCache).toHaveBeenCalled();
});
