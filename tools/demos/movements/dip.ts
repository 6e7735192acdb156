import { dumbbellBetweenFeet } from '../equipment/freeWeights';
import { assistPad, handLevers } from '../equipment/machines';
import { backrest, chair, CHAIR_HEIGHT, dipBars, seat } from '../equipment/supports';
import type { Leg } from '../pose/types';
import { plantFoot, plantHand, SEATED, THUMB_FORWARD } from './stances';
import type { Movement, Movements } from './types';

const BAR_HEIGHT = 1.15;

/** `lean` is the torso's pitch at the bottom. An assisted lifter kneels with vertical thighs. */
function createDip(lean: number, isAssisted: boolean): Movement {
  const topPitch = lean / 2;
  const getLeg = (pitch: number): Leg => ({
    flex: isAssisted ? pitch : pitch - 4,
    bend: isAssisted ? 90 : 70,
    footPitch: 50,
  });
  return {
    start: {
      anchor: 'shoulders',
      position: [0, BAR_HEIGHT + 0.622, 0.04],
      pitch: topPitch,
      arm: { hand: [0.29, BAR_HEIGHT, 0], elbow: [lean / 100, 0, -1], thumb: THUMB_FORWARD },
      leg: getLeg(topPitch),
    },
    keys: [
      {
        position: [0, BAR_HEIGHT + 0.34, 0.12 + lean / 400],
        pitch: lean,
        nod: -lean / 3,
        leg: getLeg(lean),
      },
    ],
    equipment: isAssisted ? [dipBars, assistPad(0.72)] : [dipBars],
    view: lean > 20 ? [66, 10] : [116, 10],
  };
}

export const DIP: Movements = {
  chest_dip: createDip(34, false),
  weighted_dip: { ...createDip(34, false), equipment: [dipBars, dumbbellBetweenFeet] },
  assisted_dip: createDip(32, true),
  machine_dip: {
    start: {
      ...SEATED,
      pitch: 4,
      arm: {
        hand: [0.3, -0.34, 0],
        space: 'shoulders',
        elbow: [0.2, 0, -1],
        thumb: THUMB_FORWARD,
      },
    },
    keys: [{ arm: { hand: [0.3, -0.62, 0.03] } }],
    equipment: [seat, backrest, handLevers([0.3, 0.62, -0.6], -0.6, 0)],
    view: [72, 10],
    poster: 'start',
  },
  triceps_dip: createDip(12, false),
  assisted_triceps_dip: createDip(12, true),
  bench_dip: {
    start: {
      anchor: 'shoulders',
      position: [0, 1.005, 0.13],
      pitch: -8,
      nod: 6,
      arm: plantHand([0.2, CHAIR_HEIGHT + 0.03, -0.05], [0.15, 0, -1]),
      leg: plantFoot(0.12, 0.82),
    },
    keys: [{ position: [0, 0.77, 0.17], pitch: -3 }],
    equipment: [chair(-0.16)],
    view: [68, 12],
  },
};
