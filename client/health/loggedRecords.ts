import { parseISO } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';

import type { HealthRecord, WeightRecord, WorkoutRecord } from '@/adapters/health';
import type {
  CardioSessionResponse,
  FinishedSessionResponse,
  WeighInResponse,
} from '@/api/generated';
import { getMergedPlan } from '@/api/plan';
import { queryKeys } from '@/api/queryKeys';
import { getMergedWeighIns } from '@/api/weighIns';
import type { Account } from '@/auth/account';
import { CARDIO_LABELS } from '@/constants/labels';
import { mergeHistory, type HistoryData } from '@/sync/mergeHistory';
import { getLocalDate } from '@/utils/dates';

type Dependencies = Pick<Account, 'outbox' | 'queryClient'>;

/** The cached part of the log, merged with the outbox, as records for the health store. */
export interface LoggedRecords {
  records: HealthRecord[];
  /** A record after this time that `records` lacks has been deleted, rather than not loaded. */
  completeAfterMs: Record<HealthRecord['type'], number>;
}

/** The server lists 500. A cached list is shorter by the deletions since it was fetched. */
const MIN_TRUNCATED_WEIGH_IN_COUNT = 450;

const EMPTY_HISTORY: HistoryData = {
  pages: [{ sessions: [], cardio_sessions: [], next_cursor: null }],
  pageParams: [null],
};

function createSessionRecord(session: FinishedSessionResponse): WorkoutRecord {
  const startMs = Date.parse(session.started_at);
  // Health Connect refuses a workout without a duration.
  const endMs = Math.max(Date.parse(session.finished_at), startMs + millisecondsInMinute);
  return {
    type: 'workout',
    id: session.id,
    activity: 'strength',
    title: session.name,
    startMs,
    endMs,
  };
}

function createCardioRecord({
  id,
  type,
  started_at,
  minutes,
}: CardioSessionResponse): WorkoutRecord {
  const startMs = Date.parse(started_at);
  const endMs = startMs + minutes * millisecondsInMinute;
  return { type: 'workout', id, activity: type, title: CARDIO_LABELS[type], startMs, endMs };
}

function createWeightRecord({ id, date, logged_at, kg }: WeighInResponse): WeightRecord {
  // A weigh-in entered for another day has no time of day.
  const time = getLocalDate(parseISO(logged_at)) === date ? logged_at : date;
  return { type: 'weight', id, timeMs: parseISO(time).getTime(), kg };
}

function getHistoryBoundaryMs(history: HistoryData | undefined): number {
  const lastPage = history?.pages.at(-1);
  if (!lastPage) return Infinity;
  if (lastPage.next_cursor === null) return -Infinity;
  const lastEntry = [...lastPage.sessions, ...lastPage.cardio_sessions].find(
    ({ id }) => id === lastPage.next_cursor,
  );
  return lastEntry ? Date.parse(lastEntry.started_at) : Infinity;
}

function getWeighInBoundaryMs(weighIns: WeighInResponse[] | undefined): number {
  if (!weighIns) return Infinity;
  const boundary = weighIns[MIN_TRUNCATED_WEIGH_IN_COUNT - 1];
  return boundary ? createWeightRecord(boundary).timeMs : -Infinity;
}

export function getLoggedRecords(dependencies: Dependencies): LoggedRecords {
  const { outbox, queryClient } = dependencies;
  const history = queryClient.getQueryData<HistoryData>(queryKeys.history);
  const plan = getMergedPlan(dependencies);
  const { pages } = mergeHistory(history ?? EMPTY_HISTORY, outbox.getState().items, plan);
  // A corrected sample is already in the store, under the app that measured it.
  const weighIns = getMergedWeighIns(dependencies).filter((item) => item.health_sample_id === null);

  return {
    records: [
      ...pages.flatMap((page) => page.sessions).map(createSessionRecord),
      ...pages.flatMap((page) => page.cardio_sessions).map(createCardioRecord),
      ...weighIns.map(createWeightRecord),
    ],
    completeAfterMs: {
      workout: getHistoryBoundaryMs(history),
      weight: getWeighInBoundaryMs(queryClient.getQueryData(queryKeys.weighIns)),
    },
  };
}
