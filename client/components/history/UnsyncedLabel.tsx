import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { getSessionId, type OutboxItem } from '@/sync/outboxItem';
import { useOutboxItems } from '@/sync/useOutboxState';

/** Shown while the outbox holds a change to the session or to one of its sets. */
export function UnsyncedLabel({ sessionId }: { sessionId: string }) {
  const items = useOutboxItems().filter((item) => getSessionId(item) === sessionId);
  return <OutboxStatusLabel items={items} />;
}

/** `items` are the outbox's changes to one record. Renders nothing without any. */
export function OutboxStatusLabel({ items }: { items: OutboxItem[] }) {
  if (items.length === 0) return null;

  const hasProblem = items.some((item) => item.problem);
  const color = hasProblem ? 'warning' : 'info';
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={hasProblem ? 'alert-circle' : 'phone-portrait-outline'} size={14} color={color} />
      <Text variant="captionStrong" color={color} className="flex-1">
        {hasProblem ? 'Needs attention' : 'Saved on this phone'}
      </Text>
    </View>
  );
}
