import type { ExpoDevMenuItem } from 'expo-dev-client';

import type { Services } from '@/services';

import { createDevApi } from '../devApi';

/** Returns an item of the development menu for each test login. */
export async function listLoginMenuItems({
  apiBaseUrl,
  auth,
}: Services): Promise<ExpoDevMenuItem[]> {
  const devApi = createDevApi(apiBaseUrl);
  const logins = await devApi.listLogins();

  return logins.map(({ email, label }) => ({
    name: `Sign in: ${label}`,
    shouldCollapse: true,
    callback: async () => auth.signIn(await devApi.createToken(email)),
  }));
}
