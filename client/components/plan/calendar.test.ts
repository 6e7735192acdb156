import { createLifeMode, createLoggedSet, createSession } from '@/test/factories';

import { listWeekStarts, scheduleSessions, selectWeekStart } from './calendar';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const WEDNESDAY = '2027-01-13';
const THURSDAY = '2027-01-14';
const FRIDAY = '2027-01-15';
const NEXT_MONDAY = '2027-01-18';

describe('scheduleSessions', () => {
  const rotation = [
    createSession({ name: 'A', date: MONDAY }),
    createSession({ name: 'B', date: WEDNESDAY }),
    createSession({ name: 'C', date: FRIDAY }),
  ];

  function getDatesByName(...args: Parameters<typeof scheduleSessions>) {
    return Object.fromEntries(scheduleSessions(...args).map(({ name, date }) => [name, date]));
  }

  it('keeps the dates of a current plan', () => {
    expect(getDatesByName(rotation, MONDAY)).toEqual({ A: MONDAY, B: WEDNESDAY, C: FRIDAY });
  });

  it('moves a past session to today', () => {
    expect(getDatesByName(rotation, TUESDAY)).toEqual({ A: TUESDAY, B: WEDNESDAY, C: FRIDAY });
  });

  it('keeps the rotation order when a past session takes a training day', () => {
    expect(getDatesByName(rotation, WEDNESDAY)).toEqual({ A: WEDNESDAY, B: FRIDAY });
  });

  it('schedules nothing more on a day with a started session', () => {
    const started = createSession({ name: 'Started', date: WEDNESDAY, status: 'in_progress' });

    expect(getDatesByName([started, ...rotation], WEDNESDAY)).toEqual({
      Started: WEDNESDAY,
      A: FRIDAY,
    });
  });

  it('offers the next session tomorrow when every cached date has passed', () => {
    const done = createSession({
      name: 'Done',
      date: '2027-03-01',
      status: 'done',
      logged_sets: [createLoggedSet()],
    });

    expect(getDatesByName([...rotation, done], '2027-03-01').A).toBe('2027-03-02');
  });

  it('keeps a moved session on its date', () => {
    const sessions = [
      createSession({ name: 'A', date: MONDAY }),
      createSession({ name: 'Moved', date: THURSDAY }),
      createSession({ name: 'C', date: FRIDAY }),
    ];

    expect(getDatesByName(sessions, THURSDAY, { weekdays: [0, 2, 4] })).toEqual({
      Moved: THURSDAY,
      A: FRIDAY,
    });
  });

  describe('with a life mode', () => {
    const lifeMode = createLifeMode({ start_date: TUESDAY, end_date: FRIDAY });
    const lifeModes = [lifeMode];
    const before = createSession({ name: 'Before', date: MONDAY });
    const scaled = createSession({ name: 'Scaled', date: WEDNESDAY, adjustments: ['travel'] });
    const after = createSession({ name: 'After', date: NEXT_MONDAY });

    it('drops a usual session that was missed before the start', () => {
      expect(getDatesByName([before, scaled, after], TUESDAY, { lifeModes })).toEqual({
        Scaled: WEDNESDAY,
        After: NEXT_MONDAY,
      });
    });

    it('moves a missed scaled session without moving the usual ones', () => {
      expect(getDatesByName([scaled, after], THURSDAY, { lifeModes })).toEqual({
        Scaled: THURSDAY,
        After: NEXT_MONDAY,
      });
    });

    it('drops the scaled sessions on the return date', () => {
      expect(getDatesByName([scaled, after], FRIDAY, { lifeModes })).toEqual({
        After: NEXT_MONDAY,
      });
    });

    it('never defers a scaled session to the return date', () => {
      const started = createSession({ name: 'Started', date: THURSDAY, status: 'in_progress' });

      expect(getDatesByName([started, scaled], THURSDAY, { lifeModes })).toEqual({
        Started: THURSDAY,
      });
    });

    it('keeps a scaled session that is in progress on the return date', () => {
      const started = { ...scaled, status: 'in_progress' as const };

      expect(getDatesByName([started], FRIDAY, { lifeModes })).toEqual({ Scaled: WEDNESDAY });
    });

    it('keeps the sessions of a second trip out of the first', () => {
      const secondTrip = createLifeMode({ start_date: NEXT_MONDAY, end_date: '2027-01-20' });
      const later = createSession({ name: 'Later', date: NEXT_MONDAY, adjustments: ['travel'] });

      expect(
        getDatesByName([scaled, later], FRIDAY, { lifeModes: [lifeMode, secondTrip] }),
      ).toEqual({
        Later: NEXT_MONDAY,
      });
    });

    it('schedules nothing during full rest', () => {
      const fullRest = { ...lifeMode, mode: 'illness' as const, is_full_rest: true };

      expect(getDatesByName([before, after], WEDNESDAY, { lifeModes: [fullRest] })).toEqual({
        After: NEXT_MONDAY,
      });
    });
  });

  it('omits a finished session without sets', () => {
    expect(scheduleSessions([createSession({ status: 'done' })], WEDNESDAY)).toEqual([]);
  });
});

describe('listWeekStarts', () => {
  it.each([
    ['omits a partly planned last week', WEDNESDAY, [MONDAY, '2027-01-18', '2027-01-25']],
    ['shortens as the cache ages', '2027-01-03', [MONDAY, '2027-01-18']],
    ['always includes this week', '2026-11-01', [MONDAY]],
  ])('%s', (_, planDate, expected) => {
    expect(listWeekStarts(WEDNESDAY, planDate)).toEqual(expected);
  });

  it('reaches the week in which a life mode ends', () => {
    expect(listWeekStarts(WEDNESDAY, WEDNESDAY, '2027-02-17').at(-1)).toBe('2027-02-15');
  });
});

describe('selectWeekStart', () => {
  it.each([
    ['2027-01-24', '2027-01-18'],
    ['2027-06-01', MONDAY],
    ['not a date', MONDAY],
    [undefined, MONDAY],
  ])('selects for %s the week of %s', (date, expected) => {
    expect(selectWeekStart([MONDAY, '2027-01-18'], date)).toBe(expected);
  });
});
