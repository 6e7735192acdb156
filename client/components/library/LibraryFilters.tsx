import { ScrollView, View } from 'react-native';

import { zMuscle } from '@/api/generated/zod.gen';
import { ExerciseSearchField } from '@/components/exercises/ExerciseSearchField';
import { Chip } from '@/components/ui';
import { MUSCLE_LABELS } from '@/constants/labels';

import type { LibraryFilter } from './filterExercises';

interface LibraryFiltersProps {
  filter: LibraryFilter;
  onChange: (filter: LibraryFilter) => void;
}

export function LibraryFilters({ filter, onChange }: LibraryFiltersProps) {
  return (
    <View className="gap-1 pb-1">
      <ExerciseSearchField
        placeholder="Row, curl, RDL…"
        clearButtonMode="while-editing"
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
        className="px-4"
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="items-center gap-2 px-4"
      >
        <Chip
          label="My equipment"
          icon="barbell-outline"
          selected={filter.isMyEquipmentOnly}
          onPress={() => onChange({ ...filter, isMyEquipmentOnly: !filter.isMyEquipmentOnly })}
        />
        <View className="h-6 w-px bg-track" />
        {zMuscle.options.map((muscle) => (
          <Chip
            key={muscle}
            label={MUSCLE_LABELS[muscle]}
            selected={muscle === filter.muscle}
            onPress={() =>
              onChange({ ...filter, muscle: muscle === filter.muscle ? null : muscle })
            }
          />
        ))}
      </ScrollView>
    </View>
  );
}
