import { Platform, type TextInputProps } from 'react-native';

import { useTheme } from '@/context/ThemeContext';

/** 30%, as the alpha digits of a hex color. */
const HIGHLIGHT_ALPHA = '4D';

/** Returns the props that give a `TextInput` and its keyboard the theme's colors. */
export function useInputColors(): TextInputProps {
  const { colors, scheme } = useTheme();
  const sharedProps = { placeholderTextColor: colors.muted, keyboardAppearance: scheme };
  if (Platform.OS !== 'android') return { ...sharedProps, selectionColor: colors.accent };

  // Unlike iOS, Android draws `selectionColor` behind the selected text without adding transparency.
  return {
    ...sharedProps,
    selectionColor: `${colors.accent}${HIGHLIGHT_ALPHA}`,
    selectionHandleColor: colors.accent,
    cursorColor: colors.accent,
  };
}
