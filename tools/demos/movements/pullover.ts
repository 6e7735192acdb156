import { anchoredBand } from '../equipment/bands';
import { cable, straightBar } from '../equipment/cables';
import { cuppedDumbbell } from '../equipment/freeWeights';
import { getGrip } from '../equipment/landmarks';
import { rotaryLever } from '../equipment/machines';
import type { Equipment } from '../equipment/shapes';
import { backrest, seat } from '../equipment/supports';
import { getPoint } from '../pose/frames';
import { OVERHAND, RECLINED, STANDING, SUPINE } from './stances';
import type { Movement, Movements } from './types';

const createStraightArmPulldown = (equipment: Equipment): Movement => ({
  start: {
    ...STANDING,
    position: [0, 0.915, -0.14],
    pitch: 28,
    nod: -10,
    arm: { flex: 138, spread: 3, bend: 10, thumb: OVERHAND },
  },
  keys: [{ arm: { flex: 20 } }],
  equipment: [equipment],
  view: [112, 10],
  poster: 'start',
});

export const PULLOVER: Movements = {
  straight_arm_pulldown: createStraightArmPulldown(cable(straightBar, [0, 2.05, 1], [0, 0, 0.14])),
  dumbbell_pullover: {
    start: { ...SUPINE, arm: { flex: 150, spread: -5, turn: 50, bend: 24 } },
    keys: [{ arm: { flex: 78 } }],
    equipment: [cuppedDumbbell],
    view: [62, 20],
    poster: 'start',
  },
  machine_pullover: {
    start: { ...RECLINED, arm: { flex: 140, spread: 8, turn: 10, bend: 55, thumb: OVERHAND } },
    keys: [{ arm: { flex: 8 } }],
    equipment: [
      seat,
      backrest,
      rotaryLever(
        (start) => getPoint(start.left.upperArm),
        (body) => getGrip(body.left),
        'handle',
      ),
    ],
    view: [54, 10],
    poster: 'start',
  },
  band_straight_arm_pulldown: createStraightArmPulldown(anchoredBand([0, 2.05, 1.1])),
};
