import { Pressable, View } from 'react-native';

import type { WeightUnit } from '@/api/generated';
import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { Button, Card, Icon, Text } from '@/components/ui';
import { useSessionStore, useSessionValue } from '@/session/hooks';
import { getLoggedSets, getPendingSets } from '@/session/sessionSets';
import type { SessionExercise } from '@/session/types';
import { formatCount } from '@/utils/formatCount';
import { formatPrescription, formatSetList } from '@/utils/prescription';
import { getWorkingSets } from '@/utils/totals';

import { useSetWrites } from './useSetWrites';

const STATUS_ICONS = {
  pending: { name: 'chevron-forward', color: 'muted', size: 18 },
  done: { name: 'checkmark-circle', color: 'accent', size: 26 },
} as const;

interface CompactExerciseCardProps {
  exercise: SessionExercise;
  unit: WeightUnit;
}

function describeProgress({ sets, planned, details }: SessionExercise, unit: WeightUnit): string {
  const workingSets = getWorkingSets(sets);
  const loggedSets = getLoggedSets(workingSets);
  const pendingCount = getPendingSets(workingSets).length;

  if (!planned || planned.paused_region) {
    const work = loggedSets.length > 0 ? formatCount(loggedSets.length, 'set') : 'warming up';
    return `${planned ? 'Paused' : 'Swapped out'} after ${work}`;
  }
  if (loggedSets.length === 0) {
    if (pendingCount === 0) return 'Skipped';
    return formatPrescription(planned, details, unit);
  }
  if (pendingCount > 0) return `${loggedSets.length} of ${loggedSets.length + pendingCount} sets`;
  return formatSetList(loggedSets, details, unit);
}

export function CompactExerciseCard({ exercise, unit }: CompactExerciseCardProps) {
  const store = useSessionStore();
  const { undoSet } = useSetWrites();
  const { details } = exercise;
  const status = getPendingSets(exercise.sets).length > 0 ? 'pending' : 'done';
  const isSkipped = exercise.sets.every((set) => set.status === 'skipped');
  // Logging an exercise's last set collapses its card, so Undo moves here during that rest.
  const undoableSetId = useSessionValue(({ lastLoggedSet, rest }) =>
    status === 'done' && rest && lastLoggedSet?.exercise_id === exercise.id
      ? lastLoggedSet.id
      : null,
  );

  return (
    <Card padded={false} className="flex-row items-center">
      <Pressable
        role="button"
        aria-expanded={false}
        onPress={() => store.dispatch({ type: 'openExercise', exerciseId: exercise.id })}
        className="flex-1 flex-row items-center gap-3 px-4 py-3.5 active:opacity-60"
      >
        <ExerciseThumbnail exercise={details} />
        <View className="flex-1">
          <Text variant="bodyStrong" color={isSkipped ? 'muted' : 'text'}>
            {details.name}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {describeProgress(exercise, unit)}
          </Text>
        </View>
        {!isSkipped && !undoableSetId && <Icon {...STATUS_ICONS[status]} />}
      </Pressable>
      {undoableSetId && (
        <Button
          label="Undo"
          aria-label={`Undo last set of ${details.name}`}
          variant="secondary"
          size="small"
          className="-ml-2 mr-4"
          onPress={() => void undoSet(undoableSetId)}
        />
      )}
      {isSkipped && (
        <Button
          label="Restore"
          aria-label={`Restore ${details.name}`}
          variant="secondary"
          size="small"
          className="-ml-2 mr-4"
          onPress={() => store.dispatch({ type: 'restoreExercise', exercise })}
        />
      )}
    </Card>
  );
}
