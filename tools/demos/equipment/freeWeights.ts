import type { Vector3 } from 'three';

import { getDirection, getPoint, offsetPoint, toVector } from '../pose/frames';
import type { Side } from '../pose/skeleton';
import type { Point } from '../pose/types';
import { getGrip, getGripCenter } from './landmarks';
import {
  ball,
  beam,
  type Equipment,
  mirrorShapes,
  plate,
  type Position,
  rod,
  type Shape,
  tube,
} from './shapes';

export const PLATE_RADIUS = 0.222;
const BAR_RADIUS = 0.014;
const DOWN: Point = [0, -1, 0];

/** The end of a bar that starts at `collar` and runs along `axis`, loaded with one plate. */
export function createSleeve(
  collar: Position,
  axis: Position,
  radius = PLATE_RADIUS,
  length = 0.3,
): Shape[] {
  const getPosition = (distance: number) =>
    toVector(collar).addScaledVector(toVector(axis), distance);
  return [
    rod(getPosition(0), getPosition(length), 0.025),
    rod(getPosition(0), getPosition(0.03), 0.04),
    plate(getPosition(0.03), getPosition(0.086), radius),
    rod(getPosition(0.086), getPosition(0.12), 0.042, 'weight'),
  ];
}

export function createBarbell(
  center: Position,
  halfLength = 0.64,
  plateRadius = PLATE_RADIUS,
): Shape[] {
  const collar = toVector(center).setX(halfLength);
  return mirrorShapes([
    rod(collar.clone().setX(0), collar, BAR_RADIUS),
    ...createSleeve(collar, [1, 0, 0], plateRadius, halfLength * 0.45),
  ]);
}

export const barbell: Equipment = ({ body }) => createBarbell(getGripCenter(body));
export const lightBarbell: Equipment = ({ body }) => createBarbell(getGripCenter(body), 0.62, 0.16);
export const curlBar: Equipment = ({ body }) => createBarbell(getGripCenter(body), 0.43, 0.125);

export const trapBar: Equipment = ({ body }) => {
  const grip = getGrip(body.left);
  const collar = offsetPoint(grip, [0, -0.07, 0]).setX(0.58);
  const createHalf = (sign: number) => {
    const corner = offsetPoint(grip, [0, -0.07, sign * 0.32]);
    return [
      ...tube([corner.clone().setX(0), corner, collar], 0.016, 'steel'),
      ...tube([corner, offsetPoint(grip, [0, 0, sign * 0.14]), grip], BAR_RADIUS, 'steel'),
    ];
  };
  return mirrorShapes([...createHalf(1), ...createHalf(-1), ...createSleeve(collar, [1, 0, 0])]);
};

/** A bar hinged on the floor at `pivot`. The hands are `gripInset` from its loaded end. */
export const landmine =
  (pivot: Point, gripInset: number, hands: 'both' | 'left' = 'both'): Equipment =>
  ({ body }) => {
    const grip = hands === 'both' ? getGripCenter(body) : getGrip(body.left);
    const axis = grip.clone().sub(toVector(pivot)).normalize();
    const collar = grip.clone().addScaledVector(axis, gripInset - 0.36);
    const base = toVector(pivot).setY(0.015);
    return [
      rod(pivot, collar, BAR_RADIUS),
      ...createSleeve(collar, axis, 0.16, 0.36),
      ball(pivot, 0.045, 'frame'),
      beam(offsetPoint(base, [0, 0, -0.12]), offsetPoint(base, [0, 0, 0.12]), 0.24, 0.03),
    ];
  };

export function createDumbbell(center: Vector3, axis: Position): Shape[] {
  const getPosition = (distance: number) =>
    center.clone().addScaledVector(toVector(axis), distance);
  return [
    rod(getPosition(-0.142), getPosition(0.142), 0.016),
    rod(getPosition(-0.138), getPosition(-0.072), 0.06, 'weight'),
    rod(getPosition(0.072), getPosition(0.138), 0.06, 'weight'),
  ];
}

const createHeldDumbbell = (side: Side) =>
  createDumbbell(getGrip(side), getDirection(side.hand, [0, 0, 1]));

export const dumbbells: Equipment = ({ body }) => body.sides.flatMap(createHeldDumbbell);
export const leftDumbbell: Equipment = ({ body }) => createHeldDumbbell(body.left);

/** One dumbbell that hangs from both hands by its upper head. */
export const cuppedDumbbell: Equipment = ({ body }) =>
  createDumbbell(offsetPoint(getGripCenter(body), [0, -0.04, 0]), [0, 1, 0]);

export const dumbbellBetweenFeet: Equipment = ({ body }) =>
  createDumbbell(
    getPoint(body.left.foot, [0, -0.03, 0.05]).setX(0),
    getDirection(body.left.foot, [0, 1, 0]),
  );

/** `direction` points from the handle to the bell. */
export function createKettlebell(
  handle: Vector3,
  direction: Position,
  handleAxis: Position = [1, 0, 0],
): Shape[] {
  const getPosition = (across: number, along: number) =>
    handle
      .clone()
      .addScaledVector(toVector(handleAxis), across)
      .addScaledVector(toVector(direction), along);
  const outline = [
    getPosition(-0.06, 0.11),
    getPosition(-0.085, 0.03),
    getPosition(-0.06, 0),
    getPosition(0.06, 0),
    getPosition(0.085, 0.03),
    getPosition(0.06, 0.11),
  ];
  return [...tube(outline, 0.016, 'weight'), ball(getPosition(0, 0.16), 0.095, 'weight')];
}

export const hangingKettlebell: Equipment = ({ body }) =>
  createKettlebell(getGripCenter(body), DOWN);

export const leftKettlebell: Equipment = ({ body }) =>
  createKettlebell(getGrip(body.left), DOWN, getDirection(body.left.hand, [0, 0, 1]));

/** Held by the sides of the handle. */
export const kettlebellByHorns: Equipment = ({ body }) =>
  createKettlebell(offsetPoint(getGripCenter(body), [0, 0.04, 0]), DOWN);

/** In line with the arms. */
export const swungKettlebell: Equipment = ({ body }) =>
  createKettlebell(
    getGripCenter(body),
    getDirection(body.left.forearm, [0, 1, 0]).setX(0).normalize(),
  );

/** Resting on the back of the left forearm. */
export const rackedKettlebell: Equipment = ({ body: { left } }) =>
  createKettlebell(
    getPoint(left.hand),
    getDirection(left.hand, [0.7, -0.7, 0]),
    getDirection(left.hand, [0, 0, 1]),
  );
