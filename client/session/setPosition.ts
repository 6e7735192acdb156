import { formatCount } from '@/utils/formatCount';

import { getPendingSets } from './sessionSets';
import type { ActiveSession, SessionExercise, SessionSet } from './types';

export function findExercise(session: ActiveSession, set: SessionSet): SessionExercise {
  const exercise = session.exercises.find(({ id }) => id === set.exerciseId);
  if (!exercise) throw new Error(`Session ${session.id} has no exercise "${set.exerciseId}".`);
  return exercise;
}

/** The pending sets from `exerciseId` on, wrapping round. An unknown id starts at the first. */
export function listPendingSetsFrom(
  exercises: readonly SessionExercise[],
  exerciseId: string | null,
): SessionSet[] {
  const index = Math.max(
    0,
    exercises.findIndex(({ id }) => id === exerciseId),
  );
  const rotatedExercises = [...exercises.slice(index), ...exercises.slice(0, index)];
  return getPendingSets(rotatedExercises.flatMap(({ sets }) => sets));
}

/** The sets that are pending once `set` is logged, in the order in which they become current. */
export function listFollowingSets(session: ActiveSession, set: SessionSet): SessionSet[] {
  const isPassedWarmup = (other: SessionSet) =>
    other.kind === 'warmup' && set.kind === 'working' && other.exerciseId === set.exerciseId;
  const pendingSets = listPendingSetsFrom(session.exercises, set.exerciseId);
  return pendingSets.filter((other) => other.key !== set.key && !isPassedWarmup(other));
}

export function findFollowingSet(session: ActiveSession, set: SessionSet): SessionSet | null {
  return listFollowingSets(session, set)[0] ?? null;
}

/** "set 2" or "warm-up 1". */
export function formatSetNumber(set: SessionSet): string {
  return `${set.kind === 'warmup' ? 'warm-up' : 'set'} ${set.order + 1}`;
}

/** "set 2 of 3" or "warm-up 1 of 2". */
export function formatSetPosition(set: SessionSet, exercise: SessionExercise): string {
  const orders = exercise.sets.filter(({ kind }) => kind === set.kind).map(({ order }) => order);
  return `${formatSetNumber(set)} of ${Math.max(...orders) + 1}`;
}

/** "Back squat, set 2" */
export function formatExerciseAndSet(session: ActiveSession, set: SessionSet): string {
  return `${findExercise(session, set).details.name}, ${formatSetNumber(set)}`;
}

/** "1 of 13 sets" */
export function formatSetProgress({ loggedSetCount, totalSetCount }: ActiveSession): string {
  return `${loggedSetCount} of ${formatCount(totalSetCount, 'set')}`;
}
