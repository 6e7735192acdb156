import type { ComponentProps } from 'react';
import { View } from 'react-native';

import type { ExerciseResponse } from '@/api/generated';
import { OptionCard } from '@/components/ui';
import { MUSCLE_LABELS } from '@/constants/labels';

import { ThumbnailButton } from './ThumbnailButton';

interface ExerciseOptionCardProps extends Pick<
  ComponentProps<typeof OptionCard>,
  'role' | 'selected' | 'disabled' | 'onPress'
> {
  exercise: ExerciseResponse;
}

/** A picker's option. Its thumbnail lies over the card, and opens the sheet without selecting. */
export function ExerciseOptionCard({ exercise, ...props }: ExerciseOptionCardProps) {
  return (
    <View className="justify-center">
      <OptionCard
        title={exercise.name}
        description={MUSCLE_LABELS[exercise.primary_muscle]}
        leading={<View className="h-11 w-11" />}
        {...props}
      />
      <View className="absolute left-[17px]">
        <ThumbnailButton exercise={exercise} />
      </View>
    </View>
  );
}
