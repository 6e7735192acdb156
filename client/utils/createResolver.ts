import { zodResolver } from '@hookform/resolvers/zod';
import type { FieldValues, Resolver } from 'react-hook-form';
import type * as z from 'zod';

/**
 * Validates a form against a schema built from the API's, which carry no messages. `getMessages`
 * supplies one per field. It receives the form's values, so a message can use the selected unit.
 */
export function createResolver<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  getMessages: (values: Values) => Record<string, string>,
): Resolver<Values, unknown, Output> {
  return (values, context, options) => {
    const messages = getMessages(values);
    const resolve = zodResolver(schema, { error: (issue) => messages[String(issue.path?.[0])] });
    return resolve(values, context, options);
  };
}
