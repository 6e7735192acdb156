import { getPoint, offsetPoint, toVector } from '../pose/frames';
import type { Skeleton } from '../pose/skeleton';
import type { Point } from '../pose/types';
import {
  beam,
  crossbar,
  type Equipment,
  markAsBackdrop,
  mirrorShapes,
  pad,
  type Position,
  post,
  rod,
  type Shape,
} from './shapes';

export const BENCH_HEIGHT = 0.43;
export const CHAIR_HEIGHT = 0.45;
export const COUNTER_HEIGHT = 0.88;
export const PULL_UP_BAR_HEIGHT = 2.3;
/** From the torso's axis to the middle of a pad that the torso rests on. */
const PAD_OFFSET = 0.15;

/** A pad between two points, on a post near each end. */
export function createBench(from: Position, to: Position, width = 0.29): Shape[] {
  const getPostTop = (fraction: number) =>
    offsetPoint(toVector(from).lerp(toVector(to), fraction), [0, -0.03, 0]);
  const footAxis = toVector(from).x === toVector(to).x ? 'x' : 'z';
  return [
    pad(from, to, width),
    ...[0.12, 0.88].flatMap((fraction) => post(getPostTop(fraction), 0.4, footAxis)),
  ];
}

export const flatBench =
  (fromZ: number, toZ: number, x = 0): Equipment =>
  () =>
    createBench([x, BENCH_HEIGHT - 0.035, fromZ], [x, BENCH_HEIGHT - 0.035, toZ]);

/** A flat bench that runs along x. */
export const crossBench =
  (z: number): Equipment =>
  () =>
    createBench([-0.55, BENCH_HEIGHT - 0.035, z], [0.55, BENCH_HEIGHT - 0.035, z]);

/** The ends of a pad behind the torso, as distances along the spine from the hips. */
export function getBackPadEnds(body: Skeleton, from: number, to: number) {
  const hips = getPoint(body.pelvis, [0, 0, -PAD_OFFSET]);
  const spine = getPoint(body.chest, [0, 0.45, -PAD_OFFSET]).sub(hips).normalize();
  return [
    hips.clone().addScaledVector(spine, from),
    hips.clone().addScaledVector(spine, to),
  ] as const;
}

/** A bench along the whole back, at the angle of the first key pose. */
export const fittedBench: Equipment = ({ start }) =>
  createBench(...getBackPadEnds(start, -0.15, 0.92));

export const seat: Equipment = ({ start }) => {
  const center = offsetPoint(getPoint(start.pelvis), [0, -0.135, 0.04]);
  return [
    pad(offsetPoint(center, [0, 0, -0.18]), offsetPoint(center, [0, 0, 0.18]), 0.34),
    ...post(center),
  ];
};

export const backrest: Equipment = ({ start }) => {
  const [bottom, top] = getBackPadEnds(start, 0.02, 0.8);
  const mount = offsetPoint(bottom.clone().lerp(top, 0.6), [0, -0.03, -0.04]);
  return [
    pad(bottom, top, 0.29),
    ...post(mount),
    beam(mount.clone().setY(0.02), getPoint(start.pelvis).setY(0.02), 0.06, 0.04),
  ];
};

/** A pad in front of the chest, between two heights in chest space. */
export const chestPad =
  (from: number, to: number): Equipment =>
  ({ start }) => {
    const getPadPoint = (y: number, offset = 0) =>
      getPoint(start.chest, [0, y, PAD_OFFSET + offset]);
    return [
      pad(getPadPoint(from), getPadPoint(to), 0.24),
      ...post(getPadPoint((from + to) / 2, 0.045)),
    ];
  };

/** A roller that holds the thighs down. */
export const thighRoller: Equipment = ({ start }) => {
  const center = getPoint(start.left.thigh, [0, 0.33, 0.12]).setX(0);
  return [crossbar(center, 0.5, 0.05, 'padding'), ...post(center, 0.2)];
};

/** Two uprights with hooks at `hookHeight` on their +z side. */
export const rack =
  (z: number, hookHeight: number): Equipment =>
  () =>
    mirrorShapes([
      ...post([0.55, hookHeight + 0.16, z], 0.5, 'z'),
      beam([0.55, hookHeight - 0.025, z], [0.55, hookHeight - 0.025, z + 0.12], 0.045, 0.02),
      beam(
        [0.55, hookHeight - 0.03, z + 0.115],
        [0.55, hookHeight + 0.03, z + 0.115],
        0.045,
        0.016,
      ),
      beam([0, 0.02, z - 0.1], [0.55, 0.02, z - 0.1], 0.06, 0.04),
    ]);

export const pullUpBar =
  (height = PULL_UP_BAR_HEIGHT): Equipment =>
  () => [
    crossbar([0, height, 0], 1.3, 0.016),
    ...mirrorShapes(post([0.65, height + 0.06, 0], 0.8, 'z')),
  ];

/** Parallel bars through the hands. */
export const dipBars: Equipment = ({ start }) => {
  const grip = getPoint(start.left.hand);
  const front = offsetPoint(grip, [0, 0, 0.5]);
  return mirrorShapes([
    rod(offsetPoint(grip, [0, 0, -0.2]), front, 0.019),
    ...post(offsetPoint(front, [0, 0.04, 0]), 0.8, 'z'),
  ]);
};

/** A chair whose seat is centred on `z`. `facing` is the sign of z in which a sitter looks. */
export const chair =
  (z: number, facing: 1 | -1 = 1): Equipment =>
  () => {
    const seatY = CHAIR_HEIGHT - 0.02;
    const frontZ = z + facing * 0.18;
    const backZ = z - facing * 0.19;
    return [
      beam([0, seatY, z - 0.21], [0, seatY, z + 0.21], 0.46, 0.04),
      beam([0, 0.68, backZ], [0, 0.88, backZ], 0.42, 0.025),
      ...mirrorShapes([
        beam([0.2, 0, frontZ], [0.2, seatY, frontZ], 0.035),
        beam([0.2, 0, backZ], [0.2, 0.88, backZ], 0.035),
      ]),
    ];
  };

/** A counter whose near edge is at `z` and which extends toward +z. */
export const counter =
  (z: number): Equipment =>
  () => [
    beam([0, COUNTER_HEIGHT - 0.02, z], [0, COUNTER_HEIGHT - 0.02, z + 0.5], 0.95, 0.04),
    beam([0, 0, z + 0.27], [0, COUNTER_HEIGHT - 0.04, z + 0.27], 0.88, 0.42, 'wall'),
  ];

/** A wall whose near face is at `z`. */
export const wall =
  (z: number, height = 1.95): Equipment =>
  () => {
    const centerZ = z + Math.sign(z) * 0.04;
    return markAsBackdrop([beam([0, 0, centerZ], [0, height, centerZ], 1, 0.08, 'wall')]);
  };

/** A block whose top face is centred on `top`. */
export const step =
  ([x, y, z]: Point, length = 0.2): Equipment =>
  () => [beam([x, y / 2, z - length / 2], [x, y / 2, z + length / 2], 0.56, y)];
