import * as z from 'zod';

import type { Equipment, LifeModeKind, LifeModeResponse, StartLifeMode } from '@/api/generated';
import { zStartLifeMode } from '@/api/generated/zod.gen';
import { addDaysToDate, DAYS_PER_WEEK, getWeekStart } from '@/utils/dates';

/** The server's limit on how far ahead the return date can be. */
export const MAX_LIFE_MODE_DAY_COUNT = 90;

export interface LifeModeValues {
  mode: LifeModeKind;
  start_date: string;
  end_date: string | null;
  /** Sent for travel only. Null until the user has chosen. */
  equipment: Equipment[] | null;
  /** Sent for illness only. */
  is_full_rest: boolean;
}

export interface DateChoice {
  label: string;
  date: string;
}

const DURATIONS = [
  { label: '1 day', dayCount: 1 },
  { label: '3 days', dayCount: 3 },
  { label: '1 week', dayCount: DAYS_PER_WEEK },
  { label: '2 weeks', dayCount: 2 * DAYS_PER_WEEK },
];

function getEndDateError(values: LifeModeValues, today: string): string | null {
  if (values.end_date === null) return 'Pick the day your usual plan comes back.';
  if (values.end_date <= today) return 'Pick a return date after today.';
  if (values.end_date <= values.start_date) return 'Pick a return date after the day it starts.';
  if (values.end_date > addDaysToDate(today, MAX_LIFE_MODE_DAY_COUNT)) {
    return `Pick a return date within ${MAX_LIFE_MODE_DAY_COUNT} days. You can extend it later.`;
  }
  return null;
}

/** `replaced` is the life mode that the form's values replace. */
export function createLifeModeSchema(
  today: string,
  replaced?: LifeModeResponse,
): z.ZodType<StartLifeMode, LifeModeValues> {
  return z
    .custom<LifeModeValues>()
    .superRefine((values, context) => {
      const message = getEndDateError(values, today);
      if (message) context.addIssue({ code: 'custom', path: ['end_date'], message });
      if (values.mode === 'travel' && values.equipment === null) {
        context.addIssue({
          code: 'custom',
          path: ['equipment'],
          message: 'Choose the equipment you’ll have there.',
        });
      }
    })
    .transform((values) =>
      zStartLifeMode.parse({
        ...values,
        kind: 'start_life_mode',
        equipment: values.mode === 'travel' ? values.equipment : null,
        is_full_rest: values.mode === 'illness' && values.is_full_rest,
        replaced_start_date: replaced?.start_date,
      }),
    );
}

export function listStartChoices(today: string): DateChoice[] {
  const tomorrow = addDaysToDate(today, 1);
  return [
    { label: 'Today', date: today },
    { label: 'Tomorrow', date: tomorrow },
    { label: 'Next Monday', date: addDaysToDate(getWeekStart(tomorrow), DAYS_PER_WEEK) },
  ];
}

/** Return dates counted from `fromDate`, without those beyond `maxDate`. */
export function listReturnChoices(fromDate: string, maxDate: string, prefix = ''): DateChoice[] {
  return DURATIONS.map(({ label, dayCount }) => ({
    label: prefix + label,
    date: addDaysToDate(fromDate, dayCount),
  })).filter(({ date }) => date <= maxDate);
}
