import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useToday } from '@/hooks/useToday';
import { addDaysToDate, formatRelativeDate, MIN_LOG_DATE } from '@/utils/dates';

import { DaySheet } from './DaySheet';

// It shares a row with the screen's title.
const MAX_LABEL_FONT_SCALE = 1.3;

interface DaySwitcherProps {
  date: string;
  onChange: (date: string) => void;
}

export function DaySwitcher({ date, onChange }: DaySwitcherProps) {
  const { haptics } = useServices();
  const today = useToday();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = formatRelativeDate(date, today);

  function selectDate(newDate: string) {
    haptics.play('selection');
    setIsSheetVisible(false);
    onChange(newDate);
  }

  return (
    <View className="flex-row items-center rounded-full bg-inset">
      <IconButton
        icon="chevron-back"
        label="Previous day"
        variant="ghost"
        disabled={date <= MIN_LOG_DATE}
        onPress={() => selectDate(addDaysToDate(date, -1))}
      />
      <Pressable
        role="button"
        aria-label={`${label}, pick a day`}
        onPress={() => setIsSheetVisible(true)}
        // As wide as the longest date, so that the arrows stay under the thumb.
        className="min-h-11 min-w-[76px] items-center justify-center active:opacity-60"
      >
        <Text variant="captionStrong" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
          {label}
        </Text>
      </Pressable>
      <IconButton
        icon="chevron-forward"
        label="Next day"
        variant="ghost"
        disabled={date >= today}
        onPress={() => selectDate(addDaysToDate(date, 1))}
      />
      <DaySheet
        visible={isSheetVisible}
        date={date}
        today={today}
        onSelect={selectDate}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
