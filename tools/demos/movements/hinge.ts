import { bandUnderFeet } from '../equipment/bands';
import { cable, rope } from '../equipment/cables';
import {
  barbell,
  dumbbells,
  hangingKettlebell,
  leftDumbbell,
  swungKettlebell,
} from '../equipment/freeWeights';
import { smithFrame } from '../equipment/machines';
import type { Equipment } from '../equipment/shapes';
import type { Arm, Pose } from '../pose/types';
import { LOCKOUT } from './deadlift';
import {
  BAR_ON_BACK,
  CROSSED_ARMS,
  HANDS_TOGETHER,
  LOADED_ARM,
  plantFoot,
  STANDING,
  THUMB_FORWARD,
} from './stances';
import type { Movement, Movements } from './types';

const BOTTOM: Partial<Pose> = { position: [0, 0.885, -0.26], pitch: 72, curl: -4, nod: -10 };
const WIDE_STANCE: Pose = { ...STANDING, position: [0, 0.935, 0], leg: plantFoot(0.24, -0.02, 18) };

const createRomanianDeadlift = (
  equipment: Equipment[],
  arm: Arm = {},
  bottomFlex = 56,
): Movement => ({
  start: { ...LOCKOUT, arm: { ...LOCKOUT.arm, ...arm } },
  keys: [{ ...BOTTOM, arm: { flex: bottomFlex } }],
  equipment,
  view: [118, 10],
});

const createSingleLegDeadlift = (rightArm: Arm, equipment: Equipment[]): Movement => ({
  start: {
    ...STANDING,
    position: [-0.04, 0.945, 0],
    arm: { ...LOADED_ARM, flex: 6, spread: 7 },
    rightArm,
    leg: { flex: -8, bend: 22 },
    rightLeg: plantFoot(0.08, -0.02),
  },
  keys: [
    {
      position: [-0.04, 0.915, -0.14],
      pitch: 78,
      nod: -8,
      arm: { flex: 72, spread: 0 },
      rightArm: { flex: 72 },
      leg: { flex: 0, bend: 4 },
    },
  ],
  equipment,
  view: [104, 10],
});

export const HINGE: Movements = {
  romanian_deadlift: { ...createRomanianDeadlift([barbell]), view: [126, 12] },
  dumbbell_romanian_deadlift: createRomanianDeadlift([dumbbells], { flex: 16, spread: 0 }, 60),
  kettlebell_romanian_deadlift: {
    ...createRomanianDeadlift([hangingKettlebell], HANDS_TOGETHER, 62),
    view: [100, 10],
  },
  kettlebell_swing: {
    start: {
      ...WIDE_STANCE,
      position: [0, 0.82, -0.27],
      pitch: 66,
      nod: -18,
      arm: { ...HANDS_TOGETHER, flex: 32 },
    },
    keys: [
      { position: [0, 0.92, -0.06], pitch: 16, nod: -6, arm: { flex: 34 } },
      { position: [0, 0.935, 0], pitch: -2, nod: 0, arm: { flex: 80 } },
    ],
    equipment: [swungKettlebell],
    tempo: { startPause: 0, forward: 1, endPause: 0, backward: 1 },
    view: [72, 10],
  },
  single_leg_romanian_deadlift: createSingleLegDeadlift({ spread: 35, bend: 10 }, [leftDumbbell]),
  cable_pull_through: {
    start: {
      ...WIDE_STANCE,
      pitch: 4,
      protraction: 0.02,
      arm: { flex: 8, spread: -14, thumb: THUMB_FORWARD },
    },
    keys: [{ ...BOTTOM, position: [0, 0.85, -0.26], pitch: 68, arm: { flex: 30 } }],
    equipment: [cable(rope, [0, 0.16, -1], [0, 0, -0.14])],
    view: [76, 10],
  },
  good_morning: {
    start: { ...STANDING, arm: BAR_ON_BACK },
    keys: [BOTTOM],
    equipment: [barbell],
    view: [124, 12],
  },
  smith_romanian_deadlift: {
    start: LOCKOUT,
    keys: [
      { position: [0, 0.918, -0.13], pitch: 37, nod: -5, arm: { flex: 32.5 } },
      { ...BOTTOM, arm: { flex: 61 } },
    ],
    equipment: [barbell, smithFrame],
    view: [146, 12],
  },
  band_romanian_deadlift: createRomanianDeadlift([bandUnderFeet], { thumb: THUMB_FORWARD }),
  bodyweight_good_morning: {
    start: { ...STANDING, ...CROSSED_ARMS },
    keys: [BOTTOM],
    view: [108, 10],
  },
  bodyweight_single_leg_deadlift: createSingleLegDeadlift({ spread: 7, bend: 4 }, []),
};
