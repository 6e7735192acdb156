import { Pressable, View } from 'react-native';

import type { ExerciseResponse, PlannedExercise } from '@/api/generated';
import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { describePause, listPausedRegions } from '@/components/exercises/pausedExercises';
import { Button, Card, Text } from '@/components/ui';

import { useOpenSheet } from './SessionSheets';

interface PausedExerciseCardProps {
  planned: PlannedExercise;
  details: ExerciseResponse;
}

export function PausedExerciseCard({ planned, details }: PausedExerciseCardProps) {
  const openSheet = useOpenSheet();

  return (
    <Card padded={false} className="flex-row items-center">
      <Pressable
        role="button"
        onPress={() => openSheet({ type: 'exercise', exerciseId: details.id })}
        className="flex-1 flex-row items-center gap-3 px-4 py-3.5 active:opacity-60"
      >
        <ExerciseThumbnail exercise={details} isDimmed />
        <View className="flex-1">
          <Text variant="bodyStrong" color="muted">
            {details.name}
          </Text>
          <Text variant="caption" color="warning">
            {describePause(planned)}
          </Text>
        </View>
      </Pressable>
      <Button
        label="Replace"
        aria-label={`Replace ${details.name}`}
        variant="secondary"
        size="small"
        className="-ml-2 mr-4"
        onPress={() =>
          openSheet({ type: 'replacements', bodyRegions: listPausedRegions([planned]) })
        }
      />
    </Card>
  );
}
