import { selectHeartRateByDate, sumSleepByDate } from './dailyReadings';

/** `time` is a local "DDTHH:mm" in January 2027. */
function getTimeMs(time: string): number {
  return new Date(`2027-01-${time}`).getTime();
}

describe('sumSleepByDate', () => {
  it.each<[string, [string, string][], Record<string, number>]>([
    ['assigns a night to its wake date', [['12T23:00', '13T06:30']], { '2027-01-13': 450 }],
    [
      'counts the overlap of two sources once',
      [
        ['13T00:00', '13T07:00'],
        ['12T23:00', '13T06:00'],
      ],
      { '2027-01-13': 480 },
    ],
    [
      'ignores a stage inside another source’s night',
      [
        ['12T23:00', '13T07:00'],
        ['13T01:00', '13T02:00'],
      ],
      { '2027-01-13': 480 },
    ],
    [
      'assigns a stage before midnight to the wake date, without the time awake',
      [
        ['12T22:00', '12T23:30'],
        ['13T00:30', '13T06:00'],
      ],
      { '2027-01-13': 420 },
    ],
    [
      'adds a nap to its own date',
      [
        ['12T00:00', '12T06:00'],
        ['12T15:00', '12T15:30'],
        ['12T23:00', '13T06:00'],
      ],
      { '2027-01-12': 390, '2027-01-13': 420 },
    ],
    ['limits a date to 24 hours', [['11T00:00', '13T06:00']], { '2027-01-13': 1440 }],
    ['ignores a range without a duration', [['13T06:00', '13T06:00']], {}],
  ])('%s', (_name, times, expected) => {
    const ranges = times.map(([start, end]) => ({
      startMs: getTimeMs(start),
      endMs: getTimeMs(end),
    }));

    expect(Object.fromEntries(sumSleepByDate(ranges))).toEqual(expected);
  });
});

describe('selectHeartRateByDate', () => {
  it('selects the latest sample of a date, rounded', () => {
    const samples = [
      { timeMs: getTimeMs('13T09:00'), bpm: 55.6 },
      { timeMs: getTimeMs('13T07:00'), bpm: 60 },
    ];

    expect(selectHeartRateByDate(samples).get('2027-01-13')).toBe(56);
  });

  it.each([0, 24, 201, NaN])('ignores a rate of %d', (bpm) => {
    expect(selectHeartRateByDate([{ timeMs: getTimeMs('13T07:00'), bpm }]).size).toBe(0);
  });
});
