import { View } from 'react-native';

import { Text } from '@/components/ui';

interface ComparisonTileProps {
  label: string;
  before: number;
  after: number;
}

export function ComparisonTile({ label, before, after }: ComparisonTileProps) {
  const isChanged = before !== after;

  return (
    <View
      accessible
      role="group"
      aria-label={isChanged ? `${label}: from ${before} to ${after}` : `${label}: still ${after}`}
      className="flex-1 rounded-control bg-inset px-3 py-2"
    >
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="value">
        {isChanged && (
          <>
            <Text variant="value" color="muted" className="line-through">
              {before}
            </Text>
            {' → '}
          </>
        )}
        {after}
      </Text>
    </View>
  );
}
