import { useSyncExternalStore } from 'react';

import { useAccount } from '@/context/AccountContext';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { PhotoPurpose, QueuedPhoto } from './PhotoQueue';

export type UploadStatus = 'offline' | 'uploading' | 'refused';

function usePhotoQueue(): readonly QueuedPhoto[] {
  const { queue } = useAccount().photoOutbox;
  return useSyncExternalStore(queue.subscribe, queue.getState);
}

/** Oldest first. */
export function useQueuedPhotos(purpose: PhotoPurpose): QueuedPhoto[] {
  return usePhotoQueue().filter((photo) => photo.purpose === purpose);
}

export function useQueuedPhoto(id: string): QueuedPhoto | undefined {
  return usePhotoQueue().find((photo) => photo.id === id);
}

/** An unreachable server counts as offline. */
export function useUploadStatus(photo: QueuedPhoto | undefined): UploadStatus | null {
  const { photoOutbox } = useAccount();
  const { hasSendFailed, isSending } = useSyncExternalStore(
    photoOutbox.subscribe,
    photoOutbox.getState,
  );
  const isOnline = useIsOnline();

  if (!photo) return null;
  if (photo.refusal) return 'refused';
  return isOnline && (isSending || !hasSendFailed) ? 'uploading' : 'offline';
}
