import { barbell, createSleeve, dumbbells, leftKettlebell } from '../equipment/freeWeights';
import { legPressSled, seatHandles, shoulderLevers } from '../equipment/machines';
import { beam, type Equipment, mirrorShapes, pad, post, tube } from '../equipment/shapes';
import { backrest, seat, step, wall } from '../equipment/supports';
import { getPoint, offsetPoint } from '../pose/frames';
import type { Pose } from '../pose/types';
import { legPress } from './squat';
import {
  BAR_ON_BACK,
  HAND_ON_HIP,
  LOADED_ARM,
  placeHandOnWall,
  plantFoot,
  SEATED,
  SHORT_TEMPO,
  SHOULDER_PAD_GRIP,
  STANDING,
} from './stances';
import type { Movement, Movements } from './types';

const WALL_Z = 0.5;
const HAND_ON_WALL = placeHandOnWall([0.22, 1.35, WALL_Z - 0.03]);
const ON_LEFT_LEG: Partial<Pose> = {
  leg: plantFoot(0.06, -0.02, 4),
  rightLeg: { flex: 8, bend: 75, footPitch: 25 },
};

const createCalfRaise = (pose: Partial<Pose>, equipment: Equipment[]): Movement => ({
  start: { ...STANDING, ...pose },
  keys: [{ position: [0, 1.017, 0.06], leg: { heelLift: 42 } }],
  equipment,
  tempo: SHORT_TEMPO,
  view: [122, 8],
});

/** A pad across the knees on a lever that carries a plate. */
const kneeLever: Equipment = ({ body }) => {
  const center = getPoint(body.left.thigh, [0, 0.36, 0.1]).setX(0);
  const pivot = [0, 0.3, 0.08] as const;
  const tip = offsetPoint(center, [0, -0.16, 0.42]);
  return [
    pad(offsetPoint(center, [-0.24, 0, 0]), offsetPoint(center, [0.24, 0, 0]), 0.15),
    ...tube([pivot, tip], 0.026, 'frame'),
    beam(center, offsetPoint(center, [0, -0.2, 0.04]), 0.04),
    ...createSleeve(tip, [0, 0.94, -0.34], 0.16, 0.24),
    ...mirrorShapes(post([0.04, 0.3, 0.08], 0.1)),
  ];
};

export const CALF_RAISE: Movements = {
  standing_calf_raise: {
    start: {
      ...STANDING,
      position: [0, 1.028, -0.01],
      arm: SHOULDER_PAD_GRIP,
      leg: { ankle: [0.12, 0.2, -0.02], heelLift: -16 },
    },
    keys: [{ position: [0, 1.135, 0.05], leg: { heelLift: 40 } }],
    equipment: [shoulderLevers(1.65, -0.85), step([0, 0.12, 0.17])],
    tempo: SHORT_TEMPO,
    view: [104, 8],
  },
  seated_calf_raise: {
    start: {
      ...SEATED,
      position: [0, 0.6, 0],
      pitch: 5,
      arm: { hand: [0.17, 0.745, 0.36], pronation: 80 },
      leg: { ankle: [0.13, 0.2, 0.4], heelLift: -16 },
    },
    keys: [{ arm: { hand: [0.17, 0.83, 0.34] }, leg: { heelLift: 40 } }],
    equipment: [seat, kneeLever, step([0, 0.12, 0.58], 0.18)],
    tempo: SHORT_TEMPO,
    view: [98, 10],
  },
  dumbbell_calf_raise: createCalfRaise({ arm: LOADED_ARM }, [dumbbells]),
  calf_press: {
    ...legPress,
    start: {
      ...legPress.start,
      leg: { ankle: [0.12, 1.056, 0.576], footPitch: -132, heelLift: -14 },
    },
    keys: [{ leg: { ankle: [0.12, 1.088, 0.686], heelLift: 38 } }],
    equipment: [seat, backrest, seatHandles, legPressSled(0.08)],
    tempo: SHORT_TEMPO,
  },
  kettlebell_calf_raise: createCalfRaise(
    { ...ON_LEFT_LEG, arm: { spread: 10 }, rightArm: HAND_ON_WALL },
    [leftKettlebell, wall(WALL_Z)],
  ),
  barbell_calf_raise: { ...createCalfRaise({ arm: BAR_ON_BACK }, [barbell]), view: [132, 8] },
  bodyweight_calf_raise: createCalfRaise({ arm: HAND_ON_WALL }, [wall(WALL_Z)]),
  single_leg_calf_raise: createCalfRaise(
    { ...ON_LEFT_LEG, arm: HAND_ON_HIP, rightArm: HAND_ON_WALL },
    [wall(WALL_Z)],
  ),
};
