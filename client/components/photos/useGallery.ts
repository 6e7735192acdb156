import { useProgressPhotosQuery } from '@/api/progressPhotos';
import { selectDailyWeighIns, useWeighInsQuery } from '@/api/weighIns';
import { useQueuedPhotos } from '@/media/hooks';

import { buildGallery } from './gallery';

/** `photos` includes the queued ones, even before `query` has data. */
export function useGallery() {
  const query = useProgressPhotosQuery();
  const queued = useQueuedPhotos('progress');
  const weights = selectDailyWeighIns(useWeighInsQuery().data ?? []);
  return { query, photos: buildGallery(query.data ?? [], queued, weights) };
}

export type Gallery = ReturnType<typeof useGallery>;
