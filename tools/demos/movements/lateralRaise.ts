import { bandUnderLeftFoot } from '../equipment/bands';
import { cable, leftHandle } from '../equipment/cables';
import { dumbbells, hangingKettlebell, lightBarbell } from '../equipment/freeWeights';
import { leverFrame } from '../equipment/machines';
import { type Equipment, mirrorShapes, rod, tube } from '../equipment/shapes';
import { backrest, seat } from '../equipment/supports';
import { getPoint } from '../pose/frames';
import type { Point } from '../pose/types';
import { HAND_ON_HIP, LOADED_ARM, OVERHAND, SEATED, STANDING } from './stances';
import type { Movement, Movements } from './types';

const PIVOT: Point = [0.19, 1.04, -0.26];

/** A roller outside each elbow, on a lever that pivots behind the shoulder. */
const elbowRollers: Equipment = ({ body }) => {
  const getPosition = (z: number) => getPoint(body.left.upperArm, [0.095, 0.25, z]);
  return mirrorShapes([
    rod(getPosition(-0.1), getPosition(0.12), 0.052, 'padding'),
    ...tube([getPosition(0), getPosition(-0.25), PIVOT], 0.022, 'frame'),
  ]);
};

const createLateralRaise = (equipment: Equipment[]): Movement => ({
  start: { ...STANDING, pitch: 4, arm: { ...LOADED_ARM, bend: 12 } },
  keys: [{ arm: { spread: 86, bend: 18 } }],
  equipment,
  view: [24, 7],
});

const createUprightRow = (bottom: Point, top: Point, equipment: Equipment): Movement => ({
  start: {
    ...STANDING,
    arm: { hand: bottom, space: 'shoulders', elbow: [1, 0.3, -0.2], thumb: OVERHAND },
  },
  keys: [{ arm: { hand: top } }],
  equipment: [equipment],
  view: [28, 8],
});

export const LATERAL_RAISE: Movements = {
  lateral_raise: createLateralRaise([dumbbells]),
  cable_lateral_raise: {
    start: { ...STANDING, arm: { flex: 16, spread: -6, bend: 10 }, rightArm: HAND_ON_HIP },
    keys: [{ arm: { spread: 86, bend: 16 } }],
    equipment: [cable(leftHandle, [-0.6, 0.16, 0.25], [-0.14, 0, 0])],
    view: [22, 8],
  },
  machine_lateral_raise: {
    start: { ...SEATED, arm: { spread: 12, bend: 85 } },
    keys: [{ arm: { spread: 84 } }],
    equipment: [seat, backrest, leverFrame(PIVOT, -0.52), elbowRollers],
    view: [26, 10],
  },
  kettlebell_upright_row: createUprightRow(
    [0.042, -0.585, 0.19],
    [0.042, -0.19, 0.22],
    hangingKettlebell,
  ),
  upright_row: createUprightRow([0.25, -0.615, 0.13], [0.25, -0.14, 0.18], lightBarbell),
  band_lateral_raise: createLateralRaise([bandUnderLeftFoot]),
};
