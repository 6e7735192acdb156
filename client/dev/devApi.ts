import axios from 'axios';

import type { TokenResponse } from '@/api/generated';
import { getDeviceTimeZone } from '@/utils/getDeviceTimeZone';

export interface TestLogin {
  email: string;
  label: string;
}

/** Returns a client for the development server's /dev endpoints. */
export function createDevApi(apiBaseUrl: string) {
  const client = axios.create({ baseURL: `${apiBaseUrl}/dev`, timeout: 10_000 });

  return {
    async listLogins() {
      return (await client.get<TestLogin[]>('/logins')).data;
    },
    async createToken(email: string) {
      const body = { email, time_zone: getDeviceTimeZone() };
      return (await client.post<TokenResponse>('/sign-in', body)).data;
    },
    async getLatestCode(email: string) {
      return (await client.get<{ code: string }>('/codes/latest', { params: { email } })).data.code;
    },
    /** Sets the server's clock. A null `time` restores the system time. */
    async setClock(time: Date | null) {
      await client.put('/clock', { now: time });
    },
    /** Runs the scheduled jobs that are due at the server's time. */
    async runDueJobs() {
      await client.post('/jobs/run', null, { timeout: 60_000 });
    },
  };
}

export type DevApi = ReturnType<typeof createDevApi>;
