import Svg, { Ellipse, G, Path } from 'react-native-svg';

import type { ColorToken } from '@/constants/colors';
import { useTheme } from '@/context/ThemeContext';

// The right half of the body, from the neck to the crotch. The centre line is x = 0.
const HALF_BODY =
  'M0 186H26Q74 190 88 210L146 282 208 366Q222 398 188 398L110 314 68 266Q56 336 60 384' +
  'Q76 440 72 520L68 600 70 704Q96 742 74 750H36Q24 742 26 710L18 580 0 480';

interface PoseFigureProps {
  color: ColorToken;
  /** In the figure's units, of which its height has 800. */
  strokeWidth: number;
}

/** The outline of the pose that the check expects. It fills its parent. */
export function PoseFigure({ color, strokeWidth }: PoseFigureProps) {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="-220 0 440 800">
      <G
        fill={colors[color]}
        fillOpacity={0.14}
        stroke={colors[color]}
        strokeWidth={strokeWidth}
        strokeLinejoin="round"
      >
        <Ellipse cx={0} cy={120} rx={48} ry={56} />
        <Path d={HALF_BODY} />
        <Path d={HALF_BODY} transform="scale(-1 1)" />
      </G>
    </Svg>
  );
}
