import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/typography';
import { useInputColors } from '@/hooks/useInputColors';
import { joinClassNames } from '@/utils/joinClassNames';

import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** For a field directly below a heading that names it. Screen readers still get `label`. */
  isLabelHidden?: boolean;
  unit?: string;
  icon?: IconName;
  /** Shown below the field while there is no `error`. */
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  unit,
  icon,
  hint,
  error,
  className,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const inputColors = useInputColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorder = isFocused ? 'border-accent' : 'border-transparent';

  return (
    <View className={joinClassNames('gap-1.5', className)}>
      {!isLabelHidden && (
        <Text aria-hidden variant="captionStrong" color="muted">
          {label}
        </Text>
      )}
      <View
        className={joinClassNames(
          'flex-row items-center gap-2 rounded-control border-[1.5px] bg-inset px-3.5',
          error ? 'border-danger' : validBorder,
        )}
      >
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? unit}
          className={joinClassNames(
            'min-h-[49px] min-w-0 flex-1 px-0 text-[17px] text-text',
            props.multiline ? 'py-3.5' : 'py-2',
          )}
          {...inputColors}
          maxFontSizeMultiplier={MAX_FONT_SCALE.body}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {unit ? <Text color="muted">{unit}</Text> : null}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
