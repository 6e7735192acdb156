import { create as createAxios, isAxiosError } from 'axios';

import type { Adapters } from '@/adapters/types';

import { createApiError, isAccountDeletedError } from './errors';
import { createClient, type Client } from './generated/client';

export type ApiClient = Client;

/** Called when the server refuses the token. */
export type UnauthorizedHandler = (reason: { isAccountDeleted: boolean }) => void;

interface Credentials {
  token: string;
  onUnauthorized: UnauthorizedHandler;
}

const TIMEOUT_MS = 15_000;

/**
 * Returns the `client` option of the generated SDK functions. Failed requests reject with
 * `ApiError`. The token is fixed, so a client never sends as another account.
 */
export function createApiClient(
  { apiBaseUrl, httpTransport }: Pick<Adapters, 'apiBaseUrl' | 'httpTransport'>,
  credentials?: Credentials,
): ApiClient {
  const axios = createAxios({ adapter: httpTransport, timeout: TIMEOUT_MS });

  axios.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    const apiError = createApiError(error);
    if (apiError.status === 401) {
      credentials?.onUnauthorized({ isAccountDeleted: isAccountDeletedError(apiError) });
    }
    throw apiError;
  });

  return createClient({ axios, baseURL: apiBaseUrl, auth: credentials?.token, throwOnError: true });
}
