import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import type { Socket } from '@/adapters/socket';
import type { Adapters } from '@/adapters/types';
import type { UnauthorizedHandler } from '@/api/apiClient';
import { PHASE_QUERY_KEYS, queryKeys } from '@/api/queryKeys';
import { getBackoffDelayMs } from '@/utils/backoff';
import { parseJson } from '@/utils/parseJson';

import { MEAL_QUERY_KEYS, WEIGH_IN_QUERY_KEYS } from './affectedQueries';
import type { Outbox } from './Outbox';

const topicSchema = z.enum([
  'coach',
  'meals',
  'weigh_ins',
  'memory',
  'phases',
  'photos',
  'plan',
  'profile',
]);

const frameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('change'), topic: topicSchema, device_id: z.string().nullish() }),
]);

type QueryKey = (typeof queryKeys)[keyof typeof queryKeys];

const TOPIC_QUERY_KEYS: Record<z.infer<typeof topicSchema>, QueryKey[]> = {
  coach: [queryKeys.coachMessages],
  meals: MEAL_QUERY_KEYS,
  weigh_ins: WEIGH_IN_QUERY_KEYS,
  memory: [queryKeys.memory],
  phases: PHASE_QUERY_KEYS,
  photos: [queryKeys.progressPhotos, queryKeys.phaseSetup],
  // A change to the plan can make a proposal in the thread stale, or change the food targets.
  plan: [
    queryKeys.plan,
    queryKeys.history,
    queryKeys.progress,
    queryKeys.streak,
    queryKeys.coachMessages,
    ...PHASE_QUERY_KEYS,
  ],
  profile: [queryKeys.profile, ...PHASE_QUERY_KEYS],
};

// The server sends a ping after 30 idle seconds.
export const SILENCE_TIMEOUT_MS = 75_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;
const ACCOUNT_DELETED_CLOSE_CODE = 4410;

interface Dependencies extends Pick<Adapters, 'apiBaseUrl' | 'socketTransport'> {
  outbox: Outbox;
  queryClient: QueryClient;
  token: string;
  onUnauthorized: UnauthorizedHandler;
}

/** Keeps a socket to `/events` open while started, and refetches the queries that it names. */
export class LiveUpdates {
  private socket: Socket | null = null;
  private failureCount = 0;
  /** The silence timeout while there is a socket, and the reconnect delay otherwise. */
  private timer?: ReturnType<typeof setTimeout>;
  private unsubscribe: (() => void) | null = null;

  constructor(private readonly dependencies: Dependencies) {}

  start(): void {
    if (this.unsubscribe) return;
    this.unsubscribe = onlineManager.subscribe(() => this.restart());
    this.restart();
  }

  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
    this.disconnect();
  }

  private restart(): void {
    this.disconnect();
    this.failureCount = 0;
    if (onlineManager.isOnline()) this.connect();
  }

  private connect(): void {
    const { apiBaseUrl, socketTransport, token } = this.dependencies;
    this.socket = socketTransport(`${apiBaseUrl.replace(/^http/, 'ws')}/events`, {
      // The token is not in the URL, which proxies log.
      onOpen: () => this.socket?.send(JSON.stringify({ token })),
      onMessage: (text) => this.handleFrame(text),
      onClose: (code) => this.handleClose(code),
    });
    this.resetSilenceTimeout();
  }

  private disconnect(): void {
    clearTimeout(this.timer);
    this.socket?.close();
    this.socket = null;
  }

  private handleClose(code: number | undefined): void {
    const isAccountDeleted = code === ACCOUNT_DELETED_CLOSE_CODE;
    if (code !== UNAUTHORIZED_CLOSE_CODE && !isAccountDeleted) return this.scheduleReconnect();
    this.stop();
    this.dependencies.onUnauthorized({ isAccountDeleted });
  }

  private scheduleReconnect(): void {
    this.disconnect();
    this.failureCount += 1;
    this.timer = setTimeout(() => this.connect(), getBackoffDelayMs(this.failureCount));
  }

  private resetSilenceTimeout(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.scheduleReconnect(), SILENCE_TIMEOUT_MS);
  }

  private handleFrame(text: string): void {
    this.resetSilenceTimeout();
    // Pings, and frames that a newer server adds, do not parse.
    const frame = frameSchema.safeParse(parseJson(text)).data;
    if (frame?.type === 'ready') {
      this.failureCount = 0;
      // Any event may have been missed while there was no connection.
      this.invalidateQueries(Object.values(TOPIC_QUERY_KEYS).flat());
    }
    // The outbox has already refetched what this phone's own sync changed.
    if (frame?.type === 'change' && frame.device_id !== this.dependencies.outbox.deviceId) {
      this.invalidateQueries(TOPIC_QUERY_KEYS[frame.topic]);
    }
  }

  private invalidateQueries(keys: QueryKey[]): void {
    for (const queryKey of new Set(keys)) {
      void this.dependencies.queryClient.invalidateQueries({ queryKey });
    }
  }
}
