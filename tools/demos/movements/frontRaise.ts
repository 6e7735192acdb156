import { cable, leftHandle } from '../equipment/cables';
import { dumbbells } from '../equipment/freeWeights';
import { HAND_ON_HIP, STANDING } from './stances';
import type { Movements } from './types';

export const FRONT_RAISE: Movements = {
  front_raise: {
    start: { ...STANDING, arm: { flex: 12, spread: 1, bend: 8, pronation: 90 } },
    keys: [{ arm: { flex: 98 } }],
    equipment: [dumbbells],
    view: [56, 8],
  },
  cable_front_raise: {
    start: {
      ...STANDING,
      arm: { flex: 0, spread: 9, bend: 8, pronation: 90 },
      rightArm: HAND_ON_HIP,
    },
    keys: [{ arm: { flex: 88, spread: 6 } }],
    equipment: [cable(leftHandle, [0.32, 0.16, -0.6], [0, 0, -0.14])],
    view: [58, 8],
  },
};
