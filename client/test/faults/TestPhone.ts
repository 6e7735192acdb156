import type { SessionResponse, TokenResponse } from '@/api/generated';
import { queryKeys } from '@/api/queryKeys';
import type { Account } from '@/auth/account';
import type { Services } from '@/services';

import { createExercise, createPlan, createProfile, createSession, createUser } from '../factories';
import { FakeClock, FakeConnectivity } from '../fakeAdapters';
import { FakeServer } from '../FakeServer';
import { createRecentMeals } from '../mealFactories';
import { requireAccount, startServices } from '../signedInServices';
import { FakeBackend } from './FakeBackend';
import { FakeDisk } from './FakeDisk';
import { listVisibleRecords } from './records';

export const OWNER: TokenResponse = { token: 'owner-token', user: createUser() };

/** One launch of the app's real services, with no React tree. It starts offline. */
export class TestPhone {
  private constructor(
    readonly services: Services,
    readonly disk: FakeDisk,
    readonly backend: FakeBackend,
    readonly clock: FakeClock,
    readonly server: FakeServer,
    private readonly connectivity: FakeConnectivity,
  ) {}

  static async launch(disk: FakeDisk, backend: FakeBackend, clock = new FakeClock()) {
    const connectivity = new FakeConnectivity(false);
    const server = new FakeServer();
    const { services } = await startServices(
      { ...disk.createAdapters(), clock, connectivity },
      server,
    );
    return new TestPhone(services, disk, backend, clock, server, connectivity);
  }

  /** Launches on an empty disk, and signs in as OWNER with `sessions` in the cached plan. */
  static async install(sessions?: SessionResponse[]): Promise<TestPhone> {
    const phone = await TestPhone.launch(new FakeDisk(), new FakeBackend());
    await phone.signIn(OWNER, sessions);
    return phone;
  }

  get account(): Account {
    return requireAccount(this.services);
  }

  /** Signs in, and fills the cache as the first requests would. */
  async signIn(credentials: TokenResponse, sessions = [createSession()]): Promise<void> {
    await this.services.auth.signIn(credentials);
    const { cache, queryClient } = this.account;
    queryClient.setQueryData(queryKeys.profile, createProfile());
    queryClient.setQueryData(queryKeys.exercises, [createExercise()]);
    queryClient.setQueryData(queryKeys.plan, createPlan({ sessions }));
    queryClient.setQueryData(queryKeys.recentMeals, createRecentMeals());
    queryClient.setQueryData(queryKeys.weighIns, []);
    await cache.save();
  }

  /** Launches again on a copy of the disk as it is now, so that no clean-up can run. */
  async killAndLaunch(): Promise<TestPhone> {
    const disk = this.disk.copy();
    disk.remainingWriteCount = this.disk.remainingWriteCount;
    await this.close();
    return TestPhone.launch(disk, this.backend, this.clock);
  }

  /** Resolves once every queue has made an attempt to send. */
  async goOnline(): Promise<void> {
    this.backend.connect(this.server);
    this.connectivity.setOnline(true);
    const { messageOutbox, outbox, photoOutbox } = this.account;
    await Promise.all([outbox.flush(), messageOutbox.flush(), photoOutbox.flush()]);
  }

  goOffline(): void {
    this.backend.disconnect(this.server);
    this.connectivity.setOnline(false);
  }

  listRecords(): string[] {
    return listVisibleRecords(this.account);
  }

  countQueuedItems(): number {
    const { messageOutbox, outbox, photoOutbox } = this.account;
    const queues = [
      outbox.getState().items,
      messageOutbox.queue.getState(),
      photoOutbox.queue.getState(),
    ];
    return queues.flat().length;
  }

  /** Connectivity is global, so an open account would follow the next phone online. */
  async close(): Promise<void> {
    await this.services.auth.getAccount()?.close();
  }
}
