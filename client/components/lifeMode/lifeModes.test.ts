import type { LifeModeResponse } from '@/api/generated';

import { describeLifeModeEnd } from './lifeModes';

const TRIP: LifeModeResponse = {
  mode: 'travel',
  start_date: '2027-01-11',
  end_date: '2027-01-18',
  is_full_rest: false,
  equipment: null,
};

it.each([
  ['2027-01-18', 'Then busy plan from Mon 18 Jan'],
  ['2027-01-19', 'Usual plan returns Mon 18 Jan'],
])('with a busy plan from %s, the end of a trip reads "%s"', (startDate, expected) => {
  const busy = { ...TRIP, mode: 'busy', start_date: startDate, end_date: '2027-01-25' } as const;

  expect(describeLifeModeEnd(TRIP, [TRIP, busy])).toBe(expected);
});
