import type { TextStyle } from 'react-native';

export const DISPLAY_FONT = 'Baloo2_700Bold';

/** Baloo 2's ascent plus descent, as a multiple of the font size. */
export const DISPLAY_FONT_LINE_HEIGHT = 1.602;

export const TEXT_VARIANTS = {
  hero: { fontFamily: DISPLAY_FONT, fontSize: 48, lineHeight: 60 },
  display: { fontFamily: DISPLAY_FONT, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: DISPLAY_FONT, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: DISPLAY_FONT, fontSize: 18, lineHeight: 24 },
  value: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  label: { fontSize: 12, lineHeight: 16 },
  labelStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Display text starts large, so it grows less with the system font scale than body text. */
export const MAX_FONT_SCALE = { display: 1.5, body: 2 } as const;

/** For a bar that never scrolls away, which would otherwise leave little room for the content. */
export const MAX_PINNED_FONT_SCALE = 1.3;
