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
function getCenteringStyle(fontSize: number, lineHeight: number): TextStyle | undefined {
  if (Platform.OS !== 'ios') return undefined;
  const fontScale = Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE.display);
  const offset = ((fontSize * DISPLAY_FONT_LINE_HEIGHT - lineHeight) / 2) * fontScale;
  return { transform: [{ translateY: offset }] };
}

export function Text({ variant = 'body', color = 'text', tabular, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const variantStyle = TEXT_VARIANTS[variant];
  const isDisplayFont = 'fontFamily' in variantStyle;

  return (
    <NativeText
      maxFontSizeMultiplier={isDisplayFont ? MAX_FONT_SCALE.display : MAX_FONT_SCALE.body}
      style={[
        variantStyle,
        { color: colors[color] },
        isDisplayFont && getCenteringStyle(variantStyle.fontSize, variantStyle.lineHeight),
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
