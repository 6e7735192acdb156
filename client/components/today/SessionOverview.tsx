import { View } from 'react-native';

import type { SessionResponse } from '@/api/generated';
import { SessionExerciseList } from '@/components/exercises/SessionExerciseList';
import { formatBlockPosition, formatWorkload } from '@/components/plan/sessionText';
import { TrimmedSetsNote } from '@/components/plan/TrimmedSetsNote';
import { Text } from '@/components/ui';

/** A planned session's name, workload and exercises. */
export function SessionOverview({ session }: { session: SessionResponse }) {
  return (
    <View className="gap-2">
      <View>
        <Text role="heading" variant="title">
          {session.name}
        </Text>
        <Text variant="caption" color="muted">
          {formatBlockPosition(session)} · {formatWorkload(session)}
        </Text>
      </View>
      <SessionExerciseList session={session} />
      <TrimmedSetsNote setCount={session.trimmed_set_count} />
    </View>
  );
}
