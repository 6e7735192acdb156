import { View } from 'react-native';

import type { RecoveryResponse } from '@/api/generated';
import { ListRow, Sheet, Text } from '@/components/ui';
import { formatSignedNumber } from '@/utils/formatCount';

interface RecoverySheetProps {
  visible: boolean;
  recovery: RecoveryResponse | null;
  onClose: () => void;
}

const FACTORS = [
  {
    key: 'training_points',
    icon: 'barbell',
    title: 'Recent sets',
    subtitle: 'The last 7 days. Newer sets, and those with fewer reps to spare, count more.',
  },
  {
    key: 'sleep_points',
    icon: 'moon',
    title: 'Sleep',
    subtitle: 'Your last 3 nights against 7 hours, from your health app.',
  },
  {
    key: 'heart_rate_points',
    icon: 'heart',
    title: 'Resting heart rate',
    subtitle: 'Against your usual over 4 weeks, from your health app.',
  },
] as const;

export function RecoverySheet({ visible, recovery, onClose }: RecoverySheetProps) {
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={recovery ? `Recovery today: ${recovery.score}` : 'Recovery'}
      subtitle="It starts at 100, and three things move it."
    >
      <View className="-mx-4">
        {FACTORS.map(({ key, ...row }) => (
          <ListRow key={key} {...row} trailing={<Points points={recovery?.[key] ?? null} />} />
        ))}
      </View>
      <Text variant="caption" color="muted" className="pb-2">
        It’s a rough guide that never changes your plan. If you feel run down, tap Adjust on Today.
      </Text>
    </Sheet>
  );
}

function Points({ points }: { points: number | null }) {
  if (points === null) {
    return (
      <Text variant="caption" color="muted">
        No data
      </Text>
    );
  }
  return (
    <Text variant="heading" color={points < 0 ? 'warning' : 'accent'}>
      {formatSignedNumber(points)}
    </Text>
  );
}
