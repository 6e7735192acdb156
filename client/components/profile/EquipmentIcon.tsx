import Svg, { Path } from 'react-native-svg';

import type { Equipment } from '@/api/generated';
import type { ColorToken } from '@/constants/colors';
import { useTheme } from '@/context/ThemeContext';

/** Outlines on a 32-point grid, in the style of Ionicons, which has no gym equipment. */
const PATHS: Record<Equipment, string> = {
  barbell: 'M1 16h3 M4 11v10 M7 8h2.5v16H7z M9.5 16h13 M22.5 8H25v16h-2.5z M28 11v10 M28 16h3',
  bench: 'M3 11h26v5H3z M8 16v8 M24 16v8 M5 24h6 M21 24h6',
  rack: 'M9 28V4h14v24 M5.5 28h7 M19.5 28h7 M1.5 13h29 M4.5 9.5v7 M27.5 9.5v7',
  dumbbells: 'M7 10h5v12H7z M20 10h5v12h-5z M12 16h8 M4 13v6 M28 13v6',
  cable: 'M7 28V4h13 M3 28h8 M23 7a3 3 0 1 1-6 0 3 3 0 0 1 6 0v11 M18 25l5-7 5 7z',
  machine: 'M16 3v8 M11 3h10 M8 11h16v17H8z M8 16.7h16 M8 22.3h16 M24 19.5h4',
  pullup_bar:
    'M3 4h26 M9 4l1.5 10 5.5 2.5 5.5-2.5L23 4 M16 16.5V23l-3 6 M16 23l3 6 M18.3 10.5a2.3 2.3 0 1 1-4.6 0 2.3 2.3 0 0 1 4.6 0',
  bands: 'M7 21C7 0 25 0 25 21 M3 27l4-6 4 6z M21 27l4-6 4 6z',
  kettlebell:
    'M11 28a9 9 0 1 1 10 0z M10.5 13.4L9 7a2.5 2.5 0 0 1 2.5-3h9A2.5 2.5 0 0 1 23 7l-1.5 6.4',
};

export function EquipmentIcon({ equipment, color }: { equipment: Equipment; color: ColorToken }) {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={36} height={36} viewBox="0 0 32 32">
      <Path
        d={PATHS[equipment]}
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
