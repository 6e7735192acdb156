import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { ScrollView, View } from 'react-native';

import { useCatalogue } from '@/api/exercises';
import type { ExerciseResponse } from '@/api/generated';
import { ExerciseSearchField } from '@/components/exercises/ExerciseSearchField';
import { ExerciseOptionCard } from '@/components/exercises/ExerciseOptionCard';
import { searchExercises } from '@/components/exercises/exerciseSearch';
import { FieldGroup } from '@/components/profile/FieldGroup';
import { MAX_DISLIKE_COUNT } from '@/components/profile/limits';
import { Banner, Chip, Text } from '@/components/ui';
import { toggleItem } from '@/utils/toggleItem';

import { listSuggestions } from '../exerciseSuggestions';
import type { StepProps } from './types';

export function AvoidStep({ control, scrollToFields }: StepProps) {
  const catalogue = useCatalogue();
  const exercises = [...catalogue.values()];
  const equipment = useWatch({ control, name: 'equipment' }) ?? [];
  const { field } = useController({ control, name: 'disliked_exercise_ids' });
  const selectedIds = field.value;
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const isAtLimit = selectedIds.length >= MAX_DISLIKE_COUNT;
  const selectedExercises = selectedIds.flatMap((id) => catalogue.get(id) ?? []).reverse();
  const options = isSearching
    ? searchExercises(exercises, query, equipment)
    : listSuggestions(exercises, equipment);

  function toggleExercise(exerciseId: string) {
    field.onChange(toggleItem(selectedIds, exerciseId));
  }

  return (
    <>
      <View className="-mb-3 gap-1">
        <ExerciseSearchField
          placeholder="Lunge, dip, RDL…"
          clearButtonMode="while-editing"
          value={query}
          onChangeText={(text) => {
            setQuery(text);
            scrollToFields();
          }}
        />
        <SelectedExercises exercises={selectedExercises} onRemove={toggleExercise} />
      </View>
      {isAtLimit && (
        <Banner message={`That’s the limit of ${MAX_DISLIKE_COUNT}. Remove one to add another.`} />
      )}
      <FieldGroup label={isSearching ? 'Results' : 'Often left out'}>
        <View className="gap-2">
          {options.map((exercise) => (
            <ExerciseOptionCard
              key={exercise.id}
              role="checkbox"
              exercise={exercise}
              selected={selectedIds.includes(exercise.id)}
              disabled={isAtLimit && !selectedIds.includes(exercise.id)}
              onPress={() => toggleExercise(exercise.id)}
            />
          ))}
          {isSearching && options.length === 0 && (
            <Text color="muted">No exercise by that name. Try a single word, like “squat”.</Text>
          )}
        </View>
      </FieldGroup>
    </>
  );
}

interface SelectedExercisesProps {
  exercises: ExerciseResponse[];
  onRemove: (exerciseId: string) => void;
}

/** One row of constant height, so that a selection never moves the options below it. */
function SelectedExercises({ exercises, onRemove }: SelectedExercisesProps) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="min-h-11 items-center gap-2 px-4"
    >
      {exercises.length === 0 && (
        <Text variant="caption" color="muted">
          Nothing left out so far.
        </Text>
      )}
      {exercises.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          aria-label={`Allow ${name} again`}
          icon="close"
          onPress={() => onRemove(id)}
        />
      ))}
    </ScrollView>
  );
}
