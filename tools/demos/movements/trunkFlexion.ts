import { cable, rope } from '../equipment/cables';
import { leftDumbbell } from '../equipment/freeWeights';
import { getGrip } from '../equipment/landmarks';
import { rotaryLever } from '../equipment/machines';
import { beam, type Equipment, mirrorShapes, pad, post, rod } from '../equipment/shapes';
import {
  fittedBench,
  getBackPadEnds,
  PULL_UP_BAR_HEIGHT,
  pullUpBar,
  seat,
} from '../equipment/supports';
import { getPoint, offsetPoint } from '../pose/frames';
import type { Leg, Pose } from '../pose/types';
import { legHooks, ON_DECLINE_BENCH } from './horizontalPush';
import {
  CROSSED_ARMS,
  hangFromBar,
  HAND_ON_HIP,
  HANDS_AT_CHEST,
  HANDS_BEHIND_EARS,
  KNEELING,
  LOADED_ARM,
  OVERHAND,
  SEATED,
  SHORT_TEMPO,
  STANDING,
  SUPINE,
} from './stances';
import type { Movement, Movements } from './types';

const captainsChair: Equipment = ({ start }) => {
  const elbow = offsetPoint(getPoint(start.left.forearm), [0, -0.075, 0]);
  const grip = getGrip(start.left);
  const corner = offsetPoint(elbow, [0, -0.05, -0.22]);
  return [
    pad(...getBackPadEnds(start, 0.05, 0.6), 0.34),
    ...mirrorShapes([
      pad(offsetPoint(elbow, [0, 0, -0.08]), offsetPoint(elbow, [0, 0, 0.26]), 0.12),
      beam(corner, corner.clone().setZ(grip.z + 0.02), 0.04),
      beam(corner, corner.clone().setX(0), 0.04),
      rod(grip.clone().setY(corner.y), offsetPoint(grip, [0, 0.08, 0]), 0.016),
      ...post(offsetPoint(corner, [0, 0.03, 0]), 0.9, 'z'),
    ]),
  ];
};

const createHangingRaise = (leg: Leg): Movement => ({
  start: hangFromBar(PULL_UP_BAR_HEIGHT, 0.27),
  keys: [{ pitch: -26, curl: 18, nod: 6, leg }],
  equipment: [pullUpBar()],
  view: [52, 8],
});

const CURLED_UP: Partial<Pose> = { pitch: -86, curl: 30, nod: 14 };
const TUCKED_LEG: Leg = { flex: 105, bend: 105, footPitch: 25 };
const EXTENDED_LEG: Leg = { flex: 28, bend: 8, footPitch: 25 };

export const TRUNK_FLEXION: Movements = {
  cable_crunch: {
    start: {
      ...KNEELING,
      anchor: 'hips',
      position: [0, 0.485, -0.09],
      pitch: 26,
      arm: { hand: [0.11, 0.2, 0.12], space: 'chest', elbow: [0.2, -1, 0.6] },
      leg: { flex: 38, bend: 102, footPitch: 72 },
    },
    keys: [{ pitch: 52, curl: 42, nod: 12, leg: { flex: 64 } }],
    equipment: [cable(rope, [0, 1.75, 0.62], [0, 0, 0.3])],
    view: [72, 6],
    poster: 'start',
  },
  hanging_leg_raise: createHangingRaise({ flex: 74, bend: 4 }),
  hanging_knee_raise: createHangingRaise({ flex: 92, bend: 108 }),
  machine_crunch: {
    start: {
      ...SEATED,
      pitch: -6,
      arm: { hand: [0.24, -0.06, 0.17], space: 'chest', elbow: [0.3, -1, 0], thumb: OVERHAND },
    },
    keys: [{ pitch: 6, curl: 36, nod: 6 }],
    equipment: [
      seat,
      rotaryLever(
        (start) => getPoint(start.pelvis, [0, 0.15, 0]),
        (body) => getGrip(body.left),
        'roller',
      ),
    ],
    view: [52, 8],
  },
  captains_chair_raise: {
    start: {
      anchor: 'shoulders',
      position: [0, 1.62, 0],
      arm: { spread: 14, bend: 90 },
      leg: { flex: 4, bend: 6, footPitch: 25 },
    },
    keys: [{ pitch: -10, curl: 10, leg: { flex: 98, bend: 100 } }],
    equipment: [captainsChair],
    view: [44, 8],
  },
  decline_crunch: {
    start: { ...ON_DECLINE_BENCH, ...CROSSED_ARMS },
    keys: [{ pitch: -88, curl: 36, nod: 12, leg: { flex: 25 } }],
    equipment: [fittedBench, legHooks],
    view: [76, 26],
  },
  crunch: {
    start: { ...SUPINE, arm: HANDS_BEHIND_EARS },
    keys: [CURLED_UP],
    tempo: SHORT_TEMPO,
    view: [74, 28],
  },
  reverse_crunch: {
    start: {
      ...SUPINE,
      anchor: 'shoulders',
      position: [0, 0.11, 0],
      leg: { flex: 88, bend: 95, footPitch: 25 },
    },
    keys: [{ pitch: -128, curl: 32, nod: 8, arm: { flex: -12.5 }, leg: { flex: 102, bend: 105 } }],
    view: [92, 26],
  },
  lying_leg_raise: {
    start: { ...SUPINE, leg: { flex: 8, spread: -1, footPitch: 30 } },
    keys: [{ leg: { flex: 86 } }],
    view: [98, 28],
  },
  bicycle_crunch: {
    start: {
      ...SUPINE,
      ...CURLED_UP,
      twist: 32,
      arm: HANDS_BEHIND_EARS,
      leg: TUCKED_LEG,
      rightLeg: EXTENDED_LEG,
    },
    keys: [{ twist: -32, leg: EXTENDED_LEG, rightLeg: TUCKED_LEG }],
    view: [72, 30],
  },
  sit_up: {
    start: { ...SUPINE, ...CROSSED_ARMS, leg: { ...SUPINE.leg, ankle: [0.13, 0.08, 0.6] } },
    keys: [
      { pitch: -72, curl: 30, nod: 14 },
      { pitch: -26, curl: 22, nod: 6 },
    ],
    view: [74, 20],
  },
  russian_twist: {
    start: {
      ...SUPINE,
      position: [0, 0.125, 0],
      pitch: -42,
      curl: 6,
      nod: 14,
      twist: -48,
      arm: { ...HANDS_AT_CHEST, hand: [0.035, -0.2, 0.36], elbow: [1, -1, 0] },
      leg: { ankle: [0.1, 0.08, 0.68], footPitch: -25 },
    },
    keys: [{ twist: 48 }],
    view: [52, 28],
  },
  side_bend: {
    start: { ...STANDING, sideBend: 5, arm: { ...LOADED_ARM, spread: 6 }, rightArm: HAND_ON_HIP },
    keys: [{ roll: -6, sideBend: -20, arm: { spread: 28 } }],
    equipment: [leftDumbbell],
    view: [-16, 8],
    primaryRegions: ['obliques'],
  },
};
