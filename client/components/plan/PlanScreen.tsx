import { useRef } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { usePlanQuery } from '@/api/plan';
import { LifeModeBanner } from '@/components/lifeMode/LifeModeBanner';
import { listUnfinishedLifeModes } from '@/components/lifeMode/lifeModes';
import { SyncBanner } from '@/components/sync/SyncBanner';
import {
  Banner,
  ErrorState,
  ListSkeleton,
  Screen,
  ScreenHeader,
  Text,
  type ScreenScrollRef,
} from '@/components/ui';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useToday } from '@/hooks/useToday';
import { listWeekDates } from '@/utils/dates';
import { goBack } from '@/utils/goBack';

import { createCalendarDay, listWeekStarts, selectWeekStart } from './calendar';
import { NoSessionsState } from './NoSessionsState';
import { PlanWeek } from './PlanWeek';
import { useScheduledSessions } from './useScheduledSessions';
import { WeekSwitcher } from './WeekSwitcher';

interface PlanScreenProps {
  /** The day to expand and scroll to. A date outside the plan is ignored. */
  date: string | undefined;
  /** The Monday of the week to show, which takes precedence over the week of `date`. */
  week: string | undefined;
  onWeekChange: (weekStart: string) => void;
}

export function PlanScreen({ date, week, onWeekChange }: PlanScreenProps) {
  const today = useToday();
  const { data: plan, error, isFetching, refetch } = usePlanQuery();
  const refreshControl = usePullToRefresh(refetch);
  const scrollRef = useRef<ScreenScrollRef>(null);
  const sessions = useScheduledSessions(today);
  const header = <ScreenHeader title="Plan" navigation={{ type: 'back', onPress: goBack }} />;

  if (!plan || sessions.length === 0) {
    return (
      <Screen header={header} refreshControl={refreshControl}>
        {plan && <NoSessionsState isRefreshing={isFetching} onRefresh={() => void refetch()} />}
        {!plan && error && (
          <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />
        )}
        {!plan && !error && <ListSkeleton label="Loading your plan" rowCount={7} />}
      </Screen>
    );
  }

  const lifeModes = listUnfinishedLifeModes(plan, today);
  // A life mode that starts after the last session has no sessions to show yet.
  const scheduledLifeModes = plan.life_modes.filter(({ start_date }) =>
    plan.sessions.some((session) => session.date >= start_date),
  );
  const weekStarts = listWeekStarts(today, plan.today, scheduledLifeModes.at(-1)?.end_date);
  const defaultDate = lifeModes.length > 0 ? today : sessions[0]?.date;
  const weekStart = selectWeekStart(weekStarts, week ?? date ?? defaultDate) ?? today;
  const days = listWeekDates(weekStart).map((day) => createCalendarDay(plan, sessions, day, today));

  function changeWeek(newWeekStart: string) {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    onWeekChange(newWeekStart);
  }

  return (
    <Screen
      scrollRef={scrollRef}
      refreshControl={refreshControl}
      header={
        <View className="gap-1">
          {header}
          <WeekSwitcher
            weekStarts={weekStarts}
            weekStart={weekStart}
            session={days.flatMap((day) => day.sessions).at(-1)}
            onChange={changeWeek}
          />
        </View>
      }
    >
      <SyncBanner />
      {lifeModes.map((lifeMode) => (
        <LifeModeBanner key={lifeMode.start_date} lifeMode={lifeMode} today={today} />
      ))}
      <PlanWeek
        key={`${weekStart}/${date}`}
        days={days}
        today={today}
        lifeModes={lifeModes}
        initialDate={date}
        onInitialDayLayout={(y) => scrollRef.current?.scrollTo({ y })}
      />
      <Text variant="caption" color="muted" className="px-3">
        Later targets update as you log sets, so each session builds on the one before.
      </Text>
      {plan.notices.map((notice) => (
        <Banner key={notice} icon="barbell-outline" message={notice} />
      ))}
    </Screen>
  );
}
