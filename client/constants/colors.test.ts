import { THEME_COLORS, type ColorToken } from './colors';

const WCAG_AA_CONTRAST = 4.5;

const BACKGROUNDS_BY_TEXT_COLOR: [ColorToken, ColorToken[]][] = [
  [
    'text',
    ['background', 'surface', 'inset', 'accentTint', 'warningTint', 'dangerTint', 'infoTint'],
  ],
  ['muted', ['background', 'surface', 'inset', 'accentTint']],
  [
    'accent',
    ['background', 'surface', 'inset', 'accentTint', 'warningTint', 'dangerTint', 'infoTint'],
  ],
  ['warning', ['background', 'surface', 'warningTint']],
  ['danger', ['background', 'surface']],
  ['onDangerTint', ['dangerTint']],
  ['info', ['background', 'surface', 'infoTint']],
  ['onAccent', ['accent', 'danger']],
  ['overlayText', ['overlay', 'overlayControl']],
  ['overlayMuted', ['overlay']],
  ['overlayAccent', ['overlay']],
  ['onPlate', ['plateRed', 'plateBlue', 'plateYellow', 'plateGreen', 'plateGray']],
];

const COLOR_PAIRS = BACKGROUNDS_BY_TEXT_COLOR.flatMap(([foreground, backgrounds]) =>
  backgrounds.map((background) => ({ foreground, background })),
);

function calculateLuminance(hexColor: string): number {
  function getLinearChannel(index: number) {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  }
  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}

function calculateContrast(...hexColors: [string, string]): number {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(THEME_COLORS))('%s theme', (_scheme, colors) => {
  test.each(COLOR_PAIRS)('$foreground on $background meets WCAG AA', (pair) => {
    const contrast = calculateContrast(colors[pair.foreground], colors[pair.background]);

    expect(contrast).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST);
  });
});
