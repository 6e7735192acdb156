import { randomUUID } from 'node:crypto';

import {
  getPlan,
  getProfile,
  revokeToken,
  syncItems,
  type LoggedSetData,
  type LoggedSetResponse,
  type ProfileResponse,
  type SessionResponse,
  type TokenResponse,
} from '../../client/api/generated';
import { createClient, type Client } from '../../client/api/generated/client';

/** An account's direct access to the API, for arranging and asserting the server's state. */
export class User {
  readonly email: string;
  readonly client: Client;

  constructor(
    apiUrl: string,
    readonly credentials: TokenResponse,
  ) {
    this.email = credentials.user.email;
    this.client = createClient({
      baseURL: apiUrl,
      auth: credentials.token,
      proxy: false,
      throwOnError: true,
    });
  }

  async getProfile(): Promise<ProfileResponse | null> {
    return (await getProfile({ client: this.client, throwOnError: true })).data;
  }

  /** The first session of the current plan, whatever its status. */
  async getFirstSession(): Promise<SessionResponse> {
    const { data: plan } = await getPlan({ client: this.client, throwOnError: true });
    const [session] = plan.sessions;
    if (!session) throw new Error(`The plan of ${this.email} has no sessions.`);
    return session;
  }

  /** The sets logged in the first session. */
  async listLoggedSets(): Promise<LoggedSetResponse[]> {
    return (await this.getFirstSession()).logged_sets;
  }

  /** Changes a logged set as another device would. */
  async updateSet(set: LoggedSetResponse, changes: Partial<LoggedSetData>): Promise<void> {
    const { id, revision, ...values } = set;
    const data = { ...values, is_deleted: false, ...changes };
    const { data: response } = await syncItems({
      client: this.client,
      throwOnError: true,
      body: {
        device_id: randomUUID(),
        items: [{ entity: 'logged_set', id, sequence: 1, base_revision: revision, data }],
      },
    });
    const [result] = response.results;
    if (result?.status !== 'applied') throw new Error(`Sync returned ${JSON.stringify(result)}.`);
  }

  async revokeToken(): Promise<void> {
    await revokeToken({ client: this.client, throwOnError: true });
  }
}
