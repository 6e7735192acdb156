import { useState } from 'react';
import { View } from 'react-native';

import { useCatalogue } from '@/api/exercises';
import type { UpkeepChange, UpkeepReport } from '@/api/generated';
import { ExerciseButton } from '@/components/exercises/ExerciseButton';
import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { IconTile } from '@/components/exercises/IconTile';
import { formatBlockPosition } from '@/components/plan/sessionText';
import { Badge, Button, Card, Text } from '@/components/ui';
import { formatDate } from '@/utils/dates';
import { formatCount } from '@/utils/formatCount';
import { preventFigureWrapping } from '@/utils/preventFigureWrapping';

const COLLAPSED_CHANGE_COUNT = 3;

export function UpkeepReportCard({ report }: { report: UpkeepReport }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { changes, notes } = report;
  const visibleChanges = isExpanded ? changes : changes.slice(0, COLLAPSED_CHANGE_COUNT);

  return (
    <Card role="group" aria-label="Weekly upkeep" className="gap-3">
      <View>
        <Text role="heading" variant="heading">
          Your week from {formatDate(report.week_start, 'd MMMM')}
        </Text>
        <Text variant="caption" color="muted">
          {formatBlockPosition(report)} ·{' '}
          {changes.length > 0 ? `${formatCount(changes.length, 'change')} made` : 'No changes'}
        </Text>
      </View>
      {visibleChanges.map((change, index) => (
        <UpkeepChangeRow
          key={index}
          change={change}
          isReasonRepeated={change.reason === changes[index - 1]?.reason}
        />
      ))}
      {changes.length > COLLAPSED_CHANGE_COUNT && (
        <Button
          label={isExpanded ? 'Show fewer' : `See all ${changes.length} changes`}
          variant="secondary"
          size="medium"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {notes.map((note) => (
        <Text key={note} variant="caption" color="muted">
          {note}
        </Text>
      ))}
    </Card>
  );
}

interface UpkeepChangeRowProps {
  change: UpkeepChange;
  /** Omits the reason, which the previous row gives. */
  isReasonRepeated: boolean;
}

function UpkeepChangeRow({ change, isReasonRepeated }: UpkeepChangeRowProps) {
  const exercise = useCatalogue().get(change.exercise_id ?? '');

  return (
    <ExerciseButton
      exercise={exercise}
      className="flex-row items-start gap-3 border-t border-inset pt-3"
    >
      {exercise ? (
        <ExerciseThumbnail exercise={exercise} />
      ) : (
        <IconTile name={change.muscle ? 'body-outline' : 'timer-outline'} />
      )}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="bodyStrong" className="flex-1">
            {change.title}
          </Text>
          <ChangeBadge change={change} />
        </View>
        {change.details.map((detail, index) => (
          <Text key={index} variant="caption">
            {preventFigureWrapping(detail)}
          </Text>
        ))}
        {!isReasonRepeated && (
          <Text variant="caption" color="muted">
            {change.reason}
          </Text>
        )}
      </View>
    </ExerciseButton>
  );
}

function ChangeBadge({ change }: { change: UpkeepChange }) {
  if (change.kind === 'rotated') return <Badge label="New" icon="swap-horizontal" tone="info" />;
  const sets = formatCount(Math.abs(change.set_count_change), 'set');
  if (change.set_count_change > 0) return <Badge label={`+${sets}`} tone="accent" />;
  return <Badge label={`−${sets}`} tone="warning" />;
}
