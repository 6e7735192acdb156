import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { ApiError, getErrorMessage } from '@/api/errors';
import { useEntitlementQuery } from '@/api/subscription';
import {
  Banner,
  Button,
  Card,
  ConfirmDialog,
  Icon,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  Text,
} from '@/components/ui';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { goBack } from '@/utils/goBack';

import { ScreenIntro } from './ScreenIntro';

const DELETED_ITEMS = [
  'Your plan, workouts and records',
  'Meals, weigh-ins and health data',
  'Progress and meal photos',
  'Your coach’s chat and memory',
];

function describeDeletionError(error: Error): string {
  return error instanceof ApiError && error.isNetworkError
    ? 'We couldn’t confirm the deletion. Check your connection and try again.'
    : getErrorMessage(error);
}

export function DeleteAccountScreen() {
  const router = useRouter();
  const { auth } = useServices();
  const account = useAccount();
  const isOnline = useIsOnline();
  const isRenewing = useEntitlementQuery().data === 'active';
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({ mutationFn: () => auth.deleteAccount(account) });

  return (
    <Screen
      header={
        <ScreenHeader title="Delete account" navigation={{ type: 'back', onPress: goBack }} />
      }
      footer={
        <>
          {!isOnline && (
            <Banner
              tone="neutral"
              icon="cloud-offline-outline"
              message="You’re offline. Connect to delete your account."
            />
          )}
          <Button
            label="Delete my account"
            variant="danger"
            disabled={!isOnline}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <ScreenIntro
        tone="danger"
        icon="trash-outline"
        title="This can’t be undone"
        message="It all goes, from Loadstar and this phone."
      />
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
      <ConfirmDialog
        visible={isConfirming}
        title="Delete your account?"
        message={[
          `Everything stored for ${account.user.email} will be deleted for good.`,
          ...(isRenewing ? ['Loadstar Plus keeps renewing until you cancel it in the store.'] : []),
        ].join('\n\n')}
        confirmLabel="Delete everything"
        cancelLabel="Keep my account"
        destructive
        loading={deletion.isPending}
        error={deletion.error ? describeDeletionError(deletion.error) : undefined}
        onConfirm={() => deletion.mutate()}
        onCancel={() => {
          deletion.reset();
          setIsConfirming(false);
        }}
      />
    </Screen>
  );
}
