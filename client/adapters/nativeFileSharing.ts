import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deleteCacheDirectory } from './cacheDirectory';
import { DownloadError, type FileSharing } from './fileSharing';

const DIRECTORY_NAME = 'download';

/** expo-file-system reports the status only in the message. */
function parseStatus(error: unknown): number | null {
  const match = /HTTP (\d{3})/.exec(String(error));
  return match ? Number(match[1]) : null;
}

export const nativeFileSharing: FileSharing = {
  async downloadFile({ url, headers, fileName, signal, onProgress }) {
    await deleteCacheDirectory(DIRECTORY_NAME);
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    directory.create();
    const file = new File(directory, fileName);
    // A task waits 60 seconds for the response on Android, where `downloadFileAsync` waits 10.
    const task = File.createDownloadTask(url, file, {
      headers,
      signal,
      // A background session would wait for a connection instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesWritten, totalBytes }) => {
        if (totalBytes > 0) onProgress(bytesWritten / totalBytes);
      },
    });
    try {
      await task.downloadAsync();
      return file.uri;
    } catch (error) {
      throw new DownloadError(parseStatus(error));
    } finally {
      task.release();
    }
  },

  shareFile: (uri) => shareAsync(uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' }),

  deleteDownload: () => deleteCacheDirectory(DIRECTORY_NAME),
};
