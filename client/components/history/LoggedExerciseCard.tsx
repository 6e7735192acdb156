import { Pressable, View } from 'react-native';

import { useCatalogue } from '@/api/exercises';
import type { LoggedSetResponse } from '@/api/generated';
import { useWeightUnit } from '@/api/profile';
import { ExerciseButton } from '@/components/exercises/ExerciseButton';
import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { RecordMark } from '@/components/sets/RecordMark';
import { formatRir, getSetName } from '@/components/sets/setLabels';
import { describeWatchOrigin, WatchMark } from '@/components/sets/WatchMark';
import { Card, Text } from '@/components/ui';
import { getExerciseName } from '@/utils/exerciseName';
import { formatCount } from '@/utils/formatCount';
import { getLoggedExercise } from '@/utils/loggedExercise';
import { formatSet } from '@/utils/prescription';
import { calculateTotalKg, getWorkingSets } from '@/utils/totals';
import { formatTotalWeight } from '@/utils/weight';

import type { ExerciseGroup } from './grouping';

interface LoggedExerciseCardProps {
  group: ExerciseGroup;
  recordSetIds: readonly string[];
  onSelectSet: (set: LoggedSetResponse) => void;
}

export function LoggedExerciseCard({ group, recordSetIds, onSelectSet }: LoggedExerciseCardProps) {
  const catalogue = useCatalogue();
  const unit = useWeightUnit();
  const exercise = catalogue.get(group.exerciseId);
  const exerciseName = getExerciseName(catalogue, group.exerciseId);
  const workingSetCount = getWorkingSets(group.sets).length;
  const totalKg = calculateTotalKg(group.sets, catalogue);

  return (
    <Card padded={false} className="px-4 pb-1 pt-4">
      <ExerciseButton exercise={exercise} className="flex-row items-center gap-3 pb-3">
        <ExerciseThumbnail exercise={exercise} />
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {exerciseName}
          </Text>
          <Text variant="caption" color="muted">
            {workingSetCount > 0 ? formatCount(workingSetCount, 'set') : 'Warm-up only'}
            {totalKg > 0 && ` · ${formatTotalWeight(totalKg, unit)}`}
          </Text>
        </View>
      </ExerciseButton>
      {group.sets.map((set) => (
        <LoggedSetRow
          key={set.id}
          set={set}
          exerciseName={exerciseName}
          result={formatSet(set, getLoggedExercise(catalogue, set), unit)}
          isRecord={recordSetIds.includes(set.id)}
          onPress={() => onSelectSet(set)}
        />
      ))}
    </Card>
  );
}

interface LoggedSetRowProps {
  set: LoggedSetResponse;
  exerciseName: string;
  result: string;
  isRecord: boolean;
  onPress: () => void;
}

function LoggedSetRow({ set, exerciseName, result, isRecord, onPress }: LoggedSetRowProps) {
  const isWarmup = set.kind === 'warmup';
  const rirText = set.rir === null ? null : `${formatRir(set.rir)} to spare`;
  const note = isWarmup ? 'Warm-up' : rirText;

  return (
    <Pressable
      role="button"
      aria-label={[
        exerciseName,
        getSetName(set),
        result,
        rirText,
        describeWatchOrigin(set),
        isRecord && 'record',
      ]
        .filter(Boolean)
        .join(', ')}
      accessibilityHint="Corrects or deletes the set"
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-3 border-t border-inset py-1.5 active:opacity-60"
    >
      <Text tabular variant="captionStrong" color="muted" className="w-11 text-center">
        {isWarmup ? `W${set.order + 1}` : set.order + 1}
      </Text>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5">
        <Text
          tabular
          variant={isWarmup ? 'body' : 'bodyStrong'}
          color={isWarmup ? 'muted' : 'text'}
        >
          {result}
        </Text>
        {isRecord && <RecordMark />}
        {set.source === 'watch' && <WatchMark set={set} />}
        {note && (
          <Text variant="caption" color="muted" className="ml-auto">
            {note}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
