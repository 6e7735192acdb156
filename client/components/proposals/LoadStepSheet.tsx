import { useState } from 'react';
import { View } from 'react-native';

import { useCatalogue } from '@/api/exercises';
import { useProfileQuery, useWeightUnit } from '@/api/profile';
import { Chip, Sheet, Text } from '@/components/ui';
import { useToast } from '@/context/ToastContext';
import { convertToKg, getDisplayWeight } from '@/utils/weight';

import { listLoadSteps } from './loadSteps';
import { ProposalReview } from './ProposalReview';

interface LoadStepSheetProps {
  exerciseId: string;
  visible: boolean;
  onClose: () => void;
}

export function LoadStepSheet({ exerciseId, visible, onClose }: LoadStepSheetProps) {
  const exercise = useCatalogue().get(exerciseId);

  return (
    <Sheet visible={visible} onClose={onClose} title="Weight step" subtitle={exercise?.name}>
      <LoadStepEditor key={exerciseId} exerciseId={exerciseId} onClose={onClose} />
    </Sheet>
  );
}

function LoadStepEditor({ exerciseId, onClose }: Omit<LoadStepSheetProps, 'visible'>) {
  const showToast = useToast();
  const unit = useWeightUnit();
  const profile = useProfileQuery().data;
  // Fixed at opening, so that the card stays mounted when approval updates the profile.
  const [initialStepKg] = useState(profile?.step_kg_by_exercise[exerciseId] ?? null);
  const initialStep = initialStepKg === null ? null : getDisplayWeight(initialStepKg, unit);
  // In `unit`. Null selects the exercise's default step.
  const [step, setStep] = useState(initialStep);

  function handleApproved() {
    showToast({ type: 'success', message: 'Weight step saved' });
    onClose();
  }

  const stepPicker = (
    <>
      <Text color="muted">The smallest jump your equipment allows. Targets are rounded to it.</Text>
      <View role="radiogroup" aria-label="Weight step" className="flex-row flex-wrap gap-x-2">
        {[null, ...listLoadSteps(unit, initialStepKg)].map((option) => (
          <Chip
            key={String(option)}
            role="radio"
            label={option === null ? 'Default' : `${option} ${unit}`}
            selected={option === step}
            onPress={() => setStep(option)}
          />
        ))}
      </View>
    </>
  );

  if (step === initialStep) return stepPicker;
  return (
    <ProposalReview
      request={{
        scope: 'template',
        session_id: null,
        operations: [
          {
            kind: 'change_load_step',
            exercise_id: exerciseId,
            step_kg: step === null ? null : convertToKg(step, unit),
          },
        ],
      }}
      onApproved={handleApproved}
      onDeclined={onClose}
      header={stepPicker}
    />
  );
}
