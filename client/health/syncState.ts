import { z } from 'zod';

import { zHealthDayData } from '@/api/generated/zod.gen';

const recordSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('weight'), id: z.string(), timeMs: z.number(), kg: z.number() }),
  z.object({
    type: z.literal('workout'),
    id: z.string(),
    activity: z.enum(['strength', 'walk', 'run']),
    title: z.string(),
    startMs: z.number(),
    endMs: z.number(),
  }),
]);

const exportSchema = z.object({
  record: recordSchema,
  version: z.number(),
  /** False from before the store is written until that write has resolved. */
  isConfirmed: z.boolean(),
});

export const syncStateSchema = z.object({
  /** `denied` and `revoked` are off too, and say why. */
  status: z.enum(['on', 'off', 'denied', 'revoked']),
  enabledAtMs: z.number(),
  syncedAtMs: z.number().nullable(),
  weightCursor: z.string().nullable(),
  /** Oldest first. */
  importedSampleIds: z.array(z.string()),
  /** What the server has accepted, oldest first. */
  uploadedDays: z.array(zHealthDayData),
  exports: z.array(exportSchema),
});

export type HealthExport = z.infer<typeof exportSchema>;
export type SyncState = z.infer<typeof syncStateSchema>;

export const INITIAL_SYNC_STATE: SyncState = {
  status: 'off',
  enabledAtMs: 0,
  syncedAtMs: null,
  weightCursor: null,
  importedSampleIds: [],
  uploadedDays: [],
  exports: [],
};
