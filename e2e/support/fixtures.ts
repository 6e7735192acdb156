import { test as base, expect } from '@playwright/test';

import { App } from '../pages/App';
import { Device } from './Device';
import { FIRST_MONDAY } from './scenario';
import { Server } from './Server';
import { startApiServer } from './startApiServer';
import type { User } from './User';

interface TestFixtures {
  app: App;
  /** Online and signed out, with the app not yet launched. */
  device: Device;
  /** Onboarded with `DEFAULT_ANSWERS`, with nothing logged. */
  user: User;
}

interface WorkerFixtures {
  /** One per worker, because tests set its clock. */
  server: Server;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  server: [
    async ({}, provide) => {
      const { url, stop } = await startApiServer();
      await provide(new Server(url));
      await stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  page: async ({ page }, provide) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await provide(page);
    expect(errors, 'uncaught errors in the app').toEqual([]);
  },

  // Automatic, so that the clocks are set before any other fixture creates data.
  device: [
    async ({ page, server }, provide) => {
      const device = new Device(page, server);
      await device.initialize(FIRST_MONDAY);
      await provide(device);
    },
    { auto: true },
  ],

  app: ({ page, server }, provide) => provide(new App(page, server)),

  user: async ({ server }, provide) => provide(await server.createOnboardedUser()),
});

export { expect };
