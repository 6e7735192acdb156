import { useCatalogue } from '@/api/exercises';
import type { ExerciseResponse } from '@/api/generated';
import { usePlanQuery } from '@/api/plan';
import { useProfileQuery } from '@/api/profile';
import { ExerciseSearchField } from '@/components/exercises/ExerciseSearchField';
import { ExerciseActionRow } from '@/components/exercises/ExerciseActionRow';
import { isAvailable, searchExercises } from '@/components/exercises/exerciseSearch';
import { Icon, Text } from '@/components/ui';
import { MUSCLE_LABELS } from '@/constants/labels';

const MAX_OPTION_COUNT = 8;

interface AddExerciseSearchProps {
  sessionId: string;
  query: string;
  onQueryChange: (query: string) => void;
  onSelect: (exercise: ExerciseResponse) => void;
}

/** Searches what the user's equipment allows. A blank query suggests the other sessions' lifts. */
export function AddExerciseSearch({
  sessionId,
  query,
  onQueryChange,
  onSelect,
}: AddExerciseSearchProps) {
  const catalogue = useCatalogue();
  const equipment = useProfileQuery().data?.equipment ?? [];
  const sessions = usePlanQuery().data?.sessions ?? [];

  const isSearching = query.trim() !== '';
  const currentExercises = sessions.find(({ id }) => id === sessionId)?.exercises ?? [];
  const candidates = [...catalogue.values()].filter(
    (exercise) =>
      isAvailable(exercise, equipment) &&
      !currentExercises.some((planned) => planned.exercise_id === exercise.id),
  );
  const plannedIds = new Set(
    sessions
      .flatMap((session) => session.exercises)
      .filter((planned) => !planned.paused_region)
      .map((planned) => planned.exercise_id),
  );
  const options = isSearching
    ? searchExercises(candidates, query, equipment, MAX_OPTION_COUNT)
    : candidates.filter(({ id }) => plannedIds.has(id)).slice(0, MAX_OPTION_COUNT);

  return (
    <>
      <ExerciseSearchField
        placeholder="Row, curl, RDL…"
        value={query}
        onChangeText={onQueryChange}
      />
      {!isSearching && options.length > 0 && (
        <Text role="heading" variant="captionStrong" color="muted">
          From your other sessions
        </Text>
      )}
      {options.map((exercise) => (
        <ExerciseActionRow
          key={exercise.id}
          exercise={exercise}
          title={exercise.name}
          subtitle={MUSCLE_LABELS[exercise.primary_muscle]}
          trailing={<Icon name="add-circle-outline" size={24} color="accent" />}
          onPress={() => onSelect(exercise)}
        />
      ))}
      {isSearching && options.length === 0 && (
        <Text color="muted">
          Nothing by that name to add with your equipment. Try a single word, like “curl”.
        </Text>
      )}
    </>
  );
}
