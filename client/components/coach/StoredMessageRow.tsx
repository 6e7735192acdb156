import { memo } from 'react';
import { View } from 'react-native';

import type { MessageResponse } from '@/api/generated';

import { MessageCard } from './MessageCard';
import { MessageLinks } from './MessageLinks';

// GiftedChat renders every visible row again whenever one of its props changes.
export const StoredMessageRow = memo(function StoredMessageRow({
  message,
}: {
  message: MessageResponse;
}) {
  return (
    <View className="gap-2 px-4 py-1">
      <MessageCard message={message} />
      <MessageLinks links={message.links} />
    </View>
  );
});
