import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { MealEntry } from '@/api/generated';
import { Button, Screen } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';

import type { MealItem } from '../editor/mealInput';
import { Viewfinder } from '../entry/Viewfinder';
import { ViewfinderFrame } from '../entry/ViewfinderFrame';
import { BarcodeLookup } from './BarcodeLookup';
import { DigitsForm } from './DigitsForm';

interface BarcodeEntryProps {
  header: ReactNode;
  date: string;
  /** A barcode that has already been scanned, or an empty string. */
  initialDigits: string;
  onSave: (entry: MealEntry) => Promise<void>;
  /** Receives the scanned item if the user wants to add more foods to it. */
  onContinueAsText: (item?: MealItem) => void;
}

export function BarcodeEntry({
  header,
  date,
  initialDigits,
  onSave,
  onContinueAsText,
}: BarcodeEntryProps) {
  const { haptics } = useServices();
  const [step, setStep] = useState<'scan' | 'type' | 'lookup'>(initialDigits ? 'lookup' : 'scan');
  const [digits, setDigits] = useState(initialDigits);

  function scanAgain() {
    setDigits('');
    setStep('scan');
  }

  function handleBarcode(scannedDigits: string) {
    haptics.play('impact');
    setDigits(scannedDigits);
    setStep('lookup');
  }

  const digitsFormProps = {
    header,
    onScan: scanAgain,
    onSubmit(typedDigits: string) {
      setDigits(typedDigits);
      setStep('lookup');
    },
  };

  if (step === 'type') return <DigitsForm {...digitsFormProps} />;
  if (step === 'lookup') {
    return (
      <BarcodeLookup
        header={header}
        date={date}
        barcode={digits}
        renderInvalid={(message) => (
          <DigitsForm {...digitsFormProps} refusal={{ digits, message }} />
        )}
        onSave={onSave}
        onScan={scanAgain}
        onContinueAsText={onContinueAsText}
      />
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Type the digits"
          icon="keypad-outline"
          variant="secondary"
          onPress={() => setStep('type')}
        />
      }
    >
      <Viewfinder
        onBarcode={handleBarcode}
        fallback={{ label: 'Type your meal', onPress: () => onContinueAsText() }}
      >
        <ViewfinderFrame hint="Line up the barcode" className="h-36 w-64 justify-center px-5">
          <View className="h-0.5 rounded-full bg-overlay-accent" />
        </ViewfinderFrame>
      </Viewfinder>
    </Screen>
  );
}
