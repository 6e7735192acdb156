import { useRef, useState } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { Icon, Text } from '@/components/ui';

import type { CalendarDay } from './calendar';
import { DateTile } from './DateTile';
import { PlanSessionCard } from './PlanSessionCard';

interface PlanWeekProps {
  days: CalendarDay[];
  today: string;
  /** The day whose session starts out expanded. */
  initialDate: string | undefined;
  /** Called once, with the position of `initialDate` in the parent view. */
  onInitialDayLayout: (offsetY: number) => void;
}

export function PlanWeek({ days, today, initialDate, onInitialDayLayout }: PlanWeekProps) {
  const [expandedDate, setExpandedDate] = useState(initialDate);
  const hasReportedLayoutRef = useRef(false);

  function reportInitialDayLayout(event: LayoutChangeEvent) {
    if (hasReportedLayoutRef.current) return;
    hasReportedLayoutRef.current = true;
    onInitialDayLayout(event.nativeEvent.layout.y);
  }

  return (
    <>
      {days.map(({ date, sessions }) => (
        <View
          key={date}
          className="-my-0.5 gap-2"
          onLayout={date === initialDate ? reportInitialDayLayout : undefined}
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
    </>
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
