import { View } from 'react-native';

import type { SetKind, WeightUnit } from '@/api/generated';
import { Chip, Stepper, Text } from '@/components/ui';
import { getAdjacentKg, type LoadScale } from '@/utils/loadScale';
import { hasWeight, type ExerciseLoad } from '@/utils/prescription';
import {
  getFieldMessage,
  listInvalidFields,
  MAX_DURATION_SECONDS,
  MAX_KG,
  MAX_REPS,
  type SetField,
  type SetInput,
} from '@/utils/setInput';
import { convertToKg, getDisplayWeight } from '@/utils/weight';

import { formatRir, getCountUnitLabel, getWeightUnitLabel, OPEN_ENDED_RIR } from './setLabels';

const RIR_OPTIONS = [0, 1, 2, OPEN_ENDED_RIR];
const REPS_FIELD = { name: 'reps', label: 'Reps', step: 1, max: MAX_REPS } as const;
const DURATION_FIELD = {
  name: 'duration_seconds',
  label: 'Seconds',
  step: 5,
  max: MAX_DURATION_SECONDS,
} as const;

interface SetFieldsProps {
  exercise: ExerciseLoad;
  kind: SetKind;
  scale: LoadScale;
  unit: WeightUnit;
  input: SetInput;
  /** An empty field is reported only after a submit, because typing passes through it. */
  isSubmitted: boolean;
  onChange: (changes: Partial<SetInput>) => void;
}

/** The weight, reps or seconds, and reps to spare of one set, as the exercise requires. */
export function SetFields({
  exercise,
  kind,
  scale,
  unit,
  input,
  isSubmitted,
  onChange,
}: SetFieldsProps) {
  const isHold = exercise.load_type === 'hold';
  const countField = isHold ? DURATION_FIELD : REPS_FIELD;
  const invalidFields = listInvalidFields(input, exercise);

  function getError(field: SetField): string | undefined {
    const isReported = invalidFields.includes(field) && (isSubmitted || input[field] !== null);
    return isReported ? getFieldMessage(field, unit) : undefined;
  }

  return (
    <>
      <View className="flex-row gap-2">
        {hasWeight(exercise) && (
          <Stepper
            className="flex-1"
            label={exercise.load_type === 'assisted' ? 'Assistance' : 'Weight'}
            unit={getWeightUnitLabel(exercise, unit)}
            value={input.kg === null ? null : getDisplayWeight(input.kg, unit)}
            min={getDisplayWeight(scale.min_kg, unit)}
            max={getDisplayWeight(MAX_KG, unit)}
            step={(direction) => onChange({ kg: getAdjacentKg(input.kg ?? 0, direction, scale) })}
            error={getError('kg')}
            onChange={(weight) =>
              onChange({ kg: weight === null ? null : convertToKg(weight, unit) })
            }
          />
        )}
        {!input.is_failed_attempt && (
          <Stepper
            integer
            className="flex-1"
            label={countField.label}
            unit={getCountUnitLabel(exercise)}
            value={input[countField.name]}
            min={countField.step}
            max={countField.max}
            step={countField.step}
            error={getError(countField.name)}
            onChange={(count) => onChange({ [countField.name]: count })}
          />
        )}
      </View>
      {kind === 'working' && !isHold && !input.is_failed_attempt && (
        <RirPicker value={input.rir} onChange={(rir) => onChange({ rir })} />
      )}
    </>
  );
}

interface RirPickerProps {
  value: number | null;
  onChange: (value: number | null) => void;
}

/** Pressing the selected option clears it. */
function RirPicker({ value, onChange }: RirPickerProps) {
  const selectedOption = value === null ? null : Math.min(value, OPEN_ENDED_RIR);

  return (
    <View
      role="radiogroup"
      aria-label="Reps to spare"
      className="flex-row flex-wrap items-center justify-between gap-x-1"
    >
      <Text variant="caption" color="muted">
        Reps to spare
      </Text>
      <View className="flex-row gap-1.5">
        {RIR_OPTIONS.map((rir) => (
          <Chip
            key={rir}
            role="radio"
            label={formatRir(rir)}
            aria-label={`${formatRir(rir)} to spare`}
            selected={rir === selectedOption}
            onPress={() => onChange(rir === selectedOption ? null : rir)}
          />
        ))}
      </View>
    </View>
  );
}
