import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { useCatalogue } from '@/api/exercises';
import type { SessionContent, WeightUnit } from '@/api/generated';
import { PlannedExerciseRow } from '@/components/exercises/PlannedExerciseRow';
import { Card, Icon, Text } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { formatMinutes, formatRelativeDate } from '@/utils/dates';
import { formatCount } from '@/utils/formatCount';
import { countPlannedWorkingSets } from '@/utils/totals';

interface SessionPreviewCardProps {
  session: SessionContent;
  unit: WeightUnit;
  isInitiallyExpanded: boolean;
}

export function SessionPreviewCard({
  session,
  unit,
  isInitiallyExpanded,
}: SessionPreviewCardProps) {
  const catalogue = useCatalogue();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const summary = [
    formatRelativeDate(session.date, today),
    formatCount(countPlannedWorkingSets(session.exercises), 'set'),
    formatMinutes(session.estimated_minutes),
  ].join(' · ');

  return (
    <Card padded={false}>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="flex-row items-center gap-3 px-4 py-3 active:opacity-60"
      >
        <View className="flex-1">
          <Text variant="title">{session.name}</Text>
          <Text variant="caption" color="muted">
            {summary}
          </Text>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />
      </Pressable>
      {isExpanded && (
        <View className="px-4 pb-3">
          {session.exercises.map((planned) => {
            const exercise = catalogue.get(planned.exercise_id);
            return (
              exercise && (
                <PlannedExerciseRow
                  key={exercise.id}
                  plannedExercise={planned}
                  exercise={exercise}
                  unit={unit}
                  trailing={null}
                />
              )
            );
          })}
        </View>
      )}
    </Card>
  );
}
