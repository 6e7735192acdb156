import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';

import { getAndroidModule } from '@/modules/lock-screen';
import { createFakeNativeModule } from '@/test/createFakeNativeModule';

import { createNativeSpeech, SPEECH_TIMEOUT_MS } from './speech';

jest.mock('expo-speech');
jest.mock('@/modules/lock-screen');

const VOICE = { rate: 1.1, pitch: 0.9 };
// iOS ducks through the speech engine's own audio session.
const FOCUS_CALL_COUNT = Platform.OS === 'android' ? 1 : 0;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

async function startSpeaking() {
  const nativeModule = createFakeNativeModule();
  nativeModule.duckAudio.mockResolvedValue();
  jest.mocked(getAndroidModule).mockReturnValue(nativeModule);
  const speech = createNativeSpeech();
  const outcome = speech.speak('Go', VOICE).catch((error: Error) => error.message);
  await jest.advanceTimersByTimeAsync(0);
  return {
    speech,
    nativeModule,
    outcome,
    options: jest.mocked(ExpoSpeech.speak).mock.lastCall?.[1],
  };
}

it('ducks other audio while it speaks', async () => {
  const { nativeModule, options } = await startSpeaking();

  options?.onStart?.();

  expect(options).toMatchObject({ ...VOICE, useApplicationAudioSession: false });
  expect(nativeModule.duckAudio).toHaveBeenCalledTimes(FOCUS_CALL_COUNT);
  expect(nativeModule.restoreAudio).not.toHaveBeenCalled();
});

it('does not duck other audio before the engine starts', async () => {
  const { nativeModule } = await startSpeaking();

  expect(nativeModule.duckAudio).not.toHaveBeenCalled();
});

it('does not duck other audio when the engine starts after the timeout', async () => {
  const { nativeModule, options } = await startSpeaking();
  await jest.advanceTimersByTimeAsync(SPEECH_TIMEOUT_MS);

  options?.onStart?.();

  expect(nativeModule.duckAudio).not.toHaveBeenCalled();
});

it('restores other audio when speech ends', async () => {
  const { nativeModule, options, outcome } = await startSpeaking();

  options?.onDone?.();

  expect(await outcome).toBeUndefined();
  expect(nativeModule.restoreAudio).toHaveBeenCalledTimes(FOCUS_CALL_COUNT);
});

it('restores other audio when speech fails', async () => {
  const { nativeModule, options, outcome } = await startSpeaking();

  options?.onError?.(new Error('No speech engine'));

  expect(await outcome).toBe('No speech engine');
  expect(nativeModule.restoreAudio).toHaveBeenCalledTimes(FOCUS_CALL_COUNT);
});

it('restores other audio when the engine never calls back', async () => {
  const { nativeModule, outcome } = await startSpeaking();

  await jest.advanceTimersByTimeAsync(SPEECH_TIMEOUT_MS);

  expect(await outcome).toContain('did not end');
  expect(nativeModule.restoreAudio).toHaveBeenCalledTimes(FOCUS_CALL_COUNT);
});

it('keeps other audio ducked when a new cue interrupts', async () => {
  const { speech, nativeModule, options, outcome } = await startSpeaking();

  void speech.speak('New record', VOICE);
  options?.onStopped?.();
  await outcome;

  expect(nativeModule.restoreAudio).not.toHaveBeenCalled();
});
