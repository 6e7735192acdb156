import { router } from 'expo-router';

import type { CardioType } from '@/api/generated';
import { useCardioTimer, useCardioWrite } from '@/cardio/hooks';
import { Button } from '@/components/ui';
import { useAccount } from '@/context/AccountContext';

/** Renders nothing while a walk or run is being timed. */
export function StartCardioButton({ type }: { type: CardioType }) {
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
      variant="secondary"
      size="small"
      loading={isWriting}
      onPress={() => runWrite(startTimer)}
    />
  );
}
