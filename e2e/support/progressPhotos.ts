import { listProgressPhotos, type ProgressPhotoResponse } from '../../client/api/generated';
import type { App } from '../pages/App';
import type { Device } from './Device';
import { logWeights } from './phaseHistory';
import { addSeconds, FIRST_MONDAY } from './scenario';
import type { User } from './User';

const SECONDS_PER_WEEK = 7 * 24 * 60 * 60;

export async function listPhotos(user: User): Promise<ProgressPhotoResponse[]> {
  return (await listProgressPhotos({ client: user.client, throwOnError: true })).data;
}

/** Adds a photo and a weigh-in for each weight, two weeks apart from the first Monday. */
export async function addPhotoHistory(
  { app, device, user }: { app: App; device: Device; user: User },
  weightsKg: number[],
): Promise<void> {
  for (const [index, kg] of weightsKg.entries()) {
    const time = addSeconds(FIRST_MONDAY, 2 * index * SECONDS_PER_WEEK);
    await device.setTime(time);
    await logWeights(user, kg, 1, time);
    await device.launchAppAs(user, '/photos/capture');
    await app.photos.libraryButton.click();
    await app.getHeading('Good pose').waitFor();
  }
}
