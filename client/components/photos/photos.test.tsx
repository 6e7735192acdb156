import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import type { ProgressPhotoResponse } from '@/api/generated';
import { queryKeys } from '@/api/queryKeys';
import { createProfile } from '@/test/factories';
import { FakeCamera } from '@/test/FakeCamera';
import { FakePhotos } from '@/test/FakePhotos';
import { FakeServer } from '@/test/FakeServer';
import { acceptPhotos, createProgressPhoto } from '@/test/photoFactories';
import { renderWithProviders } from '@/test/renderWithProviders';
import { createSignedInServices } from '@/test/signedInServices';

import { CaptureScreen } from './CaptureScreen';
import { CompareScreen } from './CompareScreen';
import { Photo } from './Photo';
import { PhotosCard } from './PhotosCard';

jest.mock('expo-router', () => ({ router: {}, useIsFocused: () => true }));

interface Options {
  birthYear?: number;
  camera?: FakeCamera;
  server?: FakeServer;
  uploaded?: ProgressPhotoResponse[];
}

async function renderSignedIn(element: ReactElement, options: Options = {}) {
  const { birthYear = 1990, camera = new FakeCamera(), server, uploaded = [] } = options;
  const photos = new FakePhotos();
  const profile = createProfile({ birth_year: birthYear });
  const context = await createSignedInServices({ adapters: { camera, photos }, profile, server });
  context.account.queryClient.setQueryData(queryKeys.progressPhotos, uploaded);
  await renderWithProviders(element, context.services);
  return { ...context, camera, photos };
}

async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

describe('the self-timer', () => {
  async function startTimer() {
    const { camera, photos } = await renderSignedIn(<CaptureScreen />);
    await waitFor(() => expect(camera.previewProps).not.toBeNull());
    await act(async () => camera.previewProps?.onReady?.());
    jest.useFakeTimers();
    await pressButton('Take photo');
    return photos;
  }

  async function advanceSeconds(seconds: number) {
    for (let second = 0; second < seconds; second += 1) {
      await act(() => jest.advanceTimersByTimeAsync(1000));
    }
  }

  afterEach(() => jest.useRealTimers());

  it.each([
    [9, 0],
    [10, 1],
  ])('after %i seconds has taken %i photos', async (seconds, expectedCount) => {
    const photos = await startTimer();

    await advanceSeconds(seconds);

    expect(photos.files.size).toBe(expectedCount);
  });

  it('takes no photo once it is stopped', async () => {
    const photos = await startTimer();

    await pressButton('Stop the timer');
    await advanceSeconds(10);

    expect(photos.files.size).toBe(0);
  });
});

it('offers the library when the camera is denied', async () => {
  const { server } = await renderSignedIn(<CaptureScreen />, { camera: new FakeCamera('denied') });
  acceptPhotos(server);

  await pressButton('Choose a photo');

  expect(await screen.findByRole('heading', { name: 'Saved' })).toBeOnTheScreen();
});

it.each([true, false])('marks a check as a sample if is_sample is %s', async (isSample) => {
  const { server } = await renderSignedIn(<CaptureScreen />);
  acceptPhotos(server, { advice: null, body_fat_band: 'lean', is_sample: isSample });

  await pressButton('Choose from library');

  await screen.findByText('Good pose');
  expect(screen.queryAllByText('Sample')).toHaveLength(isSample ? 1 : 0);
});

it('says so when the phone cannot store the photo', async () => {
  const { photos } = await renderSignedIn(<CaptureScreen />);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(photos, 'savePhoto').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Choose from library');

  expect(await screen.findByText(/^We couldn’t save that photo/)).toBeOnTheScreen();
});

it('shows no photos card under 18', async () => {
  await renderSignedIn(<PhotosCard />, { birthYear: 2010 });

  expect(screen.queryByText('Photos')).toBeNull();
});

it('compares the photo that is picked for a side', async () => {
  const dates = ['2027-01-13', '2027-01-10', '2026-12-01'];
  const uploaded = dates.map((date) => createProgressPhoto({ date }));
  await renderSignedIn(<CompareScreen />, { uploaded });
  await screen.findAllByTestId('uploaded-image');

  await fireEvent.press(screen.getByRole('radio', { name: 'Photo from 10 Jan 2027' }));

  expect(await screen.findByText('3 days')).toBeOnTheScreen();
});

it('signs a failed URL again, and keeps the cache key', async () => {
  const { id } = createProgressPhoto();
  const server = new FakeServer();
  const route = `GET /media/${id}/url`;
  server.on(route, () => ({ path: `/signed/${server.getRequests(route).length}` }));
  await renderSignedIn(<Photo storageKey={id} label="Photo" />, { server });

  await fireEvent(await screen.findByTestId('uploaded-image'), 'error', { nativeEvent: {} });

  await waitFor(() =>
    expect(screen.getByTestId('uploaded-image').props.source).toMatchObject([
      { uri: 'https://api.loadstar.test/signed/2', cacheKey: id },
    ]),
  );
});
