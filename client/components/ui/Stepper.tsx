import { useState } from 'react';
import { Pressable, TextInput, View } from 'react-native';

import { DISPLAY_FONT, TEXT_VARIANTS } from '@/constants/typography';
import { useServices } from '@/context/ServicesContext';
import { useInputColors } from '@/hooks/useInputColors';
import { useNumberInput } from '@/hooks/useNumberInput';
import { joinClassNames } from '@/utils/joinClassNames';

import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Text } from './Text';

interface StepperProps {
  /** Names the input, and its buttons as "Decrease {label}" and "Increase {label}". */
  label: string;
  unit: string;
  value: number | null;
  /** Receives null while the text is empty or not a number. */
  onChange: (value: number | null) => void;
  /** The amount that the buttons add or subtract, or a handler that sets the next value itself. */
  step: number | ((direction: 1 | -1) => void);
  /** `min` and `max` bound the buttons only. A typed value is kept, for the caller to validate. */
  min: number;
  max: number;
  integer?: boolean;
  error?: string;
  className?: string;
}

// Two steppers share a row, which leaves room for five characters at this scale.
const MAX_VALUE_FONT_SCALE = 1.15;

export function Stepper({
  label,
  unit,
  value,
  onChange,
  step,
  min,
  max,
  integer = false,
  error,
  className,
}: StepperProps) {
  const { haptics } = useServices();
  const inputColors = useInputColors();
  const [isFocused, setIsFocused] = useState(false);
  const inputProps = useNumberInput(value, onChange);
  const validBorder = isFocused ? 'border-accent' : 'border-transparent';

  function stepValue(direction: 1 | -1) {
    haptics.play('selection');
    if (typeof step === 'function') return step(direction);
    const rounded = Math.round(((value ?? 0) + direction * step) * 100) / 100;
    onChange(Math.min(max, Math.max(min, rounded)));
  }

  return (
    <View className={joinClassNames('gap-1.5', className)}>
      <View
        className={joinClassNames(
          'flex-row rounded-control border bg-inset',
          error ? 'border-danger' : validBorder,
        )}
      >
        <StepButton
          icon="remove"
          label={`Decrease ${label}`}
          disabled={value !== null && value <= min}
          onPress={() => stepValue(-1)}
        />
        <View className="min-w-0 flex-1 pb-1.5">
          <Text
            aria-hidden
            variant="label"
            color="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
            className="mt-[34px] text-center"
          >
            {unit}
          </Text>
          {/* The input covers the unit, so that the whole middle is one touch target. */}
          <TextInput
            aria-label={label}
            accessibilityHint={error ?? unit}
            inputMode={integer ? 'numeric' : 'decimal'}
            returnKeyType="done"
            selectTextOnFocus
            {...inputColors}
            maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            className="absolute h-full w-full px-0 pb-3 pt-0 text-text"
            style={{
              fontFamily: DISPLAY_FONT,
              fontSize: TEXT_VARIANTS.title.fontSize,
              includeFontPadding: false,
              textAlign: 'center',
            }}
            {...inputProps}
          />
        </View>
        <StepButton
          icon="add"
          label={`Increase ${label}`}
          disabled={value !== null && value >= max}
          onPress={() => stepValue(1)}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

interface StepButtonProps {
  icon: 'add' | 'remove';
  label: string;
  disabled: boolean;
  onPress: () => void;
}

function StepButton({ icon, label, disabled, onPress }: StepButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={joinClassNames(
        'w-11 items-center justify-center rounded-control active:bg-track',
        disabled && 'opacity-30',
      )}
    >
      <Icon name={icon} size={22} />
    </Pressable>
  );
}
