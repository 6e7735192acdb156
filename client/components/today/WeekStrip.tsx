import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { CARDIO_ICONS } from '@/components/cardio/cardioText';
import type { CalendarDay } from '@/components/plan/calendar';
import { Icon, Text } from '@/components/ui';
import { formatDate } from '@/utils/dates';
import { joinClassNames } from '@/utils/joinClassNames';

// Seven columns leave no room for larger labels.
const MAX_LABEL_FONT_SCALE = 1.3;

export function WeekStrip({ days, today }: { days: CalendarDay[]; today: string }) {
  return (
    <View className="-mx-1 flex-row justify-between">
      {days.map((day) => (
        <DayButton key={day.date} day={day} isToday={day.date === today} />
      ))}
    </View>
  );
}

function DayButton({ day, isToday }: { day: CalendarDay; isToday: boolean }) {
  const session = day.sessions.at(-1);
  const isDone = session?.status === 'done';
  const loggedCardio = day.cardioSessions[0];
  const cardio = loggedCardio ?? day.plannedCardio;
  const isCardioDone = !session && loggedCardio !== undefined;
  const pendingColor = isToday ? 'accent' : 'muted';
  const label = [
    formatDate(day.date, 'EEEE'),
    isToday && 'today',
    session?.name ?? cardio?.type ?? 'rest',
    (isDone || isCardioDone) && 'done',
  ];

  function openDay() {
    if (isDone) router.push(`/history/${session.id}`);
    else router.navigate({ pathname: '/plan', params: { date: day.date } });
  }

  return (
    <Pressable
      role="button"
      aria-label={label.filter(Boolean).join(', ')}
      onPress={openDay}
      className="min-w-[46px] items-center gap-1 active:opacity-60"
    >
      <Text
        variant={isToday ? 'labelStrong' : 'label'}
        color={isToday ? 'accent' : 'muted'}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {formatDate(day.date, 'EEE')}
      </Text>
      <View
        className={joinClassNames(
          'h-[38px] w-[38px] items-center justify-center rounded-full',
          isDone || isCardioDone ? 'bg-accent' : 'bg-inset',
          isToday && 'border-2 border-accent',
        )}
      >
        {isDone && <Icon name="checkmark" size={20} color="onAccent" />}
        {session && !isDone && <Icon name="barbell" size={18} color={pendingColor} />}
        {!session && cardio && (
          <Icon
            name={CARDIO_ICONS[cardio.type]}
            size={18}
            color={isCardioDone ? 'onAccent' : pendingColor}
          />
        )}
        {!session && !cardio && <View className="h-1 w-1 rounded-full bg-muted" />}
      </View>
    </Pressable>
  );
}
