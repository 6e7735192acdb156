import { useToast } from '@/context/ToastContext';

import { useErrorToast } from './useErrorToast';

/** Returns a function that shows `message` with Undo. A rejection of `undo` is shown as a toast. */
export function useUndoToast() {
  const showToast = useToast();
  const showError = useErrorToast();

  return (message: string, undo: () => Promise<unknown>) =>
    showToast({ message, action: { label: 'Undo', onPress: () => void undo().catch(showError) } });
}
