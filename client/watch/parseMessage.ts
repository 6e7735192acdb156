import { z } from 'zod';

import type { WatchMessage } from '@/adapters/watch';
import type { LoggedSetResponse } from '@/api/generated';
import { zLoggedSetData } from '@/api/generated/zod.gen';
import { parseJson } from '@/utils/parseJson';
import { resolveEditedKg } from '@/utils/weight';

import {
  envelopeSchema,
  eventSchema,
  PROTOCOL_VERSION,
  setReferenceSchema,
  type EventOfType,
  type WatchEvent,
} from './protocol';

/** An event that is ready to apply. */
export type ParsedEvent =
  Exclude<WatchEvent, { type: 'logSet' }> | (EventOfType<'logSet'> & { set: LoggedSetResponse });

export type ParseResult =
  | { status: 'valid'; event: ParsedEvent }
  /** For another account, or for a later version of this app. */
  | { status: 'deferred' }
  | { status: 'malformed'; error: z.ZodError };

/** Throws a `ZodError` if the reference is unreadable or a value is outside the server's range. */
function parseSet(event: EventOfType<'logSet'>): LoggedSetResponse {
  const reference = setReferenceSchema.parse(parseJson(event.reference));
  const { isHold, unit, kg } = reference;
  const set: LoggedSetResponse = {
    id: event.id,
    revision: 0,
    session_id: event.sessionId,
    planned_set_id: reference.plannedSetId,
    exercise_id: reference.exerciseId,
    kind: reference.kind,
    order: reference.order,
    kg: event.weight === undefined ? kg : resolveEditedKg(event.weight, unit, kg),
    reps: isHold ? 0 : event.count,
    duration_seconds: isHold ? event.count : null,
    rir: event.rir ?? null,
    is_failed_attempt: false,
    ...reference.target,
    logged_at: new Date(event.timeMs).toISOString(),
    source: 'watch',
    heart_rate_bpm: event.heartRateBpm ?? null,
  };
  zLoggedSetData.parse({ ...set, is_deleted: false });
  return set;
}

export function parseMessage(message: WatchMessage, accountId: string): ParseResult {
  const value = parseJson(message.json);
  const envelope = envelopeSchema.safeParse(value).data;
  if (envelope && (envelope.accountId !== accountId || envelope.version > PROTOCOL_VERSION)) {
    return { status: 'deferred' };
  }

  try {
    const event = eventSchema.parse(value);
    return {
      status: 'valid',
      event: event.type === 'logSet' ? { ...event, set: parseSet(event) } : event,
    };
  } catch (error) {
    if (!(error instanceof z.ZodError)) throw error;
    return { status: 'malformed', error };
  }
}
