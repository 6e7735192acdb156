import { useController } from 'react-hook-form';

import { DietFields } from '@/components/profile/DietFields';

import type { StepProps } from './types';

export function FoodStep({ control }: StepProps) {
  const dietType = useController({ control, name: 'diet_type' }).field;
  const allergies = useController({ control, name: 'allergies' }).field;

  return (
    <DietFields
      dietType={dietType.value}
      allergies={allergies.value}
      onDietTypeChange={dietType.onChange}
      onAllergiesChange={allergies.onChange}
    />
  );
}
