import { Vector3 } from 'three';

import { getMidpoint, getPoint, offsetPoint, toVector } from '../pose/frames';
import type { Side, Skeleton } from '../pose/skeleton';
import type { Point } from '../pose/types';
import { getCuffEnds, getGrip, getGripCenter, getHandleEnds } from './landmarks';
import { ball, beam, crossbar, type Equipment, rod, type Shape, tube } from './shapes';
import { createWeightStack } from './weightStack';

/** What the figure holds, and the point at which the cable from `pulley` is clipped to it. */
type Attachment = (body: Skeleton, pulley: Vector3) => { shapes: Shape[]; clip: Vector3 };

const moveToward = (from: Vector3, to: Vector3, distance: number) =>
  to.clone().sub(from).setLength(distance).add(from);

function createHandle(side: Side, pulley: Vector3) {
  const [first, second] = getHandleEnds(side, 0.13);
  const clip = moveToward(getGrip(side), pulley, 0.12);
  return {
    clip,
    shapes: [rod(first, second, 0.015, 'weight'), ...tube([first, clip, second], 0.006, 'steel')],
  };
}

export const leftHandle: Attachment = (body, pulley) => createHandle(body.left, pulley);
const rightHandle: Attachment = (body, pulley) => createHandle(body.right, pulley);

export const straightBar: Attachment = (body) => {
  const clip = getGripCenter(body);
  return { clip, shapes: [crossbar(clip, 2 * getGrip(body.left).x + 0.16, 0.014)] };
};

export const wideBar: Attachment = (body) => {
  const clip = getGripCenter(body);
  const outline: Point[] = [
    [-0.58, -0.07, 0],
    [-0.43, 0, 0],
    [0.43, 0, 0],
    [0.58, -0.07, 0],
  ];
  return {
    clip,
    shapes: tube(
      outline.map((point) => offsetPoint(clip, point)),
      0.014,
      'steel',
    ),
  };
};

/** A close-grip handle for both hands. */
export const doubleHandle: Attachment = (body, pulley) => {
  const clip = moveToward(getGripCenter(body), pulley, 0.15);
  const shapes = body.sides.flatMap((side) =>
    tube([clip, ...getHandleEnds(side, 0.13), clip], 0.011, 'steel'),
  );
  return { clip, shapes };
};

export const rope: Attachment = (body, pulley) => {
  const center = getGripCenter(body);
  const halfSpan = center.distanceTo(getGrip(body.left));
  const clip = moveToward(center, pulley, Math.sqrt(Math.max(0.3 ** 2 - halfSpan ** 2, 0.01)));
  const shapes = body.sides.flatMap((side) => {
    const [near, far] = getHandleEnds(side, 0.11).sort(
      (a, b) => a.distanceTo(clip) - b.distanceTo(clip),
    );
    return [...tube([clip, near, far], 0.013, 'frame'), ball(far, 0.025, 'weight')];
  });
  return { clip, shapes };
};

export const ankleCuff: Attachment = (body) => {
  const ends = getCuffEnds(body.left);
  return {
    clip: getMidpoint(...ends),
    shapes: [{ ...rod(...ends, 0.045, 'weight'), isWorn: true }],
  };
};

/** A cable from `pulley` to `attachment`. The stack stands `towerOffset` from the pulley. */
export const cable =
  (attachment: Attachment, pulley: Point, towerOffset: Point): Equipment =>
  ({ body, start, end }) => {
    const pulleyCenter = toVector(pulley);
    const getLength = (skeleton: Skeleton) =>
      attachment(skeleton, pulleyCenter).clip.distanceTo(pulleyCenter);
    const lift = Math.max(0, getLength(body) - Math.min(getLength(start), getLength(end))) / 2;
    const { clip, shapes } = attachment(body, pulleyCenter);
    const mount = offsetPoint(pulley, towerOffset);
    const facing = Math.abs(towerOffset[0]) > Math.abs(towerOffset[2]) ? 'x' : 'z';
    const axle = facing === 'x' ? new Vector3(0, 0, 0.025) : new Vector3(0.025, 0, 0);
    return [
      ...shapes,
      { ...rod(clip, pulley, 0.005), isWorn: attachment === ankleCuff },
      rod(pulleyCenter.clone().sub(axle), pulleyCenter.clone().add(axle), 0.05, 'steel'),
      beam(pulley, mount, 0.04),
      ...createWeightStack(mount, facing, Math.max(pulley[1], 1.6), lift),
    ];
  };

/** A cable to each hand. `pulley` belongs to the left hand and is mirrored for the right. */
export const dualCables =
  ([x, y, z]: Point, towerOffsetZ: number): Equipment =>
  (moment) => [
    ...cable(leftHandle, [x, y, z], [0, 0, towerOffsetZ])(moment),
    ...cable(rightHandle, [-x, y, z], [0, 0, towerOffsetZ])(moment),
  ];

/** A bar at the hands' height, fixed to the tower at `towerZ`, to hold for balance. */
export const handrail =
  (towerZ: number): Equipment =>
  ({ start }) => {
    const center = getPoint(start.left.hand).setX(0);
    return [
      crossbar(center, 0.56, 0.016),
      beam(center, center.clone().setZ(towerZ), 0.04),
      crossbar(center.clone().setZ(towerZ), 0.4, 0.02, 'frame'),
    ];
  };
