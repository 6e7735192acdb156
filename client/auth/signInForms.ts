import { z } from 'zod';

export const CODE_LENGTH = 6;

export const emailFormSchema = z.object({
  email: z.string().trim().toLowerCase().pipe(z.email('Enter a valid email address.')),
});

export const codeFormSchema = z.object({
  code: z.string().length(CODE_LENGTH, 'Enter the six digits from the email.'),
});

/** Returns the code in typed or pasted `text`, such as "123 456" or "Your code is 123456". */
export function extractCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
