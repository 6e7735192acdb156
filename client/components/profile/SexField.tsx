import { View } from 'react-native';

import type { Sex } from '@/api/generated';
import { OptionCard } from '@/components/ui';

import { FieldGroup } from './FieldGroup';

const SEX_OPTIONS = [
  { value: 'female', title: 'Female', icon: 'female' },
  { value: 'male', title: 'Male', icon: 'male' },
  { value: 'other', title: 'Other or prefer not to say', icon: 'person-outline' },
] as const satisfies { value: Sex; title: string; icon: string }[];

interface SexFieldProps {
  value: Sex | null;
  onChange: (sex: Sex) => void;
  error?: string;
}

export function SexField({ value: selectedSex, onChange, error }: SexFieldProps) {
  return (
    <FieldGroup label="Sex" error={error}>
      <View role="radiogroup" aria-label="Sex" className="gap-2">
        {SEX_OPTIONS.map(({ value, ...option }) => (
          <OptionCard
            key={value}
            {...option}
            selected={selectedSex === value}
            onPress={() => onChange(value)}
          />
        ))}
      </View>
    </FieldGroup>
  );
}
