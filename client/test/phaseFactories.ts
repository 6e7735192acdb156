import type { DailyTargets, NutritionTargetsResponse, PhaseSummary } from '@/api/generated';

export function createDailyTargets(overrides: Partial<DailyTargets> = {}): DailyTargets {
  return { kcal: 2600, protein_g: 164, carbs_g: 304, fat_g: 81, ...overrides };
}

export function createPhaseSummary(overrides: Partial<PhaseSummary> = {}): PhaseSummary {
  return {
    id: '7b0f6a52-3c1e-4d8a-9f41-2a6c5e8d1b37',
    goal: 'cut',
    start_date: '2026-01-05',
    start_kg: 82,
    planned_week_count: 12,
    target_rate_percent: -0.75,
    pace: 'on_pace',
    rate_percent: -0.7,
    is_early_estimate: false,
    advice: null,
    ...overrides,
  };
}

export function createNutritionTargets(
  overrides: Partial<NutritionTargetsResponse> = {},
): NutritionTargetsResponse {
  return {
    maintenance: createDailyTargets(),
    periods: [],
    phase: null,
    suggested_max_protein_g: null,
    ...overrides,
  };
}
