import path from 'node:path';

import type { Config } from 'tailwindcss';

import { COLOR_TOKENS, toCssName } from './constants/colors';
import { RADIUS } from './constants/layout';

export default {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it has no typed export
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Absolute, because the development entries build with another working directory.
  content: [path.join(__dirname, '{app,components,context}/**/*.{ts,tsx}')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(COLOR_TOKENS.map(toCssName).map((name) => [name, `var(--${name})`])),
    },
    extend: {
      borderRadius: {
        control: `${RADIUS.control}px`,
        card: `${RADIUS.card}px`,
        sheet: `${RADIUS.sheet}px`,
      },
    },
  },
} satisfies Config;
