import type { ReactNode } from 'react';

import type { ExerciseResponse } from '@/api/generated';
import { useProfileQuery } from '@/api/profile';
import { Sheet } from '@/components/ui';

import { CueList } from './CueList';
import { ExerciseHistory } from './ExerciseHistory';
import { ExerciseOverview } from './ExerciseOverview';

interface ExerciseSheetProps {
  exercise: ExerciseResponse;
  visible: boolean;
  onClose: () => void;
  /** Shown between the demonstration and the cues. */
  children?: ReactNode;
}

export function ExerciseSheet({ exercise, visible, onClose, children }: ExerciseSheetProps) {
  // The plan and the history route do not exist during onboarding.
  const isOnboarded = Boolean(useProfileQuery().data);

  return (
    <Sheet visible={visible} onClose={onClose} title={exercise.name}>
      <ExerciseOverview exercise={exercise} />
      {children}
      <CueList cues={exercise.cues} />
      {isOnboarded && <ExerciseHistory exerciseId={exercise.id} />}
    </Sheet>
  );
}
