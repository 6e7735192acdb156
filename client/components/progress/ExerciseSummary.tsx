import { useState } from 'react';
import { View } from 'react-native';

import type { ExerciseProgressResponse, ExerciseRecords } from '@/api/generated';
import { useWeightUnit } from '@/api/profile';
import { Card, Icon, SegmentedControl, Text, type IconName } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { formatEstimatedWeight } from '@/utils/weight';

import { EmptyChart } from './EmptyChart';
import { TrendChart } from './TrendChart';
import {
  createMetricScale,
  formatDay,
  METRIC_LABELS,
  RANGES,
  RECENT_RANGE,
  selectRange,
  type TrendRange,
} from './trends';
import { useSetFormat } from './useSetFormat';

/** One exercise's chart and records. */
export function ExerciseSummary({ progress }: { progress: ExerciseProgressResponse }) {
  const today = useToday();
  const scale = createMetricScale(progress.metric, useWeightUnit());
  const [range, setRange] = useState<TrendRange>('all');
  const points = selectRange(progress.points, range, today);
  const hasEarlierPoints =
    selectRange(progress.points, RECENT_RANGE, today).length < progress.points.length;

  return (
    <View className="gap-3">
      <Card className="gap-3">
        {points.length > 0 ? (
          <TrendChart label={METRIC_LABELS[progress.metric]} points={points} scale={scale} />
        ) : (
          <EmptyChart icon="analytics-outline" message="No full-effort sets in this range." />
        )}
        {hasEarlierPoints && (
          <SegmentedControl label="Range" options={RANGES} value={range} onChange={setRange} />
        )}
      </Card>
      {progress.records && <RecordTiles records={progress.records} />}
    </View>
  );
}

function RecordTiles({ records }: { records: ExerciseRecords }) {
  const unit = useWeightUnit();
  const today = useToday();
  const { format, formatCompact } = useSetFormat();
  const { exercise_id: id, e1rm_kg, e1rm_set, hardest_set } = records;

  return (
    <View className="flex-row gap-3">
      {e1rm_set && e1rm_kg !== null && (
        <RecordTile
          icon="trophy"
          label="Best est. max"
          value={formatEstimatedWeight(e1rm_kg, unit)}
          detail={`${formatCompact(id, e1rm_set)} · ${formatDay(e1rm_set.date, today)}`}
        />
      )}
      <RecordTile
        icon={e1rm_set ? 'barbell' : 'trophy'}
        label={e1rm_set ? 'Heaviest set' : 'Best set'}
        value={format(id, hardest_set)}
        detail={formatDay(hardest_set.date, today)}
      />
    </View>
  );
}

interface RecordTileProps {
  icon: IconName;
  label: string;
  value: string;
  detail: string;
}

function RecordTile({ icon, label, value, detail }: RecordTileProps) {
  return (
    <Card accessible padded={false} className="flex-1 gap-0.5 py-3 pl-4 pr-2">
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={14} color="warning" />
        <Text variant="caption" color="muted" className="flex-1">
          {label}
        </Text>
      </View>
      <Text variant="heading">{value}</Text>
      <Text variant="label" color="muted">
        {detail}
      </Text>
    </Card>
  );
}
