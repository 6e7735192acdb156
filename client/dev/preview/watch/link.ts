// The simulated radio link. The app's frame and the panel's watch share it through localStorage.
import { z } from 'zod';

import type { Watch } from '@/adapters/watch';

import { registerTask, sendDeviceCommand } from '../deviceCommands';

const STORAGE_KEY = 'watch-link';

const linkSchema = z.object({
  /** The phone's latest snapshot. The watch receives it while it is in range. */
  snapshotJson: z.string().nullable().default(null),
  /** What the phone's native module has stored. */
  messages: z.array(z.object({ id: z.string(), json: z.string() })).default([]),
});

type Link = z.infer<typeof linkSchema>;

export function getLink(): Link {
  return linkSchema.parse(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'));
}

function updateLink(changes: Partial<Link>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...getLink(), ...changes }));
}

/** Reports the changes that the app's frame makes. */
export function subscribeToLink(listener: () => void): () => void {
  function handleStorage(event: StorageEvent) {
    if (event.key === STORAGE_KEY) listener();
  }
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}

/** Stores the events, one for each id, and then wakes the app, as the native modules do. */
export function deliverEvents(events: { id: string }[]): void {
  const newMessages = events.map((event) => ({ id: event.id, json: JSON.stringify(event) }));
  const messages = [...getLink().messages, ...newMessages];
  updateLink({ messages: [...new Map(messages.map((each) => [each.id, each])).values()] });
  sendDeviceCommand({ type: 'runWatchTask' });
}

export const fakeWatch: Watch = {
  sendSnapshot: async (snapshot) => updateLink({ snapshotJson: JSON.stringify(snapshot) }),
  listMessages: async () => getLink().messages,

  async removeMessage(id) {
    updateLink({ messages: getLink().messages.filter((message) => message.id !== id) });
  },

  register: (task) => registerTask('runWatchTask', task),
};
