import { AxiosError } from 'axios';

import type { Clock } from '@/adapters/clock';
import type { Connectivity } from '@/adapters/connectivity';
import type { KeyValueStorage } from '@/adapters/storage';
import type { Adapters } from '@/adapters/types';
import { createFakeEntitlements } from '@/dev/fakeEntitlements';

import { FakeCamera } from './FakeCamera';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeDocumentPicker } from './FakeDocumentPicker';
import { FakeHealth } from './FakeHealth';
import { FakeLockScreen } from './FakeLockScreen';
import { FakeLoopView } from './FakeLoopView';
import { FakeNotifications } from './FakeNotifications';
import { FakePhotos } from './FakePhotos';
import { FakeSocketServer } from './FakeSocketServer';
import { FakeSpeechRecognition } from './FakeSpeechRecognition';
import { FakeWatch } from './FakeWatch';

export function createFakeStorage(initialItems: Record<string, string> = {}): KeyValueStorage {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

export class FakeClock implements Clock {
  private timeMs: number;

  constructor(start = '2027-01-13T09:41:00') {
    this.timeMs = new Date(start).getTime();
  }

  now(): Date {
    return new Date(this.timeMs);
  }

  advanceBy(durationMs: number): void {
    this.timeMs += durationMs;
  }
}

export class FakeConnectivity implements Connectivity {
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  constructor(private isOnline = true) {}

  subscribe(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => void this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }
}

/** Returns in-memory adapters. Requests fail with a network error unless `httpTransport` is given. */
export function createFakeAdapters(overrides: Partial<Adapters> = {}): Adapters {
  return {
    apiBaseUrl: 'https://api.loadstar.test',
    appearance: { overrideScheme: jest.fn() },
    backgroundTask: { register: jest.fn() },
    camera: new FakeCamera(),
    clock: new FakeClock(),
    connectivity: new FakeConnectivity(),
    crashReporter: { recordError: jest.fn() },
    DatePicker: FakeDatePicker,
    documentPicker: new FakeDocumentPicker(),
    entitlements: createFakeEntitlements(),
    fileSharing: {
      downloadFile: jest.fn(async () => 'file:///export.zip'),
      shareFile: jest.fn(async () => {}),
      deleteDownload: jest.fn(async () => {}),
    },
    haptics: { play: jest.fn() },
    health: new FakeHealth(),
    httpTransport: (config) =>
      Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)),
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    lockScreen: new FakeLockScreen(),
    LoopView: FakeLoopView,
    notifications: new FakeNotifications(),
    photos: new FakePhotos(),
    secureStore: createFakeStorage(),
    socketTransport: new FakeSocketServer().transport,
    speech: { speak: jest.fn(async () => {}) },
    speechRecognition: new FakeSpeechRecognition(),
    storage: createFakeStorage(),
    watch: new FakeWatch(),
    ...overrides,
  };
}
