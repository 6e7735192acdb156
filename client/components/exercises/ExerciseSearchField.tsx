import type { ComponentProps } from 'react';

import { TextField } from '@/components/ui';

export function ExerciseSearchField(props: Omit<ComponentProps<typeof TextField>, 'label'>) {
  return (
    <TextField
      label="Search exercises"
      icon="search"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      {...props}
    />
  );
}
