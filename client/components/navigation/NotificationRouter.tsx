import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';

/** Opens the route of a tapped notification. Render it after the navigator that has the route. */
export function NotificationRouter() {
  const { notifications } = useServices();
  const router = useRouter();
  const { dismissAll } = useBottomSheetModal();

  useEffect(
    () =>
      notifications.subscribeToTaps((route) => {
        dismissAll();
        // Without this, a tab would open as a second copy of the tabs, above the current screen.
        if (router.canDismiss()) router.dismissTo(route);
        else router.navigate(route);
      }),
    [dismissAll, notifications, router],
  );

  return null;
}
