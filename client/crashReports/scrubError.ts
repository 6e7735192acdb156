import { z } from 'zod';

/** The engine writes these errors' messages. Any other message can hold the user's own words. */
const ENGINE_ERROR_NAMES = ['TypeError', 'RangeError', 'ReferenceError'];
const MAX_TEXT_LENGTH = 200;

const URL_OR_PATH_PATTERN = /\S*\/\S*/g;
const EMAIL_PATTERN = /\S+@\S+/g;
// Greedy, so that a quote or a bracket inside the value cannot end the match early.
const QUOTED_OR_JSON_PATTERN = /["'`“‘{[][^]*["'`”’}\]]/g;
const WORD_WITH_DIGIT_PATTERN = /\S*\d\S*/g;
const FRAME_PATTERN =
  /^\s*at (?<functionName>\S+) \(.*?(?<file>[\w.-]+)(\?\S*)?(?<position>:\d+:\d+)\)$/;

const detailsSchema = z.object({
  status: z.int().optional().catch(undefined),
  code: z
    .string()
    .regex(/^[\w-]{1,50}$/)
    .optional()
    .catch(undefined),
});

function scrubText(text: string): string {
  return text
    .replace(QUOTED_OR_JSON_PATTERN, '<value>')
    .replace(URL_OR_PATH_PATTERN, '<url>')
    .replace(EMAIL_PATTERN, '<email>')
    .replace(WORD_WITH_DIGIT_PATTERN, '<number>')
    .slice(0, MAX_TEXT_LENGTH);
}

function describeError(error: Error): string {
  const { status, code } = detailsSchema.parse(error);
  const message = ENGINE_ERROR_NAMES.includes(error.name) && scrubText(error.message);
  return [error.name, status, code, message].filter(Boolean).join(' ');
}

/** Keeps each frame's function, file name and position. */
function listFrames({ stack = '', message }: Error): string[] {
  return stack
    .replace(message, '')
    .split('\n')
    .flatMap((line) => {
      const frame = FRAME_PATTERN.exec(line)?.groups;
      return frame ? [`    at ${frame.functionName} (${frame.file}${frame.position})`] : [];
    });
}

/**
 * Returns a new error with only what is safe to send: `description`, and the type, status, code
 * and stack of `error`. Its other properties, such as a request or a cause, are left out.
 */
export function scrubError(description: string, error: unknown): Error {
  const isError = error instanceof Error;
  const scrubbedError = new Error(
    `${scrubText(description)}: ${isError ? describeError(error) : typeof error}`,
  );
  if (isError) scrubbedError.stack = [String(scrubbedError), ...listFrames(error)].join('\n');
  return scrubbedError;
}
