import { useState } from 'react';
import { View } from 'react-native';

import { useCatalogue } from '@/api/exercises';
import type { DumbbellWeight } from '@/api/generated';
import { Button, Card, OptionCard, Text } from '@/components/ui';
import { formatWeight } from '@/utils/weight';

import { findDumbbellExample } from './matches';
import { DUMBBELL_WEIGHT_LABELS, SOURCE_LABELS } from './importText';
import { StepScreen } from './StepScreen';
import type { Draft } from './useImportFlow';

const OPTIONS = [
  { value: 'per_hand', divisor: 1 },
  { value: 'combined', divisor: 2 },
] as const;

interface DumbbellStepProps {
  draft: Draft;
  onAnswer: (dumbbellWeight: DumbbellWeight) => void;
  onBack: () => void;
}

export function DumbbellStep({ draft, onAnswer, onBack }: DumbbellStepProps) {
  const [answer, setAnswer] = useState(draft.dumbbellWeight);
  const example = findDumbbellExample(draft, useCatalogue());

  return (
    <StepScreen
      title="Import workouts"
      subtitle={draft.document.name}
      error={undefined}
      onBack={onBack}
      footer={
        <Button label="Continue" disabled={!answer} onPress={() => answer && onAnswer(answer)} />
      }
    >
      <View className="gap-1">
        <Text role="heading" variant="display">
          One dumbbell or both?
        </Text>
        <Text color="muted">
          Pick how you logged two-dumbbell lifts in {SOURCE_LABELS[draft.preview.source]}. Your
          first targets depend on it.
        </Text>
      </View>
      {example && (
        <Card accessible className="items-center">
          <Text variant="caption" color="muted" className="text-center">
            Your heaviest {example.name}
          </Text>
          <Text variant="display">{formatWeight(example.max_kg, draft.unit)}</Text>
        </Card>
      )}
      <View role="radiogroup" aria-label="Dumbbell weights" className="gap-2">
        {OPTIONS.map(({ value, divisor }) => (
          <OptionCard
            key={value}
            title={DUMBBELL_WEIGHT_LABELS[value]}
            description={
              example && `${formatWeight(example.max_kg / divisor, draft.unit)} in each hand`
            }
            selected={answer === value}
            onPress={() => setAnswer(value)}
          />
        ))}
      </View>
    </StepScreen>
  );
}
