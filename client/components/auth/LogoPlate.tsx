import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Logo } from '@/components/ui';
import { useTheme } from '@/context/ThemeContext';

/** The logo at the centre of a weight plate. */
export function LogoPlate({ size }: { size: number }) {
  const { colors } = useTheme();

  return (
    <View className="items-center justify-center">
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={50} fill={colors.accent} opacity={0.07} />
        <Circle cx={50} cy={50} r={41} fill={colors.accent} opacity={0.12} />
        <Circle cx={50} cy={50} r={31} fill={colors.surface} />
        <Circle
          cx={50}
          cy={50}
          r={45.5}
          fill="none"
          stroke={colors.accent}
          strokeWidth={0.6}
          opacity={0.5}
        />
      </Svg>
      <View className="absolute">
        <Logo size={size * 0.46} />
      </View>
    </View>
  );
}
