import { View } from 'react-native';

import type { PhaseSummary } from '@/api/generated';
import { Badge, Text } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { DAYS_PER_WEEK, countDaysBetween, formatDate } from '@/utils/dates';
import { joinClassNames } from '@/utils/joinClassNames';

import { GoalIcon } from './GoalIcon';
import { GOALS, PACES, formatPhaseWeek } from './phaseText';

/** The goal, the pace verdict and the progress through the planned weeks. */
export function PhaseHeading({ phase }: { phase: PhaseSummary }) {
  const today = useToday();

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <GoalIcon goal={phase.goal} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text role="heading" variant="title">
              {GOALS[phase.goal].label}
            </Text>
            <Badge {...PACES[phase.pace]} />
          </View>
          <Text variant="caption" color="muted">
            {formatPhaseWeek(phase, today)} · since {formatDate(phase.start_date, 'd MMM')}
          </Text>
        </View>
      </View>
      {phase.planned_week_count !== null && (
        <WeekSegments
          weekCount={phase.planned_week_count}
          elapsedDayCount={countDaysBetween(phase.start_date, today)}
        />
      )}
    </View>
  );
}

function WeekSegments(props: { weekCount: number; elapsedDayCount: number }) {
  return (
    <View aria-hidden className="flex-row gap-1">
      {Array.from({ length: props.weekCount }, (_, index) => (
        <View
          key={index}
          className={joinClassNames(
            'h-1.5 flex-1 rounded-full',
            index * DAYS_PER_WEEK <= props.elapsedDayCount ? 'bg-accent' : 'bg-track',
          )}
        />
      ))}
    </View>
  );
}
