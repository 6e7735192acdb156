import type { ComponentProps } from 'react';

import { Button } from '@/components/ui';
import { useStartSession } from '@/session/hooks';

interface StartSessionButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'variant' | 'className'
> {
  sessionId: string;
}

export function StartSessionButton({ sessionId, ...props }: StartSessionButtonProps) {
  const { startSession, isStarting } = useStartSession();
  return (
    <Button icon="play" loading={isStarting} onPress={() => startSession(sessionId)} {...props} />
  );
}
