import { useState } from 'react';

import { useCatalogue } from '@/api/exercises';
import type { ExerciseResponse, ProposalResponse } from '@/api/generated';
import { usePlanQuery } from '@/api/plan';
import { useProfileQuery } from '@/api/profile';
import { ExerciseActionRow } from '@/components/exercises/ExerciseActionRow';
import { isAvailable, searchExercises } from '@/components/exercises/exerciseSearch';
import { ProposalReview } from '@/components/proposals/ProposalReview';
import { useApprovalToast } from '@/components/proposals/useApprovalToast';
import { Button, EmptyState, Icon, Sheet, Text, TextField } from '@/components/ui';
import { MUSCLE_LABELS } from '@/constants/labels';
import { useIsOnline } from '@/hooks/useIsOnline';

const ADDED_SET_COUNT = 3;
const MAX_OPTION_COUNT = 8;

interface AddExerciseStepsProps {
  sessionId: string;
  /** Called before `onClose`, once the plan cache contains the exercise. */
  onApproved: (exerciseId: string) => void;
  onClose: () => void;
}

export function AddExerciseSheet({
  visible,
  ...props
}: AddExerciseStepsProps & { visible: boolean }) {
  return (
    <Sheet visible={visible} onClose={props.onClose} title="Add exercise">
      <AddExerciseSteps {...props} />
    </Sheet>
  );
}

/** Mounted only while the sheet is open, so each opening starts at the search. */
function AddExerciseSteps({ sessionId, onApproved, onClose }: AddExerciseStepsProps) {
  const isOnline = useIsOnline();
  const showApprovalToast = useApprovalToast();
  const [exercise, setExercise] = useState<ExerciseResponse | null>(null);

  function handleApproved({ id, name }: ExerciseResponse, proposal: ProposalResponse) {
    showApprovalToast(`${name} added`, proposal);
    onApproved(id);
    onClose();
  }

  if (exercise) {
    return (
      <ProposalReview
        request={{
          scope: 'session',
          session_id: sessionId,
          operations: [
            { kind: 'add_exercise', exercise_id: exercise.id, set_count: ADDED_SET_COUNT },
          ],
        }}
        onApproved={(proposal) => handleApproved(exercise, proposal)}
        onDeclined={onClose}
        footer={
          <Button
            label="Choose another exercise"
            variant="ghost"
            size="medium"
            onPress={() => setExercise(null)}
          />
        }
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        tone="warning"
        icon="cloud-offline-outline"
        title="Adding needs a connection"
        message="Until you’re back online, you can add sets to any exercise in this session."
      />
    );
  }
  return <ExerciseSearch sessionId={sessionId} onSelect={setExercise} />;
}

interface ExerciseSearchProps {
  sessionId: string;
  onSelect: (exercise: ExerciseResponse) => void;
}

/** Searches what the user's equipment allows. A blank query suggests the other sessions' lifts. */
function ExerciseSearch({ sessionId, onSelect }: ExerciseSearchProps) {
  const catalogue = useCatalogue();
  const equipment = useProfileQuery().data?.equipment ?? [];
  const sessions = usePlanQuery().data?.sessions ?? [];
  const [query, setQuery] = useState('');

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
      <TextField
        label="Search exercises"
        icon="search"
        placeholder="Row, curl, RDL…"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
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
