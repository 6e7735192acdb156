import { useRouter } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { useEntitlementQuery } from '@/api/subscription';
import {
  Button,
  Card,
  Icon,
  Intro,
  ListGroup,
  ListRow,
  OfflineBanner,
  Screen,
  ScreenHeader,
  Text,
} from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { goBack } from '@/utils/goBack';

import { DeleteAccountDialog } from './DeleteAccountDialog';

const DELETED_ITEMS = [
  'Your plan, workouts and records',
  'Meals, weigh-ins and health data',
  'Progress and meal photos',
  'Your coach’s chat and memory',
];

export function DeleteAccountScreen() {
  const router = useRouter();
  const isOnline = useIsOnline();
  const isRenewing = useEntitlementQuery().data === 'active';
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      header={
        <ScreenHeader title="Delete account" navigation={{ type: 'back', onPress: goBack }} />
      }
      footer={
        <>
          {!isOnline && <OfflineBanner message="You’re offline. Connect to delete your account." />}
          <Button
            label="Delete my account"
            variant="danger"
            disabled={!isOnline}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <View className="grow justify-center">
        <Intro
          tone="danger"
          icon="trash-outline"
          title="This can’t be undone"
          message="It all goes, from Loadstar and this phone."
        />
      </View>
      <Card className="gap-2.5">
        {DELETED_ITEMS.map((item) => (
          <View key={item} className="flex-row items-center gap-2.5">
            <Icon name="close-circle" color="danger" />
            <Text className="flex-1">{item}</Text>
          </View>
        ))}
      </Card>
      <ListGroup title="Before you go">
        {isRenewing && (
          <ListRow
            icon="card-outline"
            title="Cancel Loadstar Plus"
            subtitle="Otherwise it keeps renewing"
            onPress={() => router.push('/settings/subscription')}
          />
        )}
        <ListRow
          icon="share-outline"
          title="Keep a copy"
          subtitle="Export everything first"
          onPress={() => router.push('/settings/export')}
        />
      </ListGroup>
      <DeleteAccountDialog visible={isConfirming} onCancel={() => setIsConfirming(false)} />
    </Screen>
  );
}
