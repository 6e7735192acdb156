import type { ComponentType } from 'react';

export interface LoopViewProps {
  /** The `require()` id of a bundled video. */
  source: number;
  isPlaying: boolean;
  /** Called once the first frame is on screen, whether or not `isPlaying` is set. */
  onFirstFrame: () => void;
}

/** A silent, repeating video that fills its parent and leaves other apps' audio playing. */
export type LoopView = ComponentType<LoopViewProps>;
