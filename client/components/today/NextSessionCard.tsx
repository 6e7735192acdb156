import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { useCatalogue } from '@/api/exercises';
import type { SessionResponse } from '@/api/generated';
import { AdjustButton } from '@/components/adjust/AdjustProvider';
import { isEveryExercisePaused } from '@/components/exercises/pausedExercises';
import { SessionExerciseList } from '@/components/exercises/SessionExerciseList';
import { ThumbnailRow } from '@/components/exercises/ThumbnailRow';
import { AdjustmentBadges } from '@/components/plan/AdjustmentBadges';
import { formatWorkload } from '@/components/plan/sessionText';
import { StartSessionButton } from '@/components/plan/StartSessionButton';
import { TrimmedSetsNote } from '@/components/plan/TrimmedSetsNote';
import { Card, Icon, Text } from '@/components/ui';
import { formatRelativeDate } from '@/utils/dates';

/** A session due on a later day. It starts out collapsed, which keeps "Start now" in view. */
export function NextSessionCard({ session, today }: { session: SessionResponse; today: string }) {
  const catalogue = useCatalogue();
  const [isExpanded, setIsExpanded] = useState(isEveryExercisePaused(session.exercises));
  const exercises = session.exercises.flatMap((item) => catalogue.get(item.exercise_id) ?? []);

  return (
    <Card className="gap-3">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="gap-3 active:opacity-60"
      >
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="captionStrong" color="accent">
              Up next · {formatRelativeDate(session.date, today)}
            </Text>
            <Text variant="title">{session.name}</Text>
            <Text variant="caption" color="muted">
              {formatWorkload(session)}
            </Text>
            <AdjustmentBadges session={session} />
          </View>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />
        </View>
        {!isExpanded && <ThumbnailRow exercises={exercises} size={44} />}
      </Pressable>
      {isExpanded && (
        <>
          <SessionExerciseList session={session} />
          <TrimmedSetsNote setCount={session.trimmed_set_count} />
        </>
      )}
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <StartSessionButton session={session} label="Start now" variant="secondary" />
        </View>
        <AdjustButton session={session} size="large" />
      </View>
    </Card>
  );
}
