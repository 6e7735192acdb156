import { useProfileQuery } from '@/api/profile';
import { formatDate } from '@/utils/dates';

import { useToday } from './useToday';

/** In calendar years, since the profile holds only the birth year. */
export const ADULT_AGE = 18;

export function isAdultOn(date: string, birthYear: number): boolean {
  return Number(formatDate(date, 'yyyy')) - birthYear >= ADULT_AGE;
}

export function useIsAdult(): boolean {
  const profile = useProfileQuery().data;
  const today = useToday();
  return profile ? isAdultOn(today, profile.birth_year) : false;
}
