import type { CrashReporter } from '@/adapters/crashReporter';
import { ApiError } from '@/api/errors';

import { scrubError } from './scrubError';

// Module state, like `console`, because adapters and stores at every depth report errors.
let crashReporter: CrashReporter | undefined;
const reportedMessages = new Set<string>();

export function setCrashReporter(reporter: CrashReporter): void {
  crashReporter = reporter;
  reportedMessages.clear();
}

/**
 * Logs an error that the app recovers from, and reports it once a launch. `description` names the
 * failed operation, and must not hold the user's data.
 */
export function reportError(description: string, error: unknown): void {
  console.warn(description, error);
  if (error instanceof ApiError && error.isNetworkError) return;

  const scrubbedError = scrubError(description, error);
  if (reportedMessages.has(scrubbedError.message)) return;
  reportedMessages.add(scrubbedError.message);
  crashReporter?.recordError(scrubbedError);
}
