import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useServices } from '@/context/ServicesContext';

import { createAnswersResolver, createDefaultAnswers, createRequestSchema } from './answers';
import { STEPS } from './steps';
import type { Draft } from './useDraft';

/** A `stepIndex` of `STEPS.length` is the preview of the first week. */
export function useOnboardingForm(initialDraft: Draft | null, saveDraft: (draft: Draft) => void) {
  const currentYear = useServices().clock.now().getFullYear();
  const { control, trigger, getFieldState, formState } = useForm({
    resolver: createAnswersResolver(currentYear),
    defaultValues:
      initialDraft?.answers ?? createDefaultAnswers(Intl.DateTimeFormat().resolvedOptions().locale),
  });
  const answers = useWatch({ control, compute: (values) => values });
  const [stepIndex, setStepIndex] = useState(Math.min(initialDraft?.stepIndex ?? 0, STEPS.length));
  const step = STEPS[stepIndex];
  const lastFieldName = step?.fieldNames.at(-1);

  useEffect(() => {
    saveDraft({ stepIndex, answers });
  }, [saveDraft, stepIndex, answers]);

  // A message follows its field and the selected unit, but none appears during the first typing.
  useEffect(() => {
    const invalidNames = step?.fieldNames.filter((name) => getFieldState(name).invalid) ?? [];
    if (invalidNames.length > 0) void trigger(invalidNames);
  }, [answers, step, getFieldState, trigger]);

  function openStep(index: number) {
    Keyboard.dismiss();
    setStepIndex(index);
  }

  async function openNextStep() {
    if (await trigger(step?.fieldNames, { shouldFocus: true })) openStep(stepIndex + 1);
  }

  return {
    control,
    stepIndex,
    step,
    isLastFieldInvalid: lastFieldName !== undefined && lastFieldName in formState.errors,
    /** Undefined while any answer is invalid. */
    request: createRequestSchema(currentYear).safeParse(answers).data,
    openNextStep,
    openPreviousStep: () => openStep(stepIndex - 1),
  };
}
