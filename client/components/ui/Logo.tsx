import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LOGO_PATH, LOGO_SIZE } from '@/constants/logo';
import { useTheme } from '@/context/ThemeContext';

export function Logo({ size = 64 }: { size?: number }) {
  const { colors } = useTheme();

  return (
    <View accessible role="img" aria-label="Loadstar" style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
        <Path d={LOGO_PATH} fill={colors.accent} />
      </Svg>
    </View>
  );
}
