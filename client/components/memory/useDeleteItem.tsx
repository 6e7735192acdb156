import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { MemoryChangeResponse, MemoryItemResponse } from '@/api/generated';
import { useDeleteMemoryItemMutation } from '@/api/memory';
import { useProposalSheet } from '@/components/proposals/useProposalSheet';
import { ConfirmDialog } from '@/components/ui';
import { useToast } from '@/context/ToastContext';

/** Deletes a memory item after confirmation, and offers any resulting proposal. Render `dialogs`. */
export function useDeleteItem() {
  const showToast = useToast();
  const deletion = useDeleteMemoryItemMutation();
  const { showProposal, sheet } = useProposalSheet('Review changes');
  const [item, setItem] = useState<MemoryItemResponse | null>(null);

  function requestDeletion(nextItem: MemoryItemResponse) {
    deletion.reset();
    setItem(nextItem);
  }

  function handleDeleted({ proposal }: MemoryChangeResponse) {
    setItem(null);
    if (proposal) showProposal(proposal);
    else showToast({ message: 'Deleted from memory' });
  }

  const dialogs = (
    <>
      {item && (
        <ConfirmDialog
          visible
          destructive
          title="Delete this memory?"
          message={`“${item.text}” will be erased, and will no longer shape your plan or your coach’s replies.`}
          confirmLabel="Delete"
          cancelLabel="Keep it"
          loading={deletion.isPending}
          error={deletion.error ? getErrorMessage(deletion.error) : undefined}
          onConfirm={() => deletion.mutate(item.id, { onSuccess: handleDeleted })}
          onCancel={() => setItem(null)}
        />
      )}
      {sheet}
    </>
  );

  return { requestDeletion, dialogs };
}
