import type { DocumentPicker } from '@/adapters/documentPicker';

/** Opens the browser's file dialog. */
export const fakeDocumentPicker: DocumentPicker = {
  pickDocument: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? { name: file.name, sizeBytes: file.size, formPart: file } : null);
      });
      input.click();
    }),
  deleteCopies: async () => {},
};
