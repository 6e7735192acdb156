import { barbell } from '../equipment/freeWeights';
import { FRONT_RACK, OVERHAND, plantFoot, STANDING } from './stances';
import type { Movements } from './types';

const RACK = { elbow: FRONT_RACK.elbow, fingers: FRONT_RACK.fingers };

export const OLYMPIC_LIFT: Movements = {
  power_clean: {
    start: {
      ...STANDING,
      position: [0, 0.62, -0.32],
      pitch: 64,
      nod: -22,
      arm: {
        hand: [0.29, -0.622, -0.055],
        space: 'shoulders',
        elbow: [1, 0, -0.5],
        thumb: OVERHAND,
        fingers: [0, -1, 0],
      },
      leg: plantFoot(0.14, -0.02, 10),
    },
    keys: [
      { position: [0, 0.83, -0.25], pitch: 50, nod: -14, arm: { hand: [0.29, -0.625, -0.03] } },
      {
        position: [0, 0.995, 0.03],
        pitch: -4,
        nod: 0,
        shrug: 0.03,
        arm: { hand: [0.29, -0.575, 0.17], fingers: [0, -1, 0.3] },
        leg: { heelLift: 28 },
      },
      {
        position: [0, 0.96, 0],
        pitch: -4,
        arm: { hand: [0.29, -0.2, 0.18], elbow: [1, 0.3, -0.2], fingers: [0, -0.6, 0.8] },
        leg: { heelLift: 18 },
      },
      {
        position: [0, 0.84, -0.08],
        pitch: 2,
        shrug: 0,
        arm: { hand: [0.29, 0.04, 0.17], elbow: [0.7, -1, 0.3], fingers: [0, 1, 0.2] },
        leg: { heelLift: 0 },
      },
      { position: [0, 0.75, -0.14], pitch: 10, arm: { ...RACK, hand: [0.29, 0.07, 0.09] } },
      { position: [0, 0.945, 0], pitch: 1, arm: { hand: [0.29, 0.08, 0.075] } },
    ],
    equipment: [barbell],
    tempo: { startPause: 0.35, forward: 1.5, endPause: 0.4, backward: 1.5 },
    view: [44, 10],
  },
};
