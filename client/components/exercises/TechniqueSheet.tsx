import { View } from 'react-native';

import { useExercisesQuery } from '@/api/exercises';
import { Sheet } from '@/components/ui';

import { CueList } from './CueList';
import { ExerciseThumbnail } from './ExerciseThumbnail';
import { formatMuscles } from './formatMuscles';

interface TechniqueSheetProps {
  exerciseId: string;
  visible: boolean;
  onClose: () => void;
}

/** Shows how to do an exercise, which need not be in the plan. */
export function TechniqueSheet({ exerciseId, visible, onClose }: TechniqueSheetProps) {
  const exercise = useExercisesQuery().data?.find(({ id }) => id === exerciseId);
  if (!exercise) return null;

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={exercise.name}
      subtitle={formatMuscles(exercise)}
    >
      <View className="items-center">
        <ExerciseThumbnail muscle={exercise.primary_muscle} size={120} />
      </View>
      <CueList cues={exercise.cues} />
    </Sheet>
  );
}
