import { bandUnderLeftFoot } from '../equipment/bands';
import { cable, leftHandle } from '../equipment/cables';
import { barbell, dumbbells, kettlebellByHorns } from '../equipment/freeWeights';
import type { Equipment } from '../equipment/shapes';
import { chair, crossBench } from '../equipment/supports';
import type { Arm, Leg, Pose } from '../pose/types';
import { legPress } from './squat';
import {
  BAND_AT_SHOULDER,
  BAR_ON_BACK,
  HAND_ON_HIP,
  HORNS_AT_CHEST,
  LOADED_ARM,
  plantFoot,
  STANDING,
} from './stances';
import type { Movement, Movements } from './types';

const FRONT_FOOT = plantFoot(0.11, 0.38, 5);
const BACK_FOOT = plantFoot(0.11, -0.6, 0);
const BOTTOM: Partial<Pose> = { position: [0, 0.52, -0.03], pitch: 7 };
const STEP_TEMPO = { startPause: 0.25, forward: 1.35, endPause: 0.15, backward: 1.35 };

const createSplitSquat = (arm: Arm, equipment: Equipment[]): Movement => ({
  start: {
    ...STANDING,
    position: [0, 0.84, 0],
    pitch: 4,
    arm,
    leg: FRONT_FOOT,
    rightLeg: { ...BACK_FOOT, heelLift: 48 },
  },
  keys: [{ ...BOTTOM, rightLeg: { heelLift: 68 } }],
  equipment,
  view: [58, 10],
});

const createForwardLunge = (arm: Arm, equipment: Equipment[]): Movement => ({
  start: {
    ...STANDING,
    position: [0, 0.947, -0.58],
    arm,
    leg: plantFoot(0.11, -0.6, 5),
    rightLeg: BACK_FOOT,
  },
  keys: [
    { position: [0, 0.925, -0.42], leg: { ankle: [0.11, 0.22, -0.1] }, rightLeg: { heelLift: 4 } },
    { position: [0, 0.8, -0.08], pitch: 5, leg: FRONT_FOOT, rightLeg: { heelLift: 38 } },
    { ...BOTTOM, rightLeg: { heelLift: 68 } },
  ],
  equipment,
  tempo: STEP_TEMPO,
  view: [58, 10],
});

const createReverseLunge = (arm: Arm, equipment: Equipment[]): Movement => ({
  start: {
    ...STANDING,
    position: [0, 0.947, 0.4],
    arm,
    leg: FRONT_FOOT,
    rightLeg: plantFoot(0.11, 0.38, 0),
  },
  keys: [
    {
      position: [0, 0.915, 0.27],
      pitch: 7,
      rightLeg: { ankle: [0.11, 0.15, -0.12], heelLift: 25 },
    },
    { position: [0, 0.79, 0.06], rightLeg: { ...BACK_FOOT, heelLift: 50 } },
    { ...BOTTOM, rightLeg: { heelLift: 68 } },
  ],
  equipment,
  tempo: STEP_TEMPO,
  view: [58, 10],
});

const RAISED_FOOT: Leg = { ankle: [0.1, 0.53, -0.6], footPitch: 152 };

const createBulgarianSplitSquat = (arm: Arm, equipment: Equipment[]): Movement => ({
  start: {
    ...STANDING,
    position: [0, 0.9, 0.03],
    pitch: 9,
    arm: { ...arm, flex: 7 },
    leg: plantFoot(0.11, 0.27, 5),
    rightLeg: RAISED_FOOT,
  },
  keys: [{ position: [0, 0.54, -0.1], pitch: 20, nod: -10, arm: { flex: 18 } }],
  equipment,
  view: [62, 10],
});

export const LUNGE: Movements = {
  bulgarian_split_squat: createBulgarianSplitSquat(LOADED_ARM, [dumbbells, crossBench(-0.76)]),
  dumbbell_lunge: createForwardLunge({ ...LOADED_ARM, flex: 3 }, [dumbbells]),
  kettlebell_lunge: createReverseLunge(HORNS_AT_CHEST, [kettlebellByHorns]),
  barbell_lunge: { ...createForwardLunge(BAR_ON_BACK, [barbell]), view: [46, 10] },
  single_leg_press: {
    ...legPress,
    start: { ...legPress.start, rightLeg: plantFoot(0.1, 0.58, 0) },
  },
  cable_split_squat: {
    start: {
      ...STANDING,
      position: [0, 0.84, 0],
      pitch: 4,
      arm: { flex: 30, spread: 5 },
      rightArm: HAND_ON_HIP,
      leg: { ...BACK_FOOT, heelLift: 48 },
      rightLeg: FRONT_FOOT,
    },
    keys: [{ ...BOTTOM, arm: { flex: 48 }, leg: { heelLift: 68 } }],
    equipment: [cable(leftHandle, [0.2, 0.16, 1.05], [0, 0, 0.14])],
    view: [72, 10],
  },
  band_split_squat: createSplitSquat(BAND_AT_SHOULDER, [bandUnderLeftFoot]),
  split_squat: createSplitSquat(HAND_ON_HIP, []),
  reverse_lunge: createReverseLunge(HAND_ON_HIP, []),
  bodyweight_bulgarian_split_squat: createBulgarianSplitSquat(HAND_ON_HIP, [chair(-0.8)]),
};
