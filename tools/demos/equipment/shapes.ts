import { Matrix4, Vector3, type Vector3Like } from 'three';

import { type Frame, getPoint, offsetPoint, toVector } from '../pose/frames';
import type { Skeleton } from '../pose/skeleton';
import type { Point } from '../pose/types';

/** Small enough that spheres reach the corners of a large block. */
const MAX_SPHERE_DIAMETER = 0.2;

export type MaterialName = 'steel' | 'weight' | 'frame' | 'padding' | 'wall' | 'band';
export type Position = Point | Vector3;

/** A solid between two points. It is plain data, so that it can be sent to the page. */
export interface Shape {
  kind: 'rod' | 'beam' | 'plate' | 'ball';
  from: Vector3Like;
  to: Vector3Like;
  /** The size along x, or along z for a shape that itself runs along x. */
  width: number;
  depth: number;
  material: MaterialName;
  /** The camera may crop the shape. */
  isBackdrop?: boolean;
  /** The shape wraps the body, so their intersection is not a problem. */
  isWorn?: boolean;
}

/** The skeleton now and at the first and last key poses, to which fixed equipment is fitted. */
export interface Moment {
  body: Skeleton;
  start: Skeleton;
  end: Skeleton;
  /** 0 at `start` and 1 at `end`. */
  progress: number;
}

export type Equipment = (moment: Moment) => Shape[];

export function beam(
  from: Position,
  to: Position,
  width = 0.06,
  depth = width,
  material: MaterialName = 'frame',
): Shape {
  return { kind: 'beam', from: toVector(from), to: toVector(to), width, depth, material };
}

export const pad = (from: Position, to: Position, width: number, depth = 0.07): Shape =>
  beam(from, to, width, depth, 'padding');

export const rod = (
  from: Position,
  to: Position,
  radius: number,
  material: MaterialName = 'steel',
): Shape => ({
  ...beam(from, to, 2 * radius, 2 * radius, material),
  kind: 'rod',
});

export const ball = (center: Position, radius: number, material: MaterialName): Shape => ({
  ...rod(
    offsetPoint(center, [0, -radius, 0]),
    offsetPoint(center, [0, radius, 0]),
    radius,
    material,
  ),
  kind: 'ball',
});

export const plate = (from: Position, to: Position, radius: number): Shape => ({
  ...rod(from, to, radius, 'weight'),
  kind: 'plate',
});

/** A rod along x, centred on `center`. */
export const crossbar = (
  center: Position,
  length: number,
  radius: number,
  material?: MaterialName,
): Shape =>
  rod(
    offsetPoint(center, [-length / 2, 0, 0]),
    offsetPoint(center, [length / 2, 0, 0]),
    radius,
    material,
  );

/** Rods through `points`, with rounded corners. */
export const tube = (points: Position[], radius: number, material: MaterialName): Shape[] =>
  points.flatMap((point, index) => {
    const next = points[index + 1];
    return [ball(point, radius, material), ...(next ? [rod(point, next, radius, material)] : [])];
  });

/** An upright from the floor to `top`, on a foot that runs along x or z. */
export function post(top: Position, footLength = 0.42, footAxis: 'x' | 'z' = 'x'): Shape[] {
  const base = toVector(top).setY(0.02);
  const half = toVector(footAxis === 'x' ? [footLength / 2, 0, 0] : [0, 0, footLength / 2]);
  return [beam(base, top), beam(base.clone().sub(half), base.clone().add(half), 0.07, 0.04)];
}

const mirrorPoint = ({ x, y, z }: Vector3Like) => new Vector3(-x, y, z);

/** Returns `shapes` and their reflections in the plane x = 0. */
export const mirrorShapes = (shapes: Shape[]): Shape[] => [
  ...shapes,
  ...shapes.map((shape) => ({
    ...shape,
    from: mirrorPoint(shape.from),
    to: mirrorPoint(shape.to),
  })),
];

export const markAsBackdrop = (shapes: Shape[]): Shape[] =>
  shapes.map((shape) => ({ ...shape, isBackdrop: true }));

export const getShapeLength = ({ from, to }: Shape): number =>
  new Vector3().subVectors(to, from).length();

/** Returns the frame at the shape's centre: x is its width, y its length and z its depth. */
export function getShapeFrame({ from, to }: Shape): Frame {
  const y = new Vector3().subVectors(to, from).normalize();
  const x = toVector(Math.abs(y.x) > 0.95 ? [0, 0, 1] : [1, 0, 0])
    .projectOnPlane(y)
    .normalize();
  const center = new Vector3().lerpVectors(from, to, 0.5);
  return new Matrix4().makeBasis(x, y, x.clone().cross(y)).setPosition(center);
}

/** Returns spheres that fill the shape, for framing, shadows and intersection checks. */
export function getShapeSpheres(shape: Shape): { center: Vector3; radius: number }[] {
  const frame = getShapeFrame(shape);
  const length = getShapeLength(shape);
  const radius = Math.min(shape.width, shape.depth, length, MAX_SPHERE_DIAMETER) / 2;
  const getOffsets = (size: number) => {
    const span = size - 2 * radius;
    const stepCount = Math.ceil(span / Math.max(radius, 0.03));
    return Array.from(
      { length: stepCount + 1 },
      (_, step) => span * (step / (stepCount || 1) - 0.5),
    );
  };
  const isInside = (x: number, z: number) =>
    shape.kind === 'beam' || Math.hypot(x, z) <= shape.width / 2 - radius + 0.005;

  return getOffsets(shape.width).flatMap((x) =>
    getOffsets(shape.depth)
      .filter((z) => isInside(x, z))
      .flatMap((z) =>
        getOffsets(length).map((y) => ({ center: getPoint(frame, [x, y, z]), radius })),
      ),
  );
}
