import { useEffect, useRef } from 'react';

import { getErrorMessage } from '@/api/errors';
import { useCompleteOnboardingMutation } from '@/api/onboarding';
import { DeleteAccountButton } from '@/components/account/DeleteAccountButton';
import { Banner, Button, Screen, type ScreenScrollRef } from '@/components/ui';
import { useBackHandler } from '@/hooks/useBackHandler';

import { FirstWeek } from './FirstWeek';
import { StepContent } from './StepContent';
import { StepHeader } from './StepHeader';
import { STEPS } from './steps';
import { useDraft, type Draft } from './useDraft';
import { useOnboardingForm } from './useOnboardingForm';

export function OnboardingScreen() {
  const { isLoading, initialDraft, saveDraft } = useDraft();

  if (isLoading) return <Screen>{null}</Screen>;
  return <OnboardingSteps initialDraft={initialDraft} saveDraft={saveDraft} />;
}

interface OnboardingStepsProps {
  initialDraft: Draft | null;
  saveDraft: (draft: Draft | null) => void;
}

function OnboardingSteps({ initialDraft, saveDraft }: OnboardingStepsProps) {
  const form = useOnboardingForm(initialDraft, saveDraft);
  const { step, stepIndex, request, isLastFieldInvalid } = form;
  const completion = useCompleteOnboardingMutation({ onSuccess: () => saveDraft(null) });
  const isCompleting = completion.isPending || completion.isSuccess;
  const scrollRef = useRef<ScreenScrollRef>(null);
  const headingHeightRef = useRef(0);

  function goBack() {
    if (isCompleting) return;
    completion.reset();
    form.openPreviousStep();
  }

  useBackHandler(stepIndex > 0, goBack);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [stepIndex]);

  // On a short screen the last field's message is behind the footer.
  useEffect(() => {
    if (isLastFieldInvalid) scrollRef.current?.scrollToEnd();
  }, [isLastFieldInvalid]);

  const header = <StepHeader stepIndex={stepIndex} stepCount={STEPS.length + 1} onBack={goBack} />;

  if (step) {
    const label = stepIndex === STEPS.length - 1 ? 'Build my week' : 'Continue';
    return (
      <Screen
        scrollRef={scrollRef}
        header={header}
        footer={<Button label={label} onPress={form.openNextStep} />}
      >
        <StepContent
          key={stepIndex}
          title={step.title}
          description={step.description}
          onHeadingLayout={(height) => {
            headingHeightRef.current = height;
          }}
        >
          <step.Fields
            control={form.control}
            scrollToFields={() => scrollRef.current?.scrollTo({ y: headingHeightRef.current })}
          />
        </StepContent>
        {stepIndex === 0 && <DeleteAccountButton />}
      </Screen>
    );
  }

  const footer = request && (
    <>
      {completion.error && <Banner tone="danger" message={getErrorMessage(completion.error)} />}
      <Button
        label="Start training"
        icon="play"
        loading={isCompleting}
        onPress={() => completion.mutate(request)}
      />
    </>
  );
  return (
    <Screen scrollRef={scrollRef} header={header} footer={footer}>
      <StepContent
        key={stepIndex}
        title="Your first week"
        description="New lifts start at a careful guess. They adjust as soon as you log a set."
      >
        {request ? (
          <FirstWeek request={request} />
        ) : (
          <Banner
            tone="warning"
            message="One of your answers needs another look. Go back to fix it."
          />
        )}
      </StepContent>
    </Screen>
  );
}
