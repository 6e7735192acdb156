import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { usePlanQuery } from '@/api/plan';
import { AdjustButton, AdjustProvider } from '@/components/adjust/AdjustProvider';
import { Banner, Button, Card, Text } from '@/components/ui';
import { useSessionValue } from '@/session/hooks';

import { useRevealExercise } from './SessionScrollView';
import { useOpenSheet } from './SessionSheets';
import { useSetWrites } from './useSetWrites';

interface SessionFooterProps {
  onFinish: () => void;
  onDiscard: () => void;
}

export function SessionFooter({ onFinish, onDiscard }: SessionFooterProps) {
  const openSheet = useOpenSheet();
  const completingSetId = useSessionValue((session) =>
    session.currentSet ? null : session.lastLoggedSet?.id,
  );
  const isAllPaused = useSessionValue(
    ({ exercises, lastLoggedSet }) => !lastLoggedSet && exercises.every(({ isPaused }) => isPaused),
  );

  return (
    <>
      {isAllPaused && (
        <Banner
          title="Every lift here is paused"
          message="Tap Replace to train around it, or discard the session and rest. It stays in your plan."
        />
      )}
      {completingSetId && <CompletionCard lastSetId={completingSetId} onFinish={onFinish} />}
      <Button
        label="Add exercise"
        icon="add"
        variant="secondary"
        size="medium"
        onPress={() => openSheet({ type: 'add_exercise' })}
      />
      <View className="flex-row flex-wrap justify-center gap-2">
        <AdjustProvider>
          <RunningAdjustButton />
        </AdjustProvider>
        <Button
          label="Discard session"
          icon="trash-outline"
          variant="secondary"
          size="small"
          onPress={onDiscard}
        />
      </View>
    </>
  );
}

function RunningAdjustButton() {
  const sessionId = useSessionValue(({ id }) => id);
  const session = usePlanQuery().data?.sessions.find(({ id }) => id === sessionId);
  return session ? <AdjustButton session={session} /> : null;
}

function CompletionCard({ lastSetId, onFinish }: { lastSetId: string; onFinish: () => void }) {
  const revealExercise = useRevealExercise();
  const { undoSet } = useSetWrites();
  const cardRef = useRef<View>(null);

  useEffect(() => revealExercise(cardRef.current, null), [revealExercise]);

  return (
    <View ref={cardRef} collapsable={false}>
      <Card highlighted className="gap-3">
        <View>
          <Text role="heading" variant="title">
            No sets to go
          </Text>
          <Text color="muted">Finish to see how it went, or add a set or an exercise.</Text>
        </View>
        <Button label="Finish session" icon="flag" onPress={onFinish} />
        <Button
          label="Undo last set"
          variant="ghost"
          size="small"
          className="-my-2"
          onPress={() => void undoSet(lastSetId)}
        />
      </Card>
    </View>
  );
}
