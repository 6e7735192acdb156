import { band, doubledBandUnderLeftFoot } from '../equipment/bands';
import { cable, doubleHandle, leftHandle, wideBar } from '../equipment/cables';
import {
  barbell,
  dumbbells,
  landmine,
  leftDumbbell,
  leftKettlebell,
} from '../equipment/freeWeights';
import { getGrip } from '../equipment/landmarks';
import { createFootplate, handLevers } from '../equipment/machines';
import { beam, crossbar, type Equipment, mirrorShapes, post } from '../equipment/shapes';
import { chestPad, flatBench, seat } from '../equipment/supports';
import { getPoint } from '../pose/frames';
import type { Arm, Point, Pose } from '../pose/types';
import { HINGED, OVERHAND, plantFoot, SEATED, THUMB_FORWARD, THUMB_UP } from './stances';
import type { Movement, Movements, View } from './types';

/** `path` is in world axes from the point between the shoulders. The shoulder blades retract. */
const createRow = (
  body: Pose,
  path: [Point, Point],
  arm: Arm,
  equipment: Equipment[],
  view: View = [124, 16],
): Movement => ({
  start: {
    ...body,
    protraction: 0.02,
    arm: { hand: path[0], space: 'shoulders', elbow: [0.3, -0.4, -1], ...arm },
  },
  keys: [{ protraction: -0.02, arm: { hand: path[1] } }],
  equipment,
  view,
});

const ONE_ARM_PATH: [Point, Point] = [
  [0.24, -0.645, 0],
  [0.25, -0.23, -0.2],
];
const HAND_ON_THIGH: Pose = {
  ...HINGED,
  position: [0, 0.82, -0.14],
  pitch: 56,
  rightArm: { hand: [0.15, 0.66, 0.13], elbow: [1, 0, -0.5], pronation: 70 },
  leg: { ...plantFoot(0.14, -0.55), heelLift: 15 },
  rightLeg: plantFoot(0.14, 0.18),
};
const AT_CABLE_ROW: Pose = {
  ...SEATED,
  pitch: 2,
  leg: { ankle: [0.14, 0.36, 0.78], footPitch: -58 },
};
const LOW_PULLEY: Point = [0, 0.72, 1.12];
const rowStation: Equipment = (moment) => [
  ...flatBench(-0.4, 0.35)(moment),
  createFootplate(moment.start, -0.1, 0.22),
  beam([0, 0.02, 0.25], [0, 0.02, 1.2], 0.06, 0.04),
  beam([0, 0.02, 0.9], [0, 0.36, 0.9]),
];

const bandAroundFeet = band(({ left, right }) => [
  getGrip(left),
  getPoint(left.foot, [0.055, -0.085, 0.07]),
  getPoint(right.foot, [0.055, -0.085, 0.07]),
  getGrip(right),
]);

const INVERTED_ROW_GRIP: Point = [0.3, 0.95, -0.99];
const rackedBar: Equipment = () => {
  const [, y, z] = INVERTED_ROW_GRIP;
  return [
    crossbar([0, y, z], 1.7, 0.015),
    ...mirrorShapes(post([0.58, y + 0.25, z - 0.045], 0.6, 'z')),
  ];
};

export const HORIZONTAL_PULL: Movements = {
  barbell_row: createRow(
    HINGED,
    [
      [0.28, -0.635, -0.04],
      [0.28, -0.25, -0.16],
    ],
    { thumb: OVERHAND, elbow: [0.5, -0.3, -1] },
    [barbell],
    [136, 18],
  ),
  seated_cable_row: createRow(
    AT_CABLE_ROW,
    [
      [0.08, -0.22, 0.6],
      [0.1, -0.3, 0.19],
    ],
    { thumb: THUMB_UP, elbow: [0.55, -0.4, -1] },
    [rowStation, cable(doubleHandle, LOW_PULLEY, [0, 0, 0.14])],
  ),
  dumbbell_row: createRow(
    HAND_ON_THIGH,
    ONE_ARM_PATH,
    { thumb: THUMB_FORWARD },
    [leftDumbbell],
    [104, 18],
  ),
  machine_row: createRow(
    { ...SEATED, pitch: 8 },
    [
      [0.24, -0.14, 0.63],
      [0.27, -0.2, 0.17],
    ],
    { thumb: THUMB_UP },
    [seat, chestPad(0.24, 0.5), handLevers([0.33, 1.72, 0.45], 0.95)],
    [132, 12],
  ),
  chest_supported_row: createRow(
    {
      position: [0, 0.74, 0],
      pitch: 55,
      nod: -6,
      arm: {},
      leg: { ...plantFoot(0.2, -0.62), heelLift: 42 },
    },
    [
      [0.27, -0.64, 0],
      [0.29, -0.25, -0.16],
    ],
    { thumb: THUMB_FORWARD },
    [dumbbells, chestPad(-0.12, 0.55)],
    [116, 18],
  ),
  kettlebell_row: createRow(
    HAND_ON_THIGH,
    [ONE_ARM_PATH[0], [0.28, -0.26, -0.2]],
    { thumb: THUMB_FORWARD },
    [leftKettlebell],
    [108, 14],
  ),
  bent_over_dumbbell_row: createRow(
    HINGED,
    [
      [0.23, -0.645, 0],
      [0.26, -0.25, -0.2],
    ],
    { thumb: THUMB_FORWARD },
    [dumbbells],
  ),
  single_arm_cable_row: createRow(
    { ...AT_CABLE_ROW, rightArm: { hand: [0.15, 0.67, 0.3], pronation: 80 } },
    [
      [0.16, -0.22, 0.61],
      [0.22, -0.3, 0.12],
    ],
    { thumb: THUMB_UP },
    [rowStation, cable(leftHandle, LOW_PULLEY, [0, 0, 0.14])],
  ),
  t_bar_row: createRow(
    { ...HINGED, position: [0, 0.82, -0.25], pitch: 56, leg: plantFoot(0.24, -0.02, 16) },
    [
      [0.045, -0.63, -0.02],
      [0.045, -0.32, -0.08],
    ],
    { thumb: THUMB_FORWARD, elbow: [0.7, -0.4, -1] },
    [landmine([0, 0.05, -1.45], 0.5)],
    [104, 16],
  ),
  wide_cable_row: createRow(
    AT_CABLE_ROW,
    [
      [0.38, -0.16, 0.595],
      [0.38, -0.17, 0.16],
    ],
    { thumb: OVERHAND, elbow: [1, -0.3, -0.8] },
    [rowStation, cable(wideBar, LOW_PULLEY, [0, 0, 0.14])],
    [138, 16],
  ),
  pendlay_row: createRow(
    { ...HINGED, position: [0, 0.79, -0.3], pitch: 86 },
    [
      [0.33, -0.625, -0.08],
      [0.33, -0.17, -0.14],
    ],
    { thumb: OVERHAND, elbow: [0.8, -0.3, -1] },
    [barbell],
    [134, 20],
  ),
  band_row: createRow(
    {
      position: [0, 0.115, 0],
      pitch: -2,
      curl: -2,
      arm: {},
      leg: { ankle: [0.09, 0.075, 0.84], footPitch: -75 },
    },
    [
      [0.18, -0.24, 0.6],
      [0.22, -0.28, 0.12],
    ],
    { thumb: THUMB_UP },
    [bandAroundFeet],
    [116, 16],
  ),
  single_arm_band_row: createRow(
    { ...HINGED, rightArm: { hand: [0.15, 0.66, 0.04], elbow: [1, 0, -0.5], pronation: 70 } },
    [[0.24, -0.64, -0.04], ONE_ARM_PATH[1]],
    { thumb: THUMB_FORWARD },
    [doubledBandUnderLeftFoot],
    [108, 14],
  ),
  inverted_row: {
    start: {
      anchor: 'ankles',
      position: [0, 0.075, 0],
      pitch: -74.5,
      arm: { hand: INVERTED_ROW_GRIP, elbow: [0.6, -0.5, -1], thumb: OVERHAND },
      leg: { footPitch: 12 },
    },
    keys: [{ pitch: -57 }],
    equipment: [rackedBar],
    view: [50, 12],
  },
};
