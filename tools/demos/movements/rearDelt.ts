import { band } from '../equipment/bands';
import { cable, dualCables, rope } from '../equipment/cables';
import { dumbbells } from '../equipment/freeWeights';
import { getGrip } from '../equipment/landmarks';
import { flyArms } from '../equipment/machines';
import type { Equipment } from '../equipment/shapes';
import { chestPad, seat } from '../equipment/supports';
import type { Pose } from '../pose/types';
import { HINGED, LONG_TEMPO, PRONE, SEATED, SHORT_TEMPO, STAGGERED, STANDING } from './stances';
import type { Movement, Movements, View } from './types';

const createReverseFly = (
  body: Pose,
  flex: number,
  startSpread: number,
  equipment: Equipment[],
  view: View,
): Movement => ({
  start: {
    ...body,
    protraction: 0.02,
    arm: { flex, spread: startSpread, turn: 90, bend: 14, pronation: -90 },
  },
  keys: [{ protraction: -0.02, arm: { spread: 90 } }],
  equipment,
  view,
});

export const REAR_DELT: Movements = {
  face_pull: {
    start: {
      ...STAGGERED,
      pitch: 0,
      nod: 0,
      arm: { hand: [0.08, 0.13, 0.605], space: 'shoulders', elbow: [1, -0.1, -0.3], pronation: 0 },
    },
    keys: [{ protraction: -0.02, arm: { hand: [0.28, 0.24, 0.08], elbow: [1, -0.4, -0.3] } }],
    equipment: [cable(rope, [0, 1.68, 1.15], [0, 0, 0.14])],
    view: [128, 10],
  },
  reverse_pec_deck: createReverseFly(
    { ...SEATED, pitch: 4 },
    88,
    4,
    [seat, chestPad(0.2, 0.5), flyArms(0.85)],
    [152, 14],
  ),
  dumbbell_reverse_fly: createReverseFly({ ...HINGED, pitch: 68 }, 70, 3, [dumbbells], [48, 14]),
  cable_reverse_fly: createReverseFly(
    STANDING,
    90,
    -6,
    [dualCables([-0.55, 1.5, 0.95], 0.14)],
    [158, 14],
  ),
  band_pull_apart: {
    ...createReverseFly(STANDING, 84, 6, [band((body) => body.sides.map(getGrip))], [34, 12]),
    keys: [{ protraction: -0.02, arm: { spread: 82 } }],
  },
  prone_y_raise: {
    start: { ...PRONE, arm: { flex: 172, spread: 38, pronation: 0 } },
    keys: [{ curl: -6, arm: { flex: 194 } }],
    tempo: SHORT_TEMPO,
    view: [12, 34],
    poster: 'start',
  },
  prone_snow_angel: {
    start: { ...PRONE, curl: -6, arm: { flex: -4, spread: 16, pronation: -90, isOpen: true } },
    keys: [{ arm: { spread: 160 } }],
    tempo: LONG_TEMPO,
    view: [62, 42],
  },
};
