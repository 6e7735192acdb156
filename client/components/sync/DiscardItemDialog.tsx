import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '@/api/errors';
import { ConfirmDialog } from '@/components/ui';
import { useAccount } from '@/context/AccountContext';
import type { OutboxItem } from '@/sync/outboxItem';

interface DiscardItemDialogProps {
  item: OutboxItem;
  onClose: () => void;
}

export function DiscardItemDialog({ item, onClose }: DiscardItemDialogProps) {
  const { outbox, queryClient } = useAccount();
  const discard = useMutation({
    mutationFn: () => outbox.discardItem(item),
    onSuccess() {
      // The cache may predate the server's value, which now shows again.
      void queryClient.invalidateQueries();
      onClose();
    },
  });

  return (
    <ConfirmDialog
      visible
      destructive
      title="Discard this change?"
      message={
        item.problem?.status === 'conflict'
          ? 'The version from your other device is kept instead.'
          : 'It’s only on this phone, so you can’t get it back.'
      }
      confirmLabel="Discard change"
      loading={discard.isPending}
      error={discard.error ? getErrorMessage(discard.error) : undefined}
      onConfirm={() => discard.mutate()}
      onCancel={onClose}
    />
  );
}
