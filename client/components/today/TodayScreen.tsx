import { router } from 'expo-router';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { usePlanQuery } from '@/api/plan';
import { AdjustProvider } from '@/components/adjust/AdjustProvider';
import { CardioTimerCard } from '@/components/cardio/CardioTimerCard';
import { TodayCardioCard } from '@/components/cardio/TodayCardioCard';
import { FullRestCard } from '@/components/lifeMode/FullRestCard';
import { LifeModeBanner } from '@/components/lifeMode/LifeModeBanner';
import { getUnfinishedLifeMode, isFullRestDate } from '@/components/lifeMode/lifeModes';
import { InjuryChecks } from '@/components/memory/InjuryChecks';
import { createCalendarDay } from '@/components/plan/calendar';
import { NoSessionsState } from '@/components/plan/NoSessionsState';
import { useScheduledSessions } from '@/components/plan/useScheduledSessions';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Card, ErrorState, IconButton, Screen, ScreenHeader } from '@/components/ui';
import { WeighInButton } from '@/components/weighIns/WeighInButton';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useToday } from '@/hooks/useToday';
import { formatLongDate, listWeekDates } from '@/utils/dates';

import { ActiveSessionCard } from './ActiveSessionCard';
import { DoneSessionCard } from './DoneSessionCard';
import { LeftToEatCard } from './LeftToEatCard';
import { NextSessionCard } from './NextSessionCard';
import { StatusHeading } from './StatusHeading';
import { StreakPill } from './StreakPill';
import { TodaySkeleton } from './TodaySkeleton';
import { getTodayState } from './todayState';
import { TrainingDay } from './TrainingDay';
import { TrainingLinks } from './TrainingLinks';
import { WeekStrip } from './WeekStrip';
import { WeekSummaryCard } from './WeekSummaryCard';

export function TodayScreen() {
  return (
    <AdjustProvider>
      <TodayContent />
    </AdjustProvider>
  );
}

function TodayContent() {
  const today = useToday();
  const { data: plan, error, isFetching, refetch } = usePlanQuery();
  const refreshControl = usePullToRefresh(refetch);
  const sessions = useScheduledSessions(today);
  const header = <TodayHeader today={today} />;

  if (!plan) {
    return (
      <Screen hasTabBar header={header}>
        {error ? (
          <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />
        ) : (
          <TodaySkeleton />
        )}
      </Screen>
    );
  }

  const lifeMode = getUnfinishedLifeMode(plan, today);
  const state = getTodayState(sessions, today);
  const isFullRest = isFullRestDate(lifeMode, today) && state.kind !== 'in_progress';
  const days = listWeekDates(today).map((date) => createCalendarDay(plan, sessions, date, today));
  const currentDay = createCalendarDay(plan, sessions, today, today);
  const hasCardio = currentDay.plannedCardio !== undefined || currentDay.cardioSessions.length > 0;
  const cardioCard = <TodayCardioCard day={currentDay} />;
  const foodCard = <LeftToEatCard today={today} />;
  const weekSessions = days.flatMap((day) => day.sessions);

  const stripAndBanner = (
    <View className="gap-3">
      <WeekStrip days={days} today={today} />
      <SyncBanner />
      {lifeMode && !isFullRest && <LifeModeBanner lifeMode={lifeMode} today={today} />}
      <CardioTimerCard />
      <InjuryChecks />
    </View>
  );
  const weekSummary = weekSessions.length > 0 && <WeekSummaryCard weekSessions={weekSessions} />;
  const restOfDay = (
    <>
      {foodCard}
      {cardioCard}
      {weekSummary}
      <TrainingLinks />
    </>
  );

  if (lifeMode && isFullRest) {
    return (
      <Screen hasTabBar header={header} refreshControl={refreshControl}>
        {stripAndBanner}
        <FullRestCard lifeMode={lifeMode} />
        {foodCard}
        {cardioCard}
        <TrainingLinks />
      </Screen>
    );
  }

  if (state.kind === 'training') {
    return (
      <Screen hasTabBar header={header} scroll={false}>
        <TrainingDay
          session={state.session}
          above={stripAndBanner}
          below={restOfDay}
          refreshControl={refreshControl}
        />
      </Screen>
    );
  }

  if (state.kind === 'in_progress') {
    return (
      <Screen hasTabBar header={header} refreshControl={refreshControl}>
        {stripAndBanner}
        <ActiveSessionCard session={state.session} />
        {restOfDay}
      </Screen>
    );
  }

  const nextSessionCard = state.nextSession ? (
    <NextSessionCard session={state.nextSession} today={today} />
  ) : (
    <NoSessionsState isRefreshing={isFetching} onRefresh={() => void refetch()} />
  );

  // What is left to do today comes first. Without a walk or run, the cardio card only adds one.
  return (
    <Screen hasTabBar header={header} refreshControl={refreshControl}>
      {stripAndBanner}
      {state.kind === 'done' ? (
        <>
          {state.finishedSessions.map((session) => (
            <DoneSessionCard key={session.id} session={session} />
          ))}
          {foodCard}
          {cardioCard}
          {nextSessionCard}
        </>
      ) : (
        <>
          {hasCardio ? cardioCard : state.kind === 'rest' && <RestDayCard />}
          {nextSessionCard}
          {foodCard}
          {!hasCardio && cardioCard}
        </>
      )}
      {weekSummary}
      <TrainingLinks />
    </Screen>
  );
}

function TodayHeader({ today }: { today: string }) {
  return (
    <ScreenHeader
      title="Today"
      subtitle={formatLongDate(today)}
      actions={
        <>
          <StreakPill />
          <WeighInButton isCompact />
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => router.push('/settings')}
          />
        </>
      }
    />
  );
}

function RestDayCard() {
  return (
    <Card>
      <StatusHeading
        icon="moon"
        tone="info"
        title="Rest day"
        message="Recovery is part of the plan."
      />
    </Card>
  );
}
