import { useEffect } from 'react';

import { useToastLayout } from '@/context/ToastContext';

import { useIsScreenFocused } from './useIsScreenFocused';

/**
 * Keeps toasts above a bar of `height` at the bottom of the focused screen. The heights of stacked
 * bars add up, and that of the lowest includes the safe area.
 */
export function useToastClearance(height: number): void {
  const { registerBar } = useToastLayout();
  const isFocused = useIsScreenFocused();

  useEffect(() => {
    if (isFocused) return registerBar(Math.round(height));
  }, [height, isFocused, registerBar]);
}
