import { createFootplate, rotaryLever } from '../equipment/machines';
import { beam, crossbar, type Equipment, pad, post } from '../equipment/shapes';
import { seat } from '../equipment/supports';
import { getPoint } from '../pose/frames';
import { CROSSED_ARMS, LONG_TEMPO, ON_ALL_FOURS, PRONE, SEATED, SHORT_TEMPO } from './stances';
import type { Movements } from './types';

/** A 45-degree bench: a pad under the thighs, a roller behind the ankles and a footplate. */
const romanChair: Equipment = ({ start }) => {
  const onThigh = (y: number, depth: number) => getPoint(start.left.thigh, [0, y, depth]).setX(0);
  const onShin = (y: number, depth: number) => getPoint(start.left.shin, [0, y, depth]).setX(0);
  const base = onShin(0.52, 0.16);
  return [
    pad(onThigh(0.13, 0.12), onThigh(0.36, 0.11), 0.42),
    crossbar(onShin(0.34, -0.085), 0.42, 0.048, 'padding'),
    beam(onShin(0.34, -0.085), onShin(0.34, 0.16), 0.035),
    beam(onThigh(0.2, 0.17), base),
    createFootplate(start, -0.1, 0.2),
    ...post(onThigh(0.25, 0.17), 0.55),
    ...post(base, 0.55),
  ];
};

const backRoller = rotaryLever(
  (start) => getPoint(start.pelvis),
  (body) => getPoint(body.chest, [0, 0.42, -0.17]),
  'roller',
);

export const BACK_EXTENSION: Movements = {
  back_extension: {
    start: { position: [0, 0.93, 0], pitch: 122, curl: 4, ...CROSSED_ARMS, leg: { flex: 77 } },
    keys: [{ pitch: 45, curl: 0, leg: { flex: 0 } }],
    equipment: [romanChair],
    view: [108, 16],
  },
  machine_back_extension: {
    start: { ...SEATED, pitch: 34, curl: 4, ...CROSSED_ARMS },
    keys: [{ pitch: -20, curl: -2 }],
    equipment: [seat, backRoller],
    view: [122, 12],
    poster: 'start',
  },
  superman: {
    start: { ...PRONE, arm: { flex: 172, spread: 10, pronation: 90, isOpen: true } },
    keys: [{ curl: -17, nod: 4, arm: { flex: 176 }, leg: { flex: -15 } }],
    tempo: SHORT_TEMPO,
    view: [72, 24],
  },
  bird_dog: {
    start: ON_ALL_FOURS,
    keys: [
      {
        rightArm: { hand: [0.19, 0.25, 0.88], fingers: [0, -0.3, 1] },
        leg: { flex: 35, bend: 65, footPitch: 50 },
      },
      {
        rightArm: { hand: [0.18, 0.63, 1.08], fingers: [0, 0.1, 1] },
        leg: { flex: -8, bend: 0, footPitch: 15 },
      },
    ],
    tempo: { ...LONG_TEMPO, forward: 1.1, endPause: 0.6, backward: 1.1 },
    view: [76, 22],
  },
};
