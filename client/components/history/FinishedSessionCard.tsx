import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { useCatalogue } from '@/api/exercises';
import type { FinishedSessionResponse } from '@/api/generated';
import { useWeightUnit } from '@/api/profile';
import { ThumbnailRow } from '@/components/exercises/ThumbnailRow';
import { AdjustmentBadge } from '@/components/plan/AdjustmentBadges';
import { DateTile } from '@/components/plan/DateTile';
import { Badge, Card, Icon, Text } from '@/components/ui';
import { formatCount } from '@/utils/formatCount';
import { calculateSessionTotals, formatSessionTotals } from '@/utils/sessionTotals';

import { groupSetsByExercise } from './grouping';
import { UnsyncedLabel } from './UnsyncedLabel';

export const FinishedSessionCard = memo(function FinishedSessionCard({
  session,
}: {
  session: FinishedSessionResponse;
}) {
  const catalogue = useCatalogue();
  const unit = useWeightUnit();
  const exercises = groupSetsByExercise(session.logged_sets).flatMap(
    ({ exerciseId }) => catalogue.get(exerciseId) ?? [],
  );

  return (
    <Card
      padded={false}
      className="mb-3 flex-row items-start gap-3 p-3"
      onPress={() => router.push(`/history/${session.id}`)}
    >
      <DateTile date={session.date} />
      <View className="flex-1 gap-2">
        <View className="min-h-12 flex-row items-center gap-2">
          <View className="flex-1">
            <Text variant="heading">{session.name}</Text>
            <Text variant="caption" color="muted">
              {formatSessionTotals(calculateSessionTotals([session], catalogue), unit)}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} color="muted" />
        </View>
        <ThumbnailRow exercises={exercises} size={34} />
        <SessionBadges session={session} />
        <UnsyncedLabel sessionId={session.id} />
      </View>
    </Card>
  );
});

function SessionBadges({ session }: { session: FinishedSessionResponse }) {
  const recordCount = session.record_set_ids.length;
  if (recordCount === 0 && session.adjustments.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {recordCount > 0 && (
        <Badge tone="warning" icon="trophy" label={formatCount(recordCount, 'record')} />
      )}
      {session.adjustments.map((adjustment) => (
        <AdjustmentBadge key={adjustment} adjustment={adjustment} />
      ))}
    </View>
  );
}
