import { bandUnderFeet } from '../equipment/bands';
import { cable, doubleHandle } from '../equipment/cables';
import {
  barbell,
  createBarbell,
  cuppedDumbbell,
  dumbbells,
  kettlebellByHorns,
  landmine,
} from '../equipment/freeWeights';
import {
  hackSquatSled,
  legPressSled,
  seatHandles,
  shoulderLevers,
  smithFrame,
} from '../equipment/machines';
import type { Equipment } from '../equipment/shapes';
import { backrest, chair, seat } from '../equipment/supports';
import { getPoint } from '../pose/frames';
import type { Arm, Pose } from '../pose/types';
import {
  BAND_AT_SHOULDER,
  BAR_ON_BACK,
  CROSSED_ARMS,
  FRONT_RACK,
  HANDS_AT_CHEST,
  HORNS_AT_CHEST,
  LOADED_ARM,
  plantFoot,
  SEAT_GRIP,
  SHOULDER_PAD_GRIP,
  STANDING,
  THUMB_UP,
} from './stances';
import type { Movement, Movements } from './types';

const TOP: Pose = { ...STANDING, position: [0, 0.94, 0], pitch: 4, leg: plantFoot(0.2, -0.02, 22) };
const BOTTOM: Partial<Pose> = { position: [0, 0.44, -0.23], pitch: 38, nod: -18 };
/** With the load in front, the torso stays more upright. */
const UPRIGHT_BOTTOM: Partial<Pose> = { position: [0, 0.42, -0.2], pitch: 23, nod: -12 };
const REACHING_ARM: Arm = { flex: 88, pronation: 90, isOpen: true };

const createSquat = (arm: Arm, bottom: Partial<Pose>, equipment: Equipment[]): Movement => ({
  start: { ...TOP, arm },
  keys: [bottom],
  equipment,
  view: [42, 10],
});

const bodyweightSquat = createSquat(
  { ...REACHING_ARM, flex: 10, spread: 6 },
  { ...BOTTOM, arm: { flex: 124, spread: 0 } },
  [],
);

const barInElbows: Equipment = ({ body }) =>
  createBarbell(getPoint(body.left.forearm, [0, 0.065, 0.065]));

export const legPress: Movement = {
  start: {
    position: [0, 0.45, 0],
    pitch: -58,
    nod: 14,
    arm: SEAT_GRIP,
    leg: { ankle: [0.16, 1.06, 0.57], toeOut: 12, footPitch: -122 },
  },
  keys: [{ leg: { ankle: [0.16, 0.83, 0.34] } }],
  equipment: [seat, backrest, seatHandles, legPressSled()],
  view: [108, 16],
};

const ON_ONE_LEG: Pose = {
  ...STANDING,
  position: [0.04, 0.945, 0],
  arm: REACHING_ARM,
  leg: plantFoot(0.08, -0.02),
  rightLeg: { flex: 25, bend: 8 },
};

export const SQUAT: Movements = {
  back_squat: createSquat(BAR_ON_BACK, BOTTOM, [barbell]),
  leg_press: legPress,
  goblet_squat: createSquat({ ...HANDS_AT_CHEST, hand: [0.05, -0.06, 0.24] }, UPRIGHT_BOTTOM, [
    cuppedDumbbell,
  ]),
  front_squat: { ...createSquat(FRONT_RACK, UPRIGHT_BOTTOM, [barbell]), view: [34, 10] },
  hack_squat: {
    start: {
      position: [0, 0.9, 0],
      pitch: -35,
      nod: 8,
      arm: SHOULDER_PAD_GRIP,
      leg: { ankle: [0.17, 0.23, 0.53], toeOut: 14, footPitch: -22 },
    },
    keys: [{ position: [0, 0.58, 0.224] }],
    equipment: [hackSquatSled],
    view: [52, 12],
  },
  kettlebell_goblet_squat: createSquat(HORNS_AT_CHEST, UPRIGHT_BOTTOM, [kettlebellByHorns]),
  dumbbell_squat: {
    ...createSquat(
      LOADED_ARM,
      { position: [0, 0.48, -0.24], pitch: 34, nod: -16, arm: { flex: 32 } },
      [dumbbells],
    ),
    start: { ...STANDING, arm: LOADED_ARM },
  },
  machine_squat: {
    ...createSquat(SHOULDER_PAD_GRIP, { position: [0, 0.49, -0.24], pitch: 28, nod: -12 }, [
      shoulderLevers(1.3, -0.95),
    ]),
    view: [52, 10],
  },
  cable_squat: {
    ...createSquat(
      { ...HANDS_AT_CHEST, thumb: THUMB_UP },
      { ...UPRIGHT_BOTTOM, position: [0, 0.45, -0.26] },
      [cable(doubleHandle, [0, 0.16, 0.85], [0, 0, 0.14])],
    ),
    view: [66, 10],
  },
  zercher_squat: {
    ...createSquat(
      { flex: 26, spread: -1, turn: 22, bend: 104, pronation: -50 },
      { ...UPRIGHT_BOTTOM, position: [0, 0.5, -0.24], arm: { flex: 42 } },
      [barInElbows],
    ),
    view: [34, 10],
  },
  landmine_squat: {
    start: {
      ...TOP,
      position: [0, 0.93, 0.1],
      pitch: 10,
      arm: { ...HANDS_AT_CHEST, hand: [0.04, -0.08, 0.22] },
    },
    keys: [UPRIGHT_BOTTOM],
    equipment: [landmine([0, 0.05, 1.9], 0.04)],
    view: [64, 12],
  },
  smith_squat: {
    start: {
      ...TOP,
      position: [0, 0.93, 0],
      pitch: 2,
      arm: BAR_ON_BACK,
      leg: plantFoot(0.2, 0.12, 20),
    },
    keys: [{ position: [0, 0.48, -0.205], pitch: 23, nod: -12 }],
    equipment: [barbell, smithFrame],
    view: [34, 10],
  },
  band_squat: {
    ...createSquat(BAND_AT_SHOULDER, { position: [0, 0.47, -0.24], pitch: 32, nod: -14 }, [
      bandUnderFeet,
    ]),
    start: { ...STANDING, arm: BAND_AT_SHOULDER },
  },
  bodyweight_squat: bodyweightSquat,
  chair_squat: {
    start: { ...TOP, ...CROSSED_ARMS },
    keys: [{ position: [0, 0.565, -0.32], pitch: 36, nod: -18 }],
    equipment: [chair(-0.44)],
    view: [52, 10],
  },
  single_leg_chair_squat: {
    start: ON_ONE_LEG,
    keys: [
      {
        position: [0.04, 0.565, -0.3],
        pitch: 38,
        nod: -18,
        arm: { flex: 124 },
        rightLeg: { flex: 112 },
      },
    ],
    equipment: [chair(-0.44)],
    view: [58, 10],
  },
  pause_squat: {
    ...createSquat(HANDS_AT_CHEST, BOTTOM, []),
    tempo: { startPause: 0.2, forward: 1.8, endPause: 1.3, backward: 0.65 },
  },
  pistol_squat: {
    start: ON_ONE_LEG,
    keys: [
      {
        position: [0.04, 0.28, -0.22],
        pitch: 38,
        curl: 6,
        nod: -24,
        arm: { flex: 128 },
        rightLeg: { flex: 122, bend: 2 },
      },
    ],
    view: [62, 10],
  },
};
