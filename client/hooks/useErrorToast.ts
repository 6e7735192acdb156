import { getErrorMessage } from '@/api/errors';
import { useToast } from '@/context/ToastContext';

/** Returns a function that shows the user-facing message of `error` as a toast. */
export function useErrorToast() {
  const showToast = useToast();
  return (error: unknown) => showToast({ type: 'error', message: getErrorMessage(error) });
}
