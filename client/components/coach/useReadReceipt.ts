import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useMarkReadMutation } from '@/api/coach';
import type { MessagePageResponse } from '@/api/generated';
import { useAccount } from '@/context/AccountContext';

/** While the thread `isVisible`, marks the messages of `firstPage` read and announces the newest. */
export function useReadReceipt(firstPage: MessagePageResponse | undefined, isVisible: boolean) {
  const { notifier } = useAccount();
  const { mutate: markRead } = useMarkReadMutation();
  const newestMessage = firstPage?.messages[0];
  const hasUnread = Boolean(firstPage?.unread_count);
  const newestId = newestMessage?.id;
  const newestBody = newestMessage?.body;

  useEffect(() => {
    if (!isVisible || !hasUnread || !newestId) return;
    markRead(newestId);
    notifier
      .dismissMessageNotifications()
      .catch((error) => console.warn('Dismissing the notifications failed', error));
  }, [hasUnread, isVisible, markRead, newestId, notifier]);

  useEffect(() => {
    if (isVisible && newestBody) AccessibilityInfo.announceForAccessibility(newestBody);
  }, [isVisible, newestBody]);
}
