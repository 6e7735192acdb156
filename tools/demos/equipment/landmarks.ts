import type { Vector3 } from 'three';

import { getMidpoint, getPoint } from '../pose/frames';
import type { Side, Skeleton } from '../pose/skeleton';

export const getGrip = (side: Side): Vector3 => getPoint(side.hand);

export const getGripCenter = (body: Skeleton): Vector3 =>
  getMidpoint(getGrip(body.left), getGrip(body.right));

/** The ends of a handle of `length` in the hand: the little finger's first, then the thumb's. */
export const getHandleEnds = (side: Side, length: number): [Vector3, Vector3] => [
  getPoint(side.hand, [0, 0, -length / 2]),
  getPoint(side.hand, [0, 0, length / 2]),
];

/** The points on the shin's axis, just above the ankle, between which a cuff sits. */
export const getCuffEnds = (side: Side): [Vector3, Vector3] => [
  getPoint(side.shin, [0, 0.35, 0]),
  getPoint(side.shin, [0, 0.39, 0]),
];
