import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useIsForeground } from '@/hooks/useIsForeground';

/** Counts whole seconds down, then calls `onElapsed`. Leaving the app cancels it. */
export function useSelfTimer(onElapsed: () => void) {
  const { haptics } = useServices();
  const isForeground = useIsForeground();
  const [remainingSeconds, setRemainingSeconds] = useState<number | null>(null);
  if (!isForeground && remainingSeconds !== null) setRemainingSeconds(null);

  function start(seconds: number) {
    setRemainingSeconds(seconds > 0 ? seconds : null);
    haptics.play(seconds > 0 ? 'selection' : 'impact');
    if (seconds === 0) onElapsed();
  }
  const continueFrom = useEffectEvent(start);

  useEffect(() => {
    if (remainingSeconds === null) return;
    const timeout = setTimeout(() => continueFrom(remainingSeconds - 1), 1000);
    return () => clearTimeout(timeout);
  }, [remainingSeconds]);

  return { remainingSeconds, start, cancel: () => setRemainingSeconds(null) };
}
