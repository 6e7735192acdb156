import * as z from 'zod';

import type { OnboardingRequest } from '@/api/generated';
import { zOnboardingRequest } from '@/api/generated/zod.gen';
import { getEffectiveMaxDumbbellKg } from '@/components/profile/equipmentPresets';
import {
  BODYWEIGHT_KG_RANGE,
  MAX_DUMBBELL_KG_RANGE,
  MIN_AGE,
  SCHEDULE_MESSAGES,
  describeBirthYearError,
  describeHeightRange,
  describeWeightRange,
} from '@/components/profile/limits';
import { getDefaultWeekdays } from '@/components/profile/weekdays';
import { createResolver } from '@/utils/createResolver';

const { shape } = zOnboardingRequest;

/** The request's fields while they are being edited, when any may be missing or out of range. */
export const answersSchema = zOnboardingRequest.extend({
  sex: shape.sex.nullable(),
  birth_year: z.number().nullable(),
  height_cm: z.number().nullable(),
  bodyweight_kg: z.number().nullable(),
  experience: shape.experience.nullable(),
  weekdays: z.array(shape.weekdays.element),
  session_minutes: z.number().nullable(),
  equipment: shape.equipment.nullable(),
  max_dumbbell_kg: z.number().nullable(),
});

export type Answers = z.infer<typeof answersSchema>;

const POUND_REGIONS = ['US', 'CA', 'LR', 'MM', 'PR'];
const FOOT_REGIONS = [...POUND_REGIONS, 'GB', 'IE'];
const DEFAULT_DAY_COUNT = 3;
const DEFAULT_SESSION_MINUTES = 60;

/** `locale` is a BCP 47 tag such as "en-US", whose region selects the units. */
export function createDefaultAnswers(locale: string): Answers {
  const region = locale.split('-').find((subtag) => /^[A-Z]{2}$/.test(subtag)) ?? '';
  return {
    sex: null,
    birth_year: null,
    height_cm: null,
    bodyweight_kg: null,
    height_unit: FOOT_REGIONS.includes(region) ? 'ft_in' : 'cm',
    weight_unit: POUND_REGIONS.includes(region) ? 'lb' : 'kg',
    experience: null,
    weekdays: getDefaultWeekdays(DEFAULT_DAY_COUNT),
    session_minutes: DEFAULT_SESSION_MINUTES,
    equipment: null,
    max_dumbbell_kg: null,
    diet_type: 'omnivore',
    allergies: [],
    disliked_exercise_ids: [],
  };
}

export function createRequestSchema(currentYear: number): z.ZodType<OnboardingRequest, Answers> {
  return z.preprocess(
    (answers: Answers) => ({ ...answers, max_dumbbell_kg: getEffectiveMaxDumbbellKg(answers) }),
    zOnboardingRequest.extend({ birth_year: shape.birth_year.lte(currentYear - MIN_AGE) }),
  );
}

export function createAnswersResolver(currentYear: number) {
  return createResolver(createRequestSchema(currentYear), (answers) => ({
    ...SCHEDULE_MESSAGES,
    sex: 'Choose one to continue.',
    birth_year: describeBirthYearError(answers.birth_year, currentYear),
    height_cm: describeHeightRange(answers.height_unit),
    bodyweight_kg: describeWeightRange(BODYWEIGHT_KG_RANGE, answers.weight_unit),
    experience: 'Choose the one that’s closest.',
    equipment: 'Choose what you have, or “No equipment”.',
    max_dumbbell_kg: describeWeightRange(MAX_DUMBBELL_KG_RANGE, answers.weight_unit),
  }));
}
