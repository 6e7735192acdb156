import { render } from '@testing-library/react-native';
import { createElement } from 'react';

import { NativeLoopView } from './NativeLoopView';

/** Starts with the defaults of expo-video on iOS. */
const mockPlayer = {
  audioMixingMode: 'doNotMix',
  muted: false,
  keepScreenOnWhilePlaying: true,
  play: jest.fn(),
};

jest.mock('expo-video', () => ({
  VideoView: () => null,
  useVideoPlayer(_source: number, configure: (player: object) => void) {
    configure(mockPlayer);
    return mockPlayer;
  },
}));

beforeEach(async () => {
  await render(
    createElement(NativeLoopView, { source: 1, isPlaying: true, onFirstFrame: jest.fn() }),
  );
});

it('plays without interrupting other audio', () => {
  expect(mockPlayer).toMatchObject({ audioMixingMode: 'mixWithOthers', muted: true });
  expect(mockPlayer.play).toHaveBeenCalled();
});

it('lets the screen lock', () => {
  expect(mockPlayer.keepScreenOnWhilePlaying).toBe(false);
});
