import { useEffect, useState } from 'react';

import { Screen } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';

import { DoubleTapGuard } from './DoubleTapGuard';
import { ExerciseList } from './ExerciseList';
import { RestPermissionRequest } from './RestPermissionRequest';
import { RestTimerBar } from './RestTimerBar';
import { SessionFooter } from './SessionFooter';
import { SessionHeader } from './SessionHeader';
import { SessionScrollView } from './SessionScrollView';
import { SessionSheets } from './SessionSheets';
import { useEndSession } from './useEndSession';

interface SessionScreenProps {
  sessionId: string;
  /** Called to minimise the screen, and after a discard. */
  onClose: () => void;
}

export function SessionScreen({ sessionId, onClose }: SessionScreenProps) {
  const { keepAwake } = useServices();
  const { requestFinish, requestDiscard, dialog } = useEndSession(onClose);
  const [isExerciseNameHidden, setIsExerciseNameHidden] = useState(false);

  useEffect(() => {
    keepAwake.activate();
    return () => keepAwake.deactivate();
  }, [keepAwake]);

  return (
    <SessionSheets sessionId={sessionId}>
      <DoubleTapGuard>
        <Screen
          scroll={false}
          header={
            <SessionHeader
              isExerciseNameHidden={isExerciseNameHidden}
              onMinimize={onClose}
              onFinish={requestFinish}
            />
          }
        >
          <SessionScrollView onExerciseNameHiddenChange={setIsExerciseNameHidden}>
            <ExerciseList />
            <SessionFooter onFinish={requestFinish} onDiscard={requestDiscard} />
          </SessionScrollView>
          <RestTimerBar />
        </Screen>
      </DoubleTapGuard>
      <RestPermissionRequest />
      {dialog}
    </SessionSheets>
  );
}
