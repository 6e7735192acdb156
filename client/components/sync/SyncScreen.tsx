import { useState } from 'react';
import { SectionList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorMessage } from '@/api/errors';
import type { LoggedSetResponse } from '@/api/generated';
import { SetEditorSheet } from '@/components/sets/SetEditorSheet';
import { Button, Card, EmptyState, Screen, ScreenHeader, Text } from '@/components/ui';
import { GUTTER } from '@/constants/layout';
import { useAccount } from '@/context/AccountContext';
import { useToast } from '@/context/ToastContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getItemSet } from '@/sync/mergeSets';
import type { OutboxItem, OutboxSetItem } from '@/sync/outboxItem';
import { useOutboxState } from '@/sync/useOutboxState';
import { goBack } from '@/utils/goBack';

import { DiscardItemDialog } from './DiscardItemDialog';
import { OutboxItemRow } from './OutboxItemRow';
import { ProblemCard } from './ProblemCard';

interface SetEdit {
  set: LoggedSetResponse;
  error?: string;
}

function getWaitingNote(isOnline: boolean, hasSendFailed: boolean): string {
  if (!isOnline) return 'Saved on this phone. They sync when you’re back online.';
  if (hasSendFailed) return 'Saved on this phone. We can’t reach Loadstar, and will keep trying.';
  return 'Saved on this phone, and on their way.';
}

export function SyncScreen() {
  const insets = useSafeAreaInsets();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { outbox } = useAccount();
  const { items, isSending, hasSendFailed } = useOutboxState();
  const [setEdit, setSetEdit] = useState<SetEdit | null>(null);
  const [itemToDiscard, setItemToDiscard] = useState<OutboxItem | null>(null);

  const waitingItems = items.filter((item) => !item.problem);
  const sections = [
    {
      title: 'Needs attention',
      note: 'These stay on this phone until you decide.',
      data: items.filter((item) => item.problem),
    },
    { title: 'Waiting to sync', note: getWaitingNote(isOnline, hasSendFailed), data: waitingItems },
  ].filter((section) => section.data.length > 0);

  function handleEdit(item: OutboxSetItem) {
    // Based on the server's revision, the edit also settles a conflict.
    const revision = item.problem?.revision ?? item.base_revision;
    const error = item.problem?.status === 'rejected' ? item.problem.message : undefined;
    setSetEdit({ set: { ...getItemSet(item), revision }, error });
  }

  function handleResend(item: OutboxItem) {
    outbox
      .resendItem(item)
      .catch((error) => showToast({ message: getErrorMessage(error), type: 'error' }));
  }

  return (
    <Screen
      scroll={false}
      header={<ScreenHeader title="Sync" navigation={{ type: 'back', onPress: goBack }} />}
      footer={
        isOnline && waitingItems.length > 0 ? (
          <Button label="Sync now" loading={isSending} onPress={() => void outbox.flush()} />
        ) : undefined
      }
    >
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={{
          flexGrow: 1,
          paddingHorizontal: GUTTER,
          paddingBottom: GUTTER + insets.bottom,
        }}
        renderSectionHeader={({ section }) => (
          <View className="pb-3 pt-2">
            <Text role="heading" variant="title">
              {section.title}
            </Text>
            <Text variant="caption" color="muted">
              {section.note}
            </Text>
          </View>
        )}
        renderItem={({ item }) => (
          <View className="pb-2">
            {item.problem ? (
              <ProblemCard
                item={item}
                problem={item.problem}
                onEdit={handleEdit}
                onResend={handleResend}
                onDiscard={setItemToDiscard}
              />
            ) : (
              <Card padded={false} className="px-4 py-3">
                <OutboxItemRow item={item} />
              </Card>
            )}
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            title="Everything is synced"
            message="All your sets and sessions are saved to your account."
            action={{ label: 'Done', onPress: goBack }}
          />
        }
      />
      <SetEditorSheet
        set={setEdit?.set ?? null}
        error={setEdit?.error}
        onClose={() => setSetEdit(null)}
      />
      {itemToDiscard && (
        <DiscardItemDialog item={itemToDiscard} onClose={() => setItemToDiscard(null)} />
      )}
    </Screen>
  );
}
