import type { Adapters } from '@/adapters/types';
import type {
  ExerciseResponse,
  FinishedSessionResponse,
  PlanResponse,
  ProfileResponse,
} from '@/api/generated';
import { queryKeys } from '@/api/queryKeys';
import type { Account } from '@/auth/account';
import { createServices, type Services } from '@/services';

import { createExercise, createPlan, createProfile, createUser } from './factories';
import { createFakeAdapters } from './fakeAdapters';
import { FakeServer } from './FakeServer';

interface SignedInOptions {
  profile?: ProfileResponse | null;
  plan?: PlanResponse;
  exercises?: ExerciseResponse[];
  history?: FinishedSessionResponse[];
  adapters?: Partial<Adapters>;
  server?: FakeServer;
}

const openedServices: Services[] = [];

// An open account holds retry timers, which would outlive the test.
afterEach(async () => {
  for (const services of openedServices.splice(0)) await services.auth.getAccount()?.close();
});

export function requireAccount(services: Services): Account {
  const account = services.auth.getAccount();
  if (!account) throw new Error('services.auth has no account.');
  return account;
}

/** Starts the app's services on fake adapters, with whatever sign-in the adapters have stored. */
export async function startServices(adapters: Partial<Adapters> = {}, server = new FakeServer()) {
  const services = createServices(
    createFakeAdapters({ httpTransport: server.transport, ...adapters }),
  );
  openedServices.push(services);
  await services.auth.restore();
  return { services, server };
}

/**
 * Returns services with a signed-in account and a filled cache. To simulate a restart, pass the
 * `storage` and `secureStore` of earlier services: their account is then restored, not seeded.
 */
export async function createSignedInServices(options: SignedInOptions = {}) {
  const { services, server } = await startServices(options.adapters, options.server);
  if (!services.auth.getAccount()) {
    await services.auth.signIn({ token: 'first-token', user: createUser() });
    await seedCache(requireAccount(services), options);
  }

  const account = requireAccount(services);
  const defaults = account.queryClient.getDefaultOptions();
  // Garbage collection timers would keep Jest running.
  account.queryClient.setDefaultOptions({
    queries: { ...defaults.queries, gcTime: Infinity, retry: false },
    mutations: { ...defaults.mutations, gcTime: Infinity },
  });
  return { services, account, server };
}

async function seedCache({ queryClient, cache }: Account, options: SignedInOptions) {
  const { profile = createProfile(), plan = createPlan(), history = [] } = options;
  queryClient.setQueryData(queryKeys.profile, profile);
  queryClient.setQueryData(queryKeys.exercises, options.exercises ?? [createExercise()]);
  queryClient.setQueryData(queryKeys.plan, plan);
  queryClient.setQueryData(queryKeys.history, {
    pages: [{ sessions: history, cardio_sessions: [], next_cursor: null }],
    pageParams: [null],
  });
  await cache.save();
}
