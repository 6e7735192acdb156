import { z } from 'zod';

import type { KeyValueStorage } from '@/adapters/storage';
import { reportError } from '@/crashReports/reportError';
import { createStoredValue, type StoredValue } from '@/storage/storedValue';
import { joinText } from '@/utils/joinText';
import { Store } from '@/utils/Store';
import { TaskQueue } from '@/utils/TaskQueue';

/** The text in the composer. It is stored on every change, so that it survives a restart. */
export class MessageDraft extends Store<string> {
  private readonly tasks = new TaskQueue();
  private readonly storedText: StoredValue<string>;

  constructor(accountStorage: KeyValueStorage) {
    super('');
    this.storedText = createStoredValue(accountStorage, {
      key: 'message-draft',
      version: 1,
      schema: z.string(),
    });
  }

  async open(): Promise<void> {
    this.setState((await this.storedText.read()) ?? '');
  }

  setText(text: string): void {
    this.setState(text);
    this.tasks
      .run(() => this.storedText.write(text))
      .catch((error) => reportError('Storing the message draft failed', error));
  }

  appendText(text: string): void {
    this.setText(joinText(this.getState(), text));
  }
}
