/** The rest timer bar, toasts and plates look the same in both themes. */
const fixedColors = {
  overlay: '#1F2A3D',
  overlayControl: '#334155',
  overlayText: '#F8FAFC',
  overlayMuted: '#A9B6C8',
  overlayAccent: '#10B981',
  overlayDanger: '#F87171',
  plateRed: '#DC2626',
  plateBlue: '#2563EB',
  plateYellow: '#B45309',
  plateGreen: '#15803D',
  plateGray: '#64748B',
  onPlate: '#FFFFFF',
};

const lightColors = {
  ...fixedColors,
  background: '#F8FAFC',
  surface: '#FFFFFF',
  inset: '#EEF2F7',
  track: '#DCE3EC',
  text: '#0F172A',
  muted: '#56657A',
  accent: '#047857',
  accentTint: '#E1EFEB',
  onAccent: '#FFFFFF',
  warning: '#B45309',
  warningTint: '#FDF4E7',
  danger: '#DC2626',
  dangerTint: '#FDE8E8',
  onDangerTint: '#B91C1C',
  info: '#0369A1',
  infoTint: '#E3F0F8',
  protein: '#0369A1',
  carbs: '#D97706',
  fat: '#7C3AED',
  scrim: '#0B112080',
  shadow: '#0F172A14',
};

export type ColorToken = keyof typeof lightColors;
export type ThemeColors = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: ThemeColors = {
  ...fixedColors,
  background: '#0B1120',
  surface: '#151E2E',
  inset: '#1F2A3D',
  track: '#2C3A50',
  text: '#F8FAFC',
  muted: '#94A3B8',
  accent: '#10B981',
  accentTint: '#143238',
  onAccent: '#0B1120',
  warning: '#FBBF24',
  warningTint: '#35342D',
  danger: '#F87171',
  dangerTint: '#352A37',
  onDangerTint: '#F87171',
  info: '#38BDF8',
  infoTint: '#1A344A',
  protein: '#38BDF8',
  carbs: '#FBBF24',
  fat: '#8B5CF6',
  scrim: '#02050CB3',
  shadow: '#00000000',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: lightColors,
  dark: darkColors,
};

export const COLOR_TOKENS = Object.keys(lightColors) as ColorToken[];

/** Returns the name that a token has in class names: `accentTint` is `bg-accent-tint`. */
export function toCssName(token: ColorToken): string {
  return token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}
