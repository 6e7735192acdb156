import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { THEME_COLORS, type ColorScheme, type ThemeColors } from '@/constants/colors';

import { useServices } from './ServicesContext';

export type ThemePreference = ColorScheme | 'system';

interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
  /** The system's text size, where 1 is the default. */
  fontScale: number;
  preference: ThemePreference;
  /** Applies `preference` at once, and resolves when it is stored. */
  setPreference(preference: ThemePreference): Promise<void>;
}

const STORAGE_KEY = 'theme-preference';

const ThemeContext = createContext<Theme | null>(null);

/** Renders nothing until the stored preference is read, so the wrong theme never flashes. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const { appearance, storage } = useServices();
  const { fontScale } = useWindowDimensions();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [preference, setPreference] = useState<ThemePreference | null>(null);

  useEffect(() => {
    storage.getItem(STORAGE_KEY).then(
      (stored) => setPreference(stored === 'light' || stored === 'dark' ? stored : 'system'),
      () => setPreference('system'),
    );
  }, [storage]);

  useEffect(() => {
    if (preference) appearance.overrideScheme(preference === 'system' ? null : preference);
  }, [appearance, preference]);

  const theme = useMemo<Theme | null>(() => {
    if (preference === null) return null;
    const scheme = preference === 'system' ? systemScheme : preference;
    return {
      scheme,
      colors: THEME_COLORS[scheme],
      fontScale,
      preference,
      setPreference(nextPreference) {
        setPreference(nextPreference);
        return storage.setItem(STORAGE_KEY, nextPreference);
      },
    };
  }, [fontScale, preference, storage, systemScheme]);

  return theme && <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme must be called inside ThemeProvider.');
  return theme;
}
