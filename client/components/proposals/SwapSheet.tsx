import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import { useCatalogue } from '@/api/exercises';
import type { ExerciseResponse, ProposalResponse } from '@/api/generated';
import { useAlternativesQuery } from '@/api/proposals';
import { Button, EmptyState, ErrorState, Sheet } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';

import { AlternativeList, AlternativeListSkeleton } from './AlternativeList';
import { ProposalReview } from './ProposalReview';
import { useApprovalToast } from './useApprovalToast';

interface SwapSheetProps {
  sessionId: string;
  exerciseId: string;
  visible: boolean;
  onClose: () => void;
  /** Called before `onClose`, once the plan cache contains the replacement. */
  onApproved?: (replacementId: string) => void;
}

export function SwapSheet({ visible, ...props }: SwapSheetProps) {
  const exercise = useCatalogue().get(props.exerciseId);

  return (
    <Sheet
      visible={visible}
      onClose={props.onClose}
      title="Swap exercise"
      subtitle={exercise && `Instead of ${exercise.name}`}
    >
      <SwapSteps key={`${props.sessionId}/${props.exerciseId}`} {...props} />
    </Sheet>
  );
}

type SwapStepsProps = Omit<SwapSheetProps, 'visible'>;

/** Mounted only while the sheet is open, so each opening starts with fresh alternatives. */
function SwapSteps(props: SwapStepsProps) {
  const isOnline = useIsOnline();
  const query = useAlternativesQuery(props.sessionId, props.exerciseId);
  const [replacement, setReplacement] = useState<ExerciseResponse | null>(null);

  if (replacement) {
    return <SwapReview {...props} replacement={replacement} onBack={() => setReplacement(null)} />;
  }
  if (!isOnline) {
    return (
      <EmptyState
        tone="warning"
        icon="cloud-offline-outline"
        title="Swapping needs a connection"
        message="Until you’re back online, you can do this exercise later or skip its sets."
      />
    );
  }
  if (query.data) return <AlternativeList alternatives={query.data} onSelect={setReplacement} />;
  if (query.error) {
    return <ErrorState message={getErrorMessage(query.error)} onRetry={() => query.refetch()} />;
  }
  return <AlternativeListSkeleton />;
}

interface SwapReviewProps extends SwapStepsProps {
  replacement: ExerciseResponse;
  onBack: () => void;
}

function SwapReview({
  sessionId,
  exerciseId,
  replacement,
  onBack,
  onApproved,
  onClose,
}: SwapReviewProps) {
  const showApprovalToast = useApprovalToast();

  function handleApproved(proposal: ProposalResponse) {
    showApprovalToast(`Swapped to ${replacement.name}`, proposal);
    onApproved?.(replacement.id);
    onClose();
  }

  return (
    <ProposalReview
      request={{
        scope: 'session',
        session_id: sessionId,
        operations: [
          { kind: 'replace_exercise', exercise_id: exerciseId, replacement_id: replacement.id },
        ],
      }}
      onApproved={handleApproved}
      onDeclined={onClose}
      footer={
        <Button label="Choose another exercise" variant="ghost" size="medium" onPress={onBack} />
      }
    />
  );
}
