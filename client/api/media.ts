import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';

import type { ApiClient } from './apiClient';
import { MULTIPART_OPTIONS, type FormFile } from './formData';
import { getMediaUrl, uploadMedia } from './generated';
import { queryKeys } from './queryKeys';

const UPLOAD_TIMEOUT_MS = 120_000;
// Half of a signed URL's lifetime.
const URL_STALE_TIME_MS = 5 * 60_000;

export async function uploadPhoto(client: ApiClient, id: string, file: FormFile): Promise<void> {
  await uploadMedia({
    ...MULTIPART_OPTIONS,
    client,
    body: { id, file: file as Blob },
    timeout: UPLOAD_TIMEOUT_MS,
  });
}

/** The signed path of an uploaded photo. */
export function useMediaPathQuery(storageKey: string) {
  const { apiClient } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.mediaPaths, storageKey],
    queryFn: async () =>
      (await getMediaUrl({ client: apiClient, path: { storage_key: storageKey } })).data.path,
    staleTime: URL_STALE_TIME_MS,
  });
}
