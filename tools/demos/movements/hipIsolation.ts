import { thighBand } from '../equipment/bands';
import { ankleCuff, cable, handrail } from '../equipment/cables';
import { rotaryLever, seatHandles, weightStack } from '../equipment/machines';
import { beam, type Equipment, mirrorShapes, pad, tube } from '../equipment/shapes';
import { backrest, chestPad, seat } from '../equipment/supports';
import { getPoint } from '../pose/frames';
import type { Point, Pose } from '../pose/types';
import {
  HANDS_AT_CHEST,
  ON_ALL_FOURS,
  OVERHAND,
  plantFoot,
  RECLINED,
  SEAT_GRIP,
  STANDING,
} from './stances';
import type { Movement, Movements } from './types';

/** Pads on the outside (1) or inside (-1) of the knees, on arms that carry the footrests. */
const kneePads =
  (side: 1 | -1): Equipment =>
  ({ body: { left } }) => {
    const onThigh = (point: Point) => getPoint(left.thigh, point);
    const corner = onThigh([side * 0.09, 0.34, -0.16]);
    const getSolePoint = (z: number) => getPoint(left.foot, [0, -0.092, z]);
    return mirrorShapes([
      pad(onThigh([side * 0.09, 0.26, 0]), onThigh([side * 0.09, 0.46, 0]), 0.06, 0.17),
      ...tube([onThigh([side * 0.09, 0.34, 0]), corner, [0.05, 0.42, 0.08]], 0.02, 'frame'),
      ...tube([corner, getSolePoint(-0.1)], 0.018, 'frame'),
      beam(getSolePoint(-0.1), getSolePoint(0.14), 0.11, 0.022),
    ]);
  };

/** The thighs swing between two angles from the midline, and the shins stay vertical. */
const createHipMachine = (startSpread: number, endSpread: number, padSide: 1 | -1): Movement => ({
  start: {
    ...RECLINED,
    position: [0, 0.66, 0],
    arm: { ...SEAT_GRIP, hand: [0.31, -0.56, 0] },
    leg: { flex: 82, spread: startSpread, bend: 85 },
  },
  keys: [{ leg: { spread: endSpread } }],
  equipment: [seat, backrest, seatHandles, kneePads(padSide), weightStack(0, -0.62)],
  view: [22, 20],
});

/** Standing on the right leg and holding a rail in front. */
export const HOLDING_RAIL: Pose = {
  ...STANDING,
  position: [-0.03, 0.94, -0.04],
  pitch: 28,
  nod: -10,
  arm: { hand: [0.2, 1.2, 0.62], elbow: [0.4, -1, -0.3], thumb: OVERHAND },
  leg: { flex: 46, bend: 40, footPitch: -18 },
  rightLeg: plantFoot(0.09, -0.02),
};
export const ANKLE_CABLE = [cable(ankleCuff, [0.09, 0.14, 0.62], [0, 0, 0.14]), handrail(0.76)];

const heelRoller = rotaryLever(
  (start) => getPoint(start.pelvis),
  (body) => getPoint(body.left.shin, [0, 0.33, -0.09]),
  'roller',
);

export const HIP_ISOLATION: Movements = {
  hip_abduction: createHipMachine(3, 38, 1),
  cable_glute_kickback: {
    start: HOLDING_RAIL,
    keys: [{ pitch: 34, leg: { flex: -14, bend: 8 } }],
    equipment: ANKLE_CABLE,
    view: [112, 10],
  },
  machine_glute_kickback: {
    start: {
      ...HOLDING_RAIL,
      pitch: 55,
      arm: { hand: [0.2, 0.98, 0.68], elbow: [0.6, -1, 0] },
      leg: { flex: 70, bend: 62 },
    },
    keys: [{ leg: { flex: -4, bend: 36 } }],
    equipment: [chestPad(0.2, 0.5), heelRoller, handrail(0.4)],
    view: [104, 12],
  },
  hip_adduction: { ...createHipMachine(38, 6, -1), primaryRegions: ['adductors'], poster: 'start' },
  band_side_step: {
    start: {
      position: [-0.12, 0.8, -0.16],
      pitch: 26,
      nod: -14,
      arm: HANDS_AT_CHEST,
      leg: plantFoot(0.02, -0.02, 2),
      rightLeg: plantFoot(0.26, -0.02, 2),
    },
    keys: [
      { position: [-0.06, 0.8, -0.16], leg: { ankle: [0.2, 0.14, -0.02] } },
      { position: [0.05, 0.77, -0.17], leg: plantFoot(0.38, -0.02, 2) },
    ],
    equipment: [thighBand],
    view: [148, 10],
  },
  donkey_kick: {
    start: ON_ALL_FOURS,
    keys: [{ leg: { flex: -14, footPitch: 5 } }],
    view: [108, 18],
  },
};
