import { getErrorMessage } from '@/api/errors';
import { useToast } from '@/context/ToastContext';

/** Returns a function that shows `message` with Undo. A rejection of `undo` is shown as a toast. */
export function useUndoToast() {
  const showToast = useToast();

  function showError(error: unknown) {
    showToast({ type: 'error', message: getErrorMessage(error) });
  }

  return (message: string, undo: () => Promise<unknown>) =>
    showToast({ message, action: { label: 'Undo', onPress: () => void undo().catch(showError) } });
}
