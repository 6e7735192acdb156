import {
  BottomSheetScrollView,
  SCROLLABLE_STATUS,
  useBottomSheetInternal,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import {
  KeyboardController,
  KeyboardEvents,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useAnimatedReaction } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

const BOTTOM_PADDING = 16;
/** The space between the focused input and the keyboard, which fits the input's error. */
export const KEYBOARD_CLEARANCE = 40;

/**
 * The content of a sheet. Its padding grows with the keyboard, which raises the sheet. A sheet that
 * cannot rise far enough scrolls to the focused input.
 */
export function SheetScrollView({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const { animatedScrollableStatus } = useBottomSheetInternal();
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const scrollToFocusedInput = useCallback(() => {
    const content = contentRef.current;
    if (!content || !KeyboardController.isVisible()) return;
    // The callback is not called for an input outside `content`.
    TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_x, top, _width, height) => {
      const viewport = viewportRef.current;
      const visibleHeight = viewport.height - KeyboardController.state().height;
      const offset = top + height + KEYBOARD_CLEARANCE - visibleHeight;
      if (offset > viewport.offset) scrollRef.current?.scrollTo({ y: offset });
    });
  }, []);

  // This event also follows a change of focus while the keyboard is open.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  // The library resets the offset to 0 until the sheet has stopped moving.
  useAnimatedReaction(
    () => animatedScrollableStatus.value === SCROLLABLE_STATUS.UNLOCKED,
    (isUnlocked, wasUnlocked) => {
      if (isUnlocked && !wasUnlocked) scheduleOnRN(scrollToFocusedInput);
    },
  );

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      testID="sheet-scroll-view"
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={{ paddingBottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_PADDING }}
      >
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
