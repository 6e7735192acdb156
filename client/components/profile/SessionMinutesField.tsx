import { View } from 'react-native';

import { Chip, Stepper } from '@/components/ui';

import { FieldGroup } from './FieldGroup';
import { SESSION_MINUTES_RANGE } from './limits';

interface SessionMinutesFieldProps {
  value: number | null;
  onChange: (minutes: number | null) => void;
  error?: string;
}

const COMMON_MINUTES = [30, 45, 60, 75, 90];

export function SessionMinutesField({ value, onChange, error }: SessionMinutesFieldProps) {
  return (
    <FieldGroup label="Time for a session, with warm-ups and rest">
      <Stepper
        label="Minutes a session"
        unit="minutes"
        integer
        step={5}
        {...SESSION_MINUTES_RANGE}
        value={value}
        onChange={onChange}
        error={error}
      />
      <View role="radiogroup" aria-label="Common lengths" className="flex-row flex-wrap gap-x-2">
        {COMMON_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            role="radio"
            label={String(minutes)}
            aria-label={`${minutes} min`}
            selected={value === minutes}
            className="grow"
            onPress={() => onChange(minutes)}
          />
        ))}
      </View>
    </FieldGroup>
  );
}
