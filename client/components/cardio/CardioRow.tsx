import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CardioType } from '@/api/generated';
import { Icon, Text } from '@/components/ui';

import { CARDIO_ICONS } from './cardioText';

interface CardioRowProps {
  type: CardioType;
  title: string;
  detail: string;
  /** Replaces the icon of `type`. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function CardioRow({ type, title, detail, leading, trailing }: CardioRowProps) {
  // At a large font scale, `trailing` wraps onto its own line.
  return (
    <View className="flex-row flex-wrap items-center gap-3">
      {leading ?? (
        <View className="h-12 w-12 items-center justify-center rounded-control bg-info-tint">
          <Icon name={CARDIO_ICONS[type]} size={24} color="info" />
        </View>
      )}
      <View accessible className="min-w-24 flex-1">
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
