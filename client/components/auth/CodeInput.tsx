import { useState, type Ref } from 'react';
import { TextInput, View } from 'react-native';

import { CODE_LENGTH, extractCode } from '@/auth/signInForms';
import { Text } from '@/components/ui';
import { useTheme } from '@/context/ThemeContext';
import { joinClassNames } from '@/utils/joinClassNames';

interface CodeInputProps {
  value: string;
  onChange: (code: string) => void;
  hasError: boolean;
  ref?: Ref<TextInput>;
}

const DIGIT_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

/** Draws a box for each digit under one real input, so that autofill and paste work as usual. */
export function CodeInput({ value, onChange, hasError, ref }: CodeInputProps) {
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  function getBorderClassName(index: number): string {
    if (hasError) return 'border-danger';
    return index === activeIndex ? 'border-accent' : 'border-transparent';
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {DIGIT_INDEXES.map((index) => (
          <View
            key={index}
            className={joinClassNames(
              'min-h-16 flex-1 items-center justify-center rounded-control border-[1.5px] bg-inset',
              getBorderClassName(index),
            )}
          >
            <Text variant="display">{value[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        ref={ref}
        aria-label="Six-digit code"
        // iOS ignores touches on a view with an opacity of 0.01 or less.
        className="absolute inset-0 text-transparent opacity-[0.02]"
        value={value}
        onChangeText={(text) => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={scheme}
      />
    </View>
  );
}
