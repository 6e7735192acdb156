import { createAnkleBand } from '../equipment/bands';
import { rotaryLever, seatHandles } from '../equipment/machines';
import type { Equipment } from '../equipment/shapes';
import { backrest, chair, seat, wall } from '../equipment/supports';
import { getPoint } from '../pose/frames';
import {
  CROSSED_ARMS,
  HOLD_TEMPO,
  KNEELING,
  plantFoot,
  RECLINED,
  SEAT_GRIP,
  SEATED,
} from './stances';
import type { Movements } from './types';

/** A roller on the front (1) or the back (-1) of the ankles, on a lever about the knee. */
export const ankleRoller = (side: 1 | -1): Equipment =>
  rotaryLever(
    (start) => getPoint(start.left.shin),
    (body) => getPoint(body.left.shin, [0, 0.35, side * 0.082]),
    'roller',
  );

export const ON_LEG_MACHINE = { ...RECLINED, position: [0, 0.66, 0], arm: SEAT_GRIP } as const;

const bandFromChairLeg: Equipment = ({ body }) => createAnkleBand(body.left, [0.2, 0.08, -0.19]);

export const KNEE_EXTENSION: Movements = {
  leg_extension: {
    start: { ...ON_LEG_MACHINE, leg: { flex: 82, spread: 2, bend: 98 } },
    keys: [{ leg: { bend: 6 } }],
    equipment: [seat, backrest, seatHandles, ankleRoller(1)],
    view: [56, 16],
  },
  band_leg_extension: {
    start: {
      ...SEATED,
      position: [0, 0.555, 0],
      arm: { hand: [0.26, 0.45, 0.06] },
      leg: { flex: 88, spread: 3, bend: 80 },
      rightLeg: SEATED.leg,
    },
    keys: [{ leg: { bend: 5 } }],
    equipment: [chair(0.02), bandFromChairLeg],
    view: [62, 14],
  },
  reverse_nordic_curl: {
    start: { ...KNEELING, ...CROSSED_ARMS },
    keys: [{ pitch: -42, nod: 16, leg: { bend: 132 } }],
    view: [62, 12],
  },
  wall_sit: {
    start: {
      position: [0, 0.52, -0.17],
      arm: { flex: -4, spread: 14, bend: 6, isOpen: true },
      leg: plantFoot(0.15, 0.27),
    },
    keys: [{ shrug: 0.008, curl: -1.5 }],
    equipment: [wall(-0.3, 1.6)],
    tempo: HOLD_TEMPO,
    view: [56, 12],
  },
};
