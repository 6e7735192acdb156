import { router } from 'expo-router';
import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { LoggedSetResponse } from '@/api/generated';
import { SetEditorSheet } from '@/components/sets/SetEditorSheet';
import {
  Card,
  EmptyState,
  ErrorState,
  ListSkeleton,
  Screen,
  ScreenHeader,
  Text,
} from '@/components/ui';
import { formatDate } from '@/utils/dates';
import type { SessionLog } from '@/utils/sessionTotals';

import { groupSetsByExercise } from './grouping';
import { LoggedExerciseCard } from './LoggedExerciseCard';
import { SessionStats } from './SessionStats';
import { UnsyncedLabel } from './UnsyncedLabel';
import { useFinishedSession } from './useFinishedSession';

function openHistory() {
  router.dismissTo('/history');
}

function goBack() {
  if (router.canGoBack()) router.back();
  else openHistory();
}

export function SessionDetailScreen({ sessionId }: { sessionId: string }) {
  const result = useFinishedSession(sessionId);
  const session = result.status === 'found' ? result.session : undefined;

  return (
    <Screen
      header={
        <ScreenHeader
          title={session?.name ?? 'Session'}
          subtitle={session && formatDate(session.date, 'EEEE d MMMM yyyy')}
          navigation={{ type: 'back', onPress: goBack }}
        />
      }
    >
      {session && <SessionDetails sessionId={sessionId} session={session} />}
      {result.status === 'loading' && <ListSkeleton label="Loading the session" rowCount={5} />}
      {result.status === 'error' && (
        <ErrorState message={getErrorMessage(result.error)} onRetry={result.retry} />
      )}
      {result.status === 'not_found' && (
        <EmptyState
          icon="search-outline"
          title="Session not found"
          message="It isn’t among your finished sessions. It may have been discarded."
          action={{ label: 'Open History', onPress: openHistory }}
        />
      )}
    </Screen>
  );
}

function SessionDetails({ sessionId, session }: { sessionId: string; session: SessionLog }) {
  const [editedSet, setEditedSet] = useState<LoggedSetResponse | null>(null);
  const groups = groupSetsByExercise(session.logged_sets);

  return (
    <>
      {groups.length === 0 ? (
        <EmptyState
          icon="barbell-outline"
          title="No sets in this session"
          message="A session with no sets is left out of your history."
          action={{ label: 'Open History', onPress: openHistory }}
        />
      ) : (
        <>
          <Card className="gap-3">
            <SessionStats session={session} />
            <UnsyncedLabel sessionId={sessionId} />
          </Card>
          <Text variant="caption" color="muted" className="px-1">
            Tap a set to correct or delete it.
          </Text>
          {groups.map((group) => (
            <LoggedExerciseCard key={group.exerciseId} group={group} onSelectSet={setEditedSet} />
          ))}
        </>
      )}
      <SetEditorSheet set={editedSet} onClose={() => setEditedSet(null)} />
    </>
  );
}
