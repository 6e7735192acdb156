import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import { nativeSpeechRecognition } from './speechRecognition';

const mockListeners = new Map<string, () => void>();

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    addListener(eventName: string, listener: () => void) {
      mockListeners.set(eventName, listener);
      return { remove: () => mockListeners.delete(eventName) };
    },
    start: jest.fn(),
    abort: jest.fn(),
    setAudioSessionActiveIOS: jest.fn(),
    setCategoryIOS: jest.fn(),
    getPermissionsAsync: async () => ({ status: 'granted', granted: true, canAskAgain: true }),
    isRecognitionAvailable: () => false,
  },
}));

const setAudioSessionActive = jest.mocked(ExpoSpeechRecognitionModule.setAudioSessionActiveIOS);
const handlers = { onTranscript: jest.fn(), onEnd: jest.fn() };
const emitEnd = () => mockListeners.get('end')?.();

beforeEach(() => jest.clearAllMocks());

it('lets other audio resume when the recognition ends', () => {
  nativeSpeechRecognition.start(handlers);

  emitEnd();

  expect(setAudioSessionActive).toHaveBeenCalledWith(false, { notifyOthersOnDeactivation: true });
});

it('lets other audio resume after a cancellation', () => {
  nativeSpeechRecognition.start(handlers).cancel();

  emitEnd();

  expect(setAudioSessionActive).toHaveBeenCalledTimes(1);
});

it('does not report the end of a cancelled recognition', () => {
  nativeSpeechRecognition.start(handlers).cancel();

  emitEnd();

  expect(handlers.onEnd).not.toHaveBeenCalled();
});

it('leaves an audio category that mixes with other audio', () => {
  nativeSpeechRecognition.start(handlers);

  emitEnd();

  expect(ExpoSpeechRecognitionModule.setCategoryIOS).toHaveBeenCalledWith(
    expect.objectContaining({ category: 'playback', categoryOptions: ['mixWithOthers'] }),
  );
});

it("stays granted while the recogniser of the device's locale is unavailable", async () => {
  expect(await nativeSpeechRecognition.getPermission()).toBe('granted');
});
