import type { ComponentProps } from 'react';

import type { SessionResponse } from '@/api/generated';
import { isEveryExercisePaused } from '@/components/exercises/pausedExercises';
import { Button, Text } from '@/components/ui';
import { useStartSession } from '@/session/hooks';

interface StartSessionButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'variant' | 'className'
> {
  session: SessionResponse;
}

export function StartSessionButton({ session, ...props }: StartSessionButtonProps) {
  const { startSession, isStarting } = useStartSession();

  if (session.status === 'planned' && isEveryExercisePaused(session.exercises)) {
    return (
      <Text variant="caption" color="muted" className="py-1 text-center">
        Every lift here is paused. Get replacements to train around it, or take the day to rest.
      </Text>
    );
  }
  return (
    <Button icon="play" loading={isStarting} onPress={() => startSession(session.id)} {...props} />
  );
}
