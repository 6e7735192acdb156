import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { MealEntry } from '@/api/generated';
import { Button, Screen, Text } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';

import type { MealItem } from '../editor/mealInput';
import { Viewfinder } from '../entry/Viewfinder';
import { BarcodeLookup } from './BarcodeLookup';
import { DigitsForm } from './DigitsForm';

interface BarcodeEntryProps {
  header: ReactNode;
  date: string;
  onSave: (entry: MealEntry) => Promise<void>;
  /** Receives the scanned item if the user wants to add more foods to it. */
  onContinueAsText: (item?: MealItem) => void;
}

export function BarcodeEntry({ header, date, onSave, onContinueAsText }: BarcodeEntryProps) {
  const { haptics } = useServices();
  const [step, setStep] = useState<'scan' | 'type' | 'lookup'>('scan');
  const [digits, setDigits] = useState('');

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
        <ScanFrame />
      </Viewfinder>
    </Screen>
  );
}

const CORNER_CLASS_NAMES = [
  'left-0 top-0 rounded-tl-card border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-card border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-card border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-card border-b-4 border-r-4',
];

function ScanFrame() {
  return (
    <View className="grow items-center justify-center gap-5 px-4 py-8">
      <View className="h-36 w-64 justify-center px-5">
        {CORNER_CLASS_NAMES.map((className) => (
          <View key={className} className={`absolute h-9 w-9 border-overlay-text ${className}`} />
        ))}
        <View className="h-0.5 rounded-full bg-overlay-accent" />
      </View>
      <View className="rounded-full bg-overlay px-4 py-2">
        <Text variant="captionStrong" color="overlayText" className="text-center">
          Line up the barcode
        </Text>
      </View>
    </View>
  );
}
