import type { PermissionResponse } from 'expo';
import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { reportError } from '@/crashReports/reportError';

import type { PermissionSource, PermissionState } from './permission';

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

function toPermissionState({ status }: PermissionResponse): PermissionState {
  return ExpoSpeechRecognitionModule.isRecognitionAvailable() ? status : 'denied';
}

/** The module leaves its iOS audio session active, which keeps the user's music interrupted. */
function deactivateAudioSession(): void {
  if (Platform.OS !== 'ios') return;
  try {
    ExpoSpeechRecognitionModule.setAudioSessionActiveIOS(false, {
      notifyOthersOnDeactivation: true,
    });
  } catch (error) {
    reportError('Deactivating the audio session failed', error);
  }
}

export const nativeSpeechRecognition: SpeechRecognition = {
  getPermission: async () =>
    toPermissionState(await ExpoSpeechRecognitionModule.getPermissionsAsync()),

  requestPermission: async () =>
    toPermissionState(await ExpoSpeechRecognitionModule.requestPermissionsAsync()),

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
        deactivateAudioSession();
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
