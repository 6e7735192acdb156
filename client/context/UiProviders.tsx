import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AccessibilityLayer } from '@/components/ui/AccessibilityLayer';
import { ThemeScope } from '@/components/ui/ThemeScope';

import { OpenSheetsProvider } from './OpenSheetsContext';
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
            <OpenSheetsProvider>
              <ToastProvider>
                <BottomSheetModalProvider>
                  <AccessibilityLayer sheetId={null} className="flex-1">
                    {children}
                  </AccessibilityLayer>
                </BottomSheetModalProvider>
              </ToastProvider>
            </OpenSheetsProvider>
          </ThemeScope>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
