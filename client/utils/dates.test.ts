import {
  compareDates,
  formatMinutes,
  formatRelativeDate,
  getDurationMinutes,
  getWeekStart,
} from './dates';

it.each([
  ['2027-01-11', '2027-01-11'],
  ['2027-01-17', '2027-01-11'],
  ['2027-01-01', '2026-12-28'],
])('starts the week of %s on %s', (date, expected) => {
  expect(getWeekStart(date)).toBe(expected);
});

it.each([
  ['2027-01-12', 'Yesterday'],
  ['2027-01-13', 'Today'],
  ['2027-01-14', 'Tomorrow'],
  ['2027-01-19', 'Tuesday'],
  ['2027-01-20', 'Wed 20 Jan'],
])('describes %s as "%s" on 13 January', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-13')).toBe(expected);
});

it.each([
  [44, '44 min'],
  [60, '1 h'],
  [72, '1 h 12 min'],
])('formats %d minutes as "%s"', (minutes, expected) => {
  expect(formatMinutes(minutes)).toBe(expected);
});

it('rounds a very short duration up to one minute', () => {
  expect(getDurationMinutes('2027-01-13T09:00:00Z', '2027-01-13T09:00:10Z')).toBe(1);
});

it('sorts dates oldest first', () => {
  const dates = ['2027-01-02', '2026-12-31', '2027-01-02', '2027-01-01'];

  expect(dates.sort(compareDates)).toEqual([
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
    '2027-01-02',
  ]);
});
