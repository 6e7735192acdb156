import type { Adapters } from '@/adapters/types';

/** The adapters, and the long-lived objects built on them. None of them needs a React tree. */
export type Services = Adapters;

export function createServices(adapters: Adapters): Services {
  return { ...adapters };
}
