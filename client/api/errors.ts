import type { AxiosError } from 'axios';

import { StorageWriteError } from '@/storage/storedValue';

import { zErrorResponse } from './generated/zod.gen';

const NETWORK_MESSAGE = 'We can’t reach Loadstar. Check your connection and try again.';
const STORAGE_MESSAGE = 'Your phone couldn’t save that. Free up some space and try again.';
const UNEXPECTED_MESSAGE = 'Something went wrong. Please try again.';

/** A failed request. `message` and `fieldErrors` are written for the user. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    /** Null if no response arrived. */
    readonly status: number | null,
    readonly code: string,
    message: string,
    readonly fieldErrors: Record<string, string> = {},
    /** The response's `Retry-After`, or 0 if it has none in seconds. */
    readonly retryAfterSeconds = 0,
  ) {
    super(message);
  }

  get isNetworkError(): boolean {
    return this.status === null;
  }

  /** Whether the same request can succeed later. */
  get isTransient(): boolean {
    return this.status === null || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

export function createApiError({ response }: AxiosError): ApiError {
  if (!response) return new ApiError(null, 'network_error', NETWORK_MESSAGE);

  // A proxy's error page does not have the API's error body.
  const body = zErrorResponse.safeParse(response.data).data;
  const retryAfterSeconds = Number(response.headers['retry-after']) || 0;
  return body
    ? new ApiError(response.status, body.code, body.message, body.field_errors, retryAfterSeconds)
    : new ApiError(
        response.status,
        'unexpected_response',
        UNEXPECTED_MESSAGE,
        {},
        retryAfterSeconds,
      );
}

/** Whether the server refused the request itself, so that neither time nor a sign-in will help. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !error.isTransient && error.status !== 401;
}

export function isAccountDeletedError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'account_deleted';
}

/** Returns the text to show for any error thrown by a query, a mutation or a storage write. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  return error instanceof StorageWriteError ? STORAGE_MESSAGE : UNEXPECTED_MESSAGE;
}

/** Returns the server's message for the request field `name`, if `error` has one. */
export function getFieldError(error: unknown, name: string): string | undefined {
  return error instanceof ApiError ? error.fieldErrors[name] : undefined;
}
