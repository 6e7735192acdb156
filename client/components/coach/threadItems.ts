import { parseISO } from 'date-fns';
import type { IMessage } from 'react-native-gifted-chat';

import type { MessageResponse } from '@/api/generated';
import type { QueuedMessage } from '@/coach/MessageQueue';
import type { ThreadData } from '@/coach/thread';

export type ThreadItem = IMessage &
  ({ source: 'server'; message: MessageResponse } | { source: 'queue'; message: QueuedMessage });

function toChatMessage(
  { id, body, created_at }: MessageResponse | QueuedMessage,
  role: MessageResponse['role'],
): IMessage {
  return { _id: id, text: body, createdAt: parseISO(created_at), user: { _id: role } };
}

/** Returns the thread newest first, with the queued messages as its newest. */
export function createThreadItems(
  thread: ThreadData | undefined,
  queuedMessages: readonly QueuedMessage[],
): ThreadItem[] {
  const storedMessages = thread?.pages.flatMap((page) => page.messages) ?? [];
  const storedIds = new Set(storedMessages.map(({ id }) => id));
  // A refetch can return a message before the response to its own request arrives.
  const unsentMessages = queuedMessages.filter(({ id }) => !storedIds.has(id)).reverse();

  return [
    ...unsentMessages.map((message): ThreadItem => ({
      ...toChatMessage(message, 'user'),
      source: 'queue',
      message,
    })),
    ...storedMessages.map((message): ThreadItem => ({
      ...toChatMessage(message, message.role),
      source: 'server',
      message,
    })),
  ];
}

export function isWaitingItem(item: ThreadItem): boolean {
  return item.source === 'queue' && item.message.refusal === null;
}

/**
 * Returns the message whose quick replies can be tapped: the newest, unless a send is waiting.
 * The quick replies of a proposal are alternatives to it, so they end with its approval.
 */
export function findQuickReplyMessage(items: ThreadItem[]): MessageResponse | undefined {
  if (items.some(isWaitingItem)) return undefined;
  const newestMessage = items.find((item) => item.source === 'server')?.message;
  if (newestMessage?.proposal?.status === 'approved') return undefined;
  return newestMessage?.quick_replies.length ? newestMessage : undefined;
}
