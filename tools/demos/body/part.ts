import type { Bone } from '../pose/skeleton';
import type { Point } from '../pose/types';

export type MuscleRegion =
  | 'abdominals'
  | 'adductors'
  | 'biceps'
  | 'calves'
  | 'deltoids'
  | 'erectors'
  | 'glutes'
  | 'hamstrings'
  | 'latissimus'
  | 'obliques'
  | 'pectorals'
  | 'quadriceps'
  | 'rhomboids'
  | 'trapezius'
  | 'triceps';

/** A volume between two points in the space of `bone`. */
export interface Part {
  shape: 'ellipsoid' | 'capsule';
  bone: Bone;
  from: Point;
  to: Point;
  /** An ellipsoid's half width and half depth, or a capsule's radius at `from` and at `to`. */
  radii: readonly [number, number];
  /** The distance over which the part blends into the parts listed before it. */
  blend: number;
  region?: MuscleRegion;
  /** Moves `to` toward a point on another bone by `weight`, for a muscle that crosses a joint. */
  insertion?: { bone: Bone; point: Point; weight: number };
  /** An ellipsoid's width axis. Default: x. */
  widthAxis?: Point;
}

const definePart =
  (shape: Part['shape']) =>
  (
    bone: Bone,
    from: Point,
    to: Point,
    radii: Part['radii'],
    blend: number,
    region?: MuscleRegion,
  ): Part => ({ shape, bone, from, to, radii, blend, region });
export const ellipsoid = definePart('ellipsoid');
export const capsule = definePart('capsule');
