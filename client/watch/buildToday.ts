import { addDays, startOfDay } from 'date-fns';

import type {
  ExerciseResponse,
  NutritionTargetsResponse,
  PlanResponse,
  ProfileResponse,
  SessionResponse,
} from '@/api/generated';
import { getMergedMeals, selectDayMeals } from '@/api/meals';
import { getTargetsOn } from '@/api/nutritionTargets';
import { getMergedPlan } from '@/api/plan';
import { queryKeys } from '@/api/queryKeys';
import type { Account } from '@/auth/account';
import { getRemainder } from '@/components/food/macros';
import { scheduleSessions } from '@/components/plan/calendar';
import { getTodayState, type TodayState } from '@/components/today/todayState';
import { buildActiveSession } from '@/session/activeSession';
import { createSessionState } from '@/session/state';
import { formatRelativeDate, getLocalDate } from '@/utils/dates';
import { formatCount } from '@/utils/formatCount';
import { formatKcal, sumMealNutrients } from '@/utils/nutrients';
import { getWorkingSets } from '@/utils/totals';

import { buildSession, type SessionContext } from './buildSession';
import type { WatchRemainder, WatchSession, WatchToday } from './protocol';

type Sources = Pick<Account, 'outbox' | 'queryClient' | 'restPreferences' | 'sessionStore'>;

function buildRemainder(name: string, eaten: number, target: number): WatchRemainder {
  const { amount, isOver, progress } = getRemainder(eaten, target);
  return {
    amount: name === 'kcal' ? formatKcal(amount) : `${amount} g`,
    label: `${name} ${isOver ? 'over' : 'left'}`,
    progress: Number(Math.min(1, progress).toFixed(2)),
  };
}

function buildFood(sources: Sources, date: string): WatchToday['food'] {
  const { queryClient } = sources;
  const response = queryClient.getQueryData<NutritionTargetsResponse>(queryKeys.nutritionTargets);
  if (!response || !queryClient.getQueryData(queryKeys.recentMeals)) return null;
  const targets = getTargetsOn(response, date);
  const eaten = sumMealNutrients(selectDayMeals(getMergedMeals(sources), date));
  return {
    kcal: buildRemainder('kcal', eaten.kcal, targets.kcal),
    protein: buildRemainder('Protein', eaten.protein_g, targets.protein_g),
    carbs: buildRemainder('Carbs', eaten.carbs_g, targets.carbs_g),
    fat: buildRemainder('Fat', eaten.fat_g, targets.fat_g),
  };
}

function describeDay(state: TodayState, date: string): Pick<WatchToday, 'kind' | 'detail'> {
  switch (state.kind) {
    case 'in_progress':
    case 'training':
      return { kind: 'training', detail: null };
    case 'rest':
      return { kind: 'rest', detail: `Next · ${formatRelativeDate(state.nextSession.date, date)}` };
    case 'done': {
      const sets = getWorkingSets(state.finishedSessions.flatMap((each) => each.logged_sets));
      return { kind: 'done', detail: `${formatCount(sets.length, 'set')} logged` };
    }
    case 'no_sessions':
      return { kind: 'empty', detail: 'See your plan on your phone' };
  }
}

/** The session as the phone would show it straight after its start. */
function buildPlannedSession(
  session: SessionResponse,
  plan: PlanResponse,
  catalogue: ExerciseResponse[],
  context: SessionContext,
): WatchSession {
  const state = createSessionState(session, plan.results_by_exercise);
  const preview = buildActiveSession(state, { ...session, started_at: session.date }, catalogue);
  return { ...buildSession(preview, session.estimated_minutes, context), startedAtMs: null };
}

/** Returns null until the profile, the plan and the catalogue are cached. */
export function buildToday(sources: Sources, now: Date): WatchToday | null {
  const { queryClient, restPreferences, sessionStore } = sources;
  const profile = queryClient.getQueryData<ProfileResponse | null>(queryKeys.profile);
  const catalogue = queryClient.getQueryData<ExerciseResponse[]>(queryKeys.exercises);
  const plan = getMergedPlan(sources);
  if (!profile || !catalogue || !plan) return null;

  const date = getLocalDate(now);
  const options = { lifeModes: plan.life_modes, weekdays: profile.weekdays };
  const sessions = scheduleSessions(plan.sessions, date, options);
  const context = { unit: profile.weight_unit, restSeconds: restPreferences.getState() };
  const activeSession = sessionStore.getState().session;
  const planSession = sessions.find(({ id, status }) =>
    activeSession ? id === activeSession.id : status === 'planned',
  );

  let session: WatchSession | null = null;
  if (planSession) {
    session = activeSession
      ? buildSession(activeSession, planSession.estimated_minutes, context)
      : buildPlannedSession(planSession, plan, catalogue, context);
  }
  return {
    ...describeDay(getTodayState(sessions, date), date),
    expiresAtMs: startOfDay(addDays(now, 1)).getTime(),
    session,
    food: buildFood(sources, date),
  };
}
