import type { ReactElement } from 'react';
import { View } from 'react-native';

import { joinClassNames } from '@/utils/joinClassNames';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

const SIZES = {
  medium: { container: 'gap-1', circle: 'mb-1 h-16 w-16', icon: 30 },
  large: { container: 'gap-2', circle: 'mb-2 h-20 w-20', icon: 36 },
} as const;

interface IntroProps {
  icon: IconName | ReactElement;
  title: string;
  message: string;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

/** A centred title and message below an icon in a tinted circle. */
export function Intro({ icon, title, message, tone = 'accent', size = 'medium' }: IntroProps) {
  const { background, foreground } = TONES[tone];

  return (
    <View className={joinClassNames('items-center', SIZES[size].container)}>
      <View
        className={joinClassNames(
          'items-center justify-center rounded-full',
          SIZES[size].circle,
          background,
        )}
      >
        {typeof icon === 'string' ? (
          <Icon name={icon} size={SIZES[size].icon} color={foreground} />
        ) : (
          icon
        )}
      </View>
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="max-w-xs text-center">
        {message}
      </Text>
    </View>
  );
}
