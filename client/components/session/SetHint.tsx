import { View } from 'react-native';

import { Button, Icon, Text } from '@/components/ui';
import { getCompletedFraction } from '@/session/prefill';
import { getLoggedSets } from '@/session/sessionSets';
import type { SessionExercise } from '@/session/types';
import { hasWeight } from '@/utils/prescription';
import { getWorkingSets } from '@/utils/totals';

import { useOpenSheet } from './SessionSheets';

type Hint = 'calibration' | 'easier_exercise';

/** An exercise is too hard if a set reaches no more than this share of its target. */
const TOO_HARD_FRACTION = 0.5;

/** The advice for the exercise's next working set, if any. */
export function selectHint({ needsCalibration, details, sets }: SessionExercise): Hint | null {
  if (needsCalibration) return 'calibration';
  // An exercise with a weight backs off to a lighter one instead.
  if (hasWeight(details)) return null;
  const lastSet = getLoggedSets(getWorkingSets(sets)).at(-1);
  return lastSet && getCompletedFraction(lastSet) <= TOO_HARD_FRACTION ? 'easier_exercise' : null;
}

export function SetHint({ hint, exerciseId }: { hint: Hint; exerciseId: string }) {
  const openSheet = useOpenSheet();

  if (hint === 'easier_exercise') {
    return (
      <Button
        label="Try an easier version"
        icon="swap-horizontal"
        variant="ghost"
        size="medium"
        className="-my-2"
        onPress={() => openSheet({ type: 'swap', exerciseId })}
      />
    );
  }
  return (
    <View className="flex-row items-center gap-2 rounded-control bg-info-tint px-2.5 py-2">
      <Icon name="speedometer-outline" size={18} color="info" />
      <Text variant="caption" className="flex-1">
        Do as many good reps as feel comfortable, then pick how many more you could have done.
      </Text>
    </View>
  );
}
