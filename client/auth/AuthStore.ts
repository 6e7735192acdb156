import { z } from 'zod';

import type { Adapters } from '@/adapters/types';
import { createApiClient, type ApiClient } from '@/api/apiClient';
import { isAccountDeletedError } from '@/api/errors';
import {
  createToken,
  deleteAccount,
  getDeletionStatus,
  getUser,
  requestCode,
  revokeToken,
  type TokenResponse,
} from '@/api/generated';
import { zUserResponse } from '@/api/generated/zod.gen';
import { reportError } from '@/crashReports/reportError';
import { createStoredValue, type StoredValue } from '@/storage/storedValue';
import { getDeviceTimeZone } from '@/utils/getDeviceTimeZone';
import { Store } from '@/utils/Store';
import { TaskQueue } from '@/utils/TaskQueue';

import { openAccount, type Account } from './account';
import { listStoredUserIds } from './accountStorage';
import { eraseDeviceData } from './deviceData';

interface SignOutReason {
  /** Set when the server ended the sign-in, and null when the user did. */
  expiredEmail: string | null;
  isAccountDeleted?: boolean;
}

export type AuthState =
  | { status: 'restoring' }
  | { status: 'restoreFailed' }
  | ({ status: 'signedOut' } & SignOutReason)
  | { status: 'signedIn'; account: Account };

// `token` is null once the server has refused it.
const credentialsSchema = z.object({ token: z.string().nullable(), user: zUserResponse });

export class AuthStore extends Store<AuthState> {
  private readonly tasks = new TaskQueue();
  private readonly credentials: StoredValue<z.infer<typeof credentialsSchema>>;
  /** Stored while a deleted account's data is erased, so that a restart finishes the job. */
  private readonly deletedUserId: StoredValue<string>;
  private readonly anonymousClient: ApiClient;
  private activeToken: string | null = null;

  constructor(private readonly adapters: Adapters) {
    super({ status: 'restoring' });
    this.anonymousClient = createApiClient(adapters);
    this.credentials = createStoredValue(adapters.secureStore, {
      key: 'credentials',
      version: 1,
      schema: credentialsSchema,
    });
    this.deletedUserId = createStoredValue(adapters.secureStore, {
      key: 'deleted-user',
      version: 1,
      schema: z.string(),
    });
  }

  getAccount(): Account | null {
    const state = this.getState();
    return state.status === 'signedIn' ? state.account : null;
  }

  /** Resumes the last sign-in from storage, without the network. Never rejects. */
  restore(): Promise<void> {
    return this.tasks.run(async () => {
      if (this.getAccount()) return;
      try {
        await this.finishErasure();
        const stored = await this.credentials.read();
        if (stored?.token) await this.activateAccount({ token: stored.token, user: stored.user });
        else this.setState({ status: 'signedOut', expiredEmail: stored?.user.email ?? null });
      } catch (error) {
        reportError('Restoring the sign-in failed', error);
        this.setState({ status: 'restoreFailed' });
      }
    });
  }

  async requestCode(email: string): Promise<void> {
    await requestCode({ client: this.anonymousClient, body: { email } });
  }

  async signInWithCode(email: string, code: string): Promise<void> {
    const body = { email, code, time_zone: getDeviceTimeZone() };
    const { data } = await createToken({ client: this.anonymousClient, body });
    await this.signIn(data);
  }

  /** Signs in with a response of `POST /auth/token`, in place of any current account. */
  signIn(response: TokenResponse): Promise<void> {
    return this.tasks.run(async () => {
      await this.credentials.write(response);
      await this.deactivateAccount({ expiredEmail: null });
      await this.activateAccount(response);
    });
  }

  /** Removes the token and the cache from the device. The outbox stays for the next sign-in. */
  signOut(): Promise<void> {
    return this.tasks.run(async () => {
      const account = this.getAccount();
      if (!account) return;
      await this.credentials.remove();
      await this.deactivateAccount({ expiredEmail: null });
      revokeToken({ client: account.apiClient }).catch((error) =>
        reportError('Revoking the token failed', error),
      );
      await account.cache.removeStoredQueries();
    });
  }

  /** Deletes the account on the server, then erases its data from the device. */
  async deleteAccount({ apiClient, user }: Account): Promise<void> {
    try {
      await deleteAccount({ client: apiClient });
    } catch (error) {
      // Only the response may have been lost.
      const isDeleted = await getUser({ client: apiClient }).then(
        () => false,
        isAccountDeletedError,
      );
      if (!isDeleted) throw error;
    }
    await this.tasks.run(() => this.eraseAccount(user.id));
  }

  /**
   * Erases what the device holds of signed-out accounts that were deleted on another device.
   * Those have no token, so no request reports their deletion. Never rejects.
   */
  async eraseDeletedAccounts(): Promise<void> {
    try {
      for (const userId of await listStoredUserIds(this.adapters.storage)) {
        if (userId === this.getAccount()?.user.id) continue;
        const path = { user_id: userId };
        const { data } = await getDeletionStatus({ client: this.anonymousClient, path });
        if (data.is_deleted) await this.tasks.run(() => this.eraseAccount(userId));
      }
    } catch (error) {
      reportError('Erasing deleted accounts failed', error);
    }
  }

  private async eraseAccount(userId: string): Promise<void> {
    await this.deletedUserId.write(userId);
    if (this.getAccount()?.user.id === userId) {
      await this.deactivateAccount({ expiredEmail: null, isAccountDeleted: true });
    }
    await this.finishErasure();
  }

  private async finishErasure(): Promise<void> {
    const userId = await this.deletedUserId.read();
    if (userId === null) return;
    if ((await this.credentials.read())?.user.id === userId) await this.credentials.remove();
    await eraseDeviceData(this.adapters, userId);
    await this.deletedUserId.remove();
  }

  private async expireSignIn({ token, user }: TokenResponse): Promise<void> {
    // A late 401 for an earlier token must not end the current sign-in.
    if (token !== this.activeToken) return;
    await this.deactivateAccount({ expiredEmail: user.email });
    await this.credentials.write({ token: null, user });
  }

  private async activateAccount(response: TokenResponse): Promise<void> {
    const account = await openAccount(this.adapters, response, ({ isAccountDeleted }) => {
      this.tasks
        .run(() =>
          isAccountDeleted ? this.eraseAccount(response.user.id) : this.expireSignIn(response),
        )
        .catch((error) => reportError('Ending the refused sign-in failed', error));
    });
    this.activeToken = response.token;
    this.setState({ status: 'signedIn', account });
  }

  private async deactivateAccount(reason: SignOutReason): Promise<void> {
    const account = this.getAccount();
    if (!account) return;
    this.activeToken = null;
    this.setState({ status: 'signedOut', ...reason });
    await account.close();
  }
}
