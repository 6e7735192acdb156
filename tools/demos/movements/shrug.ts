import { barbell, dumbbells } from '../equipment/freeWeights';
import { handLevers } from '../equipment/machines';
import type { Equipment } from '../equipment/shapes';
import type { Arm } from '../pose/types';
import { LOCKOUT } from './deadlift';
import { LOADED_ARM, SHORT_TEMPO, STANDING } from './stances';
import type { Movement, Movements } from './types';

const createShrug = (arm: Arm, equipment: Equipment): Movement => ({
  start: { ...STANDING, shrug: -0.015, arm },
  keys: [{ shrug: 0.07 }],
  equipment: [equipment],
  tempo: SHORT_TEMPO,
  view: [152, 12],
});

export const SHRUG: Movements = {
  dumbbell_shrug: createShrug(LOADED_ARM, dumbbells),
  barbell_shrug: createShrug(LOCKOUT.arm, barbell),
  machine_shrug: {
    ...createShrug(LOADED_ARM, handLevers([0.32, 0.75, 0.75], 0.75, 0)),
    view: [138, 12],
  },
};
