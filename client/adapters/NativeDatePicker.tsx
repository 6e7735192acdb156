import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns';
import { Platform } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { getLocalDate } from '@/utils/dates';

import type { DatePickerProps } from './datePicker';

/** An inline calendar on iOS, and the system dialog on Android. */
export function NativeDatePicker({
  label,
  date,
  minDate,
  maxDate,
  onChange,
  onClose,
}: DatePickerProps) {
  const { colors, scheme } = useTheme();
  const isInline = Platform.OS === 'ios';

  return (
    <DateTimePicker
      aria-label={label}
      mode="date"
      display={isInline ? 'inline' : 'default'}
      accentColor={colors.accent}
      themeVariant={scheme}
      value={parseISO(date)}
      minimumDate={parseISO(minDate)}
      maximumDate={parseISO(maxDate)}
      onValueChange={(_event, time) => {
        // On Android a mounted picker opens again when its value or a handler changes.
        if (!isInline) onClose();
        onChange(getLocalDate(time));
      }}
      onDismiss={onClose}
    />
  );
}
