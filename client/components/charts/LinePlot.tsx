import {
  Canvas,
  Circle,
  DashPathEffect,
  Group,
  Line,
  LinearGradient,
  Path,
} from '@shopify/react-native-skia';

import type { ColorToken } from '@/constants/colors';
import { useTheme } from '@/context/ThemeContext';

import { PLOT_INSET, type ChartLayout } from './chartLayout';

interface LinePlotProps {
  layout: ChartLayout;
  width: number;
  height: number;
  color: ColorToken;
  /** The point with the cursor. Without one, the last point has the marker. */
  selectedIndex: number | null;
}

const MAX_DOTTED_POINT_COUNT = 16;
const MAX_THICK_LINE_POINT_COUNT = 60;

export function LinePlot({ layout, width, height, color, selectedIndex }: LinePlotProps) {
  const { colors } = useTheme();
  const { positions, ticks } = layout;
  const [first, last] = [positions[0], positions.at(-1)];
  const marker = positions.at(selectedIndex ?? -1);
  if (!first || !last || !marker) return null;

  const bottom = height - PLOT_INSET;
  const linePath = `M${positions.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  const lineColor = colors[color];

  return (
    <Canvas style={{ width, height }}>
      {ticks.map(({ value, y }) => (
        <Line
          key={value}
          p1={{ x: 0, y }}
          p2={{ x: width, y }}
          color={colors.track}
          strokeWidth={1}
        >
          <DashPathEffect intervals={[3, 4]} />
        </Line>
      ))}
      <Path path={`${linePath}L${last.x} ${bottom}L${first.x} ${bottom}Z`}>
        <LinearGradient
          start={{ x: 0, y: 0 }}
          end={{ x: 0, y: bottom }}
          colors={[`${lineColor}4D`, `${lineColor}05`]}
        />
      </Path>
      {selectedIndex !== null && (
        <Line
          p1={{ x: marker.x, y: 0 }}
          p2={{ x: marker.x, y: height }}
          color={colors.muted}
          strokeWidth={1}
        />
      )}
      <Group color={lineColor}>
        <Path
          path={linePath}
          style="stroke"
          strokeWidth={positions.length > MAX_THICK_LINE_POINT_COUNT ? 1.75 : 2.5}
          strokeCap="round"
          strokeJoin="round"
        />
        {positions.length <= MAX_DOTTED_POINT_COUNT &&
          positions.map(({ x, y }) => <Circle key={x} cx={x} cy={y} r={2.75} />)}
        <Circle c={marker} r={PLOT_INSET} opacity={0.22} />
        <Circle c={marker} r={5} />
      </Group>
      <Circle c={marker} r={2} color={colors.surface} />
    </Canvas>
  );
}
