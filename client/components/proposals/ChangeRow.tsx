import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';

const ICONS = {
  replaced: { name: 'swap-horizontal', color: 'accent' },
  added: { name: 'add-circle-outline', color: 'accent' },
  increased: { name: 'add-circle-outline', color: 'accent' },
  reduced: { name: 'remove-circle-outline', color: 'warning' },
  removed: { name: 'close-circle-outline', color: 'warning' },
  adjusted: { name: 'options-outline', color: 'info' },
  rescheduled: { name: 'calendar-outline', color: 'info' },
  skipped: { name: 'play-skip-forward-outline', color: 'warning' },
  unchanged: { name: 'checkmark-circle-outline', color: 'muted' },
} as const;

interface ChangeRowProps {
  type: keyof typeof ICONS;
  title: string;
  detail: string;
}

export function ChangeRow({ type, title, detail }: ChangeRowProps) {
  return (
    <View accessible className="flex-row items-center gap-3">
      <Icon {...ICONS[type]} size={22} />
      <View className="flex-1">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </View>
    </View>
  );
}
