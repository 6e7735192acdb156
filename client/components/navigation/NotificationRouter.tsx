import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';

/** Opens the route of a tapped notification. Render it after the navigator that has the route. */
export function NotificationRouter() {
  const { notifications } = useServices();
  const router = useRouter();

  useEffect(
    () =>
      notifications.subscribeToTaps((route) => {
        // Without this, a tab would open as a second copy of the tabs, above the current screen.
        if (router.canDismiss()) router.dismissTo(route);
        else router.navigate(route);
      }),
    [notifications, router],
  );

  return null;
}
