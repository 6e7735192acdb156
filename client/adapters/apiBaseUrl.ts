import Constants from 'expo-constants';

/** Returns the API address that app.config.ts embedded in this build. */
export function getConfiguredApiBaseUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') {
    throw new Error('extra.apiUrl is missing from the app config. Build with API_URL set.');
  }
  return apiUrl;
}
