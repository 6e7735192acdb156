import { createContext, use, useCallback, useState, type ReactNode } from 'react';

import type { BodyRegion, LoggedSetResponse } from '@/api/generated';
import { useWeightUnit } from '@/api/profile';
import { PlannedExerciseSheet } from '@/components/exercises/PlannedExerciseSheet';
import { ReplacementsSheet } from '@/components/proposals/ReplacementsSheet';
import { SwapSheet } from '@/components/proposals/SwapSheet';
import { SetEditorSheet } from '@/components/sets/SetEditorSheet';
import { useSessionExercise, useSessionStore } from '@/session/hooks';

import { AddExerciseSheet } from './AddExerciseSheet';
import { RestSetting } from './RestSetting';

type SheetRequest =
  | { type: 'exercise' | 'swap'; exerciseId: string }
  | { type: 'add_exercise' }
  | { type: 'set'; loggedSet: LoggedSetResponse }
  | { type: 'replacements'; bodyRegions: BodyRegion[] };

const OpenSheetContext = createContext<(request: SheetRequest) => void>(() => undefined);

export function useOpenSheet() {
  return use(OpenSheetContext);
}

interface SessionSheetsProps {
  sessionId: string;
  children: ReactNode;
}

/** Hosts the sheets outside the exercise cards, which unmount when an exercise is swapped. */
export function SessionSheets({ sessionId, children }: SessionSheetsProps) {
  const store = useSessionStore();
  // A request outlives its sheet, whose content stays on screen while it animates out.
  const [request, setRequest] = useState<SheetRequest | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const openSheet = useCallback((nextRequest: SheetRequest) => {
    setRequest(nextRequest);
    setIsVisible(true);
  }, []);
  const sheetProps = { visible: isVisible, onClose: () => setIsVisible(false) };

  function openExercise(exerciseId: string) {
    store.dispatch({ type: 'openExercise', exerciseId });
  }

  function openAddedExercise(exerciseId: string) {
    const exercises = store.getState().session?.exercises ?? [];
    store.dispatch({ type: 'openAddedExercise', exerciseId, exercises });
  }

  return (
    <OpenSheetContext value={openSheet}>
      {children}
      {request?.type === 'exercise' && (
        <SessionExerciseSheet exerciseId={request.exerciseId} {...sheetProps} />
      )}
      {request?.type === 'swap' && (
        <SwapSheet
          sessionId={sessionId}
          exerciseId={request.exerciseId}
          onApproved={openExercise}
          {...sheetProps}
        />
      )}
      {request?.type === 'add_exercise' && (
        <AddExerciseSheet sessionId={sessionId} onApproved={openAddedExercise} {...sheetProps} />
      )}
      {request?.type === 'replacements' && (
        <ReplacementsSheet
          sessionId={sessionId}
          bodyRegions={request.bodyRegions}
          {...sheetProps}
        />
      )}
      {request?.type === 'set' && (
        <SetEditorSheet set={isVisible ? request.loggedSet : null} onClose={sheetProps.onClose} />
      )}
    </OpenSheetContext>
  );
}

interface SessionExerciseSheetProps {
  exerciseId: string;
  visible: boolean;
  onClose: () => void;
}

function SessionExerciseSheet({ exerciseId, ...sheetProps }: SessionExerciseSheetProps) {
  const unit = useWeightUnit();
  const exercise = useSessionExercise(exerciseId);
  if (!exercise?.planned) return null;

  return (
    <PlannedExerciseSheet
      plannedExercise={exercise.planned}
      exercise={exercise.details}
      results={exercise.results}
      unit={unit}
      settings={<RestSetting plannedExercise={exercise.planned} />}
      {...sheetProps}
    />
  );
}
