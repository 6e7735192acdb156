import type { WeightSample } from '@/adapters/health';
import { createWeighIn, getMergedWeighIns, getWeighInsQueryOptions } from '@/api/weighIns';
import { BODYWEIGHT_KG_RANGE } from '@/components/profile/limits';
import { getLocalDate } from '@/utils/dates';

import { getHistoryStart, type SyncRun } from './syncRun';

const MAX_SAMPLE_ID_COUNT = 2000;

function getWeighInValues({ timeMs, kg }: WeightSample) {
  const time = new Date(timeMs);
  return {
    date: getLocalDate(time),
    logged_at: time.toISOString(),
    kg: Math.round(kg * 100) / 100,
  };
}

function findWeighIn(run: SyncRun, sampleId: string) {
  return getMergedWeighIns(run).find(({ health_sample_id }) => health_sample_id === sampleId);
}

async function importSample(run: SyncRun, sample: WeightSample): Promise<void> {
  const values = getWeighInValues(sample);
  const weighIn = findWeighIn(run, sample.id);
  if (weighIn) {
    const isChanged = weighIn.kg !== values.kg || weighIn.date !== values.date;
    // The user's correction makes a weigh-in manual, and outranks the store.
    if (isChanged && weighIn.source === 'health') {
      await run.outbox.saveWeighIn({ ...weighIn, ...values });
    }
  } else if (!run.getState().importedSampleIds.includes(sample.id)) {
    const origin = { source: 'health', health_sample_id: sample.id } as const;
    await run.outbox.saveWeighIn(createWeighIn({ ...values, ...origin }, run.clock.now()));
  }
}

async function deleteSample(run: SyncRun, sampleId: string): Promise<void> {
  // Signing out removes the cache.
  await run.queryClient.ensureQueryData({ ...getWeighInsQueryOptions(run), retry: false });
  const weighIn = findWeighIn(run, sampleId);
  if (weighIn?.source === 'health') await run.outbox.deleteWeighIn(weighIn);
}

/** Applies the store's weight changes to the outbox. The cursor moves last, so a kill loses none. */
export async function importWeights(run: SyncRun): Promise<void> {
  if (!run.permissions.includes('readWeight')) return;
  const { enabledAtMs, weightCursor, importedSampleIds } = run.getState();
  const sinceMs = getHistoryStart(enabledAtMs).getTime();
  const { samples, deletedIds, cursor } = await run.health.readWeightChanges(weightCursor, sinceMs);

  const today = getLocalDate(run.clock.now());
  const validSamples = samples
    .filter(({ id }) => !deletedIds.includes(id))
    .filter(({ kg }) => kg >= BODYWEIGHT_KG_RANGE.min && kg <= BODYWEIGHT_KG_RANGE.max)
    .filter(({ timeMs }) => timeMs >= sinceMs && getLocalDate(new Date(timeMs)) <= today);
  for (const sample of validSamples) await importSample(run, sample);

  for (const sampleId of deletedIds) await deleteSample(run, sampleId);

  const sampleIds = new Set([...importedSampleIds, ...validSamples.map(({ id }) => id)]);
  await run.saveState({
    weightCursor: cursor,
    importedSampleIds: [...sampleIds].slice(-MAX_SAMPLE_ID_COUNT),
  });
}
