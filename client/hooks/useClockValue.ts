import { useEffect, useReducer } from 'react';

import { useServices } from '@/context/ServicesContext';

// Well under a second, so that a displayed second is never skipped.
const POLL_INTERVAL_MS = 200;

function subscribeToTicks(listener: () => void): () => void {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Renders again when `select` changes. It must round the time, for example to whole seconds. */
export function useClockValue(select: (now: Date) => number): number {
  const { clock } = useServices();
  const [, requestRender] = useReducer((count: number) => count + 1, 0);
  const value = select(clock.now());
  useEffect(() =>
    subscribeToTicks(() => {
      if (select(clock.now()) !== value) requestRender();
    }),
  );
  return value;
}
