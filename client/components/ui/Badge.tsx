import { View, type ViewProps } from 'react-native';

import { joinClassNames } from '@/utils/joinClassNames';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface BadgeProps extends Omit<ViewProps, 'children'> {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon, className, ...props }: BadgeProps) {
  const { background, foreground } = TONES[tone];

  return (
    <View
      accessible
      role="group"
      className={joinClassNames(
        'min-h-7 flex-row items-center gap-1 rounded-full px-3 py-1',
        background,
        className,
      )}
      {...props}
    >
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="captionStrong" color={foreground} className="shrink">
        {label}
      </Text>
    </View>
  );
}
