import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useSessionValue } from '@/session/hooks';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Ignores touches just after a set is logged or undone. The next set's controls move under the
 * finger at that moment, so the second tap of a double tap would press one of them.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  const lastSetId = useSessionValue((session) => session.lastLoggedSet?.id ?? null);
  const [settledSetId, setSettledSetId] = useState(lastSetId);

  useEffect(() => {
    const timeoutId = setTimeout(() => setSettledSetId(lastSetId), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [lastSetId]);

  // A flattened view would reparent its children whenever `pointerEvents` changes.
  return (
    <View
      collapsable={false}
      style={{ flex: 1, pointerEvents: lastSetId === settledSetId ? 'auto' : 'none' }}
    >
      {children}
    </View>
  );
}
