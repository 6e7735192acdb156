export const RADIUS = { control: 12, card: 16, sheet: 24 } as const;

/** The horizontal padding of a screen, in points. */
export const GUTTER = 16;
