import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ExerciseResponse } from '@/api/generated';
import { Text } from '@/components/ui';

import { ThumbnailButton } from './ThumbnailButton';

interface ExerciseActionRowProps {
  /** Undefined for the user's own exercise. */
  exercise: ExerciseResponse | undefined;
  title: string;
  subtitle: string;
  trailing: ReactNode;
  onPress: () => void;
}

/** The thumbnail opens the exercise sheet, and the rest of the row calls `onPress`. */
export function ExerciseActionRow({
  exercise,
  title,
  subtitle,
  trailing,
  onPress,
}: ExerciseActionRowProps) {
  return (
    <View className="flex-row items-center gap-3">
      <ThumbnailButton exercise={exercise} />
      <Pressable
        role="button"
        onPress={onPress}
        className="min-h-11 flex-1 flex-row items-center gap-3 active:opacity-60"
      >
        <View className="flex-1">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        </View>
        {trailing}
      </Pressable>
    </View>
  );
}
