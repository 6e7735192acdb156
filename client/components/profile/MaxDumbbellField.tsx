import type { ComponentProps } from 'react';

import { WeightField } from './WeightField';

export function MaxDumbbellField(props: Omit<ComponentProps<typeof WeightField>, 'label'>) {
  return (
    <WeightField
      label="Heaviest dumbbell (optional)"
      placeholder="No limit"
      hint="One dumbbell. Once you reach it, you’ll add reps instead."
      {...props}
    />
  );
}
