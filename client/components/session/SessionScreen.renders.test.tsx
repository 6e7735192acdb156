import { act } from '@testing-library/react-native';

import * as TextModule from '@/components/ui/Text';
import { renderWithProviders } from '@/test/renderWithProviders';
import { startTestSession } from '@/test/sessionFixtures';

import { SessionScreen } from './SessionScreen';

jest.mock('expo-router', () => ({ useRouter: () => ({}) }));

// Every part of the screen contains text, so the texts that render show which parts did.
const textSpy = jest.spyOn(TextModule, 'Text');

function listRenderedTexts() {
  return textSpy.mock.calls.map(([props]) => props.children);
}

function countRenders(text: string): number {
  return listRenderedTexts().filter((renderedText) => renderedText === text).length;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderRestingSession() {
  const context = await startTestSession();
  await context.store.logSet(context.getCurrentSet().key);
  await renderWithProviders(
    <SessionScreen sessionId={context.session.id} onClose={jest.fn()} />,
    context.services,
  );
  await act(async () => jest.advanceTimersByTime(1000));
  textSpy.mockClear();
  return context;
}

it('renders only the digits on a timer tick', async () => {
  const { clock } = await renderRestingSession();

  clock.advanceBy(1000);
  await act(async () => jest.advanceTimersByTime(1000));

  expect(listRenderedTexts().sort()).toEqual(['0:01', '2:29']);
});

it('renders only the exercise, the set count and the rest bar when a set is logged', async () => {
  const { store, getCurrentSet } = await renderRestingSession();

  await act(() => store.logSet(getCurrentSet().key));
  await act(async () => jest.advanceTimersByTime(1000));

  expect(['Back squat', '2 of 6 sets', 'Rest'].map(countRenders)).toEqual([1, 1, 1]);
  expect(['Bench press', 'Full body A', 'Discard session'].map(countRenders)).toEqual([0, 0, 0]);
});
