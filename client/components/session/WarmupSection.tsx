import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ExerciseResponse, LoggedSetResponse, WeightUnit } from '@/api/generated';
import { Button, Icon, Text } from '@/components/ui';
import { useSessionStore } from '@/session/hooks';
import { getLoggedSets, getPendingSets } from '@/session/sessionSets';
import type { SessionExercise, SessionSet } from '@/session/types';
import { joinClassNames } from '@/utils/joinClassNames';
import { formatSetList, hasWeight } from '@/utils/prescription';
import { getWarmupSets } from '@/utils/totals';
import { formatWeightNumber } from '@/utils/weight';

interface WarmupSectionProps {
  exercise: SessionExercise;
  unit: WeightUnit;
  /** Resolves to whether the set was logged. */
  onLogSet: (set: SessionSet) => Promise<boolean>;
  /** The warm-up rows. Once none is pending they collapse into one line. */
  children: ReactNode;
}

/** "40, 62.5, 82.5 kg", which fits one line, or the reps of an exercise without a weight. */
function formatResults(sets: LoggedSetResponse[], exercise: ExerciseResponse, unit: WeightUnit) {
  if (!hasWeight(exercise)) return formatSetList(sets, exercise, unit);
  return `${sets.map(({ kg }) => formatWeightNumber(kg, unit)).join(', ')} ${unit}`;
}

export function WarmupSection({ exercise, unit, onLogSet, children }: WarmupSectionProps) {
  const store = useSessionStore();
  const [isExpanded, setIsExpanded] = useState(false);
  const warmupSets = getWarmupSets(exercise.sets);
  const pendingSets = getPendingSets(warmupSets);

  async function logPendingSets() {
    for (const set of pendingSets) {
      if (!(await onLogSet(set))) return;
    }
  }

  if (warmupSets.length === 0) return null;
  if (pendingSets.length > 0) {
    return (
      <>
        <View className="flex-row flex-wrap items-center rounded-control bg-inset pl-3">
          <Text variant="caption" color="muted" className="grow">
            Warm-ups
          </Text>
          <Button
            label="Skip"
            aria-label="Skip warm-ups"
            variant="ghost"
            size="small"
            onPress={() => store.dispatch({ type: 'skipSets', sets: pendingSets })}
          />
          <Button
            label="Log all"
            aria-label="Log all warm-ups"
            icon="checkmark-done"
            variant="ghost"
            size="small"
            onPress={() => void logPendingSets()}
          />
        </View>
        {children}
      </>
    );
  }

  const loggedSets = getLoggedSets(warmupSets);
  const hasResults = loggedSets.length > 0;
  return (
    <>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className={joinClassNames(
          'min-h-11 flex-row items-center gap-1.5 rounded-control px-2.5 py-1 active:opacity-60',
          hasResults ? 'bg-accent-tint' : 'bg-inset',
        )}
      >
        <Icon
          name={hasResults ? 'checkmark-done' : 'play-skip-forward-outline'}
          size={16}
          color={hasResults ? 'accent' : 'muted'}
        />
        <Text variant="caption" color="muted" className="flex-1">
          {hasResults
            ? `Warm-ups · ${formatResults(loggedSets, exercise.details, unit)}`
            : 'Warm-ups skipped'}
        </Text>
        {isExpanded && <Icon name="chevron-up" size={16} color="muted" />}
      </Pressable>
      {isExpanded && children}
    </>
  );
}
