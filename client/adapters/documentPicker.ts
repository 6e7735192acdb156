import { getDocumentAsync } from 'expo-document-picker';

import type { FormFile } from '@/api/formData';

import { deleteCacheDirectory } from './cacheDirectory';

export interface PickedDocument {
  name: string;
  /** Null if the file's provider does not report it. */
  sizeBytes: number | null;
  formPart: FormFile;
}

export interface DocumentPicker {
  /** Resolves to null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Deletes the app's copies of the files that were picked. */
  deleteCopies(): Promise<void>;
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // Providers label CSV files with many types, so a type filter would disable some of them.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    return {
      name: asset.name,
      sizeBytes: asset.size ?? null,
      formPart: { uri: asset.uri, name: asset.name, type: asset.mimeType ?? 'text/csv' },
    };
  },

  deleteCopies: () => deleteCacheDirectory('DocumentPicker'),
};
