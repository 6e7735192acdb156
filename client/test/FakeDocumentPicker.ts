import type { DocumentPicker, PickedDocument } from '@/adapters/documentPicker';

export class FakeDocumentPicker implements DocumentPicker {
  /** What the user picks next. Null cancels. */
  document: PickedDocument | null = null;

  async pickDocument() {
    return this.document;
  }
}
