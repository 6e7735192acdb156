import { MAX_MEAL_TEXT_LENGTH } from '@/api/mealParsing';
import { TextField } from '@/components/ui';

import type { MealInput } from './mealInput';

interface MealTextFieldProps {
  input: MealInput;
  autoFocus?: boolean;
  onChange: (input: MealInput) => void;
}

export function MealTextField({ input, autoFocus, onChange }: MealTextFieldProps) {
  const hasItems = input.items.length > 0;
  return (
    <TextField
      label={hasItems ? 'Anything else?' : 'What did you eat?'}
      placeholder={
        hasItems ? 'Add more in your own words' : '2 eggs, toast with butter and a latte'
      }
      multiline
      textAlignVertical="top"
      autoFocus={autoFocus}
      autoCapitalize="none"
      maxLength={MAX_MEAL_TEXT_LENGTH}
      value={input.text}
      onChangeText={(text) => onChange({ ...input, text })}
    />
  );
}
