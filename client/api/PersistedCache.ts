import type { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { entitlementStatusSchema } from '@/adapters/entitlements';
import type { KeyValueStorage } from '@/adapters/storage';
import { reportError } from '@/crashReports/reportError';
import { createStoredValue, ValueTooLargeError } from '@/storage/storedValue';
import { TaskQueue } from '@/utils/TaskQueue';

import {
  zHistoryPageResponse,
  zListExercisesResponse,
  zListProgressPhotosResponse,
  zListWeighInsResponse,
  zMemoryResponse,
  zMessagePageResponse,
  zNutritionTargetsResponse,
  zPhasesResponse,
  zPlanResponse,
  zProfileResponse,
  zProgressResponse,
  zRecentMealsResponse,
  zStreakResponse,
} from './generated/zod.gen';
import { queryKeys } from './queryKeys';
import { zStoredMealPlans } from './storedMealPlan';

interface PersistedQuery {
  queryKey: readonly [string];
  /** Validates the data, and may reduce it to the part that is stored. */
  schema: z.ZodType;
}

const CACHE_VERSION = 1;

/** Keeps only the first page of an infinite query. */
function createFirstPageSchema(pageSchema: z.ZodType) {
  return z
    .object({ pages: z.array(pageSchema), pageParams: z.array(z.uuid().nullable()) })
    .transform(({ pages, pageParams }) => ({
      pages: pages.slice(0, 1),
      pageParams: pageParams.slice(0, 1),
    }));
}

const PERSISTED_QUERIES: PersistedQuery[] = [
  { queryKey: queryKeys.profile, schema: zProfileResponse },
  { queryKey: queryKeys.exercises, schema: zListExercisesResponse },
  { queryKey: queryKeys.plan, schema: zPlanResponse },
  { queryKey: queryKeys.history, schema: createFirstPageSchema(zHistoryPageResponse) },
  { queryKey: queryKeys.coachMessages, schema: createFirstPageSchema(zMessagePageResponse) },
  { queryKey: queryKeys.progress, schema: zProgressResponse },
  { queryKey: queryKeys.progressPhotos, schema: zListProgressPhotosResponse },
  { queryKey: queryKeys.streak, schema: zStreakResponse },
  { queryKey: queryKeys.recentMeals, schema: zRecentMealsResponse },
  { queryKey: queryKeys.weighIns, schema: zListWeighInsResponse },
  { queryKey: queryKeys.nutritionTargets, schema: zNutritionTargetsResponse },
  { queryKey: queryKeys.phases, schema: zPhasesResponse },
  { queryKey: queryKeys.memory, schema: zMemoryResponse },
  { queryKey: queryKeys.entitlement, schema: entitlementStatusSchema },
  { queryKey: queryKeys.mealPlans, schema: zStoredMealPlans },
];

/**
 * Keeps the queries that must work offline in storage, one key for each. Unlike TanStack's
 * persisters it reports when a write has finished, which the outbox waits for.
 */
export class PersistedCache {
  private readonly tasks = new TaskQueue();
  private readonly savedData = new Map<PersistedQuery, unknown>();
  private unsubscribe?: () => void;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly storage: KeyValueStorage,
  ) {}

  /** Loads the stored queries as stale data, then saves every later change. */
  async open(): Promise<void> {
    await Promise.all(PERSISTED_QUERIES.map((query) => this.restoreQuery(query)));
    this.unsubscribe = this.queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success') {
        this.save().catch((error) => reportError('Saving the query cache failed', error));
      }
    });
  }

  /** Resolves once storage holds the current data of every persisted query. */
  save(): Promise<void> {
    return this.tasks.run(async () => {
      for (const query of PERSISTED_QUERIES) await this.saveQuery(query);
    });
  }

  /** Empties the cache in memory, and resolves when no write is in progress. */
  close(): Promise<void> {
    this.unsubscribe?.();
    return this.tasks.run(async () => this.queryClient.clear());
  }

  async removeStoredQueries(): Promise<void> {
    await Promise.all(PERSISTED_QUERIES.map((query) => this.getStoredValue(query).remove()));
  }

  private async restoreQuery(query: PersistedQuery): Promise<void> {
    this.queryClient.setQueryDefaults(query.queryKey, { gcTime: Infinity });
    try {
      const data = await this.getStoredValue(query).read();
      if (data === null) return;
      this.savedData.set(query, data);
      this.queryClient.setQueryData(query.queryKey, data, { updatedAt: 0 });
    } catch (error) {
      reportError(`Reading the cached ${query.queryKey[0]} query failed`, error);
    }
  }

  private async saveQuery(query: PersistedQuery): Promise<void> {
    const data = this.queryClient.getQueryData(query.queryKey);
    if (data === undefined || data === this.savedData.get(query)) return;

    // Data that cannot be stored must not leave an outdated copy behind.
    const storedValue = this.getStoredValue(query);
    const parsed = query.schema.safeParse(data);
    try {
      await (parsed.success ? storedValue.write(parsed.data) : storedValue.remove());
    } catch (error) {
      if (!(error instanceof ValueTooLargeError)) throw error;
      await storedValue.remove();
    }
    this.savedData.set(query, data);
  }

  private getStoredValue({ queryKey, schema }: PersistedQuery) {
    return createStoredValue(this.storage, { key: queryKey[0], version: CACHE_VERSION, schema });
  }
}
