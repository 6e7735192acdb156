import { View } from 'react-native';

import { joinClassNames } from '@/utils/joinClassNames';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; loading?: boolean };
}

export function EmptyState({ icon, title, message, tone = 'accent', action }: EmptyStateProps) {
  const { background, foreground } = TONES[tone];

  return (
    <View className="grow items-center justify-center gap-2 px-6 py-8">
      <View
        className={joinClassNames(
          'mb-2 h-20 w-20 items-center justify-center rounded-full',
          background,
        )}
      >
        <Icon name={icon} size={36} color={foreground} />
      </View>
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="max-w-xs text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-4 min-w-44" />}
    </View>
  );
}
