import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { renderWithProviders } from '@/test/renderWithProviders';

import { DemoPlayer } from './DemoPlayer';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const INCLUDE_HIDDEN = { includeHiddenElements: true };

function getLoop() {
  return screen.getByTestId('loop', INCLUDE_HIDDEN);
}

async function renderPlayer({ isMotionReduced = false } = {}) {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  await renderWithProviders(<DemoPlayer assets={{ loop: 1, poster: 2 }} />);
}

async function emitFirstFrame() {
  await act(() => getLoop().props.onFirstFrame());
}

async function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  const listeners = jest.mocked(AppState.addEventListener).mock.calls;
  await act(() => listeners.forEach(([, listener]) => listener(state)));
}

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
  AppState.currentState = 'active';
});

it('shows the poster until the first frame', async () => {
  await renderPlayer();
  expect(screen.getByTestId('poster', INCLUDE_HIDDEN)).toBeOnTheScreen();

  await emitFirstFrame();

  expect(screen.queryByTestId('poster', INCLUDE_HIDDEN)).toBeNull();
});

it('pauses on a tap', async () => {
  await renderPlayer();
  await emitFirstFrame();

  await fireEvent.press(screen.getByRole('button', { name: 'Pause demonstration' }));

  expect(getLoop()).toHaveProp('isPlaying', false);
});

it('plays only in the foreground', async () => {
  await renderPlayer();
  await emitFirstFrame();

  await setAppState('background');
  expect(getLoop()).toHaveProp('isPlaying', false);

  await setAppState('active');
  expect(getLoop()).toHaveProp('isPlaying', true);
});

it('waits for a tap under reduced motion', async () => {
  await renderPlayer({ isMotionReduced: true });
  await emitFirstFrame();
  expect(getLoop()).toHaveProp('isPlaying', false);

  await fireEvent.press(screen.getByRole('button', { name: 'Play demonstration' }));

  expect(getLoop()).toHaveProp('isPlaying', true);
});
