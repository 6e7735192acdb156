import type { PermissionState } from '@/adapters/permission';
import type {
  Recognition,
  RecognitionFailure,
  RecognitionHandlers,
  SpeechRecognition,
} from '@/adapters/speechRecognition';

import { FakePermission } from './FakePermission';

export class FakeSpeechRecognition extends FakePermission implements SpeechRecognition {
  private handlers: RecognitionHandlers | null = null;

  constructor(permission: PermissionState = 'granted') {
    super(permission);
  }

  get isListening(): boolean {
    return this.handlers !== null;
  }

  start(handlers: RecognitionHandlers): Recognition {
    this.handlers = handlers;
    return { stop: () => this.emitEnd(null), cancel: () => void (this.handlers = null) };
  }

  emitTranscript(transcript: string): void {
    this.handlers?.onTranscript(transcript);
  }

  emitEnd(failure: RecognitionFailure | null): void {
    this.handlers?.onEnd(failure);
    this.handlers = null;
  }
}
