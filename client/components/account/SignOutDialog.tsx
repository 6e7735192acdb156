import { useMutation } from '@tanstack/react-query';

import { ConfirmDialog } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';

interface SignOutDialogProps {
  visible: boolean;
  message: string;
  onCancel: () => void;
}

export function SignOutDialog({ visible, message, onCancel }: SignOutDialogProps) {
  const { auth } = useServices();
  const signOut = useMutation({ mutationFn: () => auth.signOut() });

  return (
    <ConfirmDialog
      visible={visible}
      title="Sign out?"
      message={message}
      confirmLabel="Sign out"
      destructive
      loading={signOut.isPending}
      error={signOut.isError ? 'Signing out didn’t work. Try again.' : undefined}
      onConfirm={() => signOut.mutate()}
      onCancel={() => {
        signOut.reset();
        onCancel();
      }}
    />
  );
}
