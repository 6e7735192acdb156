import type { ComponentProps } from 'react';

import type { WeightUnit } from '@/api/generated';
import { NumberField } from '@/components/ui';
import { convertToKg, getDisplayWeight } from '@/utils/weight';

interface WeightFieldProps extends ComponentProps<typeof NumberField> {
  unit: WeightUnit;
}

/** Displays `unit`, while `value` and `onChange` are always in kilograms. */
export function WeightField({ value, onChange, unit, ...props }: WeightFieldProps) {
  return (
    <NumberField
      {...props}
      unit={unit}
      maxLength={6}
      value={value === null ? null : getDisplayWeight(value, unit)}
      onChange={(weight) => onChange(weight === null ? null : convertToKg(weight, unit))}
    />
  );
}
