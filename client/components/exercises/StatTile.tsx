import { View } from 'react-native';

import { Text } from '@/components/ui';

/** A labelled number on an inset background. Tiles in a row share its width. */
export function StatTile({ label, value }: { label: string; value: string }) {
  return (
    <View accessible className="grow rounded-control bg-inset px-3 py-2">
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Text variant="heading">{value}</Text>
    </View>
  );
}
