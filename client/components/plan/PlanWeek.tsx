import { useRef, useState } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import type { LifeModeResponse } from '@/api/generated';
import { DayCardioCard } from '@/components/cardio/DayCardioCard';
import { isFullRestDate, isReturnDate } from '@/components/lifeMode/lifeModes';
import { Icon, Text } from '@/components/ui';

import type { CalendarDay } from './calendar';
import { DateTile } from './DateTile';
import { PlanSessionCard } from './PlanSessionCard';

interface PlanWeekProps {
  days: CalendarDay[];
  today: string;
  lifeModes: readonly LifeModeResponse[];
  /** The day whose session starts out expanded. */
  initialDate: string | undefined;
  /** Called once, with the position of `initialDate` in the parent view. */
  onInitialDayLayout: (offsetY: number) => void;
}

export function PlanWeek({
  days,
  today,
  lifeModes,
  initialDate,
  onInitialDayLayout,
}: PlanWeekProps) {
  const [expandedDate, setExpandedDate] = useState(initialDate);
  const hasReportedLayoutRef = useRef(false);

  function reportInitialDayLayout(event: LayoutChangeEvent) {
    if (hasReportedLayoutRef.current) return;
    hasReportedLayoutRef.current = true;
    onInitialDayLayout(event.nativeEvent.layout.y);
  }

  return (
    <>
      {days.map((day) => {
        const { date, sessions } = day;
        const isRestDay =
          sessions.length === 0 && !day.plannedCardio && day.cardioSessions.length === 0;
        return (
          <View
            key={date}
            className="-my-0.5 gap-2"
            onLayout={date === initialDate ? reportInitialDayLayout : undefined}
          >
            {isReturnDate(lifeModes, date) && <ReturnDivider />}
            {isRestDay && (
              <RestDayRow
                date={date}
                isToday={date === today}
                isFullRest={lifeModes.some((lifeMode) => isFullRestDate(lifeMode, date))}
              />
            )}
            {sessions.map((session) => (
              <PlanSessionCard
                key={session.id}
                session={session}
                isToday={date === today}
                isExpanded={date === expandedDate}
                onToggle={() => setExpandedDate(date === expandedDate ? undefined : date)}
              />
            ))}
            <DayCardioCard day={day} isToday={date === today} hasDateTile={sessions.length === 0} />
          </View>
        );
      })}
    </>
  );
}

function ReturnDivider() {
  return (
    <View className="flex-row items-center gap-2 py-1">
      <View className="h-px flex-1 bg-track" />
      <Text variant="captionStrong" color="accent">
        Usual plan returns
      </Text>
      <View className="h-px flex-1 bg-track" />
    </View>
  );
}

interface RestDayRowProps {
  date: string;
  isToday: boolean;
  isFullRest: boolean;
}

function RestDayRow({ date, isToday, isFullRest }: RestDayRowProps) {
  const color = isFullRest ? 'info' : 'muted';

  return (
    <View accessible className="flex-row items-center gap-3 px-3">
      <DateTile date={date} variant={isToday ? 'today' : 'plain'} />
      <Text color={color} className="flex-1">
        {isFullRest ? 'Full rest' : 'Rest'}
      </Text>
      <Icon name={isFullRest ? 'bed-outline' : 'moon-outline'} size={16} color={color} />
    </View>
  );
}
