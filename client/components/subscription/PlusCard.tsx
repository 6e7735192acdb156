import { View } from 'react-native';

import type { EntitlementStatus } from '@/adapters/entitlements';
import { Badge, Card, ListRow, Logo, Text } from '@/components/ui';

/** What the subscription includes, with its last known `status`. */
export function PlusCard({ status }: { status: EntitlementStatus | undefined }) {
  return (
    <Card padded={false} className="pb-1.5">
      <View className="mb-1.5 flex-row items-center gap-3 rounded-t-card bg-accent-tint p-4">
        <Logo size={48} />
        <View className="flex-1 items-start">
          <Text role="heading" variant="title">
            Food, made faster
          </Text>
          {status === 'active' && <Badge tone="accent" icon="checkmark-circle" label="Active" />}
          {status === 'ending' && <Badge tone="warning" icon="time-outline" label="Won’t renew" />}
          {(!status || status === 'inactive') && (
            <Text variant="caption">Training and your coach stay free.</Text>
          )}
        </View>
      </View>
      <ListRow
        icon="camera-outline"
        title="Photo estimates"
        subtitle="Snap your plate, check it, log it"
      />
      <ListRow
        icon="restaurant-outline"
        title="Meal plans"
        subtitle="Meals that fit your targets and diet"
      />
    </Card>
  );
}
