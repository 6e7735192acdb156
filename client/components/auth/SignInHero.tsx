import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui';

import { LogoPlate } from './LogoPlate';

const MIN_PLATE_SIZE = 88;
const MAX_PLATE_SIZE = 232;
// The height of the rest of the screen, including one banner.
const RESERVED_HEIGHT = 540;

export function SignInHero() {
  const freeHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const size = Math.min(Math.max(freeHeight, MIN_PLATE_SIZE), MAX_PLATE_SIZE);

  return (
    <View className="grow items-center justify-center py-4">
      <LogoPlate size={size} />
      <Text role="heading" variant="hero" className="mt-4 text-center">
        Loadstar
      </Text>
      <Text color="muted" className="max-w-[280px] text-center">
        Your session is ready when you are, and every set shapes the next one.
      </Text>
    </View>
  );
}
