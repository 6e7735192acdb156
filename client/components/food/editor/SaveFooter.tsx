import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { MealEntry } from '@/api/generated';
import { Button, FieldError, Text } from '@/components/ui';
import { formatKcal, sumEntryNutrients } from '@/utils/nutrients';

import { describeNutrients, formatMacros } from '../macros';
import { NutrientTotals } from './NutrientTotals';

interface SaveFooterProps {
  entries: MealEntry[];
  error: string | null | undefined;
  label: string;
  disabled: boolean;
  loading: boolean;
  onPress: () => void;
}

/** The totals and the button. They share one row while the keyboard takes half the screen. */
export function SaveFooter({ entries, error, ...buttonProps }: SaveFooterProps) {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const total = entries.length > 0 ? sumEntryNutrients(entries) : null;

  return (
    <>
      <FieldError message={error ?? undefined} />
      {total && !isKeyboardVisible && <NutrientTotals nutrients={total} />}
      <View className="flex-row items-center gap-3">
        {total && isKeyboardVisible && (
          <View
            accessible
            role="group"
            aria-label={`Total: ${describeNutrients(total)}`}
            className="flex-1"
          >
            <Text variant="title" color="accent">
              {formatKcal(total.kcal)} kcal
            </Text>
            <Text variant="caption" color="muted">
              {formatMacros(total)}
            </Text>
          </View>
        )}
        <Button {...buttonProps} className="flex-1" />
      </View>
    </>
  );
}
