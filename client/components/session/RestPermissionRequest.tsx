import { useEffect } from 'react';
import { z } from 'zod';

import type { KeyValueStorage } from '@/adapters/storage';
import { useAccount } from '@/context/AccountContext';
import { reportError } from '@/crashReports/reportError';
import { usePermission } from '@/hooks/usePermission';
import { useSessionValue } from '@/session/hooks';
import { createStoredValue } from '@/storage/storedValue';

/** Android reports a first refusal as `undetermined`, so the state alone would ask at every rest. */
async function requestOnce(storage: KeyValueStorage, request: () => Promise<unknown>) {
  const wasRequested = createStoredValue(storage, {
    key: 'rest-permission-requested',
    version: 1,
    schema: z.boolean(),
  });
  if (await wasRequested.read()) return;
  await wasRequested.write(true);
  await request();
}

/** Asks for the notification permission at the first rest, when its purpose is evident. */
export function RestPermissionRequest() {
  const { storage } = useAccount();
  const { state, request } = usePermission('notifications');
  const isResting = useSessionValue((session) => session.rest !== null);

  useEffect(() => {
    if (!isResting || state !== 'undetermined') return;
    requestOnce(storage, request).catch((error) =>
      reportError('Requesting the notification permission failed', error),
    );
  }, [isResting, request, state, storage]);

  return null;
}
