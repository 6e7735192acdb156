import type { Comparison, ExerciseChange, PlanSummary, ProposalResponse } from '@/api/generated';
import { createId } from '@/utils/createId';

import { createExercise, createPlannedExercise, createPlannedSet } from './factories';

export const GOBLET_SQUAT = createExercise({
  id: 'goblet_squat',
  name: 'Goblet squat',
  load_type: 'dumbbell',
  required_equipment: ['dumbbells'],
});

export function createWorkingSets(count: number, kg: number, reps: number) {
  return Array.from({ length: count }, (_, order) =>
    createPlannedSet({ order, target_kg: kg, target_reps: reps }),
  );
}

/** Defaults to replacing 3 × 5 back squats at 100 kg with 2 × 10 goblet squats at 30 kg. */
export function createExerciseChange(overrides: Partial<ExerciseChange> = {}): ExerciseChange {
  return {
    kind: 'replaced',
    session_names: ['Full body A'],
    before: createPlannedExercise(),
    after: createPlannedExercise({
      exercise_id: GOBLET_SQUAT.id,
      sets: createWorkingSets(2, 30, 10),
    }),
    ...overrides,
  };
}

function createPlanSummary(setCount: number, minutes: number): PlanSummary {
  return {
    sessions: [{ name: 'Full body A', working_set_count: setCount, estimated_minutes: minutes }],
    working_set_count: setCount,
    minutes_per_session: minutes,
    weekdays: [0, 2, 4],
  };
}

export function createComparison(overrides: Partial<Comparison> = {}): Comparison {
  return {
    before: createPlanSummary(13, 44),
    after: createPlanSummary(12, 38),
    changes: [createExerciseChange()],
    date_changes: [],
    notices: [],
    ...overrides,
  };
}

export function createProposal(overrides: Partial<ProposalResponse> = {}): ProposalResponse {
  return {
    id: createId(),
    status: 'pending',
    title: 'Swap back squat',
    scope: 'session',
    session_id: null,
    can_change_scope: false,
    can_undo: false,
    covered_regions: [],
    comparison: createComparison(),
    created_at: '2027-01-13T09:41:00Z',
    ...overrides,
  };
}
