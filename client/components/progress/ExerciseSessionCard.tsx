import { View } from 'react-native';

import type { ExerciseSession } from '@/api/generated';
import { formatRir } from '@/components/sets/setLabels';
import { Badge, Card, Text } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/utils/dates';

import { formatDay } from './trends';
import { useSetFormat } from './useSetFormat';

interface ExerciseSessionCardProps {
  session: ExerciseSession;
  /** Whether the session holds the exercise's record. */
  isRecord: boolean;
}

export function ExerciseSessionCard({ session, isRecord }: ExerciseSessionCardProps) {
  const today = useToday();
  const { format } = useSetFormat();

  return (
    <Card className="gap-1.5">
      <View className="flex-row items-center gap-3 pb-0.5">
        <View accessible className="flex-1">
          <Text variant="bodyStrong">
            {formatDate(session.date, 'EEE')} {formatDay(session.date, today)}
          </Text>
          <Text variant="caption" color="muted">
            {session.session_name}
          </Text>
        </View>
        {isRecord && <Badge label="Record" icon="trophy" tone="warning" />}
      </View>
      {session.sets.map((set, index) => (
        <View key={index} accessible className="flex-row items-center gap-3">
          <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-inset">
            <Text tabular variant="labelStrong" color="muted">
              {index + 1}
            </Text>
          </View>
          <Text tabular className="flex-1">
            {format(session.exercise_id, set)}
          </Text>
          {set.rir !== null && (
            <Text variant="caption" color="muted">
              {formatRir(set.rir)} to spare
            </Text>
          )}
        </View>
      ))}
    </Card>
  );
}
