import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useMarkReadMutation } from '@/api/coach';
import type { MessagePageResponse } from '@/api/generated';
import { useAccount } from '@/context/AccountContext';
import { reportError } from '@/crashReports/reportError';

/** While the thread `isVisible`, marks the messages of `firstPage` read and announces the newest. */
export function useReadReceipt(firstPage: MessagePageResponse | undefined, isVisible: boolean) {
  const { notifier } = useAccount();
  const { mutate: markRead } = useMarkReadMutation();
  const announcedIdRef = useRef<string>(undefined);
  const unreadMessage = firstPage?.unread_count ? firstPage.messages[0] : undefined;

  useEffect(() => {
    if (!isVisible || !unreadMessage) return;
    markRead(unreadMessage.id);
    // A refetch that predates the receipt reports the same message as unread again.
    if (announcedIdRef.current !== unreadMessage.id) {
      announcedIdRef.current = unreadMessage.id;
      AccessibilityInfo.announceForAccessibility(unreadMessage.body);
    }
    notifier
      .dismissMessageNotifications()
      .catch((error) => reportError('Dismissing the notifications failed', error));
  }, [isVisible, markRead, notifier, unreadMessage]);
}
