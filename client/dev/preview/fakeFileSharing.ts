import { DownloadError, type FileSharing } from '@/adapters/fileSharing';

import { getDeviceSettings } from './deviceSettings';

let download: { uri: string; fileName: string } | null = null;

/** Sharing saves the file through the browser. */
export const fakeFileSharing: FileSharing = {
  async downloadFile({ url, headers, fileName, signal, onProgress }) {
    if (getDeviceSettings().isOffline) throw new DownloadError(null);
    const response = await fetch(url, { headers, signal }).catch(() => null);
    if (!response?.ok) throw new DownloadError(response?.status ?? null);
    download = { uri: URL.createObjectURL(await response.blob()), fileName };
    onProgress(1);
    return download.uri;
  },

  async shareFile(uri) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = download?.fileName ?? '';
    link.click();
  },

  async deleteDownload() {
    if (download) URL.revokeObjectURL(download.uri);
    download = null;
  },
};
