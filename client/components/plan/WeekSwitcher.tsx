import { View } from 'react-native';

import type { SessionResponse } from '@/api/generated';
import { IconButton, Text } from '@/components/ui';
import { addDaysToDate, DAYS_PER_WEEK, formatDate } from '@/utils/dates';

import { formatBlockPosition } from './sessionText';

interface WeekSwitcherProps {
  /** Mondays, starting with this week's. */
  weekStarts: string[];
  weekStart: string;
  /** Any session of the week, which gives its position in the block. */
  session: SessionResponse | undefined;
  onChange: (weekStart: string) => void;
}

function formatWeekName(weekIndex: number): string {
  if (weekIndex === 0) return 'This week';
  return weekIndex === 1 ? 'Next week' : `In ${weekIndex} weeks`;
}

function formatWeekRange(weekStart: string): string {
  const weekEnd = addDaysToDate(weekStart, DAYS_PER_WEEK - 1);
  return `${formatDate(weekStart, 'd MMM')} – ${formatDate(weekEnd, 'd MMM')}`;
}

export function WeekSwitcher({ weekStarts, weekStart, session, onChange }: WeekSwitcherProps) {
  const weekIndex = weekStarts.indexOf(weekStart);

  return (
    <View className="flex-row items-center gap-2 rounded-card bg-inset px-1 py-1">
      <IconButton
        variant="ghost"
        icon="chevron-back"
        label="Previous week"
        disabled={weekIndex === 0}
        onPress={() => onChange(addDaysToDate(weekStart, -DAYS_PER_WEEK))}
      />
      <View accessible aria-live="polite" className="flex-1 items-center">
        <Text variant="heading">{formatWeekName(weekIndex)}</Text>
        <Text variant="caption" color="muted" className="text-center">
          {formatWeekRange(weekStart)}
          {session && ` · ${formatBlockPosition(session)}`}
        </Text>
      </View>
      <IconButton
        variant="ghost"
        icon="chevron-forward"
        label="Next week"
        disabled={weekIndex === weekStarts.length - 1}
        onPress={() => onChange(addDaysToDate(weekStart, DAYS_PER_WEEK))}
      />
    </View>
  );
}
