import { useState } from 'react';
import { View } from 'react-native';

import { cardioMinutesSchema } from '@/cardio/timer';
import { getRange } from '@/components/profile/limits';
import { Button, Stepper } from '@/components/ui';

const MINUTES_RANGE = getRange(cardioMinutesSchema);
const STEP_MINUTES = 5;
const DEFAULT_MINUTES = 30;

interface MinutesFormProps {
  initialMinutes?: number;
  submitLabel: string;
  submitVariant?: 'primary' | 'secondary';
  isSubmitting: boolean;
  onSubmit: (minutes: number) => void;
}

export function MinutesForm({
  initialMinutes = DEFAULT_MINUTES,
  submitLabel,
  submitVariant,
  isSubmitting,
  onSubmit,
}: MinutesFormProps) {
  const [minutes, setMinutes] = useState<number | null>(initialMinutes);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const result = cardioMinutesSchema.safeParse(minutes);
  const error = `Enter whole minutes from ${MINUTES_RANGE.min} to ${MINUTES_RANGE.max}.`;

  function submitMinutes() {
    setHasSubmitted(true);
    if (result.success) onSubmit(result.data);
  }

  return (
    <View className="gap-3">
      <Stepper
        label="Minutes"
        unit="minutes"
        integer
        step={STEP_MINUTES}
        min={STEP_MINUTES}
        max={MINUTES_RANGE.max}
        value={minutes}
        onChange={setMinutes}
        error={hasSubmitted && !result.success ? error : undefined}
      />
      <Button
        label={submitLabel}
        icon="checkmark"
        variant={submitVariant}
        loading={isSubmitting}
        onPress={submitMinutes}
      />
    </View>
  );
}
