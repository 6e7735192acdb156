import type { Photos } from '@/adapters/photos';

import { getSceneUri, renderPicture } from './scenes';

const KEY_PREFIX = 'photo:';

/** Stores each photo in localStorage as a data URL, so that it survives a reload. */
export const fakePhotos: Photos = {
  pickFromLibrary: () => renderPicture(getSceneUri()),
  savePhoto: async (id, picture) => localStorage.setItem(KEY_PREFIX + id, picture.uri),
  getPhotoUri: (id) => localStorage.getItem(KEY_PREFIX + id) ?? '',
  async getFormFile(id) {
    const uri = localStorage.getItem(KEY_PREFIX + id);
    return uri ? (await fetch(uri)).blob() : null;
  },
  deletePhoto: async (id) => localStorage.removeItem(KEY_PREFIX + id),
  clearImageCache: async () => {},
};
