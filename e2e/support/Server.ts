import { randomUUID } from 'node:crypto';

import { create as createAxios, type AxiosInstance } from 'axios';

import {
  completeOnboarding,
  type OnboardingRequest,
  type TokenResponse,
} from '../../client/api/generated';
import { DEFAULT_ANSWERS } from './scenario';
import { User } from './User';

export function createEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** The development routes of this worker's API server. */
export class Server {
  private readonly devApi: AxiosInstance;

  constructor(readonly url: string) {
    this.devApi = createAxios({ baseURL: `${url}/dev`, proxy: false });
  }

  async setTime(time: Date): Promise<void> {
    await this.devApi.put('/clock', { now: time });
  }

  /** Runs the scheduled jobs that are due at the server's time. */
  async runDueJobs(): Promise<void> {
    await this.devApi.post('/jobs/run');
  }

  async getLatestCode(email: string): Promise<string> {
    const response = await this.devApi.get<{ code: string }>('/codes/latest', {
      params: { email },
    });
    return response.data.code;
  }

  /** Issues a new token for `email`. An account that this creates has not been onboarded. */
  async signIn(email = createEmail()): Promise<User> {
    return this.createToken({ email });
  }

  async createOnboardedUser(answers: Partial<OnboardingRequest> = {}): Promise<User> {
    const user = await this.signIn();
    await completeOnboarding({ client: user.client, body: { ...DEFAULT_ANSWERS, ...answers } });
    return user;
  }

  /** The user has trained in a full gym for the 12 weeks before the server's current time. */
  async createUserWithHistory(): Promise<User> {
    return this.createToken({ email: createEmail(), has_history: true });
  }

  private async createToken(body: { email: string; has_history?: boolean }): Promise<User> {
    const response = await this.devApi.post<TokenResponse>('/sign-in', body);
    return new User(this.url, response.data);
  }
}
