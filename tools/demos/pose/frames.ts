import { MathUtils, Matrix4, Vector3 } from 'three';

import type { Point } from './types';

/** A position and three axes. The frames of the right side are reflections of left-side frames. */
export type Frame = Matrix4;

export const MIRROR: Frame = new Matrix4().makeScale(-1, 1, 1);

export const toVector = (point: Point | Vector3): Vector3 =>
  point instanceof Vector3 ? point.clone() : new Vector3(...point);

export const getPoint = (frame: Frame, point: Point = [0, 0, 0]): Vector3 =>
  toVector(point).applyMatrix4(frame);

export const getDirection = (frame: Frame, direction: Point): Vector3 =>
  toVector(direction).transformDirection(frame);

export const getMidpoint = (first: Vector3, second: Vector3): Vector3 =>
  first.clone().lerp(second, 0.5);

export const offsetPoint = (point: Point | Vector3, offset: Point): Vector3 =>
  toVector(point).add(toVector(offset));

export const translate = (frame: Frame, offset: Point): Frame =>
  frame.clone().multiply(new Matrix4().makeTranslation(...offset));

const AXES = { x: new Vector3(1, 0, 0), y: new Vector3(0, 1, 0), z: new Vector3(0, 0, 1) };

/** Rotates `frame` about its own axes, by degrees, in the order of the keys of `angles`. */
export function rotate(frame: Frame, angles: Partial<Record<keyof typeof AXES, number>>): Frame {
  const result = frame.clone();
  for (const [name, degrees = 0] of Object.entries(angles)) {
    const axis = AXES[name as keyof typeof AXES];
    result.multiply(new Matrix4().makeRotationAxis(axis, MathUtils.degToRad(degrees)));
  }
  return result;
}

/** Returns a bone's frame: x is lateral, y is distal and z is anterior. */
export function createBoneFrame(origin: Vector3, distal: Vector3, lateral: Vector3): Frame {
  const y = distal.clone().normalize();
  const x = lateral.clone().projectOnPlane(y).normalize();
  return new Matrix4().makeBasis(x, y, y.clone().cross(x)).setPosition(origin);
}
