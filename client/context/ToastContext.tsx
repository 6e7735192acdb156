import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastOptions } from '@/components/ui/Toast';

import { useTopSheetId } from './OpenSheetsContext';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 6000;

type ShowToast = (options: ToastOptions) => void;

/** Keeps toasts from covering other views. */
interface ToastLayout {
  /** Returns its cleanup. */
  registerBar: (height: number) => () => void;
  /** Dismisses the current toast if it has an action. */
  dismissActionToast: () => void;
}

const ToastContext = createContext<ShowToast | null>(null);
const ToastLayoutContext = createContext<ToastLayout | null>(null);

/** Shows one toast at a time; a new toast replaces the current one. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [totalBarHeight, setTotalBarHeight] = useState(0);
  const isSheetOpen = useTopSheetId() !== null;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  const layout = useMemo<ToastLayout>(
    () => ({
      registerBar(height) {
        setTotalBarHeight((total) => total + height);
        return () => setTotalBarHeight((total) => total - height);
      },
      dismissActionToast: () => setToast((current) => (current?.action ? null : current)),
    }),
    [],
  );

  return (
    <ToastContext value={setToast}>
      <ToastLayoutContext value={layout}>{children}</ToastLayoutContext>
      {toast && (
        <Toast
          {...toast}
          edge={isSheetOpen ? 'top' : 'bottom'}
          bottomBarHeight={totalBarHeight}
          onDismiss={() => setToast(null)}
        />
      )}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast must be called inside ToastProvider.');
  return showToast;
}

export function useToastLayout(): ToastLayout {
  const layout = useContext(ToastLayoutContext);
  if (!layout) throw new Error('useToastLayout must be called inside ToastProvider.');
  return layout;
}
