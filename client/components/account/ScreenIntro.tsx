import { View } from 'react-native';

import { Icon, Text, type IconName, type Tone } from '@/components/ui';
import { TONES } from '@/components/ui/tones';
import { joinClassNames } from '@/utils/joinClassNames';

interface ScreenIntroProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
}

export function ScreenIntro({ icon, title, message, tone = 'accent' }: ScreenIntroProps) {
  const { background, foreground } = TONES[tone];

  return (
    <View className="items-center gap-1 px-4 pb-1">
      <View
        className={joinClassNames(
          'mb-1 h-16 w-16 items-center justify-center rounded-full',
          background,
        )}
      >
        <Icon name={icon} size={30} color={foreground} />
      </View>
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
