import * as z from 'zod';

/** Returns the date of a route parameter, which a deep link can set to any text. */
export function parseDateParameter(parameter: string | undefined): string | undefined {
  return z.iso.date().safeParse(parameter).data;
}
