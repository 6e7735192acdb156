import { Matrix4, Vector3 } from 'three';

import { getPoint } from '../pose/frames';
import type { Side, Skeleton } from '../pose/skeleton';
import { ARM, LEG, MIDLINE, TORSO } from './anatomy';
import type { Part } from './part';
import { Group, Primitive } from './primitive';

const FAR = 9;

/** A polynomial smooth minimum, equal to the minimum when `a` and `b` differ by `blend` or more. */
function getSmoothMinimum(a: number, b: number, blend: number): number {
  const minimum = a < b ? a : b;
  const overlap = blend - Math.abs(a - b);
  return overlap > 0 ? minimum - (overlap * overlap * 0.25) / blend : minimum;
}

/** Returns a blend distance that is largest at `joint` and falls to nearly 0 at `radius`. */
function getJointBlend(joint: Vector3, radius: number, x: number, y: number, z: number): number {
  const dx = x - joint.x;
  const dy = y - joint.y;
  const dz = z - joint.z;
  return 0.001 + 0.17 * Math.max(0, radius - (dx * dx + dy * dy + dz * dz) / radius);
}

/** A signed distance field: the smooth union of primitives. */
export class Field {
  constructor(
    readonly primitives: Primitive[],
    /** The joint at which each limb's group blends into the torso. */
    private readonly joints: Partial<Record<Group, { center: Vector3; radius: number }>> = {},
  ) {}

  /** `primitives` is any subset of the field's primitives, in their original order. */
  getDistance(x: number, y: number, z: number, primitives = this.primitives): number {
    // Both halves of the torso start from the midline but do not blend, which leaves a crease.
    let leftTorso = FAR;
    let rightTorso = FAR;
    let limb = FAR;
    let result = FAR;
    for (let index = 0; index < primitives.length; index++) {
      const primitive = primitives[index]!;
      const { group, blend } = primitive;
      const distance = primitive.getDistance(x, y, z);
      if (group === Group.Midline) {
        leftTorso = rightTorso = getSmoothMinimum(leftTorso, distance, blend);
      } else if (group === Group.LeftTorso) {
        leftTorso = getSmoothMinimum(leftTorso, distance, blend);
      } else if (group === Group.RightTorso) {
        rightTorso = getSmoothMinimum(rightTorso, distance, blend);
      } else {
        limb = getSmoothMinimum(limb, distance, blend);
        if (index + 1 < primitives.length && primitives[index + 1]!.group === group) continue;
        const { center, radius } = this.joints[group]!;
        const torso = leftTorso < rightTorso ? leftTorso : rightTorso;
        const joined = getSmoothMinimum(torso, limb, getJointBlend(center, radius, x, y, z));
        if (joined < result) result = joined;
        limb = FAR;
      }
    }
    return Math.min(result, getSmoothMinimum(leftTorso, rightTorso, 0.003));
  }
}

/** The body without its hands, which are rigid and need a finer mesh. */
export function createBodyField({ left, right }: Skeleton): Field {
  const createPrimitives = (parts: Part[], side: Side, group: Group) =>
    parts.map((part) => new Primitive(part, (bone) => side[bone], group));
  return new Field(
    [
      ...createPrimitives(MIDLINE, left, Group.Midline),
      ...createPrimitives(TORSO, left, Group.LeftTorso),
      ...createPrimitives(TORSO, right, Group.RightTorso),
      ...createPrimitives(ARM, left, Group.LeftArm),
      ...createPrimitives(ARM, right, Group.RightArm),
      ...createPrimitives(LEG, left, Group.LeftLeg),
      ...createPrimitives(LEG, right, Group.RightLeg),
    ],
    {
      [Group.LeftArm]: { center: getPoint(left.upperArm), radius: 0.14 },
      [Group.RightArm]: { center: getPoint(right.upperArm), radius: 0.14 },
      [Group.LeftLeg]: { center: getPoint(left.thigh), radius: 0.2 },
      [Group.RightLeg]: { center: getPoint(right.thigh), radius: 0.2 },
    },
  );
}

/** A hand in its own space. */
export const createHandField = (parts: Part[]): Field =>
  new Field(parts.map((part) => new Primitive(part, () => new Matrix4(), Group.Midline)));

/** Returns spheres that approximate the body, for framing and shadows. */
export function getBodySpheres(skeleton: Skeleton): { center: Vector3; radius: number }[] {
  const field = createBodyField(skeleton);
  const spheres = field.primitives.flatMap((primitive) =>
    [0.1, 0.3, 0.5, 0.7, 0.9].map((fraction) => {
      const center = new Vector3().lerpVectors(primitive.from, primitive.to, fraction);
      const depth = -primitive.getDistance(center.x + 0.002, center.y + 0.002, center.z + 0.002);
      return { center, radius: Math.min(depth, primitive.maxRadius) };
    }),
  );
  const hands = skeleton.sides.flatMap(({ hand, isHandOpen }) =>
    (isHandOpen ? [0.04, 0.09, 0.15] : [0]).map((y) => ({
      center: getPoint(hand, [0, y, 0]),
      radius: 0.03,
    })),
  );
  return [...spheres, ...hands];
}
