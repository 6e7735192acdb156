import { createLoggedSet } from '@/test/factories';
import { createSetItem } from '@/test/outboxItems';
import { createId } from '@/utils/createId';

import { mergeSets } from './mergeSets';

test('a synced log of a planned set replaces an earlier queued log of it', () => {
  const slot = { session_id: createId(), planned_set_id: createId() };
  const queuedSet = createLoggedSet({ ...slot, logged_at: '2027-01-13T09:35:00Z' });
  const syncedSet = createLoggedSet({ ...slot, logged_at: '2027-01-13T09:36:00Z' });

  const sets = mergeSets({ id: slot.session_id, logged_sets: [syncedSet] }, [
    createSetItem(queuedSet),
  ]);

  expect(sets).toEqual([syncedSet]);
});
