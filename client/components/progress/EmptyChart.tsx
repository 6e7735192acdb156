import { View } from 'react-native';

import { Icon, Text, type IconName } from '@/components/ui';

/** Stands in for a chart that has no points. `message` says what to do next. */
export function EmptyChart({ icon, message }: { icon: IconName; message: string }) {
  return (
    <View className="items-center gap-2 rounded-control border border-dashed border-track px-6 py-5">
      <View className="h-11 w-11 items-center justify-center rounded-full bg-accent-tint">
        <Icon name={icon} size={22} color="accent" />
      </View>
      <Text variant="caption" color="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
