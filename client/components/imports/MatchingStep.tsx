import { useState } from 'react';
import { SectionList, View } from 'react-native';

import { useCatalogue } from '@/api/exercises';
import type { ImportedName } from '@/api/generated';
import type { Choices } from '@/api/imports';
import { Button, Text } from '@/components/ui';
import { GUTTER } from '@/constants/layout';
import { formatCount } from '@/utils/formatCount';

import { ExercisePickerSheet } from './ExercisePickerSheet';
import { MatchCard } from './MatchCard';
import { findMatchedExercise } from './matches';
import { StepScreen } from './StepScreen';
import type { Draft } from './useImportFlow';

interface MatchingStepProps {
  draft: Draft;
  error: string | undefined;
  onChange: (choices: Choices) => void;
  onImport: () => void;
  onBack: () => void;
}

export function MatchingStep({ draft, error, onChange, onImport, onBack }: MatchingStepProps) {
  const catalogue = useCatalogue();
  const [editedName, setEditedName] = useState<ImportedName | null>(null);
  const { preview, choices } = draft;
  const sections = [
    {
      title: 'To check',
      description:
        'Pick the same lift, or keep it as your own. No set is lost, and we’ll remember your choice.',
      data: preview.names.filter((item) => item.exercise_id === null),
    },
    {
      title: 'Matched',
      description: 'Tap one to change it.',
      data: preview.names.filter((item) => item.exercise_id !== null),
    },
  ].filter(({ data }) => data.length > 0);

  const getExercise = (item: ImportedName) => findMatchedExercise(item, draft, catalogue);

  function selectExercise({ name }: ImportedName, exerciseId: string | null) {
    onChange(new Map(choices).set(name, exerciseId));
    setEditedName(null);
  }

  return (
    <StepScreen
      title="Match exercises"
      subtitle="Most used first"
      scroll={false}
      error={error}
      footer={
        <Button label={`Import ${formatCount(preview.set_count, 'set')}`} onPress={onImport} />
      }
      onBack={onBack}
    >
      <SectionList
        sections={sections}
        keyExtractor={({ name }) => name}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={{ gap: 8, paddingHorizontal: GUTTER, paddingBottom: GUTTER }}
        renderSectionHeader={({ section }) => (
          <View className="py-1">
            <Text role="heading" variant="heading">
              {section.title} · {section.data.length}
            </Text>
            <Text variant="caption" color="muted">
              {section.description}
            </Text>
          </View>
        )}
        renderItem={({ item }) => (
          <MatchCard
            item={item}
            exercise={getExercise(item)}
            suggestions={item.suggested_exercise_ids.flatMap((id) => catalogue.get(id) ?? [])}
            onSelect={(exerciseId) => selectExercise(item, exerciseId)}
            onOpenPicker={() => setEditedName(item)}
          />
        )}
      />
      <ExercisePickerSheet
        item={editedName}
        getExercise={getExercise}
        onSelect={selectExercise}
        onClose={() => setEditedName(null)}
      />
    </StepScreen>
  );
}
