import type { Picture } from '@/adapters/camera';
import type { Photos } from '@/adapters/photos';

export const PICTURE: Picture = { uri: 'file:///cache/library.jpg', width: 3000, height: 4000 };

export class FakePhotos implements Photos {
  /** The stored files, by id. */
  readonly files = new Map<string, Picture>();

  readonly pickFromLibrary = jest.fn(async (): Promise<Picture | null> => PICTURE);

  readonly clearImageCache = jest.fn(async () => {});

  async savePhoto(id: string, picture: Picture): Promise<void> {
    this.files.set(id, picture);
  }

  getPhotoUri(id: string): string {
    return `file:///documents/${id}.jpg`;
  }

  async getFormFile(id: string) {
    if (!this.files.has(id)) return null;
    return { uri: this.getPhotoUri(id), name: `${id}.jpg`, type: 'image/jpeg' };
  }

  async deletePhoto(id: string): Promise<void> {
    this.files.delete(id);
  }
}
