import { useState } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';

import type { ExerciseResponse } from '@/api/generated';
import { joinClassNames } from '@/utils/joinClassNames';

import { ExerciseSheet } from './ExerciseSheet';

interface ExerciseButtonProps extends Pick<ViewProps, 'aria-label' | 'children' | 'className'> {
  /** Undefined for the user's own exercise, which has no sheet. */
  exercise: ExerciseResponse | undefined;
}

/** Makes `children` open the exercise sheet. */
export function ExerciseButton({ exercise, className, ...props }: ExerciseButtonProps) {
  // A list has many buttons, so each mounts its sheet only at the first press.
  const [sheetState, setSheetState] = useState<'unmounted' | 'open' | 'closed'>('unmounted');
  if (!exercise) return <View accessible className={className} {...props} />;

  return (
    <>
      <Pressable
        role="button"
        accessibilityHint="Shows how to do it"
        onPress={() => setSheetState('open')}
        className={joinClassNames('active:opacity-60', className)}
        {...props}
      />
      {sheetState !== 'unmounted' && (
        <ExerciseSheet
          exercise={exercise}
          visible={sheetState === 'open'}
          onClose={() => setSheetState('closed')}
        />
      )}
    </>
  );
}
