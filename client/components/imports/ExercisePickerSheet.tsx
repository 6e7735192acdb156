import { useState } from 'react';
import { View } from 'react-native';

import { useCatalogue } from '@/api/exercises';
import type { ExerciseResponse, ImportedName } from '@/api/generated';
import { zEquipment } from '@/api/generated/zod.gen';
import { ExerciseSearchField } from '@/components/exercises/ExerciseSearchField';
import { ExerciseOptionCard } from '@/components/exercises/ExerciseOptionCard';
import { searchExercises } from '@/components/exercises/exerciseSearch';
import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { OptionCard, Sheet, Text } from '@/components/ui';

interface ExercisePickerSheetProps {
  /** The sheet is open while this is not null. */
  item: ImportedName | null;
  getExercise: (item: ImportedName) => ExerciseResponse | undefined;
  onSelect: (item: ImportedName, exerciseId: string | null) => void;
  onClose: () => void;
}

export function ExercisePickerSheet(props: ExercisePickerSheetProps) {
  const { item, getExercise, onSelect, onClose } = props;
  // The last name stays on screen while the sheet animates out.
  const [shownItem, setShownItem] = useState(item);
  if (item && item !== shownItem) setShownItem(item);
  if (!shownItem) return null;

  return (
    <Sheet visible={item !== null} title="Import as" subtitle={shownItem.name} onClose={onClose}>
      <ExerciseOptions
        key={shownItem.name}
        item={shownItem}
        selectedId={getExercise(shownItem)?.id}
        onSelect={(exerciseId) => onSelect(shownItem, exerciseId)}
      />
    </Sheet>
  );
}

interface ExerciseOptionsProps {
  item: ImportedName;
  selectedId: string | undefined;
  onSelect: (exerciseId: string | null) => void;
}

function ExerciseOptions({ item, selectedId, onSelect }: ExerciseOptionsProps) {
  const catalogue = useCatalogue();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  // Timed sets fit only a hold, and counted sets only the other exercises.
  const candidates = [...catalogue.values()].filter(
    (exercise) => (exercise.load_type === 'hold') === item.is_timed,
  );
  const suggestedIds = new Set([...item.suggested_exercise_ids, selectedId]);
  const options = isSearching
    ? searchExercises(candidates, query, zEquipment.options)
    : [...suggestedIds].flatMap((id) => catalogue.get(id ?? '') ?? []);

  return (
    <>
      <ExerciseSearchField
        placeholder={item.is_timed ? 'Plank, wall sit…' : 'Row, curl, squat…'}
        value={query}
        onChangeText={setQuery}
      />
      <View role="radiogroup" aria-label="Exercise" className="gap-2">
        {options.map((exercise) => (
          <ExerciseOptionCard
            key={exercise.id}
            exercise={exercise}
            selected={exercise.id === selectedId}
            onPress={() => onSelect(exercise.id)}
          />
        ))}
        {isSearching && options.length === 0 && (
          <Text color="muted">No exercise by that name. Try one word, or keep it as your own.</Text>
        )}
        <OptionCard
          title="Keep as my own"
          description="In your history, not your plan"
          leading={<ExerciseThumbnail exercise={undefined} />}
          selected={selectedId === undefined}
          onPress={() => onSelect(null)}
        />
      </View>
    </>
  );
}
