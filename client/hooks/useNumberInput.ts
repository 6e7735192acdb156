import { useState } from 'react';

import { parseDecimal } from '@/utils/parseDecimal';

/**
 * Binds a text input to a number. The typed text ("62," or "62.50") stays on screen for as long as
 * it parses to `value`; any other `value` replaces it.
 */
export function useNumberInput(value: number | null, onChange: (value: number | null) => void) {
  const [typedText, setTypedText] = useState('');

  return {
    value: parseDecimal(typedText) === value ? typedText : String(value ?? ''),
    onChangeText(text: string) {
      setTypedText(text);
      onChange(parseDecimal(text));
    },
  };
}
