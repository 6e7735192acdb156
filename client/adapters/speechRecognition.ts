import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { reportError } from '@/crashReports/reportError';

import { createPermissionSource, type PermissionSource } from './permission';

export type RecognitionFailure = 'noSpeech' | 'network' | 'unavailable';

export interface RecognitionHandlers {
  /** Receives the whole transcript so far. A later call may revise earlier words. */
  onTranscript(transcript: string): void;
  /** Called once, after the last transcript. */
  onEnd(failure: RecognitionFailure | null): void;
}

export interface Recognition {
  /** Stops listening. The final transcript and `onEnd` follow. */
  stop(): void;
  /** Stops listening. No handler is called again. */
  cancel(): void;
}

/** The permission is `denied` also on a device that has no recogniser. */
export interface SpeechRecognition extends PermissionSource {
  /** Listens for one utterance, which ends when the user pauses. */
  start(handlers: RecognitionHandlers): Recognition;
}

const FAILURES: Partial<Record<ExpoSpeechRecognitionErrorCode, RecognitionFailure>> = {
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
  network: 'network',
};

const permission = createPermissionSource(
  () => ExpoSpeechRecognitionModule.getPermissionsAsync(),
  () => ExpoSpeechRecognitionModule.requestPermissionsAsync(),
);

// iOS always has a recogniser. It reports whether the one for the device's locale works right now.
function hasRecognizer(): boolean {
  return Platform.OS === 'ios' || ExpoSpeechRecognitionModule.isRecognitionAvailable();
}

/**
 * The module leaves its iOS audio session active, which keeps the user's music interrupted. It also
 * leaves recording options, which expo-video would carry into a category that does not allow them.
 */
function releaseAudioSession(): void {
  if (Platform.OS !== 'ios') return;
  try {
    ExpoSpeechRecognitionModule.setAudioSessionActiveIOS(false, {
      notifyOthersOnDeactivation: true,
    });
    ExpoSpeechRecognitionModule.setCategoryIOS({
      category: 'playback',
      categoryOptions: ['mixWithOthers'],
      mode: 'default',
    });
  } catch (error) {
    reportError('Releasing the audio session failed', error);
  }
}

export const nativeSpeechRecognition: SpeechRecognition = {
  getPermission: async () => (hasRecognizer() ? permission.getPermission() : 'denied'),
  requestPermission: async () => (hasRecognizer() ? permission.requestPermission() : 'denied'),

  start({ onTranscript, onEnd }) {
    let failure: RecognitionFailure | null = null;
    let isActive = true;
    const subscriptions = [
      ExpoSpeechRecognitionModule.addListener('result', ({ results: [result] }) => {
        if (result && isActive) onTranscript(result.transcript);
      }),
      ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
        failure = FAILURES[error] ?? 'unavailable';
      }),
      // The module emits "end" after an error or an abort too.
      ExpoSpeechRecognitionModule.addListener('end', () => {
        subscriptions.forEach((subscription) => subscription.remove());
        releaseAudioSession();
        if (!isActive) return;
        isActive = false;
        onEnd(failure);
      }),
    ];

    ExpoSpeechRecognitionModule.start({
      lang: 'en-US',
      interimResults: true,
      addsPunctuation: true,
      iosTaskHint: 'dictation',
    });

    return {
      stop: () => ExpoSpeechRecognitionModule.stop(),
      cancel() {
        if (!isActive) return;
        isActive = false;
        ExpoSpeechRecognitionModule.abort();
      },
    };
  },
};
