import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import Body, { type Slug } from 'react-native-body-highlighter';

import type { SvgImage } from './types';

interface Crop {
  side: 'front' | 'back';
  parts: Slug[];
  /** The crop's top edge and side length, on a figure 200 wide and 400 tall. */
  top: number;
  length: number;
}

const CROPS: Record<string, Crop> = {
  chest: { side: 'front', parts: ['chest'], top: 62, length: 108 },
  back: { side: 'back', parts: ['upper-back', 'lower-back'], top: 70, length: 116 },
  shoulders: { side: 'front', parts: ['deltoids'], top: 56, length: 116 },
  biceps: { side: 'front', parts: ['biceps'], top: 62, length: 122 },
  triceps: { side: 'back', parts: ['triceps'], top: 62, length: 122 },
  quads: { side: 'front', parts: ['quadriceps'], top: 172, length: 112 },
  hamstrings: { side: 'back', parts: ['hamstring'], top: 194, length: 112 },
  glutes: { side: 'back', parts: ['gluteal'], top: 146, length: 100 },
  calves: { side: 'back', parts: ['calves'], top: 262, length: 112 },
  core: { side: 'front', parts: ['abs', 'obliques'], top: 100, length: 104 },
};

const MASK_SIZE = 192;

/** Both masks of a muscle: the whole cropped figure, and the muscle alone. */
function createMasks(muscle: string, { side, parts, top, length }: Crop): SvgImage[] {
  const figure = renderToStaticMarkup(createElement(Body, { side, border: 'none', data: [] }));
  const muscleSelector = parts.map((part) => `#${part}`).join();

  function createMask(fileName: string, css: string): SvgImage {
    const viewBox = `${100 - length / 2} ${top} ${length} ${length}`;
    const svg = `<svg viewBox="${viewBox}"><style>${css}</style>${figure}</svg>`;
    return { fileName, size: MASK_SIZE, svg };
  }

  return [
    createMask(`muscles/${muscle}-body.png`, 'path { fill: black }'),
    createMask(`muscles/${muscle}.png`, `path { fill: none } ${muscleSelector} { fill: black }`),
  ];
}

export const MUSCLE_MASKS = Object.entries(CROPS).flatMap(([muscle, crop]) =>
  createMasks(muscle, crop),
);
