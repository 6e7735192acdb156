import type { SessionResponse } from '@/api/generated';
import { usePlanQuery } from '@/api/plan';
import { useProfileQuery } from '@/api/profile';

import { scheduleSessions } from './calendar';

/** The plan's sessions as they fall from `today`. Empty until the plan has loaded. */
export function useScheduledSessions(today: string): SessionResponse[] {
  const plan = usePlanQuery().data;
  const weekdays = useProfileQuery().data?.weekdays;
  return scheduleSessions(plan?.sessions ?? [], today, { lifeModes: plan?.life_modes, weekdays });
}
