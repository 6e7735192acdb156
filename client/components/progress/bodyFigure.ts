/** Positions the front and back figures side by side, and finds the muscle under a finger. */
import { Skia, type SkPath } from '@shopify/react-native-skia';

import type { Muscle } from '@/api/generated';
import FIGURES from '@/assets/muscles/figures.json';

export interface BodyView {
  parts: { muscle: Muscle | null; path: SkPath }[];
  /** The centre line, top edge and height of the parts, in the units of their paths. */
  centerX: number;
  top: number;
  height: number;
}

/** A view with the transform from the units of its paths to points on the canvas. */
export interface PositionedView extends Pick<BodyView, 'parts'> {
  translateX: number;
  translateY: number;
  scale: number;
}

// A muscle is narrower than a finger, so a tap beside one counts. The radii are in points.
const PROBE_OFFSETS = [0, 4, 8, 13, 20].flatMap((radius) =>
  Array.from({ length: 12 }, (_, index) => ({
    x: radius * Math.cos((index * Math.PI) / 6),
    y: radius * Math.sin((index * Math.PI) / 6),
  })),
);

export function createBodyViews(figure: keyof typeof FIGURES): BodyView[] {
  return FIGURES[figure].map((view) => {
    const parts = view.map(({ muscle, path }) => ({
      muscle: muscle as Muscle | null,
      path: parsePath(path),
    }));
    const bounds = parts.map(({ path }) => path.computeTightBounds());
    const left = Math.min(...bounds.map(({ x }) => x));
    const right = Math.max(...bounds.map(({ x, width }) => x + width));
    const top = Math.min(...bounds.map(({ y }) => y));
    const bottom = Math.max(...bounds.map(({ y, height }) => y + height));
    return { parts, centerX: (left + right) / 2, top, height: bottom - top };
  });
}

/** Centres each view in an equal share of `width`. */
export function positionViews(views: BodyView[], width: number, height: number): PositionedView[] {
  return views.map((view, index) => {
    const scale = height / view.height;
    const centerX = ((index + 0.5) * width) / views.length;
    return {
      parts: view.parts,
      translateX: centerX - view.centerX * scale,
      translateY: -view.top * scale,
      scale,
    };
  });
}

/** Returns the nearest muscle within a finger's width of the point, or null. */
export function findMuscleAt(views: PositionedView[], x: number, y: number): Muscle | null {
  for (const offset of PROBE_OFFSETS) {
    for (const { parts, translateX, translateY, scale } of views) {
      const pathX = (x + offset.x - translateX) / scale;
      const pathY = (y + offset.y - translateY) / scale;
      const part = parts.find(({ muscle, path }) => muscle && path.contains(pathX, pathY));
      if (part) return part.muscle;
    }
  }
  return null;
}

function parsePath(svgPath: string): SkPath {
  const path = Skia.Path.MakeFromSVGString(svgPath);
  if (!path) throw new Error(`figures.json has an invalid path: ${svgPath.slice(0, 40)}`);
  return path;
}
