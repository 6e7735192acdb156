import { useProfileQuery } from '@/api/profile';
import { formatDate } from '@/utils/dates';

import { useToday } from './useToday';

/** In calendar years, since the profile holds only the birth year. */
export const ADULT_AGE = 18;

export function useIsAdult(): boolean {
  const profile = useProfileQuery().data;
  const year = Number(formatDate(useToday(), 'yyyy'));
  return profile ? year - profile.birth_year >= ADULT_AGE : false;
}
