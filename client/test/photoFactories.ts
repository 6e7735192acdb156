import type { CreateProgressPhotoRequest, ProgressPhotoResponse } from '@/api/generated';
import { createId } from '@/utils/createId';

import type { FakeServer } from './FakeServer';

export function createProgressPhoto(
  overrides: Partial<ProgressPhotoResponse> = {},
): ProgressPhotoResponse {
  return { id: createId(), date: '2027-01-13', check: null, ...overrides };
}

/** Accepts every upload, and answers each new progress photo with `check`. */
export function acceptPhotos(server: FakeServer, check: ProgressPhotoResponse['check'] = null) {
  server.on('POST /media', () => ({ storage_key: createId() }));
  server.on<CreateProgressPhotoRequest>('POST /progress-photos', ({ storage_key, date }) =>
    createProgressPhoto({ id: storage_key, date, check }),
  );
}
