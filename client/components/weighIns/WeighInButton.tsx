import { useState } from 'react';

import { Button, IconButton } from '@/components/ui';

import { WeighInSheet } from './WeighInSheet';

/** A header action that opens the weigh-in sheet. A compact one has no visible label. */
export function WeighInButton({ isCompact = false }: { isCompact?: boolean }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const props = {
    label: 'Weigh in',
    icon: 'scale-outline',
    variant: 'secondary',
    onPress: () => setIsSheetOpen(true),
  } as const;

  return (
    <>
      {isCompact ? <IconButton {...props} /> : <Button {...props} size="small" />}
      <WeighInSheet visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
