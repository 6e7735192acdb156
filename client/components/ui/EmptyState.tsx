import { View } from 'react-native';

import { Button } from './Button';
import type { IconName } from './Icon';
import { Intro } from './Intro';
import type { Tone } from './tones';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; loading?: boolean };
}

export function EmptyState({ action, ...introProps }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-6 px-6 py-8">
      <Intro size="large" {...introProps} />
      {action && <Button {...action} className="min-w-44" />}
    </View>
  );
}
