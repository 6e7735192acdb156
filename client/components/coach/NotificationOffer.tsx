import { useMutation, useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { useCoachMessagesQuery } from '@/api/coach';
import { Button, FontScaleLimit, IconButton, Text } from '@/components/ui';
import { MAX_PINNED_FONT_SCALE } from '@/constants/typography';
import { useAccount } from '@/context/AccountContext';
import { reportError } from '@/crashReports/reportError';
import { usePermission } from '@/hooks/usePermission';

const STORAGE_KEY = 'notification-offer-dismissed';

function useDismissal() {
  const { queryClient, storage } = useAccount();
  const { data: isDismissed } = useQuery({
    queryKey: [STORAGE_KEY],
    queryFn: async () => (await storage.getItem(STORAGE_KEY)) !== null,
    staleTime: Infinity,
  });
  const { mutate: dismiss } = useMutation({
    mutationFn: () => storage.setItem(STORAGE_KEY, 'true'),
    onMutate: () => queryClient.setQueryData([STORAGE_KEY], true),
  });
  return { isDismissed, dismiss };
}

/** Offers notifications once the coach has written, when the user can tell what they are for. */
export function NotificationOffer() {
  const permission = usePermission('notifications');
  const { isDismissed, dismiss } = useDismissal();
  const hasMessages = Boolean(useCoachMessagesQuery().data?.pages[0]?.messages.length);
  if (!hasMessages || permission.state !== 'undetermined' || isDismissed !== false) return null;

  function acceptOffer() {
    dismiss();
    permission.request().catch((error) => reportError('Requesting notifications failed', error));
  }

  return (
    <FontScaleLimit value={MAX_PINNED_FONT_SCALE}>
      <View className="mx-4 mb-1 flex-row items-center rounded-control bg-accent-tint pl-3.5">
        <Text variant="caption" className="flex-1 py-2">
          Get notified about records and streaks.
        </Text>
        <Button
          label="Turn on"
          aria-label="Turn on notifications"
          variant="ghost"
          size="small"
          className="-mr-2"
          onPress={acceptOffer}
        />
        <IconButton
          icon="close"
          label="Not now"
          variant="ghost"
          color="muted"
          onPress={() => dismiss()}
        />
      </View>
    </FontScaleLimit>
  );
}
