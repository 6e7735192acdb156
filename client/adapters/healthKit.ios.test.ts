import * as library from '@kingstinct/react-native-healthkit';

import type { WeightRecord, WorkoutRecord } from './health';
import { healthKit, PAGE_SIZE } from './healthKit';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  authorizationStatusFor: jest.fn(),
  currentAppSource: () => ({ bundleIdentifier: 'app.loadstar' }),
  deleteObjects: jest.fn(),
  getRequestStatusForAuthorization: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryQuantitySamples: jest.fn(),
  queryQuantitySamplesWithAnchor: jest.fn(),
  queryWorkoutSamples: jest.fn(),
  saveQuantitySample: jest.fn(),
  saveWorkoutSample: jest.fn(),
}));

const { AuthorizationRequestStatus, AuthorizationStatus, CategoryValueSleepAnalysis } = library;
const mocks = jest.mocked(library);

const BODY_MASS = 'HKQuantityTypeIdentifierBodyMass';
const RANGE = { startMs: 1000, endMs: 2000 };
const WEIGHT: WeightRecord = { type: 'weight', id: 'weigh-in', timeMs: 1000, kg: 80 };
const RUN: WorkoutRecord = { type: 'workout', id: 'run', activity: 'run', title: 'Run', ...RANGE };

function createBaseSample(bundleIdentifier: string): library.BaseSample {
  return {
    uuid: 'sample',
    sourceRevision: {
      source: { name: 'Source', bundleIdentifier },
      operatingSystemVersion: '26.0.0',
    },
    metadata: {},
    sampleType: {
      identifier: BODY_MASS,
      allowsRecalibrationForEstimates: false,
      isMinimumDurationRestricted: false,
      isMaximumDurationRestricted: false,
    },
    startDate: new Date(RANGE.startMs),
    endDate: new Date(RANGE.endMs),
    hasUndeterminedDuration: false,
  };
}

function createWeightSample(source = 'com.scale'): library.QuantitySampleTyped<typeof BODY_MASS> {
  return {
    ...createBaseSample(source),
    metadata: {},
    quantityType: BODY_MASS,
    quantity: 81.4,
    unit: 'kg',
  };
}

function createWorkout(source: string, metadata: object = {}) {
  return { ...createBaseSample(source), metadata } as library.WorkoutProxyTyped;
}

beforeEach(() => {
  jest.resetAllMocks();
  mocks.getRequestStatusForAuthorization.mockResolvedValue(AuthorizationRequestStatus.unnecessary);
  mocks.authorizationStatusFor.mockReturnValue(AuthorizationStatus.sharingDenied);
  mocks.queryQuantitySamples.mockResolvedValue([]);
  mocks.queryCategorySamples.mockResolvedValue([]);
});

describe('getPermissions', () => {
  const READ_PERMISSIONS = ['readWeight', 'readSleep', 'readRestingHeartRate'];

  it('runs no query before authorization has been requested', async () => {
    mocks.getRequestStatusForAuthorization.mockResolvedValue(
      AuthorizationRequestStatus.shouldRequest,
    );

    expect(await healthKit.getPermissions()).toEqual([]);
    expect(mocks.queryQuantitySamples).not.toHaveBeenCalled();
  });

  it('is empty when writes are denied and only the app’s own samples can be read', async () => {
    mocks.queryQuantitySamples.mockResolvedValue([createWeightSample('app.loadstar')]);

    expect(await healthKit.getPermissions()).toEqual([]);
  });

  it('has the reads when writes are denied and another app’s sample can be read', async () => {
    mocks.queryQuantitySamples.mockResolvedValue([createWeightSample()]);

    expect(await healthKit.getPermissions()).toEqual(READ_PERMISSIONS);
  });

  it('has the reads and each authorized write', async () => {
    mocks.authorizationStatusFor.mockImplementation((type) =>
      type === BODY_MASS
        ? AuthorizationStatus.sharingAuthorized
        : AuthorizationStatus.sharingDenied,
    );

    expect(await healthKit.getPermissions()).toEqual([...READ_PERMISSIONS, 'writeWeight']);
  });
});

describe('readWeightChanges', () => {
  it('follows the anchor through full pages, in kilograms', async () => {
    const fullPage = Array.from({ length: PAGE_SIZE - 1 }, () => createWeightSample());
    mocks.queryQuantitySamplesWithAnchor
      .mockResolvedValueOnce({
        samples: fullPage,
        deletedSamples: [{ uuid: 'old' }],
        newAnchor: 'b',
      })
      .mockResolvedValueOnce({
        samples: [createWeightSample()],
        deletedSamples: [],
        newAnchor: 'c',
      });

    const changes = await healthKit.readWeightChanges('a', 0);

    expect(mocks.queryQuantitySamplesWithAnchor.mock.calls).toMatchObject([
      [BODY_MASS, { anchor: 'a', unit: 'kg' }],
      [BODY_MASS, { anchor: 'b', unit: 'kg' }],
    ]);
    expect(changes).toMatchObject({
      samples: { length: PAGE_SIZE },
      deletedIds: ['old'],
      cursor: 'c',
    });
  });

  it('leaves out the app’s own samples', async () => {
    const samples = [createWeightSample('app.loadstar'), createWeightSample('app.loadstarter')];
    mocks.queryQuantitySamplesWithAnchor.mockResolvedValue({
      samples,
      deletedSamples: [],
      newAnchor: 'a',
    });

    const changes = await healthKit.readWeightChanges(null, 0);

    expect(changes.samples).toEqual([{ id: 'sample', timeMs: 1000, kg: 81.4 }]);
  });
});

it.each([
  ['inBed', []],
  ['awake', []],
  ['asleepUnspecified', [RANGE]],
  ['asleepCore', [RANGE]],
  ['asleepDeep', [RANGE]],
  ['asleepREM', [RANGE]],
] as const)('reads a sleep sample of %s as %j', async (name, expected) => {
  mocks.queryCategorySamples.mockResolvedValue([
    {
      ...createBaseSample('com.ring'),
      metadata: {},
      categoryType: 'HKCategoryTypeIdentifierSleepAnalysis',
      value: CategoryValueSleepAnalysis[name],
    },
  ]);

  expect(await healthKit.readSleep(0)).toEqual(expected);
});

it.each([
  ['the watch app', createWorkout('app.loadstar.watch'), [RANGE]],
  ['the watch app, under the phone app’s id', createWorkout('app.loadstar'), [RANGE]],
  ['the phone', createWorkout('app.loadstar', { HKSyncIdentifier: 'run' }), []],
  ['another app', createWorkout('com.runs'), []],
])('classifies a workout saved by %s', async (_name, workout, expected) => {
  mocks.queryWorkoutSamples.mockResolvedValue([workout]);

  expect(await healthKit.readWatchWorkouts(0)).toEqual(expected);
});

describe('writes', () => {
  const [start, end] = [new Date(RANGE.startMs), new Date(RANGE.endMs)];

  it('saves a weight with a sync identifier and version', async () => {
    await healthKit.saveRecord(WEIGHT, 7);

    expect(mocks.saveQuantitySample).toHaveBeenCalledWith(BODY_MASS, 'kg', 80, start, start, {
      HKSyncIdentifier: 'weigh-in',
      HKSyncVersion: 7,
      HKWasUserEntered: true,
    });
  });

  it('saves a workout with a sync identifier and version', async () => {
    await healthKit.saveRecord(RUN, 7);

    const metadata = { HKSyncIdentifier: 'run', HKSyncVersion: 7 };
    expect(mocks.saveWorkoutSample.mock.calls).toEqual([
      [library.WorkoutActivityType.running, [], start, end, undefined, metadata],
    ]);
  });

  it('deletes a record by its sync identifier', async () => {
    mocks.queryWorkoutSamples.mockResolvedValue([createWorkout('app.loadstar')]);

    await healthKit.deleteRecord(RUN);

    expect(mocks.deleteObjects).toHaveBeenCalledWith('HKWorkoutTypeIdentifier', {
      metadata: { withMetadataKey: 'HKSyncIdentifier', value: 'run' },
    });
  });

  it('deletes nothing when the record is absent', async () => {
    await healthKit.deleteRecord(WEIGHT);

    expect(mocks.deleteObjects).not.toHaveBeenCalled();
  });
});
