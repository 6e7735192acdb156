import { useController } from 'react-hook-form';

import { SexField } from '@/components/profile/SexField';
import { NumberField } from '@/components/ui';

import type { StepProps } from './types';

export function AboutStep({ control }: StepProps) {
  const sex = useController({ control, name: 'sex' });
  const birthYear = useController({ control, name: 'birth_year' });

  return (
    <>
      <SexField
        value={sex.field.value}
        onChange={sex.field.onChange}
        error={sex.fieldState.error?.message}
      />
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
