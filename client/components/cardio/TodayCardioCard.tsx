import { router } from 'expo-router';
import { Pressable } from 'react-native';

import { useCardioTimer } from '@/cardio/hooks';
import type { CalendarDay } from '@/components/plan/calendar';
import { Icon, Text } from '@/components/ui';

import { DayCardioCard } from './DayCardioCard';

/** Renders nothing while a walk or run is being timed, when `CardioTimerCard` takes its place. */
export function TodayCardioCard({ day }: { day: CalendarDay }) {
  if (useCardioTimer()) return null;

  return (
    <DayCardioCard
      day={day}
      isToday
      footer={
        <Pressable
          role="button"
          aria-label="Add a walk or run"
          onPress={() => router.push('/cardio')}
          className="-my-2 min-h-11 flex-row items-center gap-2 px-1 active:opacity-60"
        >
          <Icon name="add-circle-outline" color="accent" />
          <Text variant="bodyStrong" color="accent" className="flex-1">
            Add a walk or run
          </Text>
        </Pressable>
      }
    />
  );
}
