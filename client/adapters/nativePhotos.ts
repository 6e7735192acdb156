import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { fitPhotoSize, type Photos } from './photos';

const JPEG_QUALITY = 0.85;

function getDirectory(): Directory {
  return new Directory(Paths.document, 'queued-photos');
}

// The path is never stored, because iOS moves the app's container on an update.
function getFile(id: string): File {
  return new File(getDirectory(), `${id}.jpg`);
}

function deleteFile(file: File): void {
  if (file.exists) file.delete();
}

/** Returns the URI of a new JPEG in the cache directory. Encoding drops the metadata. */
async function resizeImage(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // This is the upright size. The size that a camera reports can ignore the EXIF orientation.
  const original = await context.renderAsync();
  const resized = await context.resize(fitPhotoSize(original)).renderAsync();
  try {
    return (await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    [resized, original, context].forEach((nativeObject) => nativeObject.release());
  }
}

export const nativePhotos: Photos = {
  async pickFromLibrary() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, width: asset.width, height: asset.height } : null;
  },

  async savePhoto(id, picture) {
    try {
      const resizedFile = new File(await resizeImage(picture.uri));
      getDirectory().create({ idempotent: true });
      await resizedFile.move(getFile(id));
    } finally {
      // The full-size copy in the cache would outlive the photo's deletion, and the account's.
      deleteFile(new File(picture.uri));
    }
  },

  getPhotoUri: (id) => getFile(id).uri,

  async getFormFile(id) {
    const { exists, name, uri } = getFile(id);
    return exists ? { uri, name, type: 'image/jpeg' } : null;
  },

  async deletePhoto(id) {
    deleteFile(getFile(id));
  },

  async clearImageCache() {
    await Image.clearMemoryCache();
    await Image.clearDiskCache();
  },
};
