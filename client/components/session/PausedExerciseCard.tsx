import { Pressable } from 'react-native';

import type { ExerciseResponse, PlannedExercise } from '@/api/generated';
import { PausedExerciseLabel } from '@/components/exercises/PausedExerciseLabel';
import { listPausedRegions } from '@/components/exercises/pausedExercises';
import { Button, Card } from '@/components/ui';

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
        <PausedExerciseLabel plannedExercise={planned} exercise={details} />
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
