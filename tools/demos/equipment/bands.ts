import type { Vector3 } from 'three';

import { getMidpoint, getPoint, offsetPoint, toVector } from '../pose/frames';
import type { Side, Skeleton } from '../pose/skeleton';
import type { Point } from '../pose/types';
import { getCuffEnds, getGrip } from './landmarks';
import {
  ball,
  type Equipment,
  mirrorShapes,
  type Position,
  post,
  rod,
  type Shape,
  tube,
} from './shapes';

const RIB_CLEARANCE = 0.18;

const createBand = (points: Position[]): Shape[] => tube(points, 0.009, 'band');

/** The end of a band at the outer edge of the foot, and its run under the sole. */
const getSolePoints = (side: Side): Vector3[] => [
  getPoint(side.foot, [0.055, -0.07, 0.07]),
  getPoint(side.foot, [-0.05, -0.07, 0.07]),
];

/** A band through the points that `getPoints` returns. */
export const band =
  (getPoints: (body: Skeleton) => Position[]): Equipment =>
  ({ body }) =>
    createBand(getPoints(body));

export const bandUnderFeet = band(({ left, right }) => [
  getGrip(left),
  ...getSolePoints(left),
  ...getSolePoints(right).reverse(),
  getGrip(right),
]);

export const bandUnderLeftFoot = band(({ left, right }) => [
  getGrip(left),
  ...getSolePoints(left),
  getGrip(right),
]);

export const doubledBandUnderLeftFoot = band(({ left }) => [
  getGrip(left),
  ...getSolePoints(left),
  getGrip(left),
]);

/** An upright with a band tied to it at `anchor`. */
const createAnchor = (anchor: Point): Shape[] => [
  ball(anchor, 0.045, 'band'),
  ...post([anchor[0], Math.max(anchor[1] + 0.1, 0.7), anchor[2]]),
];

export const anchoredBand =
  (anchor: Point): Equipment =>
  ({ body }) => [
    ...createAnchor(anchor),
    ...createBand([getGrip(body.left), anchor, getGrip(body.right)]),
  ];

/** A band from `anchor`, behind the figure, that passes under each arm. */
export const bandFromBehind =
  (anchor: Point): Equipment =>
  ({ body }) => {
    const ribs = getPoint(body.chest, [RIB_CLEARANCE, 0.3, 0]);
    const grip = getGrip(body.left);
    const bend = toVector(anchor).lerp(grip, (ribs.z - anchor[2]) / (grip.z - anchor[2]));
    bend.setX(Math.max(bend.x, ribs.x));
    return [...createAnchor(anchor), ...mirrorShapes(createBand([grip, bend, anchor]))];
  };

export function createAnkleBand(side: Side, anchor: Point): Shape[] {
  const ends = getCuffEnds(side);
  const shapes = [rod(...ends, 0.043, 'band'), ...createBand([getMidpoint(...ends), anchor])];
  return shapes.map((shape) => ({ ...shape, isWorn: true }));
}

export const anchoredAnkleBand =
  (anchor: Point): Equipment =>
  ({ body }) => [
    ...createAnchor(anchor),
    ...body.sides.flatMap((side) => createAnkleBand(side, anchor)),
  ];

/** A loop around both thighs, just above the knees. */
export const thighBand: Equipment = ({ body }) => {
  const getArc = (side: Side) =>
    [0, 1, 2, 3, 4, 5, 6].map((step) => {
      const angle = (step * Math.PI) / 6;
      return getPoint(side.thigh, [0.074 * Math.sin(angle), 0.34, 0.078 * Math.cos(angle)]);
    });
  const outline = [...getArc(body.left), ...getArc(body.right).reverse()];
  const loop = [...outline, ...outline.slice(0, 1)];
  return [-0.012, 0, 0.012].flatMap((y) =>
    createBand(loop.map((point) => offsetPoint(point, [0, y, 0]))),
  );
};
