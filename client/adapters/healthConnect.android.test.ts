import { AppState, Linking } from 'react-native';
import * as library from 'react-native-health-connect';

import type { WeightRecord } from './health';
import { healthConnect } from './healthConnect';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.loadstar' } } }));
jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  deleteRecordsByUuids: jest.fn(),
  getChanges: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  insertRecords: jest.fn(),
  readRecords: jest.fn(),
}));

const { SdkAvailabilityStatus, SleepStageType } = library;
const mocks = jest.mocked(library);

const TIME = '2027-01-13T07:00:00.000Z';
const TIME_MS = Date.parse(TIME);
const WEIGHT: WeightRecord = { type: 'weight', id: 'weigh-in', timeMs: TIME_MS, kg: 80 };

function createWeight(id: string, dataOrigin = 'com.scale'): library.RecordResult<'Weight'> {
  const weight = {
    inKilograms: 80,
    inGrams: 8e4,
    inMilligrams: 8e7,
    inMicrograms: 8e10,
    inOunces: 2821.9,
    inPounds: 176.4,
  };
  return { time: TIME, weight, metadata: { id, dataOrigin } };
}

function createChanges(values: Partial<library.GetChangesResults>): library.GetChangesResults {
  return {
    upsertionChanges: [],
    deletionChanges: [],
    nextChangesToken: 'next',
    changesTokenExpired: false,
    hasMore: false,
    ...values,
  };
}

beforeEach(() => jest.resetAllMocks());

it.each([
  ['SDK_AVAILABLE', 'available', 1],
  ['SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED', 'updateRequired', 0],
  ['SDK_UNAVAILABLE', 'unavailable', 0],
] as const)('maps %s to %s, with %d calls of initialize', async (status, expected, callCount) => {
  mocks.getSdkStatus.mockResolvedValue(SdkAvailabilityStatus[status]);
  mocks.initialize.mockResolvedValue(true);

  expect(await healthConnect.getAvailability()).toBe(expected);
  expect(mocks.initialize).toHaveBeenCalledTimes(callCount);
});

it('opens the installation page while an update is required', async () => {
  mocks.getSdkStatus.mockResolvedValue(
    SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED,
  );
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);

  await healthConnect.openSettings();

  expect(openUrl).toHaveBeenCalledWith('market://details?id=com.google.android.apps.healthdata');
});

it('lists only the granted permissions', async () => {
  mocks.getGrantedPermissions.mockResolvedValue([
    { accessType: 'read', recordType: 'Weight' },
    { accessType: 'write', recordType: 'ExerciseSession' },
  ]);

  expect(await healthConnect.getPermissions()).toEqual(['readWeight', 'writeWorkouts']);
});

it.each([
  ['active', 'Weight', true],
  ['background', 'Weight', false],
  ['background', 'BackgroundAccessPermission', true],
] as const)(
  'in the %s state with %s granted, isReadable is %s',
  async (state, recordType, expected) => {
    AppState.currentState = state;
    mocks.getGrantedPermissions.mockResolvedValue([{ accessType: 'read', recordType }]);

    expect(await healthConnect.isReadable()).toBe(expected);
  },
);

describe('readWeightChanges', () => {
  it('reads every page of records without a token, except the app’s own', async () => {
    mocks.getChanges.mockResolvedValue(createChanges({}));
    mocks.readRecords
      .mockResolvedValueOnce({
        records: [createWeight('own', 'app.loadstar')],
        pageToken: 'page-2',
      })
      .mockResolvedValueOnce({ records: [createWeight('other')] });

    const changes = await healthConnect.readWeightChanges(null, TIME_MS);

    const samples = [{ id: 'other', timeMs: TIME_MS, kg: 80 }];
    expect(changes).toEqual({ samples, deletedIds: [], cursor: 'next' });
    expect(mocks.readRecords).toHaveBeenLastCalledWith('Weight', {
      timeRangeFilter: { operator: 'after', startTime: TIME },
      pageToken: 'page-2',
    });
  });

  it('follows the token through every page of changes', async () => {
    const upsertionChanges = [
      { record: { ...createWeight('new'), recordType: 'Weight' as const } },
    ];
    mocks.getChanges
      .mockResolvedValueOnce(
        createChanges({ upsertionChanges, hasMore: true, nextChangesToken: 'b' }),
      )
      .mockResolvedValueOnce(createChanges({ deletionChanges: [{ recordId: 'old' }] }));

    const changes = await healthConnect.readWeightChanges('a', TIME_MS);

    expect(mocks.getChanges.mock.calls).toEqual([[{ changesToken: 'a' }], [{ changesToken: 'b' }]]);
    expect(changes).toMatchObject({
      samples: [{ id: 'new' }],
      deletedIds: ['old'],
      cursor: 'next',
    });
  });

  it('reads the records again when the token has expired', async () => {
    mocks.getChanges
      .mockResolvedValueOnce(createChanges({ changesTokenExpired: true }))
      .mockResolvedValueOnce(createChanges({ nextChangesToken: 'fresh' }));
    mocks.readRecords.mockResolvedValue({ records: [createWeight('other')] });

    const changes = await healthConnect.readWeightChanges('expired', TIME_MS);

    expect(changes).toMatchObject({ samples: [{ id: 'other' }], cursor: 'fresh' });
  });
});

describe('readSleep', () => {
  const range = { startTime: TIME, endTime: '2027-01-13T07:00:01.000Z' };
  const asleepRange = { startMs: TIME_MS, endMs: TIME_MS + 1000 };

  it.each([
    ['no stages', [], [asleepRange]],
    ['a deep stage', [SleepStageType.DEEP], [asleepRange]],
    ['only stages awake', [SleepStageType.AWAKE, SleepStageType.OUT_OF_BED, 7], []],
  ])('reads a session with %s', async (_name, stages, expected) => {
    const session: library.RecordResult<'SleepSession'> = {
      ...range,
      stages: stages.map((stage) => ({ ...range, stage })),
    };
    jest.mocked(library.readRecords<'SleepSession'>).mockResolvedValue({ records: [session] });

    expect(await healthConnect.readSleep(0)).toEqual(expected);
  });
});

describe('writes', () => {
  it('saves a record with a client id and version', async () => {
    await healthConnect.saveRecord(WEIGHT, 7);

    expect(mocks.insertRecords.mock.lastCall?.[0]).toMatchObject([
      {
        recordType: 'Weight',
        time: TIME,
        weight: { value: 80, unit: 'kilograms' },
        metadata: { clientRecordId: 'weigh-in', clientRecordVersion: 7 },
      },
    ]);
  });

  it('saves a session as strength training', async () => {
    const range = { startMs: TIME_MS, endMs: TIME_MS + 1000 };

    await healthConnect.saveRecord(
      { type: 'workout', id: 'a', activity: 'strength', title: 'Legs', ...range },
      7,
    );

    expect(mocks.insertRecords.mock.lastCall?.[0]).toMatchObject([
      { exerciseType: library.ExerciseType.STRENGTH_TRAINING, title: 'Legs', startTime: TIME },
    ]);
  });

  it('deletes by client id, and accepts an absent record', async () => {
    mocks.deleteRecordsByUuids.mockRejectedValue(
      Object.assign(new Error(), { code: 'UNDERLYING_ERROR' }),
    );

    await healthConnect.deleteRecord(WEIGHT);

    expect(mocks.deleteRecordsByUuids).toHaveBeenCalledWith('Weight', [], ['weigh-in']);
  });

  it('rejects when a deletion fails for another reason', async () => {
    const error = Object.assign(new Error(), { code: 'IO_EXCEPTION' });
    mocks.deleteRecordsByUuids.mockRejectedValue(error);

    await expect(healthConnect.deleteRecord(WEIGHT)).rejects.toBe(error);
  });
});
