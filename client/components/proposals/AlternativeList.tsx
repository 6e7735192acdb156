import { View } from 'react-native';

import { useCatalogue } from '@/api/exercises';
import type { Alternative, ExerciseResponse } from '@/api/generated';
import { useWeightUnit } from '@/api/profile';
import { ExerciseActionRow } from '@/components/exercises/ExerciseActionRow';
import { Badge, EmptyState, Icon, RowSkeleton, SkeletonGroup } from '@/components/ui';
import { formatPrescription } from '@/utils/prescription';

interface AlternativeListProps {
  /** The closest first. */
  alternatives: Alternative[];
  onSelect: (exercise: ExerciseResponse) => void;
}

const SKELETON_ROW_COUNT = 8;

export function AlternativeList({ alternatives, onSelect }: AlternativeListProps) {
  const catalogue = useCatalogue();
  const unit = useWeightUnit();

  if (alternatives.length === 0) {
    return (
      <EmptyState
        icon="swap-horizontal"
        title="Nothing else fits"
        message="Your equipment has no other way to train this. Add some in Settings for more choice."
      />
    );
  }
  return (
    <View className="gap-3 py-1">
      {alternatives.map(({ exercise: planned, note }, index) => {
        const exercise = catalogue.get(planned.exercise_id);
        if (!exercise) return null;
        const target = formatPrescription(planned, exercise, unit);
        return (
          <ExerciseActionRow
            key={exercise.id}
            exercise={exercise}
            title={exercise.name}
            subtitle={`${target} · ${note}`}
            trailing={
              index === 0 ? (
                <Badge label="Closest" tone="accent" />
              ) : (
                <Icon name="chevron-forward" size={18} color="muted" />
              )
            }
            onPress={() => onSelect(exercise)}
          />
        );
      })}
    </View>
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
