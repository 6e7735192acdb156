import type { SpeechRecognition } from '@/adapters/speechRecognition';

import { getDeviceSettings } from './deviceSettings';
import { createFakePermission } from './fakePermission';

const WORD_INTERVAL_MS = 200;

/** Reports the transcript of the device settings word by word, then listens until stopped. */
export const fakeSpeechRecognition: SpeechRecognition = {
  ...createFakePermission('microphonePermission'),

  start({ onTranscript, onEnd }) {
    const words = getDeviceSettings().transcript.split(' ').filter(Boolean);
    let wordCount = 0;
    const interval = setInterval(() => {
      if (wordCount === words.length) return;
      wordCount += 1;
      onTranscript(words.slice(0, wordCount).join(' '));
    }, WORD_INTERVAL_MS);

    return {
      stop() {
        clearInterval(interval);
        onEnd(wordCount === 0 ? 'noSpeech' : null);
      },
      cancel: () => clearInterval(interval),
    };
  },
};
