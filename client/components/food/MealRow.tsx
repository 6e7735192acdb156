import { useRef } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { MealResponse } from '@/api/generated';
import { Icon, Text } from '@/components/ui';
import { useErrorToast } from '@/hooks/useErrorToast';

import { MealSummary } from './MealSummary';
import { openMealEditor } from './openMealEditor';
import { useMealActions } from './useMealActions';

const DELETE_THRESHOLD = 96;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** A tap edits the meal, and a swipe to the left deletes it. */
export function MealRow({ meal }: { meal: MealResponse }) {
  const { deleteMeal } = useMealActions();
  const showError = useErrorToast();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const hasSwipedRef = useRef(false);

  function handleDelete() {
    deleteMeal(meal).catch((error) => {
      swipeableRef.current?.close();
      showError(error);
    });
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      renderRightActions={DeleteBackground}
      onSwipeableOpenStartDrag={() => (hasSwipedRef.current = true)}
      onSwipeableClose={() => (hasSwipedRef.current = false)}
      onSwipeableWillOpen={handleDelete}
    >
      <Pressable
        role="button"
        accessibilityHint="Edits the meal"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && handleDelete()
        }
        // The release that ends a swipe can also arrive as a press.
        onPress={() => !hasSwipedRef.current && openMealEditor(meal.id)}
        className="bg-surface px-4 py-2 active:bg-inset"
      >
        <MealSummary meal={meal} />
      </Pressable>
    </Swipeable>
  );
}

function DeleteBackground() {
  return (
    <View aria-hidden className="flex-1 flex-row items-center justify-end gap-1.5 bg-danger px-4">
      <Icon name="trash-outline" color="onAccent" />
      <Text variant="bodyStrong" color="onAccent">
        Delete
      </Text>
    </View>
  );
}
