import { getMergedPlan } from '@/api/plan';
import type { Account } from '@/auth/account';
import type { Services } from '@/services';

import { createLoggedSet, createPlan, createSession } from './factories';
import { createSignedInServices } from './signedInServices';

export const SESSION_START = {
  status: 'in_progress',
  date: '2027-01-13',
  started_at: '2027-01-13T09:30:00Z',
  finished_at: null,
} as const;

export const SESSION_FINISH = {
  ...SESSION_START,
  status: 'done',
  finished_at: '2027-01-13T10:15:00Z',
} as const;

/** Returns a signed-in account whose plan has one session, and a set that is not yet saved. */
export async function setUpOutbox(options: Parameters<typeof createSignedInServices>[0] = {}) {
  const session = createSession();
  const plan = createPlan({ sessions: [session] });
  const context = await createSignedInServices({ plan, ...options });
  const set = createLoggedSet({ session_id: session.id });
  return { ...context, outbox: context.account.outbox, plan, session, set };
}

/** Starts new services on the same storage, as after a kill. The server is unreachable. */
export function restartApp({ storage, secureStore }: Services) {
  return createSignedInServices({ adapters: { storage, secureStore } });
}

export function getVisibleSets(account: Account) {
  return getMergedPlan(account)?.sessions.flatMap((session) => session.logged_sets);
}
