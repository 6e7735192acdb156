import { ActivityIndicator, View } from 'react-native';

import type { useCoachMessagesQuery } from '@/api/coach';
import { Button, Text } from '@/components/ui';
import { useTheme } from '@/context/ThemeContext';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Sits above the oldest loaded message while the thread has more. */
export function EarlierMessagesLoader({
  query,
}: {
  query: ReturnType<typeof useCoachMessagesQuery>;
}) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();

  return (
    <View className="min-h-14 items-center justify-center px-4">
      {!isOnline && (
        <Text variant="caption" color="muted" className="text-center">
          Reconnect to see earlier messages.
        </Text>
      )}
      {isOnline && query.isFetchingNextPage && (
        <ActivityIndicator aria-label="Loading earlier messages" color={colors.muted} />
      )}
      {isOnline && !query.isFetchingNextPage && (
        <Button
          label={query.isFetchNextPageError ? 'That didn’t load. Try again' : 'Earlier messages'}
          variant="ghost"
          size="small"
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </View>
  );
}
