import { View } from 'react-native';

import type { SessionResponse } from '@/api/generated';
import { AdjustButton } from '@/components/adjust/AdjustProvider';
import { SessionExerciseList } from '@/components/exercises/SessionExerciseList';
import { AdjustmentBadges } from '@/components/plan/AdjustmentBadges';
import { formatBlockPosition, formatWorkload } from '@/components/plan/sessionText';
import { TrimmedSetsNote } from '@/components/plan/TrimmedSetsNote';
import { Text } from '@/components/ui';

/** A planned session's name, workload and exercises. */
export function SessionOverview({ session }: { session: SessionResponse }) {
  return (
    <View className="gap-2">
      <View>
        <View className="-mt-1 flex-row items-center gap-2">
          <Text role="heading" variant="title" className="flex-1">
            {session.name}
          </Text>
          <AdjustButton session={session} />
        </View>
        <Text variant="caption" color="muted">
          {formatBlockPosition(session)} · {formatWorkload(session)}
        </Text>
        <AdjustmentBadges session={session} />
      </View>
      <SessionExerciseList session={session} />
      <TrimmedSetsNote setCount={session.trimmed_set_count} />
    </View>
  );
}
