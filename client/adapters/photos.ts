import type { FormFile } from '@/api/formData';

import type { Picture } from './camera';

const MAX_PHOTO_SIDE_PIXELS = 1600;

/** The photo library, and the app's private copies of the photos that await upload. */
export interface Photos {
  /** Opens the system's picker, which needs no permission. Resolves to null if the user cancels. */
  pickFromLibrary(): Promise<Picture | null>;
  /** Replaces `picture` with a JPEG that fits MAX_PHOTO_SIDE_PIXELS, and that is never evicted. */
  savePhoto(id: string, picture: Picture): Promise<void>;
  getPhotoUri(id: string): string;
  /** Resolves to null if the file is missing. */
  getFormFile(id: string): Promise<FormFile | null>;
  /** Does nothing if the file is missing. */
  deletePhoto(id: string): Promise<void>;
  /** Removes the downloaded photos from the device. */
  clearImageCache(): Promise<void>;
}

/** Returns the size scaled down to fit MAX_PHOTO_SIDE_PIXELS. It never scales up. */
export function fitPhotoSize({ width, height }: Pick<Picture, 'width' | 'height'>) {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PIXELS / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
