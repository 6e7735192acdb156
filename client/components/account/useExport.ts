import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { DownloadError } from '@/adapters/fileSharing';
import { getErrorMessage } from '@/api/errors';
import { getUser, type ExportAccountData } from '@/api/generated';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { getLocalDate } from '@/utils/dates';

const EXPORT_PATH: ExportAccountData['url'] = '/me/export';

function describeExportError(error: Error): string {
  if (!(error instanceof DownloadError)) return getErrorMessage(error);
  if (error.status === 429)
    return 'You’ve exported several times just now. Try again in 15 minutes.';
  if (error.status === null)
    return 'Check your connection and your phone’s free space, then try again.';
  return 'Something went wrong on our side. Please try again.';
}

/** Downloads the archive, then opens the share sheet. Leaving the screen cancels the download. */
export function useExport() {
  const { apiBaseUrl, clock, fileSharing } = useServices();
  const { apiClient, outbox, photoOutbox, token } = useAccount();
  const [progress, setProgress] = useState(0);
  const abortController = useRef<AbortController>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  async function downloadArchive(): Promise<string> {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setProgress(0);
    await Promise.all([outbox.flush(), photoOutbox.flush()]);
    // The download bypasses `apiClient`, which is what ends a sign-in that the server refuses.
    await getUser({ client: apiClient, signal });
    return fileSharing.downloadFile({
      url: apiBaseUrl + EXPORT_PATH,
      headers: { Authorization: `Bearer ${token}` },
      fileName: `loadstar-${getLocalDate(clock.now())}.zip`,
      signal,
      onProgress: setProgress,
    });
  }

  const download = useMutation({ mutationFn: downloadArchive, meta: { isFailureExpected: true } });
  const share = useMutation({ mutationFn: (uri: string) => fileSharing.shareFile(uri) });
  const error = download.error ?? share.error;

  return {
    progress,
    isDownloading: download.isPending,
    isReady: download.isSuccess,
    errorMessage: error && describeExportError(error),

    /** Shares the archive, which it downloads the first time. */
    exportData() {
      if (download.isSuccess) share.mutate(download.data);
      else download.mutate(undefined, { onSuccess: (uri) => share.mutate(uri) });
    },

    cancelDownload() {
      download.reset();
      abortController.current?.abort();
    },
  };
}
