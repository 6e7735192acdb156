/** Input limits, read from the API's schemas, and the messages that state them. */
import * as z from 'zod';

import type { HeightUnit, WeightUnit } from '@/api/generated';
import { zChangeEquipment, zOnboardingRequest } from '@/api/generated/zod.gen';
import { convertFromKg } from '@/utils/weight';

import { CM_PER_INCH, formatInches } from './height';

export interface Range {
  min: number;
  max: number;
}

export function getRange(schema: z.ZodNumber): Range {
  return { min: schema.minValue ?? -Infinity, max: schema.maxValue ?? Infinity };
}

function getLengthRange(schema: z.ZodArray): Range {
  const { minItems = 0, maxItems = Infinity } = z.toJSONSchema(schema);
  return { min: minItems, max: maxItems };
}

const { shape } = zOnboardingRequest;

export const MIN_AGE = 13;
const MIN_BIRTH_YEAR = getRange(shape.birth_year).min;
const HEIGHT_CM_RANGE = getRange(shape.height_cm);
export const BODYWEIGHT_KG_RANGE = getRange(shape.bodyweight_kg);
const WEEKDAY_COUNT_RANGE = getLengthRange(shape.weekdays);
export const SESSION_MINUTES_RANGE = getRange(shape.session_minutes);
export const MAX_DUMBBELL_KG_RANGE = getRange(shape.max_dumbbell_kg.unwrap());
export const BAR_KG_RANGE = getRange(zChangeEquipment.shape.bar_kg);
export const MAX_DISLIKE_COUNT = getLengthRange(shape.disliked_exercise_ids).max;

export const SCHEDULE_MESSAGES = {
  weekdays: `Pick ${WEEKDAY_COUNT_RANGE.min} to ${WEEKDAY_COUNT_RANGE.max} days.`,
  session_minutes: `Enter ${SESSION_MINUTES_RANGE.min} to ${SESSION_MINUTES_RANGE.max} whole minutes.`,
};

/** Converted limits are rounded inwards, so that both numbers in the message are accepted. */
export function describeWeightRange(kgRange: Range, unit: WeightUnit): string {
  const min = unit === 'kg' ? kgRange.min : Math.ceil(convertFromKg(kgRange.min, unit));
  const max = unit === 'kg' ? kgRange.max : Math.floor(convertFromKg(kgRange.max, unit));
  return `Enter a weight from ${min} to ${max} ${unit}.`;
}

export function describeHeightRange(unit: HeightUnit): string {
  const { min, max } = HEIGHT_CM_RANGE;
  if (unit === 'cm') return `Enter a height from ${min} to ${max} cm.`;
  const minHeight = formatInches(Math.ceil(min / CM_PER_INCH));
  const maxHeight = formatInches(Math.floor(max / CM_PER_INCH));
  return `Enter a height from ${minHeight} to ${maxHeight}.`;
}

export function describeBirthYearError(birthYear: number | null, currentYear: number): string {
  const isPastYear = birthYear !== null && birthYear >= MIN_BIRTH_YEAR && birthYear <= currentYear;
  return isPastYear && currentYear - birthYear < MIN_AGE
    ? `Loadstar is for ages ${MIN_AGE} and up.`
    : 'Enter the year you were born, like 1995.';
}
