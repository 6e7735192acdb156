import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { FieldGroup } from '@/components/profile/FieldGroup';
import { Chip, FieldError, Icon, Text } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { formatLongDate } from '@/utils/dates';
import { joinClassNames } from '@/utils/joinClassNames';

import type { DateChoice } from './lifeModeForm';

interface DateFieldProps {
  label: string;
  value: string | null;
  minDate: string;
  maxDate: string;
  choices: DateChoice[];
  error?: string;
  onChange: (date: string) => void;
}

export function DateField({ label, value, choices, error, ...pickerProps }: DateFieldProps) {
  const { DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text = value ? formatLongDate(value) : 'Pick a date';
  const validBorder = isPickerOpen ? 'border-accent' : 'border-transparent';

  function selectChoice(date: string) {
    setIsPickerOpen(false);
    pickerProps.onChange(date);
  }

  return (
    <FieldGroup label={label}>
      <Pressable
        role="button"
        aria-label={`${label}: ${text}`}
        aria-expanded={isPickerOpen}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
        className={joinClassNames(
          'min-h-12 flex-row items-center gap-3 rounded-control border bg-inset px-3.5 py-2 active:opacity-70',
          error ? 'border-danger' : validBorder,
        )}
      >
        <Icon name="calendar-outline" color={value ? 'accent' : 'muted'} />
        <Text variant="bodyStrong" color={value ? 'text' : 'muted'} className="flex-1">
          {text}
        </Text>
        <Icon name={isPickerOpen ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
      </Pressable>
      <FieldError message={error} />
      {isPickerOpen && (
        <DatePicker
          {...pickerProps}
          label={`${label} calendar`}
          date={value ?? pickerProps.minDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {choices.map((choice) => (
          <Chip
            key={choice.label}
            role="radio"
            label={choice.label}
            selected={choice.date === value}
            className="grow"
            onPress={() => selectChoice(choice.date)}
          />
        ))}
      </View>
    </FieldGroup>
  );
}
