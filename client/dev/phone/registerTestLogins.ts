import { registerDevMenuItems } from 'expo-dev-client';

import type { Services } from '@/services';

import { createDevApi } from '../devApi';

/** Adds each test login to the development menu, which opens when the phone is shaken. */
export async function registerTestLogins({ apiBaseUrl, auth }: Services): Promise<void> {
  const devApi = createDevApi(apiBaseUrl);
  const logins = await devApi.listLogins();

  await registerDevMenuItems(
    logins.map(({ email, label }) => ({
      name: `Sign in: ${label}`,
      shouldCollapse: true,
      callback: async () => auth.signIn(await devApi.createToken(email)),
    })),
  );
}
