import { useQueuedMessages } from '@/coach/hooks';
import { useQueuedPhotos } from '@/media/hooks';
import { useOutboxState } from '@/sync/useOutboxState';

import type { UnsyncedCounts } from './accountMessages';

export function useUnsyncedCounts(): UnsyncedCounts {
  const { items } = useOutboxState();
  const messages = useQueuedMessages();
  const photos = [...useQueuedPhotos('meal'), ...useQueuedPhotos('progress')];
  const mealCount = items.filter(({ entity }) => entity === 'meal').length;
  const weighInCount = items.filter(({ entity }) => entity === 'weigh_in').length;

  return {
    trainingChangeCount: items.length - mealCount - weighInCount,
    mealCount,
    weighInCount,
    photoCount: photos.length,
    messageCount: messages.length,
  };
}
