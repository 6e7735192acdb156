import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';

/**
 * Runs a sheet's write, then calls `onDone`. After a success `isWriting` stays true, so a press
 * on the closing sheet writes nothing.
 */
export function useSheetWrite(onDone: () => void) {
  const [isWriting, setIsWriting] = useState(false);
  const [error, setError] = useState<string>();

  async function submitWrite(write: () => Promise<void>) {
    if (isWriting) return;
    setIsWriting(true);
    try {
      await write();
      onDone();
    } catch (cause) {
      setError(getErrorMessage(cause));
      setIsWriting(false);
    }
  }

  return { submitWrite, isWriting, error };
}
