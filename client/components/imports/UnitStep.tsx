import { useState } from 'react';
import { View } from 'react-native';

import type { WeightUnit } from '@/api/generated';
import { Button, Card, OptionCard, Text } from '@/components/ui';

import { SOURCE_LABELS } from './importText';
import { StepScreen } from './StepScreen';
import type { Draft } from './useImportFlow';

const UNIT_OPTIONS = [
  { value: 'kg', title: 'Kilograms' },
  { value: 'lb', title: 'Pounds' },
] as const;

interface UnitStepProps {
  draft: Draft;
  error: string | undefined;
  onAnswer: (unit: WeightUnit) => void;
  onBack: () => void;
}

export function UnitStep({ draft, error, onAnswer, onBack }: UnitStepProps) {
  // The default is not preselected, because a wrong unit changes every weight.
  const [unit, setUnit] = useState(draft.isUnitAnswered ? draft.unit : undefined);
  const { source, unit_example: example } = draft.preview;

  return (
    <StepScreen
      title="Import workouts"
      subtitle={draft.document.name}
      error={error}
      onBack={onBack}
      footer={<Button label="Continue" disabled={!unit} onPress={() => unit && onAnswer(unit)} />}
    >
      <View className="gap-1">
        <Text role="heading" variant="display">
          Which unit?
        </Text>
        <Text color="muted">
          The file doesn’t say. Pick the one {SOURCE_LABELS[source]} showed when you exported it.
        </Text>
      </View>
      {example && (
        <Card accessible className="items-center">
          <Text variant="caption" color="muted" className="text-center">
            Your latest {example.exercise_name}
          </Text>
          <Text variant="display" className="text-center">
            {example.weight}{' '}
            <Text variant="display" color={unit ? 'accent' : 'muted'}>
              {unit ?? '?'}
            </Text>
            {example.reps > 0 && ` × ${example.reps}`}
          </Text>
        </Card>
      )}
      <View role="radiogroup" aria-label="Unit" className="gap-2">
        {UNIT_OPTIONS.map(({ value, title }) => (
          <OptionCard
            key={value}
            title={title}
            selected={unit === value}
            onPress={() => setUnit(value)}
          />
        ))}
      </View>
    </StepScreen>
  );
}
