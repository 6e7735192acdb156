import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, TextInput, type HostInstance } from 'react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

import { renderWithProviders } from '@/test/renderWithProviders';

import { KEYBOARD_CLEARANCE, SheetScrollView } from './SheetScrollView';

const VIEWPORT_HEIGHT = 600;
const KEYBOARD_HEIGHT = 300;
const INPUT_HEIGHT = 50;

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

async function renderSheetContent() {
  await renderWithProviders(<SheetScrollView>{null}</SheetScrollView>);
  const scrollView = screen.getByTestId('sheet-scroll-view');
  await fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  return scrollView;
}

/** Focuses an input that is `top` points below the start of the content, and shows the keyboard. */
function focusInput(top: number) {
  const input: Pick<HostInstance, 'measureLayout'> = {
    measureLayout: (_content, onSuccess) => onSuccess(0, top, 300, INPUT_HEIGHT),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as HostInstance);
  const keyboardState = { ...KeyboardController.state(), height: KEYBOARD_HEIGHT };
  jest.mocked(KeyboardController.isVisible).mockReturnValue(true);
  jest.mocked(KeyboardController.state).mockReturnValue(keyboardState);
  for (const [event, listener] of jest.mocked(KeyboardEvents.addListener).mock.calls) {
    if (event === 'keyboardDidShow') listener(keyboardState);
  }
}

afterEach(() => jest.clearAllMocks());

test('an input behind the keyboard is scrolled above it', async () => {
  await renderSheetContent();

  focusInput(400);

  const visibleHeight = VIEWPORT_HEIGHT - KEYBOARD_HEIGHT;
  const expectedOffset = 400 + INPUT_HEIGHT + KEYBOARD_CLEARANCE - visibleHeight;
  expect(scrollTo).toHaveBeenCalledWith({ y: expectedOffset });
});

test('an input above the keyboard causes no scroll', async () => {
  await renderSheetContent();

  focusInput(100);

  expect(scrollTo).not.toHaveBeenCalled();
});

test('an input that the user has scrolled above the keyboard causes no scroll', async () => {
  const scrollView = await renderSheetContent();
  await fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 300 } } });

  focusInput(400);

  expect(scrollTo).not.toHaveBeenCalled();
});
