import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { useCatalogue } from '@/api/exercises';
import type { SessionResponse } from '@/api/generated';
import { useWeightUnit } from '@/api/profile';
import { SessionExerciseList } from '@/components/exercises/SessionExerciseList';
import { Card, Icon, Text } from '@/components/ui';
import { useActiveSession } from '@/session/hooks';
import { calculateSessionTotals, formatSessionTotals } from '@/utils/sessionTotals';

import { AdjustmentBadges } from './AdjustmentBadges';
import { DateTile } from './DateTile';
import { formatWorkload } from './sessionText';
import { StartSessionButton } from './StartSessionButton';
import { TrimmedSetsNote } from './TrimmedSetsNote';

interface PlanSessionCardProps {
  session: SessionResponse;
  isToday: boolean;
  isExpanded: boolean;
  onToggle: () => void;
}

/** A finished session links to History. Any other expands to its exercises. */
export function PlanSessionCard({ session, isToday, isExpanded, onToggle }: PlanSessionCardProps) {
  const catalogue = useCatalogue();
  const unit = useWeightUnit();
  const isDone = session.status === 'done';
  const toggleIcon = isExpanded ? 'chevron-up' : 'chevron-down';

  return (
    <Card padded={false}>
      <Pressable
        role="button"
        aria-expanded={isDone ? undefined : isExpanded}
        onPress={isDone ? () => router.push(`/history/${session.id}`) : onToggle}
        className="flex-row items-center gap-3 p-3 active:opacity-60"
      >
        <DateTile date={session.date} variant={isToday ? 'today' : 'default'} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="heading">{session.name}</Text>
            {session.status !== 'planned' && <StatusLabel isDone={isDone} />}
          </View>
          <Text variant="caption" color="muted">
            {isDone
              ? formatSessionTotals(calculateSessionTotals([session], catalogue), unit)
              : formatWorkload(session)}
          </Text>
          {!isDone && <AdjustmentBadges session={session} />}
        </View>
        <Icon name={isDone ? 'chevron-forward' : toggleIcon} size={18} color="muted" />
      </Pressable>
      {isExpanded && !isDone && (
        <View className="mx-3 gap-2 border-t border-inset px-0.5 pb-3 pt-2">
          <SessionExerciseList session={session} />
          <TrimmedSetsNote setCount={session.trimmed_set_count} />
          <SessionAction session={session} isToday={isToday} />
        </View>
      )}
    </Card>
  );
}

function StatusLabel({ isDone }: { isDone: boolean }) {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={isDone ? 'checkmark-circle' : 'play-circle'} size={16} color="accent" />
      <Text variant="labelStrong" color="accent">
        {isDone ? 'Done' : 'In progress'}
      </Text>
    </View>
  );
}

function SessionAction({ session, isToday }: { session: SessionResponse; isToday: boolean }) {
  const activeSession = useActiveSession();

  if (session.status === 'in_progress') {
    return <StartSessionButton session={session} label="Resume session" />;
  }
  if (activeSession) {
    return (
      <Text variant="caption" color="muted" className="py-1 text-center">
        You can start this once you finish {activeSession.name}.
      </Text>
    );
  }
  return (
    <StartSessionButton
      session={session}
      label={isToday ? 'Start session' : 'Start now'}
      variant={isToday ? 'primary' : 'secondary'}
    />
  );
}
