import { Vector3 } from 'three';

import { type Frame, getDirection, getMidpoint, getPoint } from '../pose/frames';
import type { Bone } from '../pose/skeleton';
import type { MuscleRegion, Part } from './part';

/** The parts of a group blend with each other. Groups blend only at the shoulders and hips. */
export enum Group {
  Midline,
  LeftTorso,
  RightTorso,
  LeftArm,
  RightArm,
  LeftLeg,
  RightLeg,
}

/** A part in world space. */
export class Primitive {
  readonly blend: number = 0;
  readonly region?: MuscleRegion;
  readonly from: Vector3;
  readonly to: Vector3;
  readonly maxRadius: number;
  private readonly isCapsule: boolean;
  private readonly center: Vector3;
  private readonly widthAxis: Vector3;
  private readonly lengthAxis: Vector3;
  private readonly depthAxis: Vector3;
  /** The first radius, half the length and the second radius. */
  private readonly size: Vector3;
  private readonly inverseSquaredSize: Vector3;

  constructor(
    part: Part,
    getFrame: (bone: Bone) => Frame,
    readonly group: Group,
  ) {
    const { insertion, radii } = part;
    const frame = getFrame(part.bone);
    this.from = getPoint(frame, part.from);
    this.to = getPoint(frame, part.to);
    if (insertion)
      this.to.lerp(getPoint(getFrame(insertion.bone), insertion.point), insertion.weight);

    this.blend = part.blend;
    this.region = part.region;
    this.isCapsule = part.shape === 'capsule';
    this.center = getMidpoint(this.from, this.to);
    this.lengthAxis = this.to.clone().sub(this.from).normalize();
    this.widthAxis = getDirection(frame, part.widthAxis ?? [1, 0, 0])
      .projectOnPlane(this.lengthAxis)
      .normalize();
    this.depthAxis = this.widthAxis.clone().cross(this.lengthAxis);
    const halfLength = this.from.distanceTo(this.to) / 2;
    this.size = new Vector3(radii[0], halfLength, radii[1]);
    this.maxRadius = Math.max(...radii);
    this.inverseSquaredSize = new Vector3(radii[0] ** -2, halfLength ** -2, radii[1] ** -2);
  }

  /** Whether `point` is less than `distance` away. The bounding sphere rejects most points. */
  isNear(point: Vector3, distance: number): boolean {
    const reach = this.size.y + this.maxRadius + distance;
    if (this.center.distanceToSquared(point) > reach * reach) return false;
    return this.getDistance(point.x, point.y, point.z) < distance;
  }

  /** Returns the approximate signed distance. It takes scalars because it is the mesher's hot path. */
  getDistance(x: number, y: number, z: number): number {
    const { center, widthAxis, lengthAxis, depthAxis, size } = this;
    const dx = x - center.x;
    const dy = y - center.y;
    const dz = z - center.z;
    const along = dx * lengthAxis.x + dy * lengthAxis.y + dz * lengthAxis.z;

    if (this.isCapsule) {
      const halfLength = size.y;
      const nearest = along < -halfLength ? -halfLength : along > halfLength ? halfLength : along;
      const squaredDistance = dx * dx + dy * dy + dz * dz + nearest * (nearest - 2 * along);
      const fraction = 0.5 + (0.5 * nearest) / halfLength;
      const radius = size.x + (size.z - size.x) * fraction;
      return Math.sqrt(Math.abs(squaredDistance)) - radius;
    }

    const across = dx * widthAxis.x + dy * widthAxis.y + dz * widthAxis.z;
    const through = dx * depthAxis.x + dy * depthAxis.y + dz * depthAxis.z;
    const scale = this.inverseSquaredSize;
    const gradientX = across * scale.x;
    const gradientY = along * scale.y;
    const gradientZ = through * scale.z;
    const level = Math.sqrt(across * gradientX + along * gradientY + through * gradientZ);
    const slope = Math.sqrt(gradientX * gradientX + gradientY * gradientY + gradientZ * gradientZ);
    const distance = (level * (level - 1)) / (slope + 1e-9);
    // Near the long axis the estimate exceeds the true depth, which the smaller radius bounds.
    return distance > 0 ? distance : Math.max(distance, -size.x, -size.z);
  }
}
