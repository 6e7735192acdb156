import { Appearance as NativeAppearance } from 'react-native';

import type { ColorScheme } from '@/constants/colors';

/** The color scheme of the views that the system draws for the app, such as pickers and menus. */
export interface Appearance {
  /** Null follows the system's scheme again. */
  overrideScheme(scheme: ColorScheme | null): void;
}

export const nativeAppearance: Appearance = {
  overrideScheme: (scheme) => NativeAppearance.setColorScheme(scheme ?? 'unspecified'),
};
