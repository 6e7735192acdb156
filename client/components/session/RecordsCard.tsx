import { View } from 'react-native';

import type { ExerciseResponse, WeightUnit } from '@/api/generated';
import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { ThumbnailBadge } from '@/components/exercises/ThumbnailBadge';
import { Badge, Card, Text } from '@/components/ui';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { isImprovement, type PersonalRecord } from '@/session/records';
import type { ExerciseSummary } from '@/session/summary';
import { MAX_RECORD_REPS } from '@/utils/e1rm';
import { formatSet } from '@/utils/prescription';
import { formatEstimatedWeight } from '@/utils/weight';

interface RecordsCardProps {
  exercises: ExerciseSummary[];
  unit: WeightUnit;
}

/** Lists improvements before first records. Renders nothing without a record. */
export function RecordsCard({ exercises, unit }: RecordsCardProps) {
  const rows = [
    ...exercises.filter(({ record }) => isImprovement(record)),
    ...exercises.filter(({ record }) => !isImprovement(record)),
  ].flatMap(({ details, record }) =>
    record ? [<RecordRow key={details.id} exercise={details} record={record} unit={unit} />] : [],
  );
  if (rows.length === 0) return null;

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="heading">
          Records
        </Text>
        <Text variant="caption" color="muted">
          From sets of up to {MAX_RECORD_REPS} reps
        </Text>
      </View>
      {rows}
    </Card>
  );
}

interface RecordRowProps {
  exercise: ExerciseResponse;
  record: PersonalRecord;
  unit: WeightUnit;
}

function RecordRow({ exercise, record, unit }: RecordRowProps) {
  const { set, e1rmKg, previousE1rmKg } = record;
  const isFirst = previousE1rmKg === null;
  const isLargeText = useIsLargeText();
  const badge = <RecordBadge record={record} unit={unit} />;

  return (
    <View accessible className="flex-row items-center gap-3">
      <View>
        <ExerciseThumbnail exercise={exercise} />
        <ThumbnailBadge name={isFirst ? 'flag' : 'trophy'} color={isFirst ? 'accent' : 'warning'} />
      </View>
      <View className="flex-1">
        <Text variant="bodyStrong">{exercise.name}</Text>
        <Text variant="caption" color="muted">
          {formatSet(set, exercise, unit)}
        </Text>
        <Text variant="caption" color="muted">
          Estimated max {formatEstimatedWeight(e1rmKg, unit)}
        </Text>
        {isLargeText && <View className="flex-row pt-1">{badge}</View>}
      </View>
      {!isLargeText && badge}
    </View>
  );
}

function RecordBadge({ record, unit }: Omit<RecordRowProps, 'exercise'>) {
  if (record.previousE1rmKg === null) return <Badge label="First record" tone="accent" />;

  const gain = formatEstimatedWeight(record.e1rmKg - record.previousE1rmKg, unit);
  return <Badge label={gain} aria-label={`Up ${gain}`} icon="arrow-up" tone="warning" />;
}
