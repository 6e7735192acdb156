import { useState } from 'react';

import type { ExerciseResponse, ProposalResponse } from '@/api/generated';
import { ProposalReview } from '@/components/proposals/ProposalReview';
import { useApprovalToast } from '@/components/proposals/useApprovalToast';
import { Button, EmptyState, Sheet } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';

import { AddExerciseSearch } from './AddExerciseSearch';

const ADDED_SET_COUNT = 3;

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
  const [query, setQuery] = useState('');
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
  return (
    <AddExerciseSearch
      sessionId={sessionId}
      query={query}
      onQueryChange={setQuery}
      onSelect={setExercise}
    />
  );
}
