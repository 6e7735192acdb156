import { useMutation } from '@tanstack/react-query';

import { ApiError, getErrorMessage } from '@/api/errors';
import { useEntitlementQuery } from '@/api/subscription';
import { ConfirmDialog } from '@/components/ui';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';

interface DeleteAccountDialogProps {
  visible: boolean;
  onCancel: () => void;
}

function describeDeletionError(error: Error): string {
  return error instanceof ApiError && error.isNetworkError
    ? 'We couldn’t confirm the deletion. Check your connection and try again.'
    : getErrorMessage(error);
}

export function DeleteAccountDialog({ visible, onCancel }: DeleteAccountDialogProps) {
  const { auth } = useServices();
  const account = useAccount();
  const isRenewing = useEntitlementQuery().data === 'active';
  const deletion = useMutation({ mutationFn: () => auth.deleteAccount(account) });

  return (
    <ConfirmDialog
      visible={visible}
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
        onCancel();
      }}
    />
  );
}
