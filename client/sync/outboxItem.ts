import { z } from 'zod';

import {
  zCardioSessionResponse,
  zLoggedSetResponse,
  zMealResponse,
  zSessionLogData,
  zWeighInResponse,
} from '@/api/generated/zod.gen';

const problemSchema = z.object({
  status: z.enum(['conflict', 'rejected']),
  /** Written for the user. */
  message: z.string(),
  /** The revision that the server holds. Set for a conflict. */
  revision: z.int().nullable(),
});

const headerSchema = z.object({
  /** The id of the record. The outbox holds one item for each record. */
  id: z.uuid(),
  sequence: z.int().positive(),
  base_revision: z.int().nonnegative(),
  /** Set while the item needs attention. Such an item is shown, but not sent. */
  problem: problemSchema.nullable(),
});

// Without the request schema's ranges: an out-of-range set is editable, not corrupt.
const setDataSchema = zLoggedSetResponse
  .omit({ id: true, revision: true })
  .extend({ is_deleted: z.boolean() });

const cardioDataSchema = zCardioSessionResponse
  .omit({ id: true, revision: true, kcal: true })
  .extend({ measured_kcal: z.int().optional(), is_deleted: z.boolean() });

const mealDataSchema = zMealResponse
  .omit({ id: true, revision: true })
  .extend({ is_deleted: z.boolean() });

const weighInDataSchema = zWeighInResponse
  .omit({ id: true, revision: true })
  .extend({ is_deleted: z.boolean() });

export const outboxItemSchema = z.discriminatedUnion('entity', [
  headerSchema.extend({ entity: z.literal('logged_set'), data: setDataSchema }),
  headerSchema.extend({ entity: z.literal('session'), data: zSessionLogData }),
  headerSchema.extend({ entity: z.literal('cardio_session'), data: cardioDataSchema }),
  headerSchema.extend({ entity: z.literal('meal'), data: mealDataSchema }),
  headerSchema.extend({ entity: z.literal('weigh_in'), data: weighInDataSchema }),
]);

export type OutboxItem = z.infer<typeof outboxItemSchema>;
export type OutboxSetItem = Extract<OutboxItem, { entity: 'logged_set' }>;
export type OutboxCardioItem = Extract<OutboxItem, { entity: 'cardio_session' }>;
export type OutboxMealItem = Extract<OutboxItem, { entity: 'meal' }>;
export type OutboxWeighInItem = Extract<OutboxItem, { entity: 'weigh_in' }>;
export type OutboxProblem = z.infer<typeof problemSchema>;

type WriteOf<Item> = Item extends OutboxItem ? Omit<Item, 'sequence' | 'problem'> : never;

/** An item before the queue has numbered it. */
export type OutboxWrite = WriteOf<OutboxItem>;

/** A write based on the returned revision also settles a conflict of `item`. */
export function getEditRevision(item: OutboxItem): number {
  return item.problem?.revision ?? item.base_revision;
}

/** The sets that the server deletes if it applies `item`. */
export function getDiscardedSetIds(item: OutboxItem | undefined): string[] {
  return (item?.entity === 'session' && item.data.discarded_set_ids) || [];
}

export function getSessionId(item: OutboxItem): string {
  return item.entity === 'logged_set' ? item.data.session_id : item.id;
}
