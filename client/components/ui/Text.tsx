import {
  Platform,
  Text as NativeText,
  PixelRatio,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { ColorToken } from '@/constants/colors';
import {
  DISPLAY_FONT_LINE_HEIGHT,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Gives all digits the same width, for timers and columns. */
  tabular?: boolean;
}

/**
 * Baloo 2 is set tighter than its natural line height. Android trims the excess equally above and
 * below the glyphs, but iOS trims it all from above, which leaves them too high by half of it.
 */
function getCenteringStyle(
  { fontSize, lineHeight }: { fontSize: number; lineHeight: number },
  maxFontScale: number,
): TextStyle | undefined {
  if (Platform.OS !== 'ios') return undefined;
  const fontScale = Math.min(PixelRatio.getFontScale(), maxFontScale);
  const offset = ((fontSize * DISPLAY_FONT_LINE_HEIGHT - lineHeight) / 2) * fontScale;
  return { transform: [{ translateY: offset }] };
}

export function Text({
  variant = 'body',
  color = 'text',
  tabular,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const variantStyle = TEXT_VARIANTS[variant];
  const isDisplayFont = 'fontFamily' in variantStyle;
  const maxFontScale = maxFontSizeMultiplier ?? MAX_FONT_SCALE[isDisplayFont ? 'display' : 'body'];

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        variantStyle,
        { color: colors[color] },
        isDisplayFont && getCenteringStyle(variantStyle, maxFontScale),
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
