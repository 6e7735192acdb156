import type { Ref } from 'react';
import { TextInput, View } from 'react-native';

import type { WeightUnit } from '@/api/generated';
import { FieldError, IconButton, Text } from '@/components/ui';
import { DISPLAY_FONT, MAX_FONT_SCALE, TEXT_VARIANTS } from '@/constants/typography';
import { useServices } from '@/context/ServicesContext';
import { useInputColors } from '@/hooks/useInputColors';
import { useNumberInput } from '@/hooks/useNumberInput';
import { joinClassNames } from '@/utils/joinClassNames';

interface BodyweightInputProps {
  /** In `unit`. Null while the text is empty or not a number. */
  value: number | null;
  /** The placeholder, and where the buttons start while the field is empty. */
  previousValue: number;
  unit: WeightUnit;
  error?: string;
  inputRef: Ref<TextInput>;
  onChange: (value: number | null) => void;
  onSubmit: () => void;
}

const STEPS: Record<WeightUnit, number> = { kg: 0.1, lb: 0.2 };

export function BodyweightInput(props: BodyweightInputProps) {
  const { value, previousValue, unit, error, inputRef, onChange, onSubmit } = props;
  const { haptics } = useServices();
  const inputColors = useInputColors();
  const inputProps = useNumberInput(value, onChange);

  function stepValue(direction: 1 | -1) {
    haptics.play('selection');
    onChange(Math.max(0, Number(((value ?? previousValue) + direction * STEPS[unit]).toFixed(1))));
  }

  return (
    <View className="gap-1.5">
      <View
        className={joinClassNames(
          'flex-row items-center rounded-card border-[1.5px] bg-inset px-2',
          error ? 'border-danger' : 'border-accent',
        )}
      >
        <IconButton
          icon="remove"
          label="Decrease weight"
          variant="ghost"
          onPress={() => stepValue(-1)}
        />
        <View className="min-w-0 flex-1 pb-2">
          <TextInput
            ref={inputRef}
            aria-label="Weight"
            accessibilityHint={error ?? unit}
            inputMode="decimal"
            returnKeyType="done"
            submitBehavior="submit"
            maxLength={6}
            selectTextOnFocus
            placeholder={String(previousValue)}
            {...inputColors}
            maxFontSizeMultiplier={MAX_FONT_SCALE.display}
            onSubmitEditing={onSubmit}
            className="w-full p-0 text-text"
            style={{
              fontFamily: DISPLAY_FONT,
              fontSize: TEXT_VARIANTS.hero.fontSize,
              includeFontPadding: false,
              textAlign: 'center',
            }}
            {...inputProps}
          />
          <Text aria-hidden variant="caption" color="muted" className="-mt-3 text-center">
            {inputProps.value === '' ? `${unit} last time` : unit}
          </Text>
        </View>
        <IconButton
          icon="add"
          label="Increase weight"
          variant="ghost"
          onPress={() => stepValue(1)}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
