import { View } from 'react-native';

import { Chip, Stepper } from '@/components/ui';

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
        unit={portion.label ? `× ${portion.label}, ${Math.round(portion.grams)} g` : 'grams'}
        value={quantity}
        min={getMinQuantity(portion)}
        max={MAX_ENTRY_GRAMS}
        step={(direction) => onChange(stepAmount(amount, direction))}
        error={error ?? undefined}
        onChange={(newQuantity) => onChange({ portion, quantity: newQuantity })}
      />
      <View role="radiogroup" aria-label="Unit" className="flex-row flex-wrap gap-x-2">
        {portions.map((option, index) => (
          <Chip
            key={index}
            role="radio"
            label={option.label ?? 'grams'}
            selected={option.label === portion.label}
            onPress={() => onChange(changePortion(amount, option))}
          />
        ))}
      </View>
    </View>
  );
}
