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
import { goBack } from '@/utils/goBack';

import { groupSetsByExercise } from './grouping';
import { LoggedExerciseCard } from './LoggedExerciseCard';
import { SessionStats } from './SessionStats';
import { UnsyncedLabel } from './UnsyncedLabel';
import { useFinishedSession, type FinishedSession } from './useFinishedSession';

function openHistory() {
  router.dismissTo('/history');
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
      {session && <SessionDetails session={session} />}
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

function SessionDetails({ session }: { session: FinishedSession }) {
  const [editedSet, setEditedSet] = useState<LoggedSetResponse | null>(null);
  const groups = groupSetsByExercise(session.logged_sets);
  const recordSetIds = 'record_set_ids' in session ? session.record_set_ids : [];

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
            <UnsyncedLabel sessionId={session.id} />
          </Card>
          <Text variant="caption" color="muted" className="px-1">
            Tap a set to correct or delete it.
          </Text>
          {groups.map((group) => (
            <LoggedExerciseCard
              key={group.exerciseId}
              group={group}
              recordSetIds={recordSetIds}
              onSelectSet={setEditedSet}
            />
          ))}
        </>
      )}
      <SetEditorSheet set={editedSet} onClose={() => setEditedSet(null)} />
    </>
  );
}
