import { anchoredBand } from '../equipment/bands';
import { cable, doubleHandle, leftHandle, wideBar } from '../equipment/cables';
import { dumbbellBetweenFeet } from '../equipment/freeWeights';
import { assistPad, handLevers } from '../equipment/machines';
import type { Equipment } from '../equipment/shapes';
import {
  chair,
  CHAIR_HEIGHT,
  PULL_UP_BAR_HEIGHT,
  pullUpBar,
  seat,
  thighRoller,
} from '../equipment/supports';
import type { Arm, Leg, Point, Pose } from '../pose/types';
import { hangFromBar, KNEELING, OVERHAND, SEATED, UNDERHAND } from './stances';
import type { Movement, Movements } from './types';

const ELBOW_IN_FRONT: Point = [0.2, -1, 0.6];
const KNEELING_LEG: Leg = { bend: 90, footPitch: 50 };
const LOW_BAR_HEIGHT = 1.86;

function createPullUp(
  grip: 'overhand' | 'underhand',
  barHeight = PULL_UP_BAR_HEIGHT,
  leg?: Leg,
): Movement {
  const isOverhand = grip === 'overhand';
  const hang = isOverhand ? hangFromBar(barHeight, 0.34) : hangFromBar(barHeight, 0.2, UNDERHAND);
  return {
    start: {
      ...hang,
      arm: isOverhand ? hang.arm : { ...hang.arm, elbow: [0.2, -0.3, 1] },
      leg: leg ?? hang.leg,
    },
    keys: [
      { position: [0, barHeight - 0.36, -0.14], pitch: -6, curl: -5 },
      {
        position: [0, barHeight - 0.08, -0.17],
        pitch: -8,
        curl: -8,
        nod: 2,
        arm: { elbow: isOverhand ? [0.6, -0.8, 0.15] : ELBOW_IN_FRONT },
      },
    ],
    equipment: [pullUpBar(barHeight)],
    view: [148, 6],
  };
}

const createAssistedPullUp = (grip: 'overhand' | 'underhand'): Movement => ({
  ...createPullUp(grip, 2.15, KNEELING_LEG),
  equipment: [pullUpBar(2.15), assistPad(0.62)],
  view: [132, 8],
});

const createWeightedPullUp = (grip: 'overhand' | 'underhand'): Movement => ({
  ...createPullUp(grip),
  equipment: [pullUpBar(PULL_UP_BAR_HEIGHT), dumbbellBetweenFeet],
});

const createPulldown = (top: Point, bottom: Point, arm: Arm, equipment: Equipment[]): Movement => ({
  start: {
    ...SEATED,
    pitch: -5,
    arm: { hand: top, space: 'shoulders', elbow: [0.8, -0.8, 0.2], ...arm },
  },
  keys: [{ pitch: -12, curl: -7, arm: { hand: bottom } }],
  equipment: [seat, thighRoller, ...equipment],
  view: [138, 10],
  poster: 'start',
});

const singleArmPulldown = createPulldown(
  [0.2, 0.64, 0.17],
  [0.25, -0.04, 0.16],
  { elbow: ELBOW_IN_FRONT },
  [cable(leftHandle, [0.15, 2.05, 0.2], [0, 0, 0.55])],
);

const FOOT_ON_CHAIR: Leg = { ankle: [0.1, CHAIR_HEIGHT + 0.08, 0.3] };

const footAssistedPullUp: Movement = {
  ...createPullUp('overhand', LOW_BAR_HEIGHT, FOOT_ON_CHAIR),
  equipment: [pullUpBar(LOW_BAR_HEIGHT), chair(0.42, -1)],
  view: [128, 8],
};

const {
  start: hang,
  keys: [halfway, top],
} = footAssistedPullUp;
const placeFeet = (y: number, z: number, footPitch: number) => {
  const leg: Leg = { ankle: [0.1, y, z], footPitch };
  return { leg, rightLeg: leg };
};
const CHIN_OVER_BAR: Pose = {
  ...hang,
  ...top,
  arm: { ...hang.arm, ...top?.arm },
  ...placeFeet(0.66, -0.4, 95),
};

/** A slow descent with the feet off the chair, after which the figure stands and steps up. */
const negativePullUp: Movement = {
  ...footAssistedPullUp,
  start: CHIN_OVER_BAR,
  keys: [
    { position: [0, LOW_BAR_HEIGHT - 0.16, -0.165], ...placeFeet(0.62, -0.42, 100) },
    { position: [0, LOW_BAR_HEIGHT - 0.26, -0.155], ...placeFeet(0.56, -0.42, 100) },
    { ...halfway, ...placeFeet(0.48, -0.42, 100) },
    { position: [0, LOW_BAR_HEIGHT - 0.46, -0.11], pitch: -4, ...placeFeet(0.4, -0.4, 100) },
    { position: [0, LOW_BAR_HEIGHT - 0.56, -0.06], pitch: -2, ...placeFeet(0.32, -0.38, 90) },
    { position: hang.position, pitch: 0, curl: 0, arm: hang.arm, ...placeFeet(0.26, -0.34, 65) },
    { position: [0, 1.42, -0.17], ...placeFeet(0.08, -0.15, 0) },
    { leg: { ankle: [0.1, 0.58, 0.04] } },
    {
      position: [0, 1.5, -0.17],
      leg: FOOT_ON_CHAIR,
      rightLeg: { ankle: [0.1, 0.2, -0.12], footPitch: 25 },
    },
    { ...top, rightLeg: { ankle: [0.1, 0.56, -0.15], footPitch: 45 } },
    placeFeet(0.64, -0.28, 75),
    CHIN_OVER_BAR,
  ],
  tempo: { startPause: 0, forward: 4, endPause: 0, backward: 0 },
  poster: 'start',
};

export const VERTICAL_PULL: Movements = {
  lat_pulldown: createPulldown([0.37, 0.625, 0.12], [0.37, 0.03, 0.16], { thumb: OVERHAND }, [
    cable(wideBar, [0, 2.05, 0.1], [0, 0, 0.65]),
  ]),
  pull_up: createPullUp('overhand'),
  machine_pulldown: createPulldown([0.32, 0.635, 0.12], [0.37, 0.03, 0.16], { thumb: OVERHAND }, [
    handLevers([0.44, 1.38, 0.78], 0.78),
  ]),
  chin_up: createPullUp('underhand'),
  weighted_pull_up: createWeightedPullUp('overhand'),
  weighted_chin_up: createWeightedPullUp('underhand'),
  assisted_pull_up: createAssistedPullUp('overhand'),
  close_grip_pulldown: {
    ...createPulldown([0.08, 0.635, 0.16], [0.08, -0.01, 0.22], { elbow: [0.4, -1, 0.4] }, [
      cable(doubleHandle, [0, 2.05, 0.15], [0, 0, 0.6]),
    ]),
    view: [118, 10],
  },
  single_arm_pulldown: {
    ...singleArmPulldown,
    start: { ...singleArmPulldown.start, rightArm: { hand: [0.2, 0.73, 0.28], pronation: 80 } },
    view: [124, 10],
  },
  assisted_chin_up: createAssistedPullUp('underhand'),
  band_pulldown: {
    start: {
      ...KNEELING,
      arm: { hand: [0.24, 0.57, 0.32], space: 'shoulders', elbow: [0.8, -0.8, 0.2], pronation: 50 },
    },
    keys: [{ curl: -7, arm: { hand: [0.34, 0, 0.14] } }],
    equipment: [anchoredBand([0, 2, 0.65])],
    view: [132, 10],
  },
  foot_assisted_pull_up: footAssistedPullUp,
  negative_pull_up: negativePullUp,
};
