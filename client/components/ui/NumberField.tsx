import { useNumberInput } from '@/hooks/useNumberInput';

import { TextField, type TextFieldProps } from './TextField';

interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> {
  value: number | null;
  /** Receives null while the text is empty or not a number. */
  onChange: (value: number | null) => void;
  /** Shows a keypad without a decimal separator. */
  integer?: boolean;
}

export function NumberField({ value, onChange, integer = false, ...props }: NumberFieldProps) {
  const inputProps = useNumberInput(value, onChange);
  // A form cannot tell such text from an empty field, which may be valid.
  const isUnparsable = value === null && /[^\s.,]/.test(inputProps.value);
  const error = props.error ?? (isUnparsable ? 'Enter a number.' : undefined);
  return (
    <TextField
      inputMode={integer ? 'numeric' : 'decimal'}
      // An iOS number pad has no return key. This adds a Done button above it.
      returnKeyType="done"
      {...inputProps}
      {...props}
      error={error}
    />
  );
}
