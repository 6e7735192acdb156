import type { Vector3 } from 'three';

import { getDirection, getPoint, offsetPoint, toVector } from '../pose/frames';
import type { Skeleton } from '../pose/skeleton';
import type { Point } from '../pose/types';
import { createSleeve } from './freeWeights';
import { getGrip, getHandleEnds } from './landmarks';
import {
  beam,
  crossbar,
  type Equipment,
  mirrorShapes,
  pad,
  type Position,
  post,
  rod,
  type Shape,
  tube,
} from './shapes';
import { getBackPadEnds } from './supports';
import { createWeightStack } from './weightStack';

/** A machine's stack rests at the first key pose and has risen by this much at the last. */
const STACK_TRAVEL = 0.25;

/** A stack at `stackZ` and a boom from it to an axle, of which `pivot` is the left end. */
export const leverFrame =
  ([x, y, z]: Point, stackZ: number): Equipment =>
  ({ progress }) => [
    ...createWeightStack(toVector([0, y, stackZ]), 'z', Math.max(y, 1.3), progress * STACK_TRAVEL),
    ...(z === stackZ ? [] : [beam([0, y, stackZ], [0, y, z])]),
    crossbar([0, y, z], 2 * x + 0.08, 0.032, 'frame'),
  ];

/** A handle in each hand, on a lever from `pivot` that ends `clearance` outside the handle. */
export const handLevers =
  (pivot: Point, stackZ: number, clearance = 0.03): Equipment =>
  (moment) => {
    const getOutwardness = (point: Vector3) => point.x - point.distanceTo(toVector(pivot)) / 2;
    const [first, second] = getHandleEnds(moment.start.left, 0.17);
    const ends = getHandleEnds(moment.body.left, 0.17);
    const [inner, outer] =
      getOutwardness(first) > getOutwardness(second) ? [ends[1], ends[0]] : ends;
    const tip = offsetPoint(outer, [clearance, 0, 0]);
    return [
      ...leverFrame(pivot, stackZ)(moment),
      ...mirrorShapes([
        ...tube([inner, outer, tip], 0.016, 'steel'),
        ...tube([tip, pivot], 0.024, 'frame'),
      ]),
    ];
  };

/** Handles that hang from arms which swing about a vertical axis above each shoulder. */
export const flyArms =
  (stackZ: number): Equipment =>
  (moment) => {
    const shoulder = getPoint(moment.start.left.upperArm);
    const grip = getGrip(moment.body.left);
    const pivot: Point = [shoulder.x, 1.62, shoulder.z];
    return [
      ...leverFrame(pivot, stackZ)(moment),
      ...mirrorShapes([
        ...tube([pivot, grip.clone().setY(1.56), offsetPoint(grip, [0, 0.14, 0])], 0.022, 'frame'),
        rod(offsetPoint(grip, [0, 0.14, 0]), offsetPoint(grip, [0, -0.1, 0]), 0.016),
      ]),
    ];
  };

/** A stack to the figure's right, with a lever that rotates about `getJoint` and ends in a bar. */
export const rotaryLever =
  (
    getJoint: (start: Skeleton) => Vector3,
    getTip: (body: Skeleton) => Vector3,
    tip: 'roller' | 'handle',
  ): Equipment =>
  ({ body, start, progress }) => {
    const pivot = getJoint(start).setX(-0.35);
    const leverEnd = getTip(body).setX(-0.35);
    const mount = pivot.clone().setX(-0.55);
    return [
      ...createWeightStack(mount, 'x', Math.max(1.25, mount.y), progress * STACK_TRAVEL),
      rod(mount, pivot, 0.025),
      rod(offsetPoint(pivot, [-0.05, 0, 0]), offsetPoint(pivot, [-0.02, 0, 0]), 0.1, 'weight'),
      ...tube([pivot, leverEnd], 0.024, 'frame'),
      rod(leverEnd, leverEnd.clone().setX(0.26), 0.015),
      ...(tip === 'roller' ? [crossbar(leverEnd.clone().setX(0), 0.46, 0.052, 'padding')] : []),
    ];
  };

/** A stack that stands on its own, for machines whose linkage is hidden. */
export const weightStack =
  (x: number, z: number): Equipment =>
  ({ progress }) => [
    ...createWeightStack(
      toVector([x, 0.03, z]),
      Math.abs(x) > Math.abs(z) ? 'x' : 'z',
      1.3,
      progress * STACK_TRAVEL,
    ),
    beam([x, 0.02, z], [0, 0.02, 0], 0.06, 0.04),
  ];

/** Handles in the hands, on struts to the frame under the seat. */
export const seatHandles: Equipment = ({ start }) => {
  const [back, front] = getHandleEnds(start.left, 0.16);
  const mount = offsetPoint(getPoint(start.pelvis), [0, -0.19, 0]);
  return mirrorShapes(
    tube([front, back, mount.clone().setX(back.x - 0.04), mount], 0.015, 'steel'),
  );
};

function createShoulderPad(body: Skeleton): Shape[] {
  const getPosition = (point: Point) => getPoint(body.chest, point);
  const [bottom, top] = getHandleEnds(body.left, 0.15).sort((first, second) => first.y - second.y);
  return [
    pad(getPosition([0.15, 0.595, -0.14]), getPosition([0.15, 0.595, 0.1]), 0.11),
    ...tube([getPosition([0.15, 0.62, 0.08]), top, bottom], 0.015, 'steel'),
  ];
}

/** Shoulder pads on levers that pivot on a stack behind the figure. */
export const shoulderLevers =
  (pivotHeight: number, stackZ: number): Equipment =>
  (moment) => {
    const pivot: Point = [0.15, pivotHeight, stackZ];
    return [
      ...leverFrame(pivot, stackZ)({ ...moment, progress: getRise(moment) }),
      ...mirrorShapes([
        ...createShoulderPad(moment.body),
        ...tube([getPoint(moment.body.chest, [0.15, 0.62, -0.12]), pivot], 0.026, 'frame'),
      ]),
    ];
  };

/** Returns 0 at the key pose with the lower hips and 1 at the other. */
const getRise = ({ start, end, progress }: Parameters<Equipment>[0]) =>
  getPoint(end.pelvis).y > getPoint(start.pelvis).y ? progress : 1 - progress;

/** A pad under the knees on a lever from a stack in front, which counterweights the body. */
export const assistPad =
  (stackZ: number): Equipment =>
  (moment) => {
    const knee = offsetPoint(getPoint(moment.body.left.shin).setX(0), [0, -0.085, 0]);
    const pivot = toVector([0, 0.75, stackZ]);
    return [
      pad(offsetPoint(knee, [0, 0, -0.3]), offsetPoint(knee, [0, 0, 0.1]), 0.4),
      ...tube([offsetPoint(knee, [0, -0.03, 0.05]), pivot], 0.028, 'frame'),
      ...createWeightStack(pivot, 'z', 1.5, (1 - getRise(moment)) * 0.15),
    ];
  };

/** The rails and frame of a Smith machine around the bar in the hands. */
export const smithFrame: Equipment = ({ body, start, end }) => {
  const grip = getGrip(body.left);
  const height = Math.max(getGrip(start.left).y + 0.3, getGrip(end.left).y + 0.3, 1.85);
  const z = getGrip(start.left).z - 0.04;
  return mirrorShapes([
    rod([0.56, 0.04, z], [0.56, height, z], 0.015),
    rod([0.56, grip.y - 0.09, z], [0.56, grip.y + 0.09, z], 0.034, 'frame'),
    ...post([0.56, height, z - 0.2], 0.9, 'z'),
    beam([0.56, height, z - 0.23], [0.56, height, z + 0.04]),
    beam([0, height, z - 0.2], [0.56, height, z - 0.2]),
  ]);
};

/** Two rails on posts along a sled's path, extended by `before` and `after`. */
function createRails(from: Vector3, to: Vector3, before: number, after: number): Shape[] {
  const direction = to.clone().sub(from).normalize();
  const ends = [
    from.clone().addScaledVector(direction, -before),
    to.clone().addScaledVector(direction, after),
  ] as const;
  return mirrorShapes([
    rod(...ends, 0.024),
    ...ends.map((end) => beam(end.clone().setY(0), offsetPoint(end, [0, 0.03, 0]))),
    beam(ends[0].clone().setY(0.02), ends[1].clone().setY(0.02), 0.07, 0.04),
  ]);
}

export function createFootplate(body: Skeleton, from = -0.16, to = 0.32): Shape {
  const center = getPoint(body.left.toes, [0, -0.04, -0.13]).setX(0);
  const along = getDirection(body.left.toes, [0, 0, 1]).setX(0).normalize();
  return beam(
    center.clone().addScaledVector(along, from),
    center.clone().addScaledVector(along, to),
    0.62,
    0.04,
  );
}

const createLoadedHorn = (center: Position) => [
  rod(toVector(center).setX(0), toVector(center).setX(0.36), 0.025),
  ...createSleeve(toVector(center).setX(0.36), [1, 0, 0], 0.19, 0.2),
];

/** A 45-degree sled under the left foot. `plateStart` is where the plate begins along the foot. */
export const legPressSled =
  (plateStart = -0.16): Equipment =>
  ({ body, start }) => {
    const getCarriage = (skeleton: Skeleton) =>
      offsetPoint(getPoint(skeleton.left.toes), [0, -0.2, 0.36]).setX(0.27);
    const top = getCarriage(start);
    const carriage = getCarriage(body);
    const horn = offsetPoint(getPoint(body.left.toes), [0, 0.12, 0.3]);
    return [
      createFootplate(body, plateStart),
      ...createRails(offsetPoint(top, [0, -0.6, -0.6]), top, 0.1, 0.35),
      ...mirrorShapes([
        rod(
          offsetPoint(carriage, [0, -0.1, -0.1]),
          offsetPoint(carriage, [0, 0.1, 0.1]),
          0.04,
          'frame',
        ),
        ...tube(
          [
            carriage,
            getPoint(body.left.toes, [0, -0.07, 0.02]).setX(0.27),
            horn.clone().setX(0.27),
            carriage,
          ],
          0.022,
          'frame',
        ),
        ...createLoadedHorn(horn),
      ]),
    ];
  };

/** A back pad and shoulder pads that slide on rails, above a fixed footplate. */
export const hackSquatSled: Equipment = ({ body, start, end }) => {
  const getRailPoint = (skeleton: Skeleton) => getPoint(skeleton.pelvis, [0.17, 0, -0.22]);
  const footplate = createFootplate(start);
  return [
    pad(...getBackPadEnds(body, -0.1, 0.8), 0.42),
    footplate,
    ...post(toVector([0, footplate.to.y - 0.04, footplate.to.z - 0.03]), 0.6),
    ...createRails(getRailPoint(end), getRailPoint(start), 0.35, 0.9),
    ...mirrorShapes([
      ...createShoulderPad(body),
      ...createLoadedHorn(getPoint(body.pelvis, [0, 0.35, -0.28])),
    ]),
  ];
};
