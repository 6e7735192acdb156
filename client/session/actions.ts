import type { SetInput } from '@/utils/setInput';
import { getWorkingSets } from '@/utils/totals';

import { adjustRest, type Rest } from './rest';
import { getPendingSets, getSetKey } from './sessionSets';
import type { SessionState } from './state';
import type { SessionExercise, SessionSet } from './types';

const MAX_SETS_PER_EXERCISE = 50;

/** The changes that write nothing to the server. */
export type SessionAction =
  | { type: 'openExercise'; exerciseId: string }
  /** Opens it only if no earlier exercise is pending, so that the session keeps its order. */
  | { type: 'openAddedExercise'; exerciseId: string; exercises: SessionExercise[] }
  /** Also restores a skipped set. */
  | { type: 'selectSet'; set: SessionSet }
  | { type: 'editSet'; setKey: string; changes: Partial<SetInput> }
  | { type: 'addSet'; exercise: SessionExercise }
  /** Removes a set that the user added, and marks any other as skipped. */
  | { type: 'skipSets'; sets: SessionSet[] }
  | { type: 'restoreExercise'; exercise: SessionExercise }
  | { type: 'adjustRest'; loggedSetId: string; deltaSeconds: number }
  | { type: 'replaceRest'; rest: Rest }
  | { type: 'skipRest'; loggedSetId: string };

function getNextOrder(exercise: SessionExercise): number {
  return Math.max(-1, ...getWorkingSets(exercise.sets).map((set) => set.order)) + 1;
}

export function canAddSet(exercise: SessionExercise): boolean {
  if (exercise.planned === null || exercise.isPaused) return false;
  return getNextOrder(exercise) < MAX_SETS_PER_EXERCISE;
}

function openExercise(state: SessionState, exerciseId: string): SessionState {
  return { ...state, currentExerciseId: exerciseId, isExercisePinned: true, selectedSetKey: null };
}

function restoreSets(state: SessionState, sets: SessionSet[]): SessionState {
  const keys = sets.map((set) => set.key);
  return { ...state, skippedSetKeys: state.skippedSetKeys.filter((key) => !keys.includes(key)) };
}

function addSet(state: SessionState, exercise: SessionExercise): SessionState {
  if (!canAddSet(exercise)) return state;
  const addedSet = { exerciseId: exercise.id, order: getNextOrder(exercise) };
  return { ...state, currentExerciseId: exercise.id, addedSets: [...state.addedSets, addedSet] };
}

function skipSets(state: SessionState, sets: SessionSet[]): SessionState {
  const pendingSets = getPendingSets(sets);
  const keys = pendingSets.map((set) => set.key);
  const plannedKeys = pendingSets.filter((set) => set.plannedSetId).map((set) => set.key);
  return {
    ...state,
    addedSets: state.addedSets.filter(
      ({ exerciseId, order }) =>
        !keys.includes(getSetKey(state.sessionId, exerciseId, 'working', order)),
    ),
    skippedSetKeys: [...state.skippedSetKeys, ...plannedKeys],
    drafts: Object.fromEntries(Object.entries(state.drafts).filter(([key]) => !keys.includes(key))),
    currentExerciseId: pendingSets[0]?.exerciseId ?? state.currentExerciseId,
    isExercisePinned: false,
    selectedSetKey: null,
  };
}

export function applyAction(state: SessionState, action: SessionAction, now: Date): SessionState {
  switch (action.type) {
    case 'openExercise':
      return openExercise(state, action.exerciseId);
    case 'openAddedExercise': {
      const [firstSet] = getPendingSets(action.exercises.flatMap(({ sets }) => sets));
      const isNext = firstSet?.exerciseId === action.exerciseId;
      return isNext ? openExercise(state, action.exerciseId) : state;
    }
    case 'selectSet':
      return {
        ...openExercise(restoreSets(state, [action.set]), action.set.exerciseId),
        selectedSetKey: action.set.key,
      };
    case 'editSet': {
      const draft = { ...state.drafts[action.setKey], ...action.changes };
      return { ...state, drafts: { ...state.drafts, [action.setKey]: draft } };
    }
    case 'addSet':
      return addSet(state, action.exercise);
    case 'skipSets':
      return skipSets(state, action.sets);
    case 'restoreExercise':
      return openExercise(restoreSets(state, action.exercise.sets), action.exercise.id);
    case 'adjustRest':
      if (state.rest?.loggedSetId !== action.loggedSetId) return state;
      return { ...state, rest: adjustRest(state.rest, action.deltaSeconds, now) };
    case 'replaceRest':
      return { ...state, rest: action.rest };
    case 'skipRest':
      return state.rest?.loggedSetId === action.loggedSetId ? { ...state, rest: null } : state;
  }
}
