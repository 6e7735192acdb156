import type { Control } from 'react-hook-form';

import type { OnboardingRequest } from '@/api/generated';

import type { Answers } from '../answers';

export interface StepProps {
  control: Control<Answers, unknown, OnboardingRequest>;
  /** Scrolls the step's heading away, to make room above the keyboard. */
  scrollToFields: () => void;
}
