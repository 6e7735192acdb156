import { z } from 'zod';

import type { Adapters } from '@/adapters/types';
import { createStoredValue, type StoredValue } from '@/storage/storedValue';
import { parseJson } from '@/utils/parseJson';

import { envelopeSchema } from './protocol';

type Dependencies = Pick<Adapters, 'secureStore' | 'watch'>;

/** The last account that was deleted. Its id stays, because a watch can resend its events. */
function getDeletedAccountId({ secureStore }: Dependencies): StoredValue<string> {
  const options = { key: 'watch-deleted-account', version: 1, schema: z.string() };
  return createStoredValue(secureStore, options);
}

/** Removes the account's events from the phone. The watch removes its own at the next contact. */
export async function eraseWatchEvents(dependencies: Dependencies, accountId: string) {
  await getDeletedAccountId(dependencies).write(accountId);
  await removeDeletedEvents(dependencies, null);
}

/** Removes the deleted account's events, and returns the snapshot's `deletedAccountId`. */
export async function removeDeletedEvents(
  dependencies: Dependencies,
  signedInAccountId: string | null,
): Promise<string | undefined> {
  const { watch } = dependencies;
  const storedId = getDeletedAccountId(dependencies);
  const accountId = await storedId.read();
  if (accountId === null) return undefined;
  // A database that was restored from a backup can bring the account back.
  if (accountId === signedInAccountId) {
    await storedId.remove();
    return undefined;
  }

  for (const { id, json } of await watch.listMessages()) {
    const envelope = envelopeSchema.safeParse(parseJson(json)).data;
    if (envelope?.accountId === accountId) await watch.removeMessage(id);
  }
  return accountId;
}
