import { bandUnderFeet } from '../equipment/bands';
import { cable, rope, straightBar } from '../equipment/cables';
import { curlBar, dumbbells, kettlebellByHorns, leftDumbbell } from '../equipment/freeWeights';
import { getGrip } from '../equipment/landmarks';
import { rotaryLever } from '../equipment/machines';
import { type Equipment, pad, post } from '../equipment/shapes';
import { backrest, chair, seat } from '../equipment/supports';
import { getPoint } from '../pose/frames';
import type { Arm, Pose } from '../pose/types';
import { HAND_ON_HIP, OVERHAND, plantFoot, RECLINED, SEATED, STANDING, UNDERHAND } from './stances';
import type { Movement, Movements } from './types';

/** A sloping pad of `width` under the left upper arm, centred on `x`. */
const armPad =
  (x: number, width: number, length: number): Equipment =>
  ({ start }) => {
    const getPosition = (y: number, depth = 0.09) =>
      getPoint(start.left.upperArm, [0, y, -depth]).setX(x);
    return [
      pad(getPosition(0.19), getPosition(0.19 + length), width),
      ...post(getPosition(0.15 + length, 0.12)),
    ];
  };

const elbowLever = rotaryLever(
  (start) => getPoint(start.left.forearm),
  (body) => getGrip(body.left),
  'handle',
);

export const AT_PREACHER_BENCH: Pose = {
  ...SEATED,
  pitch: 12,
  nod: -6,
  arm: { flex: 64 },
  leg: plantFoot(0.24, 0.4, 16),
};
export const PREACHER_MACHINE = [seat, armPad(0, 0.56, 0.22), elbowLever];

/** The rotation at the top of a curl that keeps the hands from sliding along a bar. */
const FIXED_GRIP: Arm = { turn: -11 };

const createCurl = (arm: Arm, equipment: Equipment[], top: Arm = {}): Movement => ({
  start: { ...STANDING, arm: { flex: 6, spread: 6, bend: 12, ...arm } },
  keys: [{ arm: { flex: 14, bend: 128, ...top } }],
  equipment,
  view: [42, 8],
});

const createPreacherCurl = (equipment: Equipment[]): Movement => ({
  start: { ...AT_PREACHER_BENCH, arm: { ...AT_PREACHER_BENCH.arm, bend: 14, thumb: UNDERHAND } },
  keys: [{ arm: { bend: 108 } }],
  equipment,
  view: [58, 16],
});

export const ELBOW_FLEXION: Movements = {
  dumbbell_curl: createCurl({ flex: 2, spread: 10, bend: 6 }, [dumbbells], {
    spread: 6,
    pronation: -90,
  }),
  barbell_curl: createCurl({ thumb: UNDERHAND }, [curlBar], FIXED_GRIP),
  hammer_curl: createCurl({ flex: 2, spread: 10, bend: 6 }, [dumbbells], { spread: 6, bend: 120 }),
  cable_curl: {
    ...createCurl(
      { thumb: UNDERHAND, bend: 20 },
      [cable(straightBar, [0, 0.16, 0.7], [0, 0, 0.14])],
      FIXED_GRIP,
    ),
    view: [62, 8],
  },
  machine_preacher_curl: createPreacherCurl(PREACHER_MACHINE),
  incline_curl: {
    start: {
      ...RECLINED,
      pitch: -32,
      nod: 14,
      arm: { flex: -32, spread: 15, turn: -12, bend: 6, pronation: -80 },
    },
    keys: [{ arm: { flex: -26, bend: 122 } }],
    equipment: [dumbbells, seat, backrest],
    view: [56, 12],
  },
  machine_curl: {
    start: { ...RECLINED, arm: { flex: 14, spread: 6, bend: 42, thumb: UNDERHAND } },
    keys: [{ arm: { ...FIXED_GRIP, bend: 128 } }],
    equipment: [seat, backrest, elbowLever],
    view: [52, 12],
  },
  kettlebell_curl: createCurl({ flex: 14, spread: -7, bend: 14, turn: 18 }, [kettlebellByHorns], {
    flex: 24,
    spread: -2,
    bend: 112,
  }),
  concentration_curl: {
    start: {
      ...SEATED,
      position: [0, 0.565, 0],
      pitch: 44,
      curl: 4,
      arm: { flex: 46, spread: -3, turn: 55, bend: 8, pronation: -90 },
      rightArm: { hand: [0.28, 0.64, 0.34], elbow: [1, 0, -0.5], pronation: 70 },
      leg: plantFoot(0.38, 0.36, 32),
    },
    keys: [{ arm: { bend: 122 } }],
    equipment: [leftDumbbell, chair(-0.06)],
    view: [8, 10],
  },
  cable_hammer_curl: {
    ...createCurl(
      { flex: 10, spread: -2, turn: 14, bend: 22 },
      [cable(rope, [0, 0.16, 0.7], [0, 0, 0.14])],
      { bend: 120 },
    ),
    view: [62, 8],
  },
  preacher_curl: createPreacherCurl([seat, armPad(0, 0.56, 0.26), curlBar]),
  dumbbell_preacher_curl: {
    start: {
      ...STANDING,
      position: [0, 0.91, -0.1],
      pitch: 22,
      nod: -4,
      arm: { flex: 62, bend: 12, pronation: -90 },
      rightArm: HAND_ON_HIP,
      leg: plantFoot(0.17, -0.08),
    },
    keys: [{ arm: { bend: 112 } }],
    equipment: [leftDumbbell, armPad(0.19, 0.29, 0.6)],
    view: [64, 14],
  },
  reverse_curl: createCurl({ thumb: OVERHAND }, [curlBar], { ...FIXED_GRIP, bend: 118 }),
  band_curl: createCurl({ pronation: -80 }, [bandUnderFeet]),
};
