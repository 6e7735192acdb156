import { useController } from 'react-hook-form';
import { View } from 'react-native';

import type { Sex } from '@/api/generated';
import { NumberField, OptionCard } from '@/components/ui';

import { FieldGroup } from '@/components/profile/FieldGroup';
import type { StepProps } from './types';

const SEX_OPTIONS = [
  { value: 'female', title: 'Female', icon: 'female' },
  { value: 'male', title: 'Male', icon: 'male' },
  { value: 'other', title: 'Other or prefer not to say', icon: 'person-outline' },
] as const satisfies { value: Sex; title: string; icon: string }[];

export function AboutStep({ control }: StepProps) {
  const sex = useController({ control, name: 'sex' });
  const birthYear = useController({ control, name: 'birth_year' });

  return (
    <>
      <FieldGroup label="Sex" error={sex.fieldState.error?.message}>
        <View role="radiogroup" aria-label="Sex" className="gap-2">
          {SEX_OPTIONS.map(({ value, ...option }) => (
            <OptionCard
              key={value}
              {...option}
              selected={sex.field.value === value}
              onPress={() => sex.field.onChange(value)}
            />
          ))}
        </View>
      </FieldGroup>
      <NumberField
        label="Birth year"
        placeholder="YYYY"
        autoComplete="birthdate-year"
        integer
        maxLength={4}
        {...birthYear.field}
        error={birthYear.fieldState.error?.message}
      />
    </>
  );
}
