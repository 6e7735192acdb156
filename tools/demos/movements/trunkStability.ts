import { cable, leftHandle } from '../equipment/cables';
import { barbell, PLATE_RADIUS } from '../equipment/freeWeights';
import type { Arm, Leg, Pose } from '../pose/types';
import {
  HOLD_TEMPO,
  KNEELING,
  LONG_TEMPO,
  OVERHAND,
  pivotOnToes,
  plantFoot,
  STANDING,
  SUPINE,
  THUMB_UP,
} from './stances';
import type { Movement, Movements, View } from './types';

/** A hold moves only as much as breathing does. */
const createHold = (start: Pose, view: View): Movement => ({
  start,
  keys: [
    { curl: (start.curl ?? 0) + 1.5, pitch: (start.pitch ?? 0) - 0.5, nod: (start.nod ?? 0) - 2 },
  ],
  tempo: HOLD_TEMPO,
  view,
});

/** The forearms lie on the floor, and the upper arms lean `reach` degrees ahead of vertical. */
const createPlank = (pitch: number, reach: number): Movement =>
  createHold(
    { ...pivotOnToes(), pitch, arm: { flex: pitch + reach, bend: 90 - reach, turn: 12 } },
    [58, 11],
  );

const ARM_UP: Arm = { flex: 90, spread: 2, isOpen: true };
const KNEE_UP: Leg = { flex: 90, bend: 90, footPitch: 10 };

export const TRUNK_STABILITY: Movements = {
  plank: createPlank(82.8, 0),
  dead_bug: {
    start: {
      ...SUPINE,
      arm: { ...ARM_UP, flex: 168 },
      rightArm: ARM_UP,
      leg: KNEE_UP,
      rightLeg: { flex: 12, bend: 4 },
    },
    keys: [
      { arm: ARM_UP, rightLeg: KNEE_UP },
      { rightArm: { flex: 168 }, leg: { flex: 12, bend: 4 } },
    ],
    tempo: LONG_TEMPO,
    view: [76, 28],
  },
  pallof_press: {
    start: {
      ...STANDING,
      position: [0, 0.91, -0.04],
      pitch: 5,
      arm: {
        hand: [0.02, -0.16, 0.2],
        space: 'shoulders',
        elbow: [0.6, -1, -0.3],
        thumb: THUMB_UP,
      },
      leg: plantFoot(0.21, -0.02, 12),
    },
    keys: [{ arm: { hand: [0.02, -0.12, 0.595] } }],
    equipment: [cable(leftHandle, [-0.95, 1.26, 0.3], [-0.14, 0, 0])],
    view: [36, 10],
  },
  side_plank: createHold(
    {
      anchor: 'ankles',
      position: [0, 0.1, 0],
      roll: 71.6,
      arm: { spread: 106, isOpen: true, pronation: -90 },
      rightArm: { spread: 71.6, bend: 90 },
      leg: { spread: -2.5 },
    },
    [14, 12],
  ),
  rollout: {
    start: {
      ...KNEELING,
      anchor: 'hips',
      position: [0, 0.495, 0],
      pitch: 50,
      curl: 10,
      arm: { hand: [0.22, PLATE_RADIUS, 0.6], elbow: [0.3, -1, -0.5], thumb: OVERHAND },
      leg: { flex: 50, bend: 90, footPitch: 72 },
    },
    keys: [
      {
        position: [0, 0.43, 0.23],
        pitch: 60,
        arm: { hand: [0.22, PLATE_RADIUS, 1.15] },
        leg: { flex: 28.5, bend: 58.5 },
      },
      {
        position: [0, 0.275, 0.381],
        pitch: 72,
        curl: 8,
        arm: { hand: [0.22, PLATE_RADIUS, 1.5] },
        leg: { flex: 12, bend: 30 },
      },
    ],
    equipment: [barbell],
    view: [108, 12],
  },
  hollow_hold: createHold(
    {
      ...SUPINE,
      curl: 20,
      nod: 14,
      arm: { flex: 164, spread: 5, isOpen: true },
      leg: { flex: 20, spread: -2, footPitch: 45 },
    },
    [78, 24],
  ),
  long_lever_plank: createPlank(85.5, 38),
};
