import { useState, type ReactNode } from 'react';

import { Button, Screen, TextField } from '@/components/ui';

const MAX_DIGIT_COUNT = 14;

interface DigitsFormProps {
  header: ReactNode;
  /** Digits that the server refused, which the form starts with. */
  refusal?: { digits: string; message: string };
  onSubmit: (digits: string) => void;
  onScan: () => void;
}

export function DigitsForm({ header, refusal, onSubmit, onScan }: DigitsFormProps) {
  const [digits, setDigits] = useState(refusal?.digits ?? '');

  return (
    <Screen
      header={header}
      footer={<Button label="Look it up" disabled={!digits} onPress={() => onSubmit(digits)} />}
    >
      <TextField
        label="Barcode digits"
        icon="barcode-outline"
        hint="The 8, 12 or 13 digits under the bars."
        inputMode="numeric"
        autoFocus
        value={digits}
        error={digits === refusal?.digits ? refusal.message : undefined}
        onChangeText={(text) => setDigits(text.replace(/\D/g, '').slice(0, MAX_DIGIT_COUNT))}
        onSubmitEditing={() => digits && onSubmit(digits)}
      />
      <Button
        label="Scan instead"
        icon="scan-outline"
        variant="ghost"
        size="medium"
        onPress={onScan}
      />
    </Screen>
  );
}
