import type { Page } from '@playwright/test';

import type { StoreSettings } from '../../client/dev/fakeEntitlements';
import type { DeviceCommand } from '../../client/dev/preview/deviceCommands';
import type { Server } from './Server';
import type { User } from './User';

const BLANK_PATH = '/blank';

/** The schema is in client/dev/preview/deviceSettings.ts. */
interface DeviceSettings extends StoreSettings {
  apiBaseUrl: string;
  isOffline: boolean;
  clockOffsetMs: number;
  notificationPermission: PermissionState;
  microphonePermission: PermissionState;
  cameraPermission: PermissionState;
  barcode: string;
  cameraScene: 'automatic' | 'person' | 'landscape' | 'meal' | 'blank' | 'failure';
  transcript: string;
}

type PermissionState = 'undetermined' | 'granted' | 'denied';

interface DeviceNotification {
  title: string;
  body: string;
  route: string;
  timeMs: number;
}

/** The phone that the browser preview simulates. */
export class Device {
  private clockOffsetMs = 0;

  constructor(
    private readonly page: Page,
    private readonly server: Server,
  ) {}

  async initialize(time: Date): Promise<void> {
    // Metro would otherwise reload the page when a source file changes.
    await this.page.routeWebSocket(
      (url) => url.pathname !== '/events',
      () => {},
    );
    await this.page.route(BLANK_PATH, (route) => route.fulfill({ contentType: 'text/html' }));
    await this.killApp();
    await this.updateSettings({ apiBaseUrl: this.server.url });
    await this.setTime(time);
  }

  /** Starts the app from its stored data alone, killing it first if it is running. */
  async launchApp(path = '/'): Promise<void> {
    await this.page.goto(path);
  }

  /** Leaves the app for an empty page with the same localStorage. */
  async killApp(): Promise<void> {
    await this.page.goto(BLANK_PATH);
  }

  /** Launches the app with the token of `user` already in the secure store. */
  async launchAppAs(user: User, path = '/'): Promise<void> {
    await this.page.evaluate(
      (value) => localStorage.setItem('secure:credentials', JSON.stringify({ version: 1, value })),
      user.credentials,
    );
    await this.launchApp(path);
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.updateSettings({ isOffline });
  }

  /** Sets the clocks of the device and the server, which keep running from `time`. */
  async setTime(time: Date): Promise<void> {
    await this.server.setTime(time);
    const browserTimeMs = await this.page.evaluate(() => Date.now());
    this.clockOffsetMs = time.getTime() - browserTimeMs;
    await this.updateSettings({ clockOffsetMs: this.clockOffsetMs });
  }

  /** Stops the device's clock at `time`, for exact assertions on timers. */
  async freezeTime(time: Date): Promise<void> {
    await this.server.setTime(time);
    await this.page.clock.setFixedTime(time.getTime() - this.clockOffsetMs);
  }

  /** Refuses the API requests that match `pathGlob`, while the device stays online. */
  async refuseRequests(pathGlob = '/**'): Promise<void> {
    await this.page.route(this.server.url + pathGlob, (route) => route.abort('connectionrefused'));
  }

  /** Leaves the API requests that match `pathGlob` unanswered. */
  async stallRequests(pathGlob = '/**'): Promise<void> {
    await this.page.route(this.server.url + pathGlob, () => {});
  }

  /** Lists the delivered and the scheduled notifications, newest first. */
  listNotifications(): Promise<DeviceNotification[]> {
    return this.page.evaluate(
      () => JSON.parse(localStorage.getItem('device-settings') ?? '{}').notifications ?? [],
    );
  }

  /** The commands are in client/dev/preview/deviceCommands.ts. */
  async sendCommand(command: DeviceCommand): Promise<void> {
    await this.page.evaluate(
      (message) => new BroadcastChannel('device-commands').postMessage(message),
      command,
    );
  }

  async updateSettings(changes: Partial<DeviceSettings>): Promise<void> {
    await this.page.evaluate((values) => {
      const key = 'device-settings';
      const settings = { ...JSON.parse(localStorage.getItem(key) ?? '{}'), ...values };
      localStorage.setItem(key, JSON.stringify(settings));
      window.dispatchEvent(new StorageEvent('storage', { key }));
    }, changes);
  }
}
