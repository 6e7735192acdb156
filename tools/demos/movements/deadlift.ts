import { bandUnderFeet } from '../equipment/bands';
import { barbell, dumbbells, hangingKettlebell, trapBar } from '../equipment/freeWeights';
import { smithFrame } from '../equipment/machines';
import type { Pose } from '../pose/types';
import { HANDS_TOGETHER, LOADED_ARM, LONG_TEMPO, OVERHAND, plantFoot, STANDING } from './stances';
import type { Movement, Movements } from './types';

/** Standing with a bar against the thighs. */
export const LOCKOUT: Pose = { ...STANDING, arm: { flex: 12, spread: 6, thumb: OVERHAND } };
const BAR_AT_KNEES: Partial<Pose> = {
  position: [0, 0.84, -0.26],
  pitch: 52,
  nod: -12,
  arm: { flex: 47.5 },
};
const BAR_ON_FLOOR: Partial<Pose> = {
  position: [0, 0.645, -0.33],
  pitch: 66.5,
  nod: -22,
  arm: { flex: 59.5 },
};

const conventional: Movement = {
  start: LOCKOUT,
  keys: [BAR_AT_KNEES, BAR_ON_FLOOR],
  equipment: [barbell],
  view: [58, 12],
  tempo: { ...LONG_TEMPO, forward: 1.25, backward: 1.25 },
};

export const DEADLIFT: Movements = {
  deadlift: conventional,
  dumbbell_deadlift: {
    start: { ...STANDING, arm: LOADED_ARM },
    keys: [{ position: [0, 0.56, -0.32], pitch: 60, nod: -22, arm: { flex: 53 } }],
    equipment: [dumbbells],
    view: [62, 12],
  },
  kettlebell_deadlift: {
    start: {
      ...STANDING,
      position: [0, 0.94, 0],
      arm: HANDS_TOGETHER,
      leg: plantFoot(0.22, -0.02, 20),
    },
    keys: [{ position: [0, 0.645, -0.33], pitch: 64.5, nod: -22, arm: { flex: 58 } }],
    equipment: [hangingKettlebell],
    view: [48, 12],
  },
  trap_bar_deadlift: {
    start: { ...STANDING, arm: { spread: 11.5 } },
    keys: [{ position: [0, 0.61, -0.33], pitch: 54, nod: -20, arm: { flex: 48 } }],
    equipment: [trapBar],
    view: [40, 18],
  },
  sumo_deadlift: {
    ...conventional,
    start: {
      ...LOCKOUT,
      position: [0, 0.87, 0],
      arm: { ...LOCKOUT.arm, spread: 0 },
      leg: plantFoot(0.44, -0.02, 38),
    },
    keys: [{ position: [0, 0.545, -0.28], pitch: 52, nod: -20, arm: { flex: 47 } }],
    view: [28, 12],
  },
  smith_deadlift: {
    ...conventional,
    start: { ...LOCKOUT, arm: { ...LOCKOUT.arm, flex: 11 } },
    keys: [
      { ...BAR_AT_KNEES, arm: { flex: 49 } },
      { ...BAR_ON_FLOOR, position: [0, 0.68, -0.33], arm: { flex: 63.5 } },
    ],
    equipment: [barbell, smithFrame],
    view: [40, 12],
  },
  band_deadlift: {
    start: { ...STANDING, arm: { flex: 6, spread: 7 } },
    keys: [{ position: [0, 0.7, -0.31], pitch: 58, nod: -20, arm: { flex: 52 } }],
    equipment: [bandUnderFeet],
    view: [62, 12],
  },
};
