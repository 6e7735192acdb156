import { useSyncExternalStore } from 'react';
import { View } from 'react-native';

import type { PlannedExercise } from '@/api/generated';
import { IconButton, Text } from '@/components/ui';
import { useAccount } from '@/context/AccountContext';
import { useErrorToast } from '@/hooks/useErrorToast';
import { MAX_REST_SECONDS, MIN_REST_SECONDS } from '@/session/RestPreferences';
import { formatTimer } from '@/utils/formatTimer';

const STEP_SECONDS = 15;

/** Changes the rest after the exercise's working sets, from the next one on. */
export function RestSetting({ plannedExercise }: { plannedExercise: PlannedExercise }) {
  const { restPreferences } = useAccount();
  const showError = useErrorToast();
  const { exercise_id: exerciseId, rest_seconds: defaultSeconds } = plannedExercise;
  const seconds = useSyncExternalStore(
    restPreferences.subscribe,
    () => restPreferences.getState()[exerciseId] ?? defaultSeconds,
  );

  function changeRest(deltaSeconds: number) {
    const newSeconds = Math.min(
      MAX_REST_SECONDS,
      Math.max(MIN_REST_SECONDS, seconds + deltaSeconds),
    );
    restPreferences
      .setRestSeconds(exerciseId, newSeconds === defaultSeconds ? undefined : newSeconds)
      .catch(showError);
  }

  return (
    <View
      role="group"
      aria-label="Rest between sets"
      className="flex-row items-center rounded-control bg-inset py-1.5 pl-3 pr-1"
    >
      <View className="flex-1">
        <Text variant="bodyStrong">Rest between sets</Text>
        <Text variant="caption" color="muted">
          {seconds === defaultSeconds ? 'Suggested' : `Suggested ${formatTimer(defaultSeconds)}`}
        </Text>
      </View>
      <IconButton
        icon="remove"
        label="Shorter rest"
        variant="ghost"
        disabled={seconds <= MIN_REST_SECONDS}
        onPress={() => changeRest(-STEP_SECONDS)}
      />
      <Text variant="title" tabular aria-live="polite" className="min-w-14 text-center">
        {formatTimer(seconds)}
      </Text>
      <IconButton
        icon="add"
        label="Longer rest"
        variant="ghost"
        disabled={seconds >= MAX_REST_SECONDS}
        onPress={() => changeRest(STEP_SECONDS)}
      />
    </View>
  );
}
