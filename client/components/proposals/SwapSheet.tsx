import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import { useCatalogue } from '@/api/exercises';
import type { DiffScope, ExerciseResponse } from '@/api/generated';
import { usePlanQuery } from '@/api/plan';
import { useAlternativesQuery } from '@/api/proposals';
import { Button, EmptyState, ErrorState, SegmentedControl, Sheet } from '@/components/ui';
import { useToast } from '@/context/ToastContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToday } from '@/hooks/useToday';

import { AlternativeList, AlternativeListSkeleton } from './AlternativeList';
import { ProposalReview } from './ProposalReview';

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
  const showToast = useToast();
  const today = useToday();
  const session = usePlanQuery().data?.sessions.find(({ id }) => id === sessionId);
  const [scope, setScope] = useState<DiffScope>('session');
  const isToday = session && (session.status === 'in_progress' || session.date <= today);

  function handleApproved() {
    showToast({ type: 'success', message: `Swapped to ${replacement.name}` });
    onApproved?.(replacement.id);
    onClose();
  }

  return (
    <ProposalReview
      title={scope === 'session' ? (session?.name ?? 'This session') : 'Every week'}
      request={{
        scope,
        session_id: sessionId,
        operations: [
          { kind: 'replace_exercise', exercise_id: exerciseId, replacement_id: replacement.id },
        ],
      }}
      onApproved={handleApproved}
      onDeclined={onClose}
      header={
        <SegmentedControl
          label="How long the swap lasts"
          options={[
            { value: 'session', label: isToday ? 'Today only' : 'This session only' },
            { value: 'template', label: 'From now on' },
          ]}
          value={scope}
          onChange={setScope}
        />
      }
      footer={
        <Button label="Choose another exercise" variant="ghost" size="medium" onPress={onBack} />
      }
    />
  );
}
