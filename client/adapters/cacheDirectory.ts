import { Directory, Paths } from 'expo-file-system';

/** Deletes the subdirectory `name` of the app's cache. Does nothing if it is missing. */
export async function deleteCacheDirectory(name: string): Promise<void> {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}
