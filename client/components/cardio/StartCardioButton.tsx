import { router } from 'expo-router';

import type { CardioType } from '@/api/generated';
import { useCardioTimer, useCardioWrite } from '@/cardio/hooks';
import { Button } from '@/components/ui';
import { useAccount } from '@/context/AccountContext';

interface StartCardioButtonProps {
  type: CardioType;
  variant: 'primary' | 'secondary';
}

/** Renders nothing while a walk or run is being timed. */
export function StartCardioButton({ type, variant }: StartCardioButtonProps) {
  const { cardioStore } = useAccount();
  const timer = useCardioTimer();
  const { runWrite, isWriting } = useCardioWrite();
  if (timer) return null;

  async function startTimer() {
    await cardioStore.startTimer(type);
    router.push('/cardio');
  }

  return (
    <Button
      label={`Start ${type}`}
      icon="play"
      variant={variant}
      size="small"
      loading={isWriting}
      onPress={() => runWrite(startTimer)}
    />
  );
}
