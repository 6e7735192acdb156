import { Pressable, View } from 'react-native';

import { useCatalogue } from '@/api/exercises';
import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { Icon, Text } from '@/components/ui';
import { getExerciseName } from '@/utils/exerciseName';

interface ExerciseRowProps {
  exerciseId: string;
  subtitle: string;
  value?: string;
  /** Shown below `value`. */
  valueLabel?: string;
  onPress: () => void;
}

export function ExerciseRow({
  exerciseId,
  subtitle,
  value,
  valueLabel,
  onPress,
}: ExerciseRowProps) {
  const catalogue = useCatalogue();
  const exercise = catalogue.get(exerciseId);

  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-3 active:opacity-60"
    >
      {exercise ? (
        <ExerciseThumbnail muscle={exercise.primary_muscle} />
      ) : (
        <View className="h-11 w-11 items-center justify-center rounded-control bg-inset">
          <Icon name="barbell-outline" color="muted" />
        </View>
      )}
      <View className="flex-1">
        <Text variant="bodyStrong">{getExerciseName(catalogue, exerciseId)}</Text>
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      </View>
      {value ? (
        <View className="items-end">
          <Text variant="heading">{value}</Text>
          <Text variant="label" color="muted">
            {valueLabel}
          </Text>
        </View>
      ) : (
        <Icon name="chevron-forward" size={18} color="muted" />
      )}
    </Pressable>
  );
}
