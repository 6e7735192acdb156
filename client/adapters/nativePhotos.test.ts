import { Directory, File, Paths } from 'expo-file-system';

import { nativePhotos } from './nativePhotos';

const SIZE = { width: 3000, height: 4000 };
const mockResizedFile = new File(Paths.cache, 'resized.jpg');

jest.mock('expo-image', () => ({}));
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => ({ uri: mockResizedFile.uri }), release() {} };
  const context: object = { renderAsync: async () => image, resize: () => context, release() {} };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: {} };
});

it('leaves no copy of a saved photo in the cache directory', async () => {
  const originalFile = new File(Paths.cache, 'original.jpg');
  [originalFile, mockResizedFile].forEach((file) => file.create());

  await nativePhotos.savePhoto('photo', { uri: originalFile.uri, ...SIZE });

  expect(new Directory(Paths.cache).list()).toEqual([]);
});
