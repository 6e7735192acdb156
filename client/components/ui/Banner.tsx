import { View } from 'react-native';

import { joinClassNames } from '@/utils/joinClassNames';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon = tone === 'danger' || tone === 'warning' ? 'alert-circle' : 'information-circle',
  action,
}: BannerProps) {
  const { background, foreground } = TONES[tone];

  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      className={joinClassNames('flex-row items-center rounded-control pl-3.5', background)}
    >
      <Icon name={icon} color={foreground} />
      <View className="flex-1 px-2.5 py-3">
        {title ? <Text variant="captionStrong">{title}</Text> : null}
        <Text variant="caption">{message}</Text>
      </View>
      {action && (
        <Button
          label={action.label}
          variant="ghost"
          size="small"
          className="max-w-[40%]"
          onPress={action.onPress}
        />
      )}
    </View>
  );
}
