import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';

import { reportError } from '@/crashReports/reportError';
import { getAndroidModule } from '@/modules/lock-screen';

/** 1 is the engine's normal value for both. */
export interface Voice {
  rate: number;
  pitch: number;
}

export interface Speech {
  /** Lowers other audio while it speaks, and interrupts any earlier text. */
  speak(text: string, voice: Voice): Promise<void>;
}

/** An engine can fail without calling back: iOS has no error event at all. */
export const SPEECH_TIMEOUT_MS = 15_000;

function speakUtterance(text: string, voice: Voice, onStart: () => void): Promise<void> {
  let timeoutId: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    timeoutId = setTimeout(() => {
      reject(new Error(`Speech did not end within ${SPEECH_TIMEOUT_MS} ms.`));
    }, SPEECH_TIMEOUT_MS);
    ExpoSpeech.speak(text, {
      ...voice,
      language: 'en',
      // iOS then speaks in a separate audio session, which ducks and restores other audio itself.
      useApplicationAudioSession: false,
      onStart,
      onDone: () => resolve(),
      onStopped: () => resolve(),
      onError: reject,
    });
  }).finally(() => clearTimeout(timeoutId));
}

export function createNativeSpeech(): Speech {
  // expo-speech takes no audio focus on Android.
  const audioFocus = Platform.OS === 'android' ? getAndroidModule() : null;
  let latestRequestId = 0;

  return {
    async speak(text, voice) {
      const requestId = ++latestRequestId;
      let isFinished = false;

      // An engine that has shut down never starts or calls back, so ducking waits for the start.
      function duckAudio() {
        if (isFinished) return;
        audioFocus?.duckAudio().catch((error) => reportError('Ducking audio failed', error));
      }

      try {
        await ExpoSpeech.stop();
        if (requestId === latestRequestId) await speakUtterance(text, voice, duckAudio);
      } finally {
        isFinished = true;
        // A later request is still speaking, and restores the audio when it ends.
        if (requestId === latestRequestId) await audioFocus?.restoreAudio();
      }
    },
  };
}
