import { useState } from 'react';
import { SectionList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LoggedSetResponse, WeighInResponse } from '@/api/generated';
import { openMealEditor } from '@/components/food/openMealEditor';
import { SetEditorSheet } from '@/components/sets/SetEditorSheet';
import { Button, Card, EmptyState, Screen, ScreenHeader, Text } from '@/components/ui';
import { WeighInSheet } from '@/components/weighIns/WeighInSheet';
import { GUTTER } from '@/constants/layout';
import { useAccount } from '@/context/AccountContext';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getItemSet } from '@/sync/mergeSets';
import { getItemWeighIn } from '@/sync/mergeWeighIns';
import { getEditRevision, type OutboxItem } from '@/sync/outboxItem';
import { useOutboxState } from '@/sync/useOutboxState';
import { goBack } from '@/utils/goBack';

import { DiscardItemDialog } from './DiscardItemDialog';
import { OutboxItemRow } from './OutboxItemRow';
import { ProblemCard } from './ProblemCard';
import { RequestQueues, useRequestQueues } from './RequestQueues';

interface SetEdit {
  set: LoggedSetResponse;
  error?: string;
}

function getWaitingNote(isOnline: boolean, hasSendFailed: boolean): string {
  if (!isOnline) return 'Saved on this phone until you’re back online.';
  if (hasSendFailed) return 'Saved on this phone. We can’t reach Loadstar, and will keep trying.';
  return 'Saved on this phone, and syncing now.';
}

export function SyncScreen() {
  const insets = useSafeAreaInsets();
  const showError = useErrorToast();
  const isOnline = useIsOnline();
  const { outbox } = useAccount();
  const { items, isSending, hasSendFailed } = useOutboxState();
  const requestQueues = useRequestQueues();
  const [setEdit, setSetEdit] = useState<SetEdit | null>(null);
  const [editedWeighIn, setEditedWeighIn] = useState<WeighInResponse>();
  const [itemToDiscard, setItemToDiscard] = useState<OutboxItem | null>(null);

  const waitingItems = items.filter((item) => !item.problem);
  const sections = [
    {
      title: 'Needs attention',
      note: 'Kept on this phone until you decide.',
      data: items.filter((item) => item.problem),
    },
    { title: 'Waiting to sync', note: getWaitingNote(isOnline, hasSendFailed), data: waitingItems },
  ].filter((section) => section.data.length > 0);

  function handleEdit(item: OutboxItem) {
    if (item.entity === 'meal') openMealEditor(item.id);
    if (item.entity === 'weigh_in') setEditedWeighIn(getItemWeighIn(item));
    if (item.entity === 'logged_set') {
      const error = item.problem?.status === 'rejected' ? item.problem.message : undefined;
      setSetEdit({ set: { ...getItemSet(item), revision: getEditRevision(item) }, error });
    }
  }

  function handleResend(item: OutboxItem) {
    outbox.resendItem(item).catch(showError);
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
          <SectionHeader title={section.title} note={section.note} />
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
        ListFooterComponent={
          requestQueues.length > 0 ? (
            <>
              <SectionHeader
                title="Photos and messages"
                note="Saved on this phone until they’re sent."
              />
              <RequestQueues queues={requestQueues} />
            </>
          ) : null
        }
        ListEmptyComponent={
          requestQueues.length > 0 ? null : (
            <EmptyState
              icon="cloud-done-outline"
              title="Everything is synced"
              message="All you’ve logged is saved to your account."
              action={{ label: 'Done', onPress: goBack }}
            />
          )
        }
      />
      <SetEditorSheet
        set={setEdit?.set ?? null}
        error={setEdit?.error}
        onClose={() => setSetEdit(null)}
      />
      <WeighInSheet
        visible={editedWeighIn !== undefined}
        weighIn={editedWeighIn}
        onClose={() => setEditedWeighIn(undefined)}
      />
      {itemToDiscard && (
        <DiscardItemDialog item={itemToDiscard} onClose={() => setItemToDiscard(null)} />
      )}
    </Screen>
  );
}

function SectionHeader({ title, note }: { title: string; note: string }) {
  return (
    <View className="pb-3 pt-2">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="caption" color="muted">
        {note}
      </Text>
    </View>
  );
}
