import { useMutation, useQuery, type QueryClient } from '@tanstack/react-query';

import type { Account } from '@/auth/account';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import type { QueuedPhoto } from '@/media/PhotoQueue';

import {
  createProgressPhoto,
  deleteProgressPhoto,
  listProgressPhotos,
  type ProgressPhotoResponse,
} from './generated';
import { queryKeys } from './queryKeys';

// The server runs a model before it answers.
const CREATE_TIMEOUT_MS = 60_000;

export function useProgressPhotosQuery() {
  const { apiClient } = useAccount();
  return useQuery({
    queryKey: queryKeys.progressPhotos,
    queryFn: async () => (await listProgressPhotos({ client: apiClient })).data,
  });
}

/** Adds an uploaded photo to the user's progress photos. A repeat adds nothing. */
export async function registerProgressPhoto(
  { apiClient, cache, queryClient }: Pick<Account, 'apiClient' | 'cache' | 'queryClient'>,
  { id, date, taken_at }: QueuedPhoto,
): Promise<void> {
  const { data: photo } = await createProgressPhoto({
    client: apiClient,
    body: { storage_key: id, date, taken_at },
    timeout: CREATE_TIMEOUT_MS,
  });
  await replaceCachedPhoto(queryClient, id, photo);
  await cache.save();
}

/** Deletes a queued photo offline too. An uploaded one needs the server. */
export function useDeleteProgressPhotoMutation() {
  const { apiClient, photoOutbox, queryClient } = useAccount();
  const { photos } = useServices();
  return useMutation({
    mutationFn: async (id: string) => {
      await photoOutbox.discardPhoto(id);
      if (!getCachedPhotos(queryClient).some((photo) => photo.id === id)) return;
      await deleteProgressPhoto({ client: apiClient, path: { photo_id: id } });
      await photos.clearImageCache();
      await replaceCachedPhoto(queryClient, id, null);
    },
  });
}

function getCachedPhotos(queryClient: QueryClient): ProgressPhotoResponse[] {
  return queryClient.getQueryData<ProgressPhotoResponse[]>(queryKeys.progressPhotos) ?? [];
}

/** A null `photo` removes the photo with `id`. */
async function replaceCachedPhoto(
  queryClient: QueryClient,
  id: string,
  photo: ProgressPhotoResponse | null,
): Promise<void> {
  // A response that is in flight predates the change.
  await queryClient.cancelQueries({ queryKey: queryKeys.progressPhotos });
  const others = getCachedPhotos(queryClient).filter((other) => other.id !== id);
  queryClient.setQueryData(queryKeys.progressPhotos, photo ? [photo, ...others] : others);
  for (const queryKey of [queryKeys.progressPhotos, queryKeys.phaseSetup]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
