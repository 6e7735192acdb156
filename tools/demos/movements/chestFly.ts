import { bandFromBehind } from '../equipment/bands';
import { dualCables } from '../equipment/cables';
import { dumbbells } from '../equipment/freeWeights';
import { flyArms } from '../equipment/machines';
import type { Equipment } from '../equipment/shapes';
import { backrest, fittedBench, seat } from '../equipment/supports';
import type { Pose } from '../pose/types';
import { ON_FLAT_BENCH, ON_INCLINE_BENCH, SEATED, STAGGERED, SUPINE } from './stances';
import type { Movement, Movements, View } from './types';

/** `flex` sets the plane of the sweep, and `spread` how far the arms open. */
const createFly = (
  body: Pose,
  flex: number,
  spread: number,
  equipment: Equipment[],
  view: View,
): Movement => ({
  start: { ...body, arm: { flex, spread, turn: 90, bend: 30, pronation: -90 } },
  keys: [{ arm: { spread: 1, bend: 20 } }],
  equipment,
  view,
  poster: 'start',
});

export const CHEST_FLY: Movements = {
  cable_fly: createFly(STAGGERED, 84, 92, [dualCables([0.92, 1.6, -0.45], -0.14)], [18, 10]),
  pec_deck: createFly(SEATED, 84, 92, [seat, backrest, flyArms(-0.5)], [24, 12]),
  dumbbell_fly: createFly(ON_FLAT_BENCH, 88, 96, [dumbbells, fittedBench], [26, 34]),
  incline_dumbbell_fly: createFly(ON_INCLINE_BENCH, 118, 94, [dumbbells, seat, backrest], [26, 22]),
  low_cable_fly: {
    start: { ...STAGGERED, pitch: 6, arm: { flex: 0, spread: 32, bend: 14, pronation: -80 } },
    keys: [{ arm: { flex: 92, spread: -11 } }],
    equipment: [dualCables([0.78, 0.16, -0.5], -0.14)],
    view: [24, 10],
  },
  dumbbell_floor_fly: createFly(SUPINE, 88, 98, [dumbbells], [30, 36]),
  band_fly: createFly(STAGGERED, 84, 88, [bandFromBehind([0, 1.2, -0.9])], [40, 12]),
};
