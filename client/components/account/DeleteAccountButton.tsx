import { useState } from 'react';

import { Button } from '@/components/ui';

import { DeleteAccountDialog } from './DeleteAccountDialog';

/** For onboarding, where Settings cannot be opened yet. */
export function DeleteAccountButton() {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label="Delete my account"
        variant="muted"
        size="small"
        onPress={() => setIsConfirming(true)}
      />
      <DeleteAccountDialog visible={isConfirming} onCancel={() => setIsConfirming(false)} />
    </>
  );
}
