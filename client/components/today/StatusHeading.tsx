import { View } from 'react-native';

import { Icon, Text, type IconName } from '@/components/ui';
import { TONES, type Tone } from '@/components/ui/tones';
import { joinClassNames } from '@/utils/joinClassNames';

interface StatusHeadingProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function StatusHeading({ icon, tone, title, message }: StatusHeadingProps) {
  const { background, foreground } = TONES[tone];

  return (
    <View className="flex-row items-center gap-3">
      <View
        className={joinClassNames('h-12 w-12 items-center justify-center rounded-full', background)}
      >
        <Icon name={icon} size={24} color={foreground} />
      </View>
      <View className="flex-1">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {message}
        </Text>
      </View>
    </View>
  );
}
