import { useState } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';

import type { CalendarDay } from './calendar';
import { DateTile } from './DateTile';
import { PlanSessionCard } from './PlanSessionCard';

interface PlanWeekProps {
  days: CalendarDay[];
  today: string;
  /** The day whose session starts out expanded. */
  initialDate: string | undefined;
  /** Reports the position of `initialDate`, relative to the first day. */
  onInitialDayLayout: (offsetY: number) => void;
}

export function PlanWeek({ days, today, initialDate, onInitialDayLayout }: PlanWeekProps) {
  const [expandedDate, setExpandedDate] = useState(initialDate);

  return (
    <View className="gap-1.5">
      {days.map(({ date, sessions }) => (
        <View
          key={date}
          className="gap-1.5"
          onLayout={
            date === initialDate
              ? (event) => onInitialDayLayout(event.nativeEvent.layout.y)
              : undefined
          }
        >
          {sessions.length === 0 && <RestDayRow date={date} isToday={date === today} />}
          {sessions.map((session) => (
            <PlanSessionCard
              key={session.id}
              session={session}
              isToday={date === today}
              isExpanded={date === expandedDate}
              onToggle={() => setExpandedDate(date === expandedDate ? undefined : date)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

function RestDayRow({ date, isToday }: { date: string; isToday: boolean }) {
  return (
    <View accessible className="flex-row items-center gap-3 px-3">
      <DateTile date={date} variant={isToday ? 'today' : 'plain'} />
      <Text color="muted" className="flex-1">
        Rest
      </Text>
      <Icon name="moon-outline" size={16} color="muted" />
    </View>
  );
}
