import { View } from 'react-native';

import type { SessionResponse } from '@/api/generated';
import { AdjustButton } from '@/components/adjust/AdjustProvider';
import { SessionExerciseList } from '@/components/exercises/SessionExerciseList';
import { AdjustmentBadges } from '@/components/plan/AdjustmentBadges';
import { StartSessionButton } from '@/components/plan/StartSessionButton';
import { Badge, Card, ProgressBar, Text } from '@/components/ui';
import { useActiveSession, useSessionExercise } from '@/session/hooks';
import { getLoggedSets, getPendingSets } from '@/session/sessionSets';
import { formatSetProgress } from '@/session/setPosition';
import { getWorkingSets } from '@/utils/totals';

export function ActiveSessionCard({ session }: { session: SessionResponse }) {
  const activeSession = useActiveSession();

  return (
    <Card className="gap-3">
      <View>
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Text variant="captionStrong" color="accent">
              In progress
            </Text>
            <Text role="heading" variant="title">
              {session.name}
            </Text>
          </View>
          <AdjustButton session={session} />
        </View>
        {activeSession && (
          <View className="gap-2">
            <Text variant="caption" color="muted">
              {formatSetProgress(activeSession)}
            </Text>
            <ProgressBar
              label="Session progress"
              progress={activeSession.loggedSetCount / Math.max(1, activeSession.totalSetCount)}
            />
          </View>
        )}
        <AdjustmentBadges session={session} />
      </View>
      <StartSessionButton session={session} label="Resume session" />
      <SessionExerciseList
        session={session}
        renderTrailing={(plannedExercise) => (
          <ExerciseProgressBadge exerciseId={plannedExercise.exercise_id} />
        )}
      />
    </Card>
  );
}

function ExerciseProgressBadge({ exerciseId }: { exerciseId: string }) {
  const workingSets = getWorkingSets(useSessionExercise(exerciseId)?.sets ?? []);
  const loggedCount = getLoggedSets(workingSets).length;
  const pendingCount = getPendingSets(workingSets).length;

  if (loggedCount === 0) return null;
  if (pendingCount === 0) return <Badge label="Done" icon="checkmark" tone="accent" />;
  return <Badge label={`${loggedCount} of ${loggedCount + pendingCount}`} />;
}
