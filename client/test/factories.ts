import type {
  ExerciseResponse,
  FinishedSessionResponse,
  LifeModeResponse,
  LoggedSetResponse,
  PlannedExercise,
  PlannedSet,
  PlanResponse,
  ProfileResponse,
  SessionResponse,
  UserResponse,
} from '@/api/generated';
import { createId } from '@/utils/createId';
import { getDeviceTimeZone } from '@/utils/getDeviceTimeZone';

// The defaults agree with each other, and with the start time of FakeClock.
const TODAY = '2027-01-13';
const EXERCISE_ID = 'barbell_back_squat';

export function createUser(overrides: Partial<UserResponse> = {}): UserResponse {
  return { id: createId(), email: 'sam@example.com', time_zone: getDeviceTimeZone(), ...overrides };
}

export function createProfile(overrides: Partial<ProfileResponse> = {}): ProfileResponse {
  return {
    sex: 'male',
    birth_year: 1994,
    height_cm: 180,
    bodyweight_kg: 80,
    height_unit: 'cm',
    diet_type: 'omnivore',
    allergies: [],
    experience: 'intermediate',
    weekdays: [0, 2, 4],
    session_minutes: 45,
    equipment: ['barbell', 'rack', 'bench', 'dumbbells'],
    weight_unit: 'kg',
    bar_kg: 20,
    max_dumbbell_kg: null,
    step_kg_by_exercise: {},
    coach_persona: 'warm',
    has_voice_cues: true,
    is_running_enabled: true,
    max_protein_g: null,
    is_glp1_mode: false,
    ...overrides,
  };
}

export function createExercise(overrides: Partial<ExerciseResponse> = {}): ExerciseResponse {
  return {
    id: EXERCISE_ID,
    name: 'Back squat',
    aliases: [],
    cues: ['Brace before you descend', 'Knees follow your toes', 'Drive up through mid-foot'],
    demo_asset_key: EXERCISE_ID,
    primary_muscle: 'quads',
    secondary_muscles: ['glutes'],
    movement_pattern: 'squat',
    load_type: 'barbell',
    required_equipment: ['barbell', 'rack'],
    is_compound: true,
    is_unilateral: false,
    implement_count: 1,
    ...overrides,
  };
}

export function createPlannedSet(overrides: Partial<PlannedSet> = {}): PlannedSet {
  return {
    id: createId(),
    kind: 'working',
    order: 0,
    target_kg: 100,
    target_reps: 5,
    target_duration_seconds: null,
    ...overrides,
  };
}

/** Defaults to three working sets of 100 kg × 5, without warm-ups. */
export function createPlannedExercise(overrides: Partial<PlannedExercise> = {}): PlannedExercise {
  return {
    exercise_id: EXERCISE_ID,
    reason: {
      rule: 'weight_progression',
      text: 'Up 2.5 kg: you had 2 reps to spare',
      trend: 'up',
      change_label: '2.5',
    },
    is_calibration: false,
    paused_region: null,
    rest_seconds: 150,
    warmup_rest_seconds: 45,
    min_kg: 20,
    step_kg: 2.5,
    sets: [0, 1, 2].map((order) => createPlannedSet({ order })),
    ...overrides,
  };
}

export function createPausedExercise(overrides: Partial<PlannedExercise> = {}): PlannedExercise {
  return createPlannedExercise({ paused_region: 'knee', ...overrides });
}

export function createSession(overrides: Partial<SessionResponse> = {}): SessionResponse {
  return {
    id: createId(),
    revision: 0,
    name: 'Full body A',
    date: TODAY,
    status: 'planned',
    adjustments: [],
    estimated_minutes: 44,
    trimmed_set_count: 0,
    block_number: 1,
    week_in_block: 1,
    started_at: null,
    finished_at: null,
    exercises: [createPlannedExercise()],
    logged_sets: [],
    ...overrides,
  };
}

export function createLoggedSet(overrides: Partial<LoggedSetResponse> = {}): LoggedSetResponse {
  return {
    id: createId(),
    revision: 0,
    session_id: createId(),
    planned_set_id: null,
    exercise_id: EXERCISE_ID,
    kind: 'working',
    order: 0,
    kg: 100,
    reps: 5,
    duration_seconds: null,
    rir: null,
    is_failed_attempt: false,
    target_kg: 100,
    target_reps: 5,
    target_duration_seconds: null,
    logged_at: `${TODAY}T09:41:00Z`,
    source: 'phone',
    heart_rate_bpm: null,
    ...overrides,
  };
}

/** Defaults to a session two days ago with one logged set. */
export function createFinishedSession(
  overrides: Partial<FinishedSessionResponse> = {},
): FinishedSessionResponse {
  const { id = createId(), date = '2027-01-11' } = overrides;
  return {
    id,
    revision: 2,
    name: 'Full body A',
    date,
    started_at: `${date}T09:00:00Z`,
    finished_at: `${date}T09:45:00Z`,
    adjustments: [],
    record_set_ids: [],
    logged_sets: [createLoggedSet({ session_id: id, revision: 1, logged_at: `${date}T09:05:00Z` })],
    ...overrides,
  };
}

export function createPlan(overrides: Partial<PlanResponse> = {}): PlanResponse {
  return {
    today: TODAY,
    sessions: [createSession()],
    results_by_exercise: {},
    planned_cardio: [],
    cardio_sessions: [],
    notices: [],
    life_modes: [],
    ...overrides,
  };
}

/** Defaults to travel from Monday 11 January until Friday 15 January 2027. */
export function createLifeMode(overrides: Partial<LifeModeResponse> = {}): LifeModeResponse {
  return {
    mode: 'travel',
    start_date: '2027-01-11',
    end_date: '2027-01-15',
    is_full_rest: false,
    equipment: ['dumbbells'],
    ...overrides,
  };
}
