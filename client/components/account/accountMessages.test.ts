import { describeSignOut, describeSyncStatus } from './accountMessages';

const NOTHING_UNSYNCED = {
  trainingChangeCount: 0,
  mealCount: 0,
  weighInCount: 0,
  photoCount: 0,
  messageCount: 0,
};

test.each([
  [{}, null, /^Your plan and history are saved to your account\.$/],
  [{ trainingChangeCount: 1 }, null, /^1 training change hasn’t synced yet\. It stays on this/],
  [{ photoCount: 3 }, null, /^3 photos haven’t synced yet\. They stay on this phone/],
  [
    { mealCount: 1, weighInCount: 1, messageCount: 2 },
    null,
    /^1 meal, 1 weigh-in and 2 messages to your coach haven’t/,
  ],
  [{}, 'Upper A', /^Upper A is still running/],
  [{ mealCount: 2 }, 'Upper A', /Upper A is still running[^]*2 meals/],
])('sign-out with %j unsynced and session %s', (counts, sessionName, expected) => {
  expect(describeSignOut({ ...NOTHING_UNSYNCED, ...counts }, sessionName)).toMatch(expected);
});

test.each([
  ['Up to date', 0, false, true],
  ['Offline', 0, false, false],
  ['2 waiting', 2, false, false],
  ['Needs attention', 2, true, true],
])('sync status "%s"', (expected, unsyncedCount, needsAttention, isOnline) => {
  expect(describeSyncStatus({ unsyncedCount, needsAttention, isOnline })).toBe(expected);
});
