import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/adapters/datePicker';

/** Takes a typed "yyyy-MM-dd", including one outside the range. */
export function FakeDatePicker({ label, date, onChange }: DatePickerProps) {
  return <TextInput aria-label={label} value={date} onChangeText={onChange} />;
}
