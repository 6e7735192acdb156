import { createContext, use } from 'react';
import {
  Platform,
  Text as NativeText,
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

/** Its value limits the font scale of every `Text` inside it. */
export const FontScaleLimit = createContext(Infinity);

interface TextSize {
  fontSize: number;
  lineHeight: number;
}

function scaleTextSize({ fontSize, lineHeight }: TextSize, scale: number): TextSize {
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

/**
 * Baloo 2 is set tighter than its natural line height. Android trims the excess equally above and
 * below the glyphs, but iOS trims it all from above, which leaves them too high by half of it.
 */
function getCenteringStyle({ fontSize, lineHeight }: TextSize): TextStyle | undefined {
  if (Platform.OS !== 'ios') return undefined;
  return { transform: [{ translateY: (fontSize * DISPLAY_FONT_LINE_HEIGHT - lineHeight) / 2 }] };
}

export function Text({
  variant = 'body',
  color = 'text',
  tabular,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps) {
  const { colors, fontScale } = useTheme();
  const variantStyle = TEXT_VARIANTS[variant];
  const isDisplayFont = 'fontFamily' in variantStyle;
  const maxFontScale = Math.min(
    maxFontSizeMultiplier ?? MAX_FONT_SCALE[isDisplayFont ? 'display' : 'body'],
    use(FontScaleLimit),
  );
  const scaledSize = scaleTextSize(variantStyle, Math.min(fontScale, maxFontScale));
  // Android applies the native `maxFontSizeMultiplier` to the font size, but not to the line height.
  const isAboveMaxScale = fontScale > maxFontScale;

  return (
    <NativeText
      allowFontScaling={!isAboveMaxScale}
      style={[
        variantStyle,
        isAboveMaxScale && scaledSize,
        { color: colors[color] },
        isDisplayFont && getCenteringStyle(scaledSize),
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
