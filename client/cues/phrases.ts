import type { Voice } from '@/adapters/speech';
import type { CoachPersona } from '@/api/generated';

interface Phrases {
  voice: Voice;
  /** Introduces the next set. The variants alternate from set to set. */
  nextSet: string[];
  tenSeconds: string[];
  go: string[];
  record: string[];
  lastSet: string[];
}

export type CueKind = Exclude<keyof Phrases, 'voice'>;

export const PHRASES: Record<CoachPersona, Phrases> = {
  warm: {
    voice: { rate: 1, pitch: 1.05 },
    nextSet: ['Next up:', 'Take a breath. Next:', 'Coming up:'],
    tenSeconds: ['Ten seconds. Get yourself ready.', 'Ten seconds to go.'],
    go: ['Go when you’re ready.', 'Off you go.', 'Go on, you’ve got this.'],
    record: ['That’s a new record. Lovely work.', 'A new record, and you earned it.'],
    lastSet: ['That was your last set. Well done today.'],
  },
  clinical: {
    voice: { rate: 1, pitch: 0.95 },
    nextSet: ['Next:'],
    tenSeconds: ['Ten seconds.'],
    go: ['Rest complete. Go.'],
    record: ['New record.'],
    lastSet: ['All sets complete.'],
  },
  loud: {
    voice: { rate: 1.1, pitch: 1.1 },
    nextSet: ['Up next!', 'Here it comes!', 'Next one!'],
    tenSeconds: ['Ten seconds! Get set!', 'Ten seconds! Lock in!'],
    go: ['Let’s go!', 'Go, go, go!', 'Go time!'],
    record: ['New record! That’s how it’s done!', 'New record! Huge!'],
    lastSet: ['That’s the lot! What a session!'],
  },
};

export function getPhrase(persona: CoachPersona, kind: CueKind, setCount: number): string {
  const variants = PHRASES[persona][kind];
  return variants[setCount % variants.length] ?? '';
}
