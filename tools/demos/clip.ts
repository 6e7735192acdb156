import type { MuscleRegion } from './body/part';
import type { Exercise, Muscle } from './catalogue';
import type { Shape } from './equipment/shapes';
import { getMovement } from './movements';
import type { Movement, View } from './movements/types';
import { solveSkeleton } from './pose/skeleton';
import { getFrameProgresses, interpolatePose, resolveKeyPoses } from './pose/timeline';
import type { Pose, Tempo } from './pose/types';

export type Highlight = Partial<Record<MuscleRegion, 'primary' | 'secondary'>>;

export interface Still {
  pose: Pose;
  shapes: Shape[];
}

/** Everything that the page needs to draw some stills of one exercise. */
export interface Clip {
  view: View;
  highlight: Highlight;
  stills: Still[];
  /** The stills that the camera has to contain. */
  framing: Still[];
}

const DEFAULT_TEMPO: Tempo = { startPause: 0.25, forward: 1, endPause: 0.25, backward: 1 };
const FRAMING_PROGRESSES = [0, 0.25, 0.5, 0.75, 1];

const MUSCLE_REGIONS: Record<Muscle, MuscleRegion[]> = {
  chest: ['pectorals'],
  back: ['latissimus', 'rhomboids'],
  shoulders: ['deltoids'],
  biceps: ['biceps'],
  triceps: ['triceps'],
  quads: ['quadriceps'],
  hamstrings: ['hamstrings'],
  glutes: ['glutes'],
  calves: ['calves'],
  core: ['abdominals', 'obliques'],
};

/** The catalogue has one `back` muscle. These patterns work a different part of it. */
const BACK_REGIONS_BY_PATTERN: Record<string, MuscleRegion[]> = {
  back_extension: ['erectors'],
  deadlift: ['erectors'],
  hinge: ['erectors'],
  squat: ['erectors'],
  lateral_raise: ['trapezius'],
  olympic_lift: ['trapezius', 'erectors'],
  rear_delt: ['rhomboids', 'trapezius'],
  shrug: ['trapezius', 'rhomboids'],
};

function getHighlight(exercise: Exercise, primaryRegions?: MuscleRegion[]): Highlight {
  const getRegions = (muscle: Muscle) =>
    (muscle === 'back' && BACK_REGIONS_BY_PATTERN[exercise.pattern]) || MUSCLE_REGIONS[muscle];
  const highlight: Highlight = {};
  for (const region of exercise.secondaryMuscles.flatMap(getRegions))
    highlight[region] = 'secondary';
  for (const region of primaryRegions ?? getRegions(exercise.primaryMuscle))
    highlight[region] = 'primary';
  return highlight;
}

export function createStill(movement: Movement, progress: number): Still {
  const keyPoses = resolveKeyPoses(movement.start, movement.keys);
  const pose = interpolatePose(keyPoses, progress);
  const moment = {
    body: solveSkeleton(pose),
    start: solveSkeleton(interpolatePose(keyPoses, 0)),
    end: solveSkeleton(interpolatePose(keyPoses, 1)),
    progress,
  };
  return { pose, shapes: movement.equipment?.flatMap((equipment) => equipment(moment)) ?? [] };
}

export function createClip(exercise: Exercise, progresses: number[]): Clip {
  const movement = getMovement(exercise.key);
  return {
    view: movement.view,
    highlight: getHighlight(exercise, movement.primaryRegions),
    stills: progresses.map((progress) => createStill(movement, progress)),
    framing: FRAMING_PROGRESSES.map((progress) => createStill(movement, progress)),
  };
}

/** Returns the progress of each frame of the loop, which begins at the poster's key pose. */
export function getLoopProgresses({ tempo = DEFAULT_TEMPO, poster }: Movement): number[] {
  const progresses = getFrameProgresses(tempo);
  const posterIndex = progresses.indexOf(poster === 'start' ? 0 : 1);
  return [...progresses.slice(posterIndex), ...progresses.slice(0, posterIndex)];
}
