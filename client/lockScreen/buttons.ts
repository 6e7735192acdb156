import { z } from 'zod';

import { restSchema } from '@/session/rest';
import { setInputSchema } from '@/utils/setInput';

export const REST_EXTENSION_SECONDS = 15;

/** What a button was drawn for. A press has no effect unless all of it is still current. */
const scopeSchema = z.object({
  accountId: z.string(),
  sessionId: z.string(),
  /** A discarded session keeps its id when it is started again. */
  sessionStartMs: z.number(),
  setKey: z.string(),
});

export const commandSchema = z.discriminatedUnion('type', [
  scopeSchema.extend({ type: z.literal('logSet'), input: setInputSchema }),
  scopeSchema.extend({ type: z.literal('extendRest'), rest: restSchema }),
  scopeSchema.extend({ type: z.literal('skipRest'), rest: restSchema }),
]);

export const buttonSchema = z.object({
  type: z.enum(['logSet', 'logWithRepsToSpare', 'logWithNoRepsToSpare', 'extendRest', 'skipRest']),
  /** A `LockScreenCommand` as JSON. Native code stores it with the press and never parses it. */
  payload: z.string(),
});

export type Scope = z.infer<typeof scopeSchema>;
export type LockScreenCommand = z.infer<typeof commandSchema>;
export type LockScreenButton = z.infer<typeof buttonSchema>;

export const BUTTON_LABELS: Record<LockScreenButton['type'], string> = {
  logSet: 'Log set',
  logWithRepsToSpare: 'Log: 1+ to spare',
  logWithNoRepsToSpare: 'Log: 0 to spare',
  extendRest: `+${REST_EXTENSION_SECONDS} s`,
  skipRest: 'Skip',
};

export function createButton(
  command: LockScreenCommand,
  type: LockScreenButton['type'] = command.type,
): LockScreenButton {
  return { type, payload: JSON.stringify(command) };
}

export function isRestButton({ type }: LockScreenButton): boolean {
  return type === 'extendRest' || type === 'skipRest';
}
