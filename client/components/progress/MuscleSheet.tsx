import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { MuscleVolume } from '@/api/generated';
import { useMuscleSessionsQuery } from '@/api/progress';
import { Badge, ProgressBar, RetryBanner, Sheet, Skeleton, Text } from '@/components/ui';
import { MUSCLE_LABELS } from '@/constants/labels';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/utils/dates';
import { formatCount } from '@/utils/formatCount';

import { EmptyChart } from './EmptyChart';
import { ExerciseRow } from './ExerciseRow';
import { openExerciseHistory } from './openExerciseHistory';
import { formatWeek } from './trends';
import { useSetFormat } from './useSetFormat';
import { formatTarget, getVolumeStatus, type VolumeTarget } from './volumeStatus';

interface MuscleSheetProps {
  visible: boolean;
  volume: MuscleVolume;
  weekStart: string;
  target: VolumeTarget;
  onClose: () => void;
}

/** The exercises and their totals come from the cache. Only the individual sets need the server. */
export function MuscleSheet({ visible, volume, weekStart, target, onClose }: MuscleSheetProps) {
  const week = formatWeek(weekStart, useToday());
  const status = getVolumeStatus(volume.set_count, target);

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={MUSCLE_LABELS[volume.muscle]}
      subtitle={`Aim for ${formatTarget(target)} sets a week`}
    >
      <View className="gap-2 rounded-control bg-inset p-3">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="heading">
            {formatCount(volume.set_count, 'set')} {week}
          </Text>
          {volume.set_count > 0 && <Badge label={status.label} tone={status.tone} />}
        </View>
        <ProgressBar
          label="Sets towards the weekly target"
          progress={volume.set_count / target.min_weekly_sets}
          color={status.color}
        />
      </View>
      {volume.exercises.length > 0 ? (
        <MuscleExercises volume={volume} weekStart={weekStart} onClose={onClose} />
      ) : (
        <EmptyChart icon="body-outline" message="The sets that work this muscle appear here." />
      )}
      <Text variant="caption" color="muted" className="pb-2">
        A set counts as half for a muscle that only helps. Warm-ups don’t count.
      </Text>
    </Sheet>
  );
}

function MuscleExercises({
  volume,
  weekStart,
  onClose,
}: Pick<MuscleSheetProps, 'volume' | 'weekStart' | 'onClose'>) {
  const query = useMuscleSessionsQuery(volume.muscle, weekStart);
  const { formatList } = useSetFormat();

  function openExercise(exerciseId: string) {
    onClose();
    openExerciseHistory(exerciseId);
  }

  return (
    <>
      {volume.exercises.map(({ exercise_id: id, set_count, counted_set_count }) => (
        <View key={id} className="gap-1">
          <ExerciseRow
            exerciseId={id}
            subtitle={`${formatCount(set_count, 'set')}${counted_set_count < set_count ? ' · helps' : ''}`}
            value={`+${counted_set_count}`}
            onPress={() => openExercise(id)}
          />
          <View className="gap-0.5 pl-14">
            {query.isLoading && <Skeleton className="h-4 w-4/5" />}
            {query.data
              ?.filter((session) => session.exercise_id === id)
              .reverse()
              .map((session) => (
                <View key={session.session_id} accessible className="flex-row gap-2">
                  <Text variant="captionStrong" color="muted" className="min-w-8">
                    {formatDate(session.date, 'EEE')}
                  </Text>
                  <Text variant="caption" className="flex-1">
                    {formatList(id, session.sets)}
                  </Text>
                </View>
              ))}
          </View>
        </View>
      ))}
      {!query.data && query.error && (
        <RetryBanner
          title="Weights and reps didn’t load"
          message={getErrorMessage(query.error)}
          onRetry={() => void query.refetch()}
        />
      )}
    </>
  );
}
