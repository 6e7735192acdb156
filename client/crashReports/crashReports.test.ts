import { ApiError } from '@/api/errors';
import { createQueryClient } from '@/api/queryClient';

import { reportError, setCrashReporter } from './reportError';
import { scrubError } from './scrubError';

const recordError = jest.fn();

beforeEach(() => {
  recordError.mockClear();
  setCrashReporter({ recordError });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

test.each([
  [new Error('Could not save porridge'), 'Error'],
  [new SyntaxError('Unexpected token in porridge'), 'SyntaxError'],
  [
    new ApiError(422, 'invalid_input', 'No porridge', { text: 'porridge' }),
    'ApiError 422 invalid_input',
  ],
  [new TypeError('No user sam@example.com'), 'TypeError No user <email>'],
  [new TypeError('Failed https://api.test/foods?query=porridge'), 'TypeError Failed <url>'],
  [new TypeError('Bad body {"text": "mum\'s {porridge}"}'), 'TypeError Bad body <value>'],
  [new RangeError('82.5 is out of range'), 'RangeError <number> is out of range'],
  ['porridge', 'string'],
])('%s is reported as "%s"', (error, expected) => {
  expect(scrubError('Saving failed', error).message).toBe(`Saving failed: ${expected}`);
});

test('a report has no request, cause or other property', () => {
  const error = Object.assign(new Error('Failed', { cause: 'porridge' }), {
    config: { data: 'porridge' },
  });

  expect(Object.getOwnPropertyNames(scrubError('Saving failed', error)).sort()).toEqual([
    'message',
    'stack',
  ]);
});

test('the stack keeps only functions, file names and positions', () => {
  const error = new Error('porridge\n    at home (lunch.txt:1:2)');
  error.stack = [
    `Error: ${error.message}`,
    '    at saveMeal (address at /Users/sam/Loadstar.app/main.jsbundle:1:4242)',
    '    at send (http://192.168.0.2:8081/index.bundle?user=sam:10:20)',
  ].join('\n');

  expect(scrubError('Saving failed', error).stack?.split('\n')).toEqual([
    'Error: Saving failed: Error',
    '    at saveMeal (main.jsbundle:1:4242)',
    '    at send (index.bundle:10:20)',
  ]);
});

test('a repeated error is reported once', () => {
  reportError('Saving failed', new Error('First'));
  reportError('Saving failed', new Error('Second'));

  expect(recordError.mock.calls).toEqual([[new Error('Saving failed: Error')]]);
});

test('being offline is not reported', () => {
  reportError('Saving failed', new ApiError(null, 'network_error', 'Offline'));

  expect(recordError).not.toHaveBeenCalled();
});

test.each([
  [new TypeError('Invalid response'), 1],
  [new ApiError(404, 'not_found', 'Not found'), 0],
])('a query that fails with %s makes %i reports', async (error, expectedCount) => {
  const queryFn = () => Promise.reject(error);

  await createQueryClient().prefetchQuery({ queryKey: ['plan'], queryFn, gcTime: Infinity });

  expect(recordError).toHaveBeenCalledTimes(expectedCount);
});
