import { View } from 'react-native';
// Unlike React Native's, it also scrolls inside a sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { Chip, Stepper } from '@/components/ui';
import { GUTTER } from '@/constants/layout';
import { formatGrams } from '@/utils/nutrients';

import {
  changePortion,
  getMinQuantity,
  MAX_ENTRY_GRAMS,
  stepAmount,
  type Amount,
  type Portion,
} from './portions';

interface AmountFieldsProps {
  amount: Amount;
  portions: Portion[];
  error: string | null;
  onChange: (amount: Amount) => void;
}

export function AmountFields({ amount, portions, error, onChange }: AmountFieldsProps) {
  const { portion, quantity } = amount;

  return (
    <View className="gap-2">
      <Stepper
        label="Amount"
        unit={portion.label ? `× ${portion.label}, ${formatGrams(portion.grams)}` : 'grams'}
        value={quantity}
        min={getMinQuantity(portion)}
        max={MAX_ENTRY_GRAMS}
        step={(direction) => onChange(stepAmount(amount, direction))}
        error={error ?? undefined}
        onChange={(newQuantity) => onChange({ portion, quantity: newQuantity })}
      />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Unit"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={{ marginHorizontal: -GUTTER }}
        contentContainerStyle={{ gap: 8, paddingHorizontal: GUTTER }}
      >
        {portions.map((option) => (
          <Chip
            key={option.label ?? ''}
            role="radio"
            label={option.label ?? 'grams'}
            selected={option.label === portion.label}
            onPress={() => onChange(changePortion(amount, option))}
          />
        ))}
      </ScrollView>
    </View>
  );
}
