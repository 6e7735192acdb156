import type { ComponentProps } from 'react';

import type { SessionResponse } from '@/api/generated';
import { isEveryExercisePaused } from '@/components/exercises/pausedExercises';
import { Button } from '@/components/ui';
import { useStartSession } from '@/session/hooks';

interface StartSessionButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'variant' | 'className'
> {
  session: SessionResponse;
}

/** Renders nothing for a planned session whose every exercise is paused. */
export function StartSessionButton({ session, ...props }: StartSessionButtonProps) {
  const { startSession, isStarting } = useStartSession();

  if (session.status === 'planned' && isEveryExercisePaused(session.exercises)) return null;
  return (
    <Button icon="play" loading={isStarting} onPress={() => startSession(session.id)} {...props} />
  );
}
