import { Pressable, View } from 'react-native';

import type { ExerciseResponse, ImportedName } from '@/api/generated';
import { ThumbnailButton } from '@/components/exercises/ThumbnailButton';
import { Card, Chip, Icon, Text } from '@/components/ui';
import { formatCount } from '@/utils/formatCount';

interface MatchCardProps {
  item: ImportedName;
  /** Undefined for an own exercise. */
  exercise: ExerciseResponse | undefined;
  suggestions: ExerciseResponse[];
  onSelect: (exerciseId: string | null) => void;
  onOpenPicker: () => void;
}

export function MatchCard({ item, exercise, suggestions, onSelect, onOpenPicker }: MatchCardProps) {
  const matchName = exercise?.name ?? 'Your own exercise';
  const setCount = formatCount(item.set_count, 'set');
  const hasSuggestions = item.exercise_id === null && suggestions.length > 0;

  return (
    <Card padded={false} className="px-3">
      <View className="flex-row items-center gap-3">
        <ThumbnailButton exercise={exercise} />
        <Pressable
          role="button"
          aria-label={`${item.name}, ${setCount}, imports as ${matchName}`}
          disabled={item.is_fixed}
          onPress={onOpenPicker}
          className="min-h-16 flex-1 flex-row items-center gap-3 py-3 active:opacity-60"
        >
          <View className="flex-1">
            <Text variant="bodyStrong">{item.name}</Text>
            <Text variant="caption" color="muted">
              {setCount} →{' '}
              <Text variant="captionStrong" color={exercise ? 'accent' : 'muted'}>
                {matchName}
              </Text>
              {item.is_fixed && ', as in your last import'}
            </Text>
          </View>
          <Icon name={item.is_fixed ? 'lock-closed' : 'chevron-forward'} size={18} color="muted" />
        </Pressable>
      </View>
      {hasSuggestions && (
        <View className="flex-row flex-wrap gap-x-2 border-t border-inset py-2">
          {suggestions.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              aria-label={`Match ${item.name} to ${name}`}
              selected={id === exercise?.id}
              onPress={() => onSelect(id === exercise?.id ? null : id)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
