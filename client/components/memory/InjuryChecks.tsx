import { View } from 'react-native';

import type { MemoryChangeResponse, MemoryItemResponse } from '@/api/generated';
import { useCheckInjuryMutation, useMemoryQuery } from '@/api/memory';
import { useProposalSheet } from '@/components/proposals/useProposalSheet';
import { Button, Card, Icon, Text } from '@/components/ui';
import { BODY_REGION_LABELS } from '@/constants/labels';
import { useToast } from '@/context/ToastContext';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToday } from '@/hooks/useToday';
import { formatShortDate } from '@/utils/dates';

import { isAwaitingCheck } from './memoryItems';

/** Asks "Still hurt?" for each expired injury, and offers the proposal that the answer raises. */
export function InjuryChecks() {
  const today = useToday();
  const showToast = useToast();
  const showError = useErrorToast();
  const check = useCheckInjuryMutation();
  const { showProposal, sheet } = useProposalSheet('Review changes');
  const items = useMemoryQuery().data?.items.filter((item) => isAwaitingCheck(item, today));

  function handleChecked({ item, proposal }: MemoryChangeResponse) {
    if (item?.expires_on) {
      showToast({
        message: `Take it easy. I’ll ask again on ${formatShortDate(item.expires_on)}.`,
      });
    } else if (!proposal) {
      showToast({ message: 'Good to hear. It no longer limits your plan.' });
    }
    if (proposal) showProposal(proposal);
  }

  function sendAnswer(itemId: string, isStillHurting: boolean) {
    check.mutate(
      { itemId, isStillHurting },
      {
        onSuccess: handleChecked,
        onError: showError,
      },
    );
  }

  return (
    <>
      {items?.map((item) => (
        <InjuryCheckCard
          key={item.id}
          item={item}
          pendingAnswer={check.isPending ? check.variables : null}
          onAnswer={(isStillHurting) => sendAnswer(item.id, isStillHurting)}
        />
      ))}
      {sheet}
    </>
  );
}

interface InjuryCheckCardProps {
  item: MemoryItemResponse;
  /** The answer that is being sent, for this or another item. */
  pendingAnswer: { itemId: string; isStillHurting: boolean } | null;
  onAnswer: (isStillHurting: boolean) => void;
}

function InjuryCheckCard({ item, pendingAnswer, onAnswer }: InjuryCheckCardProps) {
  const isOnline = useIsOnline();
  const subject = item.body_region ? BODY_REGION_LABELS[item.body_region] : item.text;

  function renderAnswer(label: string, isStillHurting: boolean) {
    const isSending =
      pendingAnswer?.itemId === item.id && pendingAnswer.isStillHurting === isStillHurting;
    return (
      <Button
        label={label}
        variant="secondary"
        size="small"
        className="min-w-14"
        loading={isSending}
        disabled={!isOnline || (pendingAnswer !== null && !isSending)}
        onPress={() => onAnswer(isStillHurting)}
      />
    );
  }

  return (
    <Card
      role="group"
      aria-label={`${subject}: still hurt?`}
      highlighted
      padded={false}
      className="gap-2 py-3 pl-4 pr-3"
    >
      <View className="flex-row flex-wrap items-center gap-2">
        <Icon name="bandage-outline" size={24} color="warning" />
        <View className="min-w-24 flex-1 pl-1">
          <Text role="heading" variant="heading">
            Still hurt?
          </Text>
          <Text variant="caption" color="muted">
            {subject}
          </Text>
        </View>
        {renderAnswer('Yes', true)}
        {renderAnswer('No', false)}
      </View>
      {!isOnline && (
        <Text variant="caption" color="muted">
          Answer when you’re back online. Until then, your plan keeps working around it.
        </Text>
      )}
    </Card>
  );
}
