import { memo } from 'react';
import { View } from 'react-native';

import type { ExerciseResponse } from '@/api/generated';
import { ExerciseButton } from '@/components/exercises/ExerciseButton';
import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { listEquipmentLabels } from '@/components/exercises/listEquipmentLabels';
import { Card, Icon, Text } from '@/components/ui';
import { MUSCLE_LABELS } from '@/constants/labels';

export const LibraryRow = memo(function LibraryRow({ exercise }: { exercise: ExerciseResponse }) {
  return (
    <Card padded={false}>
      <ExerciseButton exercise={exercise} className="flex-row items-center gap-3 p-2 pr-3">
        <ExerciseThumbnail exercise={exercise} size={64} />
        <View className="flex-1">
          <Text variant="bodyStrong">{exercise.name}</Text>
          <Text variant="captionStrong" color="accent">
            {MUSCLE_LABELS[exercise.primary_muscle]}
          </Text>
          <Text variant="caption" color="muted">
            {listEquipmentLabels(exercise).join(', ')}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="muted" />
      </ExerciseButton>
    </Card>
  );
});
