import { useController, useWatch } from 'react-hook-form';

import { EquipmentField } from '@/components/profile/EquipmentField';
import { MaxDumbbellField } from '@/components/profile/MaxDumbbellField';

import type { StepProps } from './types';

export function EquipmentStep({ control }: StepProps) {
  const unit = useWatch({ control, name: 'weight_unit' });
  const equipment = useController({ control, name: 'equipment' });
  const maxDumbbell = useController({ control, name: 'max_dumbbell_kg' });

  return (
    <>
      <EquipmentField {...equipment.field} error={equipment.fieldState.error?.message} />
      {equipment.field.value?.includes('dumbbells') && (
        <MaxDumbbellField
          unit={unit}
          {...maxDumbbell.field}
          error={maxDumbbell.fieldState.error?.message}
        />
      )}
    </>
  );
}
