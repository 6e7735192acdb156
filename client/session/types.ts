import type {
  ExerciseResponse,
  ExerciseResults,
  LoggedSetResponse,
  PlannedExercise,
  PlannedSet,
  PreviousSet,
  SetKind,
} from '@/api/generated';
import type { SetInput } from '@/utils/setInput';

import type { PersonalRecord } from './records';
import type { Rest } from './rest';

export type SetTarget = Pick<PlannedSet, 'target_kg' | 'target_reps' | 'target_duration_seconds'>;

export interface SessionSet {
  /** Identifies the set within its session, before and after it is logged. */
  key: string;
  exerciseId: string;
  /** Null for a set that the user added. */
  plannedSetId: string | null;
  kind: SetKind;
  order: number;
  status: 'pending' | 'logged' | 'skipped';
  target: SetTarget;
  /** The logged values, or else the values that logging the set would store. */
  input: SetInput;
  loggedSet: LoggedSetResponse | null;
  previousSet: PreviousSet | null;
}

export interface SessionExercise {
  id: string;
  details: ExerciseResponse;
  /** Null for an exercise that left the plan after some of its sets were logged. */
  planned: PlannedExercise | null;
  /** The results before this session. */
  results: ExerciseResults | undefined;
  sets: SessionSet[];
  /** The heaviest weight lifted, including in this session. */
  bestKg: number | null;
  /** This session's best set so far, if it is a record. */
  record: PersonalRecord | null;
  /** Whether the next working set is the first ever, which sets the weight of the others. */
  needsCalibration: boolean;
  isRecalibrated: boolean;
  /** Whether it loads an injured body region. `sets` then holds only the logged sets. */
  isPaused: boolean;
}

export interface ActiveSession {
  id: string;
  name: string;
  startedAt: string;
  exercises: SessionExercise[];
  exerciseIds: string[];
  /** Null when every set is logged, skipped or paused. */
  currentSet: SessionSet | null;
  expandedExerciseId: string | null;
  lastLoggedSet: LoggedSetResponse | null;
  /** Both counts cover working sets only and leave out skipped and paused ones. */
  loggedSetCount: number;
  totalSetCount: number;
  rest: Rest | null;
}
