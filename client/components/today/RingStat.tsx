import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text, type IconName } from '@/components/ui';
import type { ColorToken } from '@/constants/colors';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { joinClassNames } from '@/utils/joinClassNames';

import { ProgressRing } from './ProgressRing';

interface RingStatProps {
  icon: IconName;
  color: ColorToken;
  progress: number;
  /** What a screen reader announces. */
  label: string;
  /** The figure, as text. */
  children: ReactNode;
  caption: string;
}

export function RingStat({ label, children, caption, ...ringProps }: RingStatProps) {
  const isLargeText = useIsLargeText();

  return (
    <View
      accessible
      role="group"
      aria-label={label}
      className={joinClassNames('flex-row items-center gap-2.5', isLargeText ? 'w-full' : 'flex-1')}
    >
      <ProgressRing {...ringProps} />
      <View>
        <Text variant="title">{children}</Text>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </View>
    </View>
  );
}
