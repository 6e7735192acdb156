import { createContext, use, useCallback, useState, type ReactNode } from 'react';

import type { SessionResponse } from '@/api/generated';
import { useScheduledSessions } from '@/components/plan/useScheduledSessions';
import { Button } from '@/components/ui';
import { useToday } from '@/hooks/useToday';

import { AdjustSheet } from './AdjustSheet';

const OpenAdjustContext = createContext<((session: SessionResponse) => void) | null>(null);

/** Hosts the sheet outside the session's card, which unmounts when the session is moved or skipped. */
export function AdjustProvider({ children }: { children: ReactNode }) {
  const sessions = useScheduledSessions(useToday());
  // Outlives the open sheet, which needs its content while it animates out.
  const [openedSession, setOpenedSession] = useState<SessionResponse | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const openAdjust = useCallback((nextSession: SessionResponse) => {
    setOpenedSession(nextSession);
    setIsVisible(true);
  }, []);
  // The plan can change while the sheet is open. A skipped session leaves it.
  const session = sessions.find(({ id }) => id === openedSession?.id) ?? openedSession;

  return (
    <OpenAdjustContext value={openAdjust}>
      {children}
      {session && (
        <AdjustSheet session={session} visible={isVisible} onClose={() => setIsVisible(false)} />
      )}
    </OpenAdjustContext>
  );
}

interface AdjustButtonProps {
  session: SessionResponse;
  size?: 'small' | 'large';
}

export function AdjustButton({ session, size = 'small' }: AdjustButtonProps) {
  const openAdjust = use(OpenAdjustContext);
  if (!openAdjust) throw new Error('AdjustButton must be rendered inside AdjustProvider.');

  return (
    <Button
      label="Adjust"
      icon="options-outline"
      variant="secondary"
      size={size}
      onPress={() => openAdjust(session)}
    />
  );
}
