export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export class DownloadError extends Error {
  override name = 'DownloadError';

  /** `status` is null if no response arrived, or if the file could not be written. */
  constructor(readonly status: number | null) {
    super(`The download failed with status ${status}.`);
  }
}

/** Downloads a ZIP archive to the device without loading it into memory, and shares it. */
export interface FileSharing {
  /** Replaces the previous download, and resolves to the file's URI. Rejects with DownloadError. */
  downloadFile(request: DownloadRequest): Promise<string>;
  /** Opens the system's share sheet. */
  shareFile(uri: string): Promise<void>;
  deleteDownload(): Promise<void>;
}
