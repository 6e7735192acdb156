import { bandUnderFeet } from '../equipment/bands';
import { dualCables } from '../equipment/cables';
import { barbell, dumbbells, landmine, rackedKettlebell } from '../equipment/freeWeights';
import { handLevers, smithFrame } from '../equipment/machines';
import type { Equipment } from '../equipment/shapes';
import {
  backrest,
  chair,
  CHAIR_HEIGHT,
  counter,
  COUNTER_HEIGHT,
  rack,
  seat,
} from '../equipment/supports';
import type { Arm, Pose } from '../pose/types';
import {
  BAND_AT_SHOULDER,
  HAND_ON_HIP,
  OVERHAND,
  plantFoot,
  plantHand,
  RECLINED,
  STAGGERED,
  STANDING,
} from './stances';
import type { Movement, Movements } from './types';

/** The bar passes in front of the face, and ends `lockoutZ` in front of the shoulders. */
const createBarPress = (body: Pose, equipment: Equipment[], lockoutZ = 0): Movement => ({
  start: {
    ...body,
    curl: -6,
    arm: { hand: [0.29, 0.05, 0.125], space: 'shoulders', elbow: [0.4, -1, 0.5], thumb: OVERHAND },
  },
  keys: [
    { curl: -7, arm: { hand: [0.29, 0.36, 0.12], elbow: [0.8, -0.6, 0.6] } },
    { curl: -2, arm: { hand: [0.29, 0.655 - lockoutZ / 12, lockoutZ], elbow: [1, -0.3, 0.4] } },
  ],
  equipment: [barbell, ...equipment],
  view: [36, 8],
});

const createHandlePress = (body: Pose, equipment: Equipment[], lockoutX = 0.21): Movement => ({
  start: {
    ...body,
    arm: { hand: [0.41, 0.13, 0.09], space: 'shoulders', elbow: [0.8, -1, 0.4], thumb: OVERHAND },
  },
  keys: [{ arm: { hand: [lockoutX, 0.652, 0.02], elbow: [1, -0.4, 0.4] } }],
  equipment,
  view: [30, 8],
});

const PIKE_ELBOW = [0.6, -0.6, 0.7] as const;
const ARNOLD_ARM: Arm = { flex: 48, spread: -2, bend: 128, pronation: -90 };

export const VERTICAL_PUSH: Movements = {
  overhead_press: createBarPress(STANDING, []),
  dumbbell_shoulder_press: createHandlePress(STANDING, [dumbbells]),
  machine_shoulder_press: createHandlePress(
    RECLINED,
    [seat, backrest, handLevers([0.52, 1.4, -0.7], -0.7)],
    0.33,
  ),
  seated_dumbbell_press: createHandlePress(RECLINED, [dumbbells, seat, backrest]),
  kettlebell_press: {
    start: {
      ...STANDING,
      arm: { hand: [0.13, 0.03, 0.2], space: 'shoulders', elbow: [0.3, -1, 0.3] },
      rightArm: { spread: 22, bend: 10 },
    },
    keys: [
      { arm: { hand: [0.3, 0.33, 0.14], elbow: [0.8, -0.7, 0.6] } },
      { arm: { hand: [0.21, 0.665, 0], elbow: [1, -0.3, 0.6] } },
    ],
    equipment: [rackedKettlebell],
    view: [24, 8],
  },
  arnold_press: {
    start: { ...STANDING, arm: ARNOLD_ARM },
    keys: [
      { arm: { flex: 105, spread: 48, turn: -12, bend: 92, pronation: 10 } },
      { arm: { flex: 176, spread: 6, turn: 40, bend: 8, pronation: 50 } },
    ],
    equipment: [dumbbells],
    view: [30, 8],
    poster: 'start',
  },
  cable_shoulder_press: {
    ...createHandlePress(STANDING, [dualCables([0.72, 0.16, -0.2], -0.14)]),
    view: [20, 8],
  },
  landmine_press: {
    start: {
      ...STAGGERED,
      pitch: 8,
      arm: { hand: [0.2, -0.02, 0.19], space: 'shoulders', elbow: [0.2, -1, -0.2] },
      rightArm: HAND_ON_HIP,
    },
    keys: [{ pitch: 13, arm: { hand: [0.2, 0.31, 0.555] } }],
    equipment: [landmine([0.2, 0.05, 1.95], 0.05, 'left')],
    view: [66, 10],
  },
  seated_barbell_press: createBarPress(RECLINED, [seat, backrest, rack(-0.5, 1.35)]),
  smith_shoulder_press: {
    ...createBarPress(RECLINED, [seat, backrest, smithFrame], 0.105),
    view: [30, 8],
  },
  band_shoulder_press: {
    start: { ...STANDING, arm: { ...BAND_AT_SHOULDER, elbow: [0.7, -1, 0] } },
    keys: [{ arm: { hand: [0.27, 0.645, 0.14] } }],
    equipment: [bandUnderFeet],
    view: [30, 8],
  },
  incline_pike_push_up: {
    start: {
      position: [0, 0.94, 0.01],
      pitch: 78,
      arm: plantHand([0.27, COUNTER_HEIGHT + 0.03, 1.05], PIKE_ELBOW),
      leg: plantFoot(0.12, -0.1),
    },
    keys: [{ position: [0, 0.945, 0.24], pitch: 84, leg: { heelLift: 22 } }],
    equipment: [counter(1.04)],
    view: [96, 14],
  },
  pike_push_up: {
    start: {
      position: [0, 0.9, 0.415],
      pitch: 143,
      arm: plantHand([0.27, 0.03, 1.06], PIKE_ELBOW),
      leg: { ...plantFoot(0.1, -0.08, 0), heelLift: 40 },
    },
    keys: [{ position: [0, 0.72, 0.7], pitch: 138, nod: -10, leg: { heelLift: 62 } }],
    view: [72, 12],
  },
  elevated_pike_push_up: {
    start: {
      position: [0, 1.085, 0.74],
      pitch: 164,
      arm: plantHand([0.27, 0.03, 1], PIKE_ELBOW),
      leg: { ankle: [0.1, CHAIR_HEIGHT + 0.08, -0.13], heelLift: 72 },
    },
    keys: [{ position: [0, 0.85, 0.88], pitch: 157, nod: -10, leg: { heelLift: 88 } }],
    equipment: [chair(-0.08)],
    view: [72, 12],
  },
};
