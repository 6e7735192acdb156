import type { DocumentPicker, PickedDocument } from '@/adapters/documentPicker';

export class FakeDocumentPicker implements DocumentPicker {
  /** What the user picks next. Null cancels. */
  document: PickedDocument | null = null;
  readonly deleteCopies = jest.fn(async () => {});

  async pickDocument() {
    return this.document;
  }
}
