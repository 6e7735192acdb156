import { useEffect, useRef, useState } from 'react';

import type { Recognition, RecognitionFailure } from '@/adapters/speechRecognition';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { reportError } from '@/crashReports/reportError';
import { joinText } from '@/utils/joinText';

import { usePermission } from './usePermission';

const FAILURE_MESSAGES: Record<RecognitionFailure, string> = {
  noSpeech: 'Didn’t catch that. Tap the microphone to try again.',
  network: 'Dictation needs a connection. You can still type.',
  unavailable: 'Dictation isn’t working right now. You can still type.',
};
const DENIED_MESSAGE = 'The microphone is off. To dictate, allow it in your phone’s settings.';

interface DictationOptions {
  /** Listening stops when it becomes false. */
  isEnabled: boolean;
  text: string;
  onTextChange: (text: string) => void;
}

/** Appends what the user says to `text` as it is heard. */
export function useDictation({ isEnabled, text, onTextChange }: DictationOptions) {
  const { haptics, speechRecognition } = useServices();
  const permission = usePermission('speechRecognition');
  const showToast = useToast();
  const [recognition, setRecognition] = useState<Recognition | null>(null);
  const isStartingRef = useRef(false);

  useEffect(() => {
    if (!isEnabled) recognition?.stop();
  }, [isEnabled, recognition]);

  useEffect(() => () => recognition?.cancel(), [recognition]);

  function startRecognition() {
    haptics.play('selection');
    setRecognition(
      speechRecognition.start({
        onTranscript: (transcript) => onTextChange(joinText(text, transcript)),
        onEnd(failure) {
          setRecognition(null);
          if (failure) showToast({ type: 'error', message: FAILURE_MESSAGES[failure] });
        },
      }),
    );
  }

  async function start() {
    if (isStartingRef.current) return;
    isStartingRef.current = true;
    try {
      if ((await permission.request()) === 'granted') startRecognition();
      else showToast({ type: 'error', message: DENIED_MESSAGE });
    } catch (error) {
      reportError('Starting dictation failed', error);
      showToast({ type: 'error', message: FAILURE_MESSAGES.unavailable });
    }
    isStartingRef.current = false;
  }

  return {
    isAvailable: permission.state !== undefined && permission.state !== 'denied',
    isListening: recognition !== null,
    start,
    stop: () => recognition?.stop(),
    /** Unlike `stop`, it delivers no final transcript. */
    cancel: () => setRecognition(null),
  };
}
