import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Logo, Text } from '@/components/ui';
import { useTheme } from '@/context/ThemeContext';

const MIN_PLATE_SIZE = 88;
const MAX_PLATE_SIZE = 232;
// The height of the rest of the screen, including one banner.
const RESERVED_HEIGHT = 540;

/** The logo at the centre of a weight plate, above the app's name. */
export function SignInHero() {
  const { colors } = useTheme();
  const freeHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const size = Math.min(Math.max(freeHeight, MIN_PLATE_SIZE), MAX_PLATE_SIZE);

  return (
    <View className="grow items-center justify-center py-4">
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
      <Text role="heading" variant="hero" className="mt-4 text-center">
        Loadstar
      </Text>
      <Text color="muted" className="max-w-[280px] text-center">
        Your session is ready when you are, and every set shapes the next one.
      </Text>
    </View>
  );
}
