import type { Comparison, ExerciseChange, ProposalResponse } from '@/api/generated';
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

export function createComparison(overrides: Partial<Comparison> = {}): Comparison {
  const summary = { session_names: ['Full body A'], weekdays: [0, 2, 4] };
  return {
    before: { ...summary, working_set_count: 13, minutes_per_session: 44 },
    after: { ...summary, working_set_count: 12, minutes_per_session: 38 },
    changes: [createExerciseChange()],
    notices: [],
    ...overrides,
  };
}

export function createProposal(overrides: Partial<ProposalResponse> = {}): ProposalResponse {
  return {
    id: createId(),
    status: 'pending',
    scope: 'session',
    comparison: createComparison(),
    created_at: '2027-01-13T09:41:00Z',
    ...overrides,
  };
}
