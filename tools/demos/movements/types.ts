import type { MuscleRegion } from '../body/part';
import type { Equipment } from '../equipment/shapes';
import type { Pose, Tempo } from '../pose/types';

/** The camera's direction in degrees. Azimuth 0 is the front, 90 the left side, 180 the back. */
export type View = readonly [azimuth: number, elevation: number];

export interface Movement {
  start: Pose;
  /** The later key poses, each as its differences from the one before. */
  keys: Partial<Pose>[];
  equipment?: Equipment[];
  view: View;
  tempo?: Tempo;
  /** The key pose that the poster shows and the loop begins with. Default: `end`. */
  poster?: 'start' | 'end';
  /** Replaces the regions of the catalogue's primary muscle. */
  primaryRegions?: MuscleRegion[];
}

/** Movements by `demo_asset_key`. */
export type Movements = Record<string, Movement>;
