import { View } from 'react-native';

import { useCatalogue } from '@/api/exercises';
import type { Alternative, ExerciseResponse, PlannedExercise } from '@/api/generated';
import { useWeightUnit } from '@/api/profile';
import { ExerciseActionRow } from '@/components/exercises/ExerciseActionRow';
import { Badge, EmptyState, Icon, RowSkeleton, SkeletonGroup, Text } from '@/components/ui';
import { formatPrescription } from '@/utils/prescription';

interface AlternativeListProps {
  /** The closest first. */
  alternatives: Alternative[];
  onSelect: (exercise: ExerciseResponse) => void;
}

const SKELETON_ROW_COUNT = 8;

/** Groups the alternatives by their note, such as "Same movement". */
export function AlternativeList({ alternatives, onSelect }: AlternativeListProps) {
  if (alternatives.length === 0) {
    return (
      <EmptyState
        icon="swap-horizontal"
        title="Nothing else fits"
        message="Your equipment has no other way to train this. Add some in Settings for more choice."
      />
    );
  }

  const notes = [...new Set(alternatives.map(({ note }) => note))];
  return notes.map((note) => (
    <View key={note} role="group" aria-label={note} className="gap-3 pb-1">
      <Text role="heading" variant="captionStrong" color="muted">
        {note}
      </Text>
      {alternatives
        .filter((alternative) => alternative.note === note)
        .map((alternative) => (
          <AlternativeRow
            key={alternative.exercise.exercise_id}
            planned={alternative.exercise}
            isClosest={alternative === alternatives[0]}
            onSelect={onSelect}
          />
        ))}
    </View>
  ));
}

interface AlternativeRowProps extends Pick<AlternativeListProps, 'onSelect'> {
  planned: PlannedExercise;
  isClosest: boolean;
}

function AlternativeRow({ planned, isClosest, onSelect }: AlternativeRowProps) {
  const exercise = useCatalogue().get(planned.exercise_id);
  const unit = useWeightUnit();
  if (!exercise) return null;

  return (
    <ExerciseActionRow
      exercise={exercise}
      title={exercise.name}
      subtitle={formatPrescription(planned, exercise, unit)}
      trailing={
        isClosest ? (
          <Badge label="Closest" tone="accent" />
        ) : (
          <Icon name="chevron-forward" size={18} color="muted" />
        )
      }
      onPress={() => onSelect(exercise)}
    />
  );
}

export function AlternativeListSkeleton() {
  return (
    <SkeletonGroup label="Finding alternatives" className="gap-3 py-1">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <RowSkeleton key={index} />
      ))}
    </SkeletonGroup>
  );
}
