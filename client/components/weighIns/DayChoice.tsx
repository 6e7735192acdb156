import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Chip } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useToday } from '@/hooks/useToday';
import { addDaysToDate, formatShortDate, MIN_LOG_DATE } from '@/utils/dates';

/** Today, yesterday or an earlier day, in one row that fits above the keyboard. */
export function DayChoice({ date, onChange }: { date: string; onChange: (date: string) => void }) {
  const { DatePicker } = useServices();
  const today = useToday();
  const yesterday = addDaysToDate(today, -1);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isOtherDay = date !== today && date !== yesterday;

  function selectDate(selectedDate: string) {
    setIsPickerOpen(false);
    onChange(selectedDate);
  }

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <View className="gap-2">
      <View role="radiogroup" aria-label="Day" className="flex-row flex-wrap gap-x-2">
        <Chip
          role="radio"
          label="Today"
          selected={date === today}
          className="grow"
          onPress={() => selectDate(today)}
        />
        <Chip
          role="radio"
          label="Yesterday"
          selected={date === yesterday}
          className="grow"
          onPress={() => selectDate(yesterday)}
        />
        <Chip
          role="radio"
          icon="calendar-outline"
          label={isOtherDay ? formatShortDate(date) : 'Earlier'}
          selected={isOtherDay}
          className="grow"
          onPress={togglePicker}
        />
      </View>
      {isPickerOpen && (
        <DatePicker
          label="Day calendar"
          date={date}
          minDate={MIN_LOG_DATE}
          maxDate={today}
          onChange={selectDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
