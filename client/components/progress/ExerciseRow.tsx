import { View } from 'react-native';

import { useCatalogue } from '@/api/exercises';
import { ExerciseActionRow } from '@/components/exercises/ExerciseActionRow';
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

  return (
    <ExerciseActionRow
      exercise={catalogue.get(exerciseId)}
      title={getExerciseName(catalogue, exerciseId)}
      subtitle={subtitle}
      trailing={
        value ? (
          <View className="items-end">
            <Text variant="heading">{value}</Text>
            <Text variant="label" color="muted">
              {valueLabel}
            </Text>
          </View>
        ) : (
          <Icon name="chevron-forward" size={18} color="muted" />
        )
      }
      onPress={onPress}
    />
  );
}
