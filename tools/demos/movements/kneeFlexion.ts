import { anchoredAnkleBand } from '../equipment/bands';
import { handrail } from '../equipment/cables';
import { createBarbell, dumbbellBetweenFeet, PLATE_RADIUS } from '../equipment/freeWeights';
import { seatHandles } from '../equipment/machines';
import { crossbar, type Equipment, pad, post, rod } from '../equipment/shapes';
import { backrest, chestPad, createBench, seat } from '../equipment/supports';
import { getPoint } from '../pose/frames';
import type { Arm, Pose } from '../pose/types';
import { ANKLE_CABLE, HOLDING_RAIL } from './hipIsolation';
import { BRIDGE_ARM, BRIDGE_TOP } from './hipThrust';
import { ankleRoller, ON_LEG_MACHINE } from './kneeExtension';
import { KNEELING, LONG_TEMPO, plantFoot, PRONE } from './stances';
import type { Movements } from './types';

const FOLDED_ARM: Arm = { hand: [0.08, 0.04, 0.86], elbow: [1, 0, 0.15], pronation: 60 };
const ON_FOREARMS: Pose = {
  ...PRONE,
  curl: -8,
  nod: -12,
  arm: FOLDED_ARM,
  leg: { flex: 4, spread: -1, bend: 14, footPitch: 25 },
};

const proneBench: Equipment = () => [
  ...createBench([0, 0.545, -0.36], [0, 0.545, 0.62], 0.36),
  crossbar([0, 0.4, 0.62], 0.6, 0.016),
  ...post([0, 0.52, 0.62]),
];
/** Mounted on the stack, because the ankle roller sweeps the space under it. */
const thighClamp: Equipment = ({ start }) => {
  const center = getPoint(start.left.thigh, [0, 0.33, 0.12]).setX(0);
  return [crossbar(center, 0.5, 0.05, 'padding'), rod(center, center.clone().setX(-0.55), 0.02)];
};
const thighPad: Equipment = () => [
  pad([0, 0.55, 0.15], [0, 0.8, 0.15], 0.36),
  ...post([0, 0.7, 0.21]),
];
const barOverAnkles: Equipment = () => [
  ...createBarbell([0, PLATE_RADIUS, -0.38]),
  crossbar([0, PLATE_RADIUS, -0.38], 0.46, 0.06, 'padding'),
  pad([0, 0.04, -0.5], [0, 0.04, 0.14], 0.5, 0.08),
];

export const KNEE_FLEXION: Movements = {
  seated_leg_curl: {
    start: { ...ON_LEG_MACHINE, leg: { flex: 82, spread: 2, bend: 10 } },
    keys: [{ leg: { bend: 105 } }],
    equipment: [seat, backrest, seatHandles, thighClamp, ankleRoller(-1)],
    view: [76, 6],
    poster: 'start',
  },
  lying_leg_curl: {
    start: {
      ...PRONE,
      position: [0, 0.69, 0],
      arm: { hand: [0.25, 0.4, 0.62], elbow: [1, -1, 0], pronation: 60 },
      leg: { flex: 3, bend: 8, footPitch: 10 },
    },
    keys: [{ leg: { bend: 108 } }],
    equipment: [proneBench, ankleRoller(-1)],
    view: [98, 24],
  },
  dumbbell_leg_curl: {
    start: { ...ON_FOREARMS, leg: { ...ON_FOREARMS.leg, bend: 22 } },
    keys: [{ leg: { bend: 85 } }],
    equipment: [dumbbellBetweenFeet],
    view: [104, 24],
  },
  cable_leg_curl: {
    start: { ...HOLDING_RAIL, pitch: 18, leg: { flex: 28, bend: 36, footPitch: -14 } },
    keys: [{ leg: { flex: 16, bend: 105 } }],
    equipment: ANKLE_CABLE,
    view: [112, 10],
  },
  standing_leg_curl: {
    start: {
      ...HOLDING_RAIL,
      pitch: 22,
      arm: { ...HOLDING_RAIL.arm, hand: [0.2, 1.1, 0.5] },
      leg: { flex: 28, bend: 34, footPitch: -16 },
    },
    keys: [{ leg: { bend: 108 } }],
    equipment: [thighPad, chestPad(0.2, 0.42), handrail(0.27), ankleRoller(-1)],
    view: [108, 10],
  },
  band_leg_curl: {
    start: ON_FOREARMS,
    keys: [{ leg: { bend: 105 } }],
    equipment: [anchoredAnkleBand([0, 0.12, -1.3])],
    view: [84, 24],
  },
  hamstring_walkout: {
    start: {
      ...BRIDGE_TOP,
      anchor: 'shoulders',
      arm: BRIDGE_ARM,
      leg: plantFoot(0.13, 0.88),
      rightLeg: plantFoot(0.13, 0.88),
    },
    keys: [
      { leg: { ankle: [0.13, 0.14, 0.98], footPitch: -20 } },
      { pitch: -113, arm: { flex: -32 }, leg: { ankle: [0.13, 0.08, 1.08], footPitch: -35 } },
      { rightLeg: { ankle: [0.13, 0.15, 1.08], footPitch: -30 } },
      {
        pitch: -108,
        nod: 24,
        arm: { flex: -27 },
        rightLeg: { ankle: [0.13, 0.08, 1.28], footPitch: -55 },
      },
      { leg: { ankle: [0.13, 0.14, 1.18], footPitch: -45 } },
      {
        pitch: -104,
        nod: 19,
        arm: { flex: -23 },
        leg: { ankle: [0.13, 0.08, 1.28], footPitch: -55 },
      },
    ],
    tempo: { ...LONG_TEMPO, forward: 1.75, backward: 1.75 },
    view: [80, 12],
  },
  nordic_curl: {
    start: {
      ...KNEELING,
      position: [0, 0.135, 0],
      arm: { flex: 15, spread: 8, bend: 110, pronation: 90, isOpen: true },
    },
    keys: [{ pitch: 62, arm: { flex: 55, bend: 60 }, leg: { bend: 28 } }],
    equipment: [barOverAnkles],
    tempo: { startPause: 0.25, forward: 1.5, endPause: 0.1, backward: 1.5 },
    view: [68, 24],
  },
};
