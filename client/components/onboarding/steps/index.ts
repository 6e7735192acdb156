import type { ComponentType } from 'react';

import type { Answers } from '../answers';
import { AboutStep } from './AboutStep';
import { AvoidStep } from './AvoidStep';
import { BodyStep } from './BodyStep';
import { EquipmentStep } from './EquipmentStep';
import { ExperienceStep } from './ExperienceStep';
import { FoodStep } from './FoodStep';
import { ScheduleStep } from './ScheduleStep';
import type { StepProps } from './types';

interface Step {
  title: string;
  /** Why the question is asked. */
  description: string;
  /** Validated before the next step opens. */
  fieldNames: (keyof Answers)[];
  Fields: ComponentType<StepProps>;
}

/** Drafts store an index into this list, so reordering it requires a new draft version. */
export const STEPS: Step[] = [
  {
    title: 'First, about you',
    description: 'A few questions, and your first week is ready.',
    fieldNames: ['sex', 'birth_year'],
    Fields: AboutStep,
  },
  {
    title: 'Your body',
    description: 'For your starting weights and food targets.',
    fieldNames: ['height_cm', 'bodyweight_kg'],
    Fields: BodyStep,
  },
  {
    title: 'Lifted before?',
    description: 'In between? Pick the easier level. Your weights catch up quickly.',
    fieldNames: ['experience'],
    Fields: ExperienceStep,
  },
  {
    title: 'When do you train?',
    description: 'If a day slips, that session simply comes next.',
    fieldNames: ['weekdays', 'session_minutes'],
    Fields: ScheduleStep,
  },
  {
    title: 'Your equipment',
    description: 'You’ll only get exercises you have the kit for.',
    fieldNames: ['equipment', 'max_dumbbell_kg'],
    Fields: EquipmentStep,
  },
  {
    title: 'Anything to avoid?',
    description: 'Optional. These stay out of your plan.',
    fieldNames: ['disliked_exercise_ids'],
    Fields: AvoidStep,
  },
  {
    title: 'How do you eat?',
    description: 'Meal plans keep to your diet and allergies.',
    fieldNames: ['diet_type', 'allergies'],
    Fields: FoodStep,
  },
];
