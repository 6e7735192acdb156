import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ThemeScope } from '@/components/ui/ThemeScope';

import { ThemeProvider } from './ThemeContext';
import { ToastProvider } from './ToastContext';

/**
 * Provides what the primitives in components/ui depend on. Sheet content is rendered here through
 * a portal, so any context that it reads must be provided above this component.
 */
export function UiProviders({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <ThemeScope>
            <ToastProvider>
              <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
            </ToastProvider>
          </ThemeScope>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
