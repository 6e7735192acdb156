import { bandFromBehind } from '../equipment/bands';
import { dualCables } from '../equipment/cables';
import { barbell, dumbbells } from '../equipment/freeWeights';
import { handLevers, smithFrame } from '../equipment/machines';
import { backrest, chair, CHAIR_HEIGHT, rack, seat } from '../equipment/supports';
import type { Point } from '../pose/types';
import { createPress } from './horizontalPush';
import { ON_INCLINE_BENCH, pivotOnToes, plantHand, RECLINED, STAGGERED } from './stances';
import type { Movements } from './types';

const UPWARD_PATH: [Point, Point] = [
  [0.35, -0.1, 0.16],
  [0.17, 0.24, 0.585],
];

export const INCLINE_PUSH: Movements = {
  incline_dumbbell_press: {
    ...createPress(
      ON_INCLINE_BENCH,
      [
        [0.42, 0.15, 0.1],
        [0.18, 0.645, 0.03],
      ],
      [dumbbells, seat, backrest],
    ),
    view: [40, 16],
  },
  incline_bench_press: {
    ...createPress(
      ON_INCLINE_BENCH,
      [
        [0.39, 0.11, 0.12],
        [0.39, 0.61, 0.02],
      ],
      [barbell, seat, backrest, rack(-0.78, 1.32)],
    ),
    view: [38, 16],
  },
  machine_incline_press: {
    ...createPress(
      { ...RECLINED, pitch: -24 },
      [
        [0.36, 0, 0.19],
        [0.3, 0.33, 0.535],
      ],
      [seat, backrest, handLevers([0.45, 1.75, -0.4], -0.78)],
    ),
    view: [36, 12],
    poster: 'start',
  },
  cable_incline_press: {
    ...createPress(STAGGERED, UPWARD_PATH, [dualCables([0.62, 0.16, -0.7], -0.14)]),
    view: [42, 10],
  },
  smith_incline_press: {
    ...createPress(
      ON_INCLINE_BENCH,
      [
        [0.39, 0.12, 0.11],
        [0.39, 0.595, 0.11],
      ],
      [barbell, seat, backrest, smithFrame],
    ),
    view: [32, 14],
  },
  band_incline_press: {
    ...createPress(STAGGERED, UPWARD_PATH, [bandFromBehind([0, 0.35, -1])]),
    view: [56, 10],
  },
  decline_push_up: {
    start: {
      ...pivotOnToes(CHAIR_HEIGHT, 85),
      pitch: 91.5,
      nod: -10,
      arm: plantHand([0.28, 0.03, 1.36]),
    },
    keys: [{ pitch: 104, nod: -24 }],
    equipment: [chair(-0.08)],
    view: [58, 14],
    poster: 'start',
  },
};
