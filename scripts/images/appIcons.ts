import { THEME_COLORS } from '../../client/constants/colors';
import { LOGO_PATH, LOGO_SIZE } from '../../client/constants/logo';
import type { SvgImage } from './types';

const { light, dark } = THEME_COLORS;

const GRADIENTS = `
  <linearGradient id="plate" x2="0.6" y2="1">
    <stop stop-color="#4ADEA5"/><stop offset="1" stop-color="#059F6E"/>
  </linearGradient>
  <linearGradient id="background" x2="0" y2="1">
    <stop stop-color="${dark.accentTint}"/><stop offset="1" stop-color="${dark.background}"/>
  </linearGradient>`;

interface IconOptions {
  fill: string;
  /** The logo's width as a fraction of the image's. */
  scale: number;
  background?: string;
}

function createIcon(fileName: string, { fill, scale, background = 'none' }: IconOptions): SvgImage {
  const side = LOGO_SIZE / scale;
  const origin = (LOGO_SIZE - side) / 2;
  const svg = `
    <svg viewBox="${origin} ${origin} ${side} ${side}">
      <defs>${GRADIENTS}</defs>
      <rect x="${origin}" y="${origin}" width="${side}" height="${side}" fill="${background}"/>
      <path d="${LOGO_PATH}" fill="${fill}"/>
    </svg>`;
  return { fileName, size: 1024, svg };
}

export const APP_ICONS = [
  createIcon('icon.png', { fill: 'url(#plate)', scale: 0.72, background: 'url(#background)' }),
  // Android masks an adaptive icon to at most the middle two thirds.
  createIcon('adaptive-icon.png', { fill: 'url(#plate)', scale: 0.5 }),
  // A Live Activity drops an image that is larger than its frame: 40 points at 3x.
  { ...createIcon('liveActivity/logo.png', { fill: dark.accent, scale: 1 }), size: 120 },
  createIcon('splash-light.png', { fill: light.accent, scale: 1 }),
  createIcon('splash-dark.png', { fill: dark.accent, scale: 1 }),
];
