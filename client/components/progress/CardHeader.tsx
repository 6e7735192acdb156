import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

/** `children` are controls with 44-point targets, which overlap the card's padding. */
export function CardHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View className="-my-2 min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-2">
      <Text role="heading" variant="heading" className="shrink">
        {title}
      </Text>
      {children}
    </View>
  );
}
