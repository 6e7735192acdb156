// The messages between the phone and a watch. Protocol.kt and Protocol.swift mirror these schemas,
// and the files in ./examples are the fixtures of their tests.
import { z } from 'zod';

import { zCardioType, zSetKind, zWeightUnit } from '@/api/generated/zod.gen';

/** Increase it for any change other than a new optional field. */
export const PROTOCOL_VERSION = 1;

const MAX_MEAL_TEXT_LENGTH = 2000;

/** A number that the user changes in steps: `min` plus a whole number of `step`. */
const dialSchema = z.object({
  value: z.number(),
  min: z.number(),
  max: z.number(),
  step: z.number().positive(),
  /** "kg", "lb each" or "reps" */
  label: z.string(),
});

const setSchema = z.object({
  key: z.string(),
  /** A `SetReference` as JSON. The watch returns it in `logSet`, and never parses it. */
  reference: z.string(),
  exerciseName: z.string(),
  /** "Set 2 of 3" */
  position: z.string(),
  /** In the user's unit. Null for an exercise without a weight. */
  weight: dialSchema.nullable(),
  /** Reps, or the seconds of a hold. */
  count: dialSchema,
  /** A logged weight prefills the other sets of its group. Null for a warm-up. */
  weightGroup: z.string().nullable(),
  /** Whether the set asks for reps to spare. Logging it clears this for the rest of its group. */
  isCalibration: z.boolean(),
  /** A heavier weight takes a second press. */
  confirmAboveWeight: z.number().nullable(),
  restSeconds: z.int(),
});

const restSchema = z.object({ deadlineMs: z.int(), durationMs: z.int().positive() });

const sessionSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** "5 exercises · 44 min" */
  detail: z.string(),
  exercises: z.array(z.object({ name: z.string(), detail: z.string() })),
  /** Null until the session starts. */
  startedAtMs: z.int().nullable(),
  /** Includes warm-ups. */
  loggedSetCount: z.int(),
  /** Every pending set, the current one first, so that the watch can continue without the phone. */
  sets: z.array(setSchema),
  rest: restSchema.nullable(),
});

const remainderSchema = z.object({
  /** "1,240" or "86 g" */
  amount: z.string(),
  /** "kcal left" or "Protein over" */
  label: z.string(),
  /** The fraction of the target that is eaten, from 0 to 1. */
  progress: z.number(),
});

const todaySchema = z.object({
  kind: z.enum(['training', 'rest', 'done', 'empty']),
  /** "Next · Tomorrow" or "15 sets logged". Null on a training day. */
  detail: z.string().nullable(),
  /** The next midnight, after which `kind`, `detail` and `food` are out of date. */
  expiresAtMs: z.int(),
  /** The running session, or else the next planned one. */
  session: sessionSchema.nullable(),
  food: z
    .object({
      kcal: remainderSchema,
      protein: remainderSchema,
      carbs: remainderSchema,
      fat: remainderSchema,
    })
    .nullable(),
});

/** The phone's whole state for the watch. Each one replaces the last. */
export const snapshotSchema = z.object({
  version: z.literal(PROTOCOL_VERSION),
  /** Null while the phone is signed out. */
  accountId: z.string().nullable(),
  /** Null until the phone has a plan. */
  today: todaySchema.nullable(),
  /** The acknowledgements. `today` already reflects these events, and the watch deletes them. */
  storedEventIds: z.array(z.string()),
  /** Malformed events. The watch deletes them, and tells the user. */
  rejectedEventIds: z.array(z.string()),
  /** The watch deletes this account's events, which nothing will acknowledge. */
  deletedAccountId: z.string().optional(),
});

/** What the phone needs to store a set, even after the plan has changed. */
export const setReferenceSchema = z.object({
  exerciseId: z.string(),
  plannedSetId: z.uuid().nullable(),
  kind: zSetKind,
  order: z.int().nonnegative(),
  target: z.object({
    target_kg: z.number(),
    target_reps: z.int(),
    target_duration_seconds: z.int().nullable(),
  }),
  isHold: z.boolean(),
  unit: zWeightUnit,
  /** The prefilled weight before rounding for display. */
  kg: z.number(),
});

const timeSchema = z.int().min(Date.UTC(2020, 0)).max(Date.UTC(2100, 0));
// A sensor reading that is out of range is dropped, so that its event is still stored.
const heartRateSchema = z.int().min(25).max(250).optional().catch(undefined);
const kcalSchema = z.int().min(1).max(10_000).optional().catch(undefined);

/** The fields that every protocol version has. */
export const envelopeSchema = z.object({ version: z.int(), accountId: z.string() });

const headerSchema = envelopeSchema.extend({
  version: z.literal(PROTOCOL_VERSION),
  /** Also the id of the record that the event creates. */
  id: z.uuid(),
  /** When the user acted, by the watch's clock. */
  timeMs: timeSchema,
});

// Each one repeats the start time, so that they can arrive in any order.
const sessionHeaderSchema = headerSchema.extend({ sessionId: z.uuid(), startedAtMs: timeSchema });

export const eventSchema = z.discriminatedUnion('type', [
  sessionHeaderSchema.extend({ type: z.literal('startSession') }),
  sessionHeaderSchema.extend({ type: z.literal('finishSession') }),
  sessionHeaderSchema.extend({ type: z.literal('discardSession') }),
  sessionHeaderSchema.extend({
    type: z.literal('logSet'),
    setKey: z.string(),
    reference: z.string(),
    weight: z.number().nonnegative().optional(),
    count: z.int().positive(),
    rir: z.int().nonnegative().optional(),
    heartRateBpm: heartRateSchema,
  }),
  sessionHeaderSchema.extend({ type: z.literal('skipSet'), setKey: z.string() }),
  /** Skipping a rest moves its deadline to `timeMs`. */
  sessionHeaderSchema.extend({ type: z.literal('changeRest'), rest: restSchema }),
  /** `timeMs` is the end, and `heartRateBpm` the average. */
  headerSchema.extend({
    type: z.literal('logCardio'),
    cardioType: zCardioType,
    startedAtMs: timeSchema,
    heartRateBpm: heartRateSchema,
    kcal: kcalSchema,
  }),
  headerSchema.extend({
    type: z.literal('logMeal'),
    text: z.string().trim().min(1).max(MAX_MEAL_TEXT_LENGTH),
  }),
]);

export type Dial = z.infer<typeof dialSchema>;
export type WatchSet = z.infer<typeof setSchema>;
export type WatchRest = z.infer<typeof restSchema>;
export type WatchSession = z.infer<typeof sessionSchema>;
export type WatchRemainder = z.infer<typeof remainderSchema>;
export type WatchToday = z.infer<typeof todaySchema>;
export type WatchSnapshot = z.infer<typeof snapshotSchema>;
export type SetReference = z.infer<typeof setReferenceSchema>;
export type WatchEvent = z.infer<typeof eventSchema>;
export type EventOfType<Type extends WatchEvent['type']> = Extract<WatchEvent, { type: Type }>;

export const SIGNED_OUT_SNAPSHOT: WatchSnapshot = {
  version: PROTOCOL_VERSION,
  accountId: null,
  today: null,
  storedEventIds: [],
  rejectedEventIds: [],
};
