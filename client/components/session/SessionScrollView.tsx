import { createContext, use, useCallback, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ScreenScrollRef } from '@/components/ui';

import { REST_TIMER_BAR_CLEARANCE } from './RestTimerBar';

/** Leaves room above the expanded card for the compact card before it, which may offer Undo. */
const PRECEDING_CARD_HEIGHT = 88;
/** The distance from the top of the expanded card to the middle of its exercise's name. */
const EXERCISE_NAME_OFFSET = 26;
/** The distance from a focused field to the bottom of the editor, which keeps Log set in view. */
const KEYBOARD_OFFSET = 128;

type RevealExercise = (card: View | null, editor: View | null) => void;

const RevealContext = createContext<RevealExercise>(() => undefined);

/** Returns a function that scrolls to a card, or further if its editor would be out of view. */
export function useRevealExercise(): RevealExercise {
  return use(RevealContext);
}

function measureWithin(view: View, container: View): Promise<{ top: number; bottom: number }> {
  return new Promise((resolve) => {
    view.measureLayout(container, (_left, top, _width, height) =>
      resolve({ top, bottom: top + height }),
    );
  });
}

interface SessionScrollViewProps {
  /** Reports whether the last revealed card's name has scrolled above the viewport. */
  onExerciseNameHiddenChange: (isHidden: boolean) => void;
  children: ReactNode;
}

/** Always keeps room for the rest timer bar, so that nothing moves when the bar appears. */
export function SessionScrollView({
  onExerciseNameHiddenChange,
  children,
}: SessionScrollViewProps) {
  const clearance = useSafeAreaInsets().bottom + REST_TIMER_BAR_CLEARANCE;
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScreenScrollRef>(null);
  const contentRef = useRef<View>(null);
  const cardTopRef = useRef(0);
  // The smallest height so far, so that the list does not scroll when a banner goes away.
  const [viewportHeight, setViewportHeight] = useState<number | null>(null);

  const revealExercise = useCallback<RevealExercise>(
    (card, editor) => {
      const content = contentRef.current;
      if (!card || !content || !viewportHeight) return;
      const measurements = [measureWithin(card, content), editor && measureWithin(editor, content)];
      void Promise.all(measurements).then(([cardBounds, editorBounds]) => {
        cardTopRef.current = cardBounds?.top ?? 0;
        const y = Math.max(
          0,
          cardTopRef.current - PRECEDING_CARD_HEIGHT,
          (editorBounds?.bottom ?? 0) + clearance - viewportHeight,
        );
        scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
      });
    },
    [clearance, isMotionReduced, viewportHeight],
  );

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={KEYBOARD_OFFSET}
      // Logging a set hides the keyboard. Restoring the earlier offset would hide the next set.
      disableScrollOnKeyboardHide
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent: { contentOffset } }) =>
        onExerciseNameHiddenChange(contentOffset.y > cardTopRef.current + EXERCISE_NAME_OFFSET)
      }
      keyboardDismissMode="interactive"
      onLayout={({ nativeEvent: { layout } }) =>
        setViewportHeight((height) => Math.min(height || Infinity, layout.height))
      }
    >
      <View ref={contentRef} collapsable={false} style={{ paddingBottom: clearance }}>
        <View className="gap-3 px-4 pt-1">
          <RevealContext value={revealExercise}>{children}</RevealContext>
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
}
