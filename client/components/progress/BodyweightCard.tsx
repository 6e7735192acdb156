import { router } from 'expo-router';

import type { ProgressResponse } from '@/api/generated';
import { useWeightUnit } from '@/api/profile';
import { PhaseBadge } from '@/components/phases/PhaseBadge';
import { Card } from '@/components/ui';
import { LatestWeighIn } from '@/components/weighIns/LatestWeighIn';
import { useToday } from '@/hooks/useToday';

import { CardHeader } from './CardHeader';
import { CardLink } from './CardLink';
import { EmptyChart } from './EmptyChart';
import { TrendChart } from './TrendChart';
import { createWeightScale, selectRange } from './trends';
import { useTrendRange } from './useTrendRange';

const MIN_SPAN_KG = 2;

export function BodyweightCard({ progress }: { progress: ProgressResponse }) {
  const { range, trends, control } = useTrendRange(progress, 'Bodyweight range');
  const points = selectRange(trends.bodyweight, range, useToday());
  const scale = createWeightScale(useWeightUnit(), MIN_SPAN_KG);

  return (
    <Card className="gap-3">
      <CardHeader title="Bodyweight">
        <CardLink label="Weigh-ins" onPress={() => router.push('/trends/weigh-ins')} />
      </CardHeader>
      {points.length > 0 ? (
        <TrendChart label="Average" points={points} scale={scale} badge={<PhaseBadge />} />
      ) : (
        <EmptyChart
          icon="scale-outline"
          message="Weigh in a few mornings a week. The weekly average shows your trend without the daily swings."
        />
      )}
      {control}
      <LatestWeighIn />
    </Card>
  );
}
