import { createLifeMode } from '@/test/factories';

import { describeLifeModeEnd } from './lifeModes';

it.each([
  ['2027-01-18', 'Then busy plan from Mon 18 Jan'],
  ['2027-01-19', 'Usual plan returns Mon 18 Jan'],
])('with a busy plan from %s, the end of a trip reads "%s"', (startDate, expected) => {
  const trip = createLifeMode({ end_date: '2027-01-18' });
  const busy = createLifeMode({ mode: 'busy', start_date: startDate, end_date: '2027-01-25' });

  expect(describeLifeModeEnd(trip, [trip, busy])).toBe(expected);
});
