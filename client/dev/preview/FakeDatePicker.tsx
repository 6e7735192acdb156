import type { DatePickerProps } from '@/adapters/datePicker';
import { useTheme } from '@/context/ThemeContext';

export function FakeDatePicker({ label, date, minDate, maxDate, onChange }: DatePickerProps) {
  const { colors, scheme } = useTheme();

  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={date}
      min={minDate}
      max={maxDate}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        padding: 12,
        border: 0,
        borderRadius: 12,
        font: '15px system-ui',
        colorScheme: scheme,
        color: colors.text,
        background: colors.inset,
      }}
    />
  );
}
