import { band } from '../equipment/bands';
import { dualCables } from '../equipment/cables';
import { barbell, dumbbells, rackedKettlebell } from '../equipment/freeWeights';
import { getGrip } from '../equipment/landmarks';
import { handLevers, smithFrame } from '../equipment/machines';
import { beam, crossbar, type Equipment, post } from '../equipment/shapes';
import {
  backrest,
  counter,
  COUNTER_HEIGHT,
  fittedBench,
  rack,
  seat,
  wall,
} from '../equipment/supports';
import { getPoint } from '../pose/frames';
import type { Arm, Point, Pose } from '../pose/types';
import {
  KNEELING,
  LONG_TEMPO,
  ON_FLAT_BENCH,
  OVERHAND,
  pivotOnToes,
  placeHandOnWall,
  plantHand,
  RECLINED,
  STAGGERED,
  STANDING,
  SUPINE,
} from './stances';
import type { Movement, Movements } from './types';

/** A press along `path`, in world axes from the point between the shoulders. */
export function createPress(
  body: Pose,
  path: [Point, Point],
  equipment: Equipment[],
  arm: Arm = {},
): Movement {
  return {
    start: {
      ...body,
      arm: {
        hand: path[0],
        space: 'shoulders',
        elbow: [0.8, -0.55, -0.7],
        thumb: OVERHAND,
        ...arm,
      },
    },
    keys: [{ arm: { hand: path[1] } }],
    equipment,
    view: [38, 30],
  };
}

const TUCKED: Arm = { elbow: [0.35, -1, -0.6] };
const FORWARD_PATH: [Point, Point] = [
  [0.34, -0.1, 0.17],
  [0.17, -0.06, 0.625],
];

/** Rollers behind the knees and in front of the ankles. */
export const legHooks: Equipment = ({ start }) => {
  const knee = getPoint(start.left.shin, [0, 0.08, -0.13]).setX(0);
  const ankle = getPoint(start.left.shin, [0, 0.36, 0.08]).setX(0);
  return [
    crossbar(knee, 0.42, 0.05, 'padding'),
    crossbar(ankle, 0.42, 0.045, 'padding'),
    beam(knee, ankle, 0.04),
    ...post(knee),
  ];
};

export const ON_DECLINE_BENCH: Pose = {
  ...ON_FLAT_BENCH,
  position: [0, 0.68, 0],
  pitch: -105,
  curl: -3,
  leg: { flex: 8, spread: 3, bend: 85 },
};

const bandBehindBack = band(({ left, right }) => [
  getGrip(left),
  ...[left, right].flatMap(({ chest }, index) => {
    const points = [getPoint(chest, [0.195, 0.36, -0.05]), getPoint(chest, [0.13, 0.38, -0.13])];
    return index === 0 ? points : points.reverse();
  }),
  getGrip(right),
]);

const createPushUp = (
  arm: Arm,
  topPitch: number,
  bottomPitch: number,
  base: Partial<Pose> = {},
): Movement => ({
  start: { ...pivotOnToes(), arm, pitch: topPitch, nod: -6, ...base },
  keys: [{ pitch: bottomPitch }],
  view: [54, 16],
  poster: 'start',
});

const WIDE_HAND: Arm = {
  ...plantHand([0.49, 0.03, 1.32]),
  fingers: [1, 0, 0.6],
  thumb: [-0.6, 0, 1],
};

export const HORIZONTAL_PUSH: Movements = {
  bench_press: createPress(
    ON_FLAT_BENCH,
    [
      [0.39, 0.165, 0.11],
      [0.39, 0.598, 0],
    ],
    [barbell, fittedBench, rack(-0.82, 1)],
  ),
  dumbbell_bench_press: createPress(
    ON_FLAT_BENCH,
    [
      [0.42, 0.18, 0.1],
      [0.18, 0.632, 0],
    ],
    [dumbbells, fittedBench],
  ),
  machine_chest_press: {
    ...createPress(
      RECLINED,
      [
        [0.35, -0.08, 0.2],
        [0.3, -0.05, 0.615],
      ],
      [seat, backrest, handLevers([0.44, 1.7, 0.3], -0.55)],
    ),
    view: [64, 12],
  },
  dumbbell_floor_press: createPress(
    SUPINE,
    [
      [0.43, 0.255, 0.13],
      [0.18, 0.632, 0],
    ],
    [dumbbells],
  ),
  cable_chest_press: {
    ...createPress(STAGGERED, FORWARD_PATH, [dualCables([0.62, 1.35, -0.7], -0.14)]),
    view: [36, 10],
  },
  floor_press: createPress(
    SUPINE,
    [
      [0.39, 0.26, 0.12],
      [0.39, 0.598, 0],
    ],
    [barbell],
  ),
  kettlebell_floor_press: {
    ...createPress(
      { ...SUPINE, rightArm: { ...SUPINE.arm, spread: 35 } },
      [
        [0.38, 0.26, 0.18],
        [0.2, 0.632, 0],
      ],
      [rackedKettlebell],
      { thumb: [-0.6, 0, -0.8] },
    ),
    view: [58, 26],
  },
  close_grip_bench_press: createPress(
    ON_FLAT_BENCH,
    [
      [0.21, 0.165, 0.17],
      [0.21, 0.632, 0],
    ],
    [barbell, fittedBench, rack(-0.82, 1)],
    TUCKED,
  ),
  smith_bench_press: {
    ...createPress(
      ON_FLAT_BENCH,
      [
        [0.39, 0.165, 0.09],
        [0.39, 0.59, 0.09],
      ],
      [barbell, fittedBench, smithFrame],
    ),
    view: [34, 24],
  },
  decline_bench_press: {
    ...createPress(
      ON_DECLINE_BENCH,
      [
        [0.39, 0.2, 0.09],
        [0.39, 0.598, 0.02],
      ],
      [barbell, fittedBench, legHooks, rack(-0.82, 1)],
    ),
    view: [52, 28],
  },
  band_chest_press: { ...createPress(STANDING, FORWARD_PATH, [bandBehindBack]), view: [48, 10] },
  push_up: createPushUp(plantHand([0.28, 0.03, 1.25]), 73.3, 87),
  incline_push_up: {
    ...createPushUp(
      plantHand([0.3, COUNTER_HEIGHT + 0.03, 0.98], [1, -0.25, -0.8]),
      32,
      43,
      pivotOnToes(0, 25),
    ),
    equipment: [counter(0.98)],
    view: [66, 16],
  },
  knee_push_up: createPushUp(plantHand([0.28, 0.03, 0.81]), 57.5, 79, {
    anchor: 'knees',
    position: KNEELING.position,
    leg: { bend: 62, footPitch: 40 },
  }),
  wall_push_up: {
    start: {
      ...pivotOnToes(0, 0),
      pitch: 14,
      arm: { ...placeHandOnWall([0.3, 1.36, 0.72]), elbow: [1, -0.8, -0.3] },
    },
    keys: [{ pitch: 23, leg: { heelLift: 4 } }],
    equipment: [wall(0.75)],
    view: [108, 8],
  },
  diamond_push_up: {
    ...createPushUp(
      { ...plantHand([0.085, 0.03, 1.2], [0.5, -1, -0.5]), fingers: [-0.45, 0, 1] },
      73.8,
      85,
    ),
    view: [40, 16],
  },
  archer_push_up: {
    start: { ...pivotOnToes(), pitch: 86.5, yaw: 8, arm: WIDE_HAND },
    keys: [
      { pitch: 79, yaw: 0 },
      { pitch: 86.5, yaw: -8 },
    ],
    tempo: LONG_TEMPO,
    view: [22, 20],
  },
};
