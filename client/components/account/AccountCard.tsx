import { useRouter } from 'expo-router';
import { View } from 'react-native';

import type { EntitlementStatus } from '@/adapters/entitlements';
import { useEntitlementQuery } from '@/api/subscription';
import { ListGroup, ListRow, Text } from '@/components/ui';
import { useAccount } from '@/context/AccountContext';

const STATUS_LABELS: Record<EntitlementStatus, string> = {
  active: 'Active',
  ending: 'Ending',
  inactive: 'See plans',
};

export function AccountCard() {
  const router = useRouter();
  const { email } = useAccount().user;
  const status = useEntitlementQuery().data;

  return (
    <ListGroup>
      <View className="flex-row items-center gap-3 p-4">
        <View aria-hidden className="h-12 w-12 items-center justify-center rounded-full bg-accent">
          <Text variant="title" color="onAccent" allowFontScaling={false}>
            {email.charAt(0).toUpperCase()}
          </Text>
        </View>
        <View className="flex-1">
          <Text variant="caption" color="muted">
            Signed in as
          </Text>
          <Text variant="bodyStrong">{email}</Text>
        </View>
      </View>
      <ListRow
        icon="sparkles-outline"
        title="Loadstar Plus"
        value={status && STATUS_LABELS[status]}
        onPress={() => router.push('/settings/subscription')}
      />
    </ListGroup>
  );
}
