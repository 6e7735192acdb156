import { anchoredBand } from '../equipment/bands';
import { cable, leftHandle, rope, straightBar } from '../equipment/cables';
import { cuppedDumbbell, curlBar, dumbbells, kettlebellByHorns } from '../equipment/freeWeights';
import type { Equipment } from '../equipment/shapes';
import { counter, COUNTER_HEIGHT, wall } from '../equipment/supports';
import type { Arm } from '../pose/types';
import { AT_PREACHER_BENCH, PREACHER_MACHINE } from './elbowFlexion';
import {
  HAND_ON_HIP,
  OVERHAND,
  pivotOnToes,
  placeHandOnWall,
  plantHand,
  STAGGERED,
  STANDING,
  SUPINE,
} from './stances';
import type { Movement, Movements } from './types';

const createPushdown = (arm: Arm, equipment: Equipment[], rightArm?: Arm): Movement => ({
  start: {
    ...STANDING,
    position: [0, 0.935, -0.06],
    pitch: 12,
    arm: { flex: 20, spread: 3, bend: 100, ...arm },
    rightArm,
  },
  keys: [{ arm: { bend: 5 } }],
  equipment,
  view: [104, 8],
  poster: 'start',
});

const createOverheadExtension = (equipment: Equipment[], handX: number): Movement => ({
  start: {
    ...STANDING,
    nod: 10,
    arm: { hand: [handX, 0.25, -0.25], space: 'chest', elbow: [0.25, 0.6, 1] },
  },
  keys: [{ arm: { hand: [handX, 0.55, -0.25] } }, { arm: { hand: [handX, 0.655, -0.02] } }],
  equipment,
  view: [140, 10],
  poster: 'start',
});

const createSkullCrusher = (arm: Arm, equipment: Equipment[], bend: number): Movement => ({
  start: { ...SUPINE, arm: { flex: 108, bend, ...arm } },
  keys: [{ arm: { flex: 102, bend: 4 } }],
  equipment,
  view: [52, 20],
  poster: 'start',
});

export const ELBOW_EXTENSION: Movements = {
  triceps_pushdown: createPushdown({ spread: 1, thumb: OVERHAND }, [
    cable(straightBar, [0, 2, 0.5], [0, 0, 0.25]),
  ]),
  overhead_triceps_extension: createOverheadExtension([cuppedDumbbell], 0.05),
  cable_overhead_extension: {
    start: { ...STAGGERED, pitch: 30, nod: 6, arm: { flex: 152, spread: 4, turn: 20, bend: 120 } },
    keys: [{ arm: { bend: 6 } }],
    equipment: [cable(rope, [0, 1.85, -0.8], [0, 0, -0.14])],
    view: [78, 8],
  },
  skull_crusher: createSkullCrusher({ thumb: OVERHAND }, [curlBar], 98),
  machine_triceps_extension: {
    start: { ...AT_PREACHER_BENCH, arm: { ...AT_PREACHER_BENCH.arm, bend: 112, thumb: OVERHAND } },
    keys: [{ arm: { bend: 8 } }],
    equipment: PREACHER_MACHINE,
    view: [56, 10],
  },
  dumbbell_skull_crusher: createSkullCrusher({}, [dumbbells], 112),
  single_arm_pushdown: createPushdown(
    { spread: 6, pronation: 80 },
    [cable(leftHandle, [0.2, 2, 0.5], [0, 0, 0.25])],
    HAND_ON_HIP,
  ),
  kettlebell_triceps_extension: createOverheadExtension([kettlebellByHorns], 0.085),
  band_pushdown: createPushdown({ turn: 10 }, [anchoredBand([0, 2, 0.65])]),
  wall_triceps_extension: {
    start: { ...pivotOnToes(0, 0), pitch: 13, arm: placeHandOnWall([0.17, 1.55, 0.72]) },
    keys: [{ pitch: 24, leg: { heelLift: 4 } }],
    equipment: [wall(0.75)],
    view: [108, 8],
  },
  bodyweight_triceps_extension: {
    start: {
      ...pivotOnToes(0, 30),
      pitch: 37,
      arm: plantHand([0.16, COUNTER_HEIGHT + 0.03, 1.2], [0.1, -1, 0]),
    },
    keys: [{ pitch: 49, nod: 0 }],
    equipment: [counter(1.2)],
    view: [102, 12],
  },
};
