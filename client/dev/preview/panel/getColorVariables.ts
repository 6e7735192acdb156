import { COLOR_TOKENS, THEME_COLORS, toCssName, type ColorScheme } from '@/constants/colors';

/** The theme's tokens as CSS custom properties, for a `style` prop. */
export function getColorVariables(colorScheme: ColorScheme): Record<string, string> {
  return Object.fromEntries(
    COLOR_TOKENS.map((token) => [`--${toCssName(token)}`, THEME_COLORS[colorScheme][token]]),
  );
}
