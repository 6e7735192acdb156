import type { OnboardingRequest, StartLifeMode } from '../../client/api/generated';

/** Every test starts at this time. With `DEFAULT_ANSWERS` it is the day of "Full body A". */
export const FIRST_MONDAY = new Date('2026-03-02T09:00:00Z');
export const FIRST_TUESDAY = new Date('2026-03-03T09:00:00Z');
export const FIRST_FRIDAY = new Date('2026-03-06T09:00:00Z');
export const FIRST_SATURDAY = new Date('2026-03-07T09:00:00Z');
/** Just after the weekly upkeep falls due. */
export const FIRST_SUNDAY_EVENING = new Date('2026-03-08T20:01:00Z');
export const THIRD_MONDAY = new Date('2026-03-16T09:00:00Z');

/** Gives a first session that opens with a back squat, then a bench press. */
export const DEFAULT_ANSWERS: OnboardingRequest = {
  sex: 'male',
  birth_year: 1994,
  height_cm: 180,
  bodyweight_kg: 82,
  height_unit: 'cm',
  weight_unit: 'kg',
  experience: 'intermediate',
  weekdays: [0, 2, 4],
  session_minutes: 45,
  equipment: ['barbell', 'bench', 'rack'],
  max_dumbbell_kg: null,
  diet_type: 'omnivore',
  allergies: [],
  disliked_exercise_ids: [],
};

/** From the first Monday until the first Friday. */
export const TRAVEL: Omit<StartLifeMode, 'kind'> = {
  mode: 'travel',
  start_date: '2026-03-02',
  end_date: '2026-03-06',
  equipment: ['dumbbells'],
  is_full_rest: false,
};
export const FULL_REST: typeof TRAVEL = {
  ...TRAVEL,
  mode: 'illness',
  equipment: null,
  is_full_rest: true,
};

export function addSeconds(time: Date, seconds: number): Date {
  return new Date(time.getTime() + seconds * 1000);
}

/** A bundled product of 80 kcal per 100 g, with a serving of 150 g. */
export const YOGURT = {
  barcode: '818290011329',
  name: /Strawberry Greek Yogurt/,
  servingKcal: 120,
};
/** It has a valid check digit, and lies in a range that GS1 reserves for use inside shops. */
export const UNKNOWN_BARCODE = '2000000000008';
