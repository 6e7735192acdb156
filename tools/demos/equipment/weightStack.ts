import type { Vector3 } from 'three';

import { beam, rod, type Shape } from './shapes';

const PLATE_COUNT = 9;
const LIFTED_PLATE_COUNT = 4;
const PLATE_SPACING = 0.048;

/**
 * A selectorized stack on the floor under `mount`, with a crosspiece at the height of `mount`.
 * Its broad side faces along `facing`, and its top plates are raised by `lift`.
 */
export function createWeightStack(
  mount: Vector3,
  facing: 'x' | 'z',
  height: number,
  lift: number,
): Shape[] {
  const getPosition = (across: number, y: number) =>
    facing === 'z'
      ? mount
          .clone()
          .setX(mount.x + across)
          .setY(y)
      : mount
          .clone()
          .setZ(mount.z + across)
          .setY(y);
  const getPlateHeight = (index: number) =>
    0.085 + index * PLATE_SPACING + (index >= PLATE_COUNT - LIFTED_PLATE_COUNT ? lift : 0);
  const plates = Array.from({ length: PLATE_COUNT }, (_, index) =>
    beam(
      getPosition(-0.13, getPlateHeight(index)),
      getPosition(0.13, getPlateHeight(index)),
      0.12,
      0.042,
      'weight',
    ),
  );
  return [
    ...plates,
    ...[-1, 1].flatMap((sign) => [
      beam(getPosition(sign * 0.19, 0), getPosition(sign * 0.19, height), 0.05),
      rod(getPosition(sign * 0.08, 0.04), getPosition(sign * 0.08, height), 0.007),
    ]),
    beam(getPosition(-0.24, 0.025), getPosition(0.24, 0.025), 0.24, 0.05),
    beam(getPosition(-0.215, height), getPosition(0.215, height), 0.07, 0.06),
    beam(getPosition(-0.19, mount.y), getPosition(0.19, mount.y), 0.045),
  ];
}
