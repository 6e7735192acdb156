import { describeSignOut, describeSyncStatus } from './accountMessages';

const WAITING_ITEM = { problem: null };
const REJECTED_ITEM = { problem: { status: 'rejected', message: 'No.', revision: null } } as const;

test.each([
  [0, null, /^Your plan and history are saved to your account\.$/],
  [1, null, /^1 change hasn’t synced yet\. It stays on this phone until you sign in/],
  [3, null, /^3 changes haven’t synced yet\. They stay on this phone until you sign in/],
  [0, 'Upper A', /^Upper A is still running/],
  [2, 'Upper A', /Upper A is still running[^]*2 changes/],
])('sign-out with %i unsynced and session %s', (unsyncedCount, sessionName, expected) => {
  expect(describeSignOut(unsyncedCount, sessionName)).toMatch(expected);
});

test.each([
  ['Up to date', [], true],
  ['Offline', [], false],
  ['2 waiting', [WAITING_ITEM, WAITING_ITEM], false],
  ['Needs attention', [WAITING_ITEM, REJECTED_ITEM], true],
])('sync status "%s"', (expected, items, isOnline) => {
  expect(describeSyncStatus(items, isOnline)).toBe(expected);
});

it('counts unsent messages in the sign-out warning', () => {
  expect(describeSignOut(1, null, 2)).toMatch(/^1 change and 2 messages to your coach haven’t/);
});
