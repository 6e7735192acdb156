import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { LogCardStatus } from '@/api/generated';
import { Badge, Banner, Button, Card, IconButton, Text } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { useOutboxItems } from '@/sync/useOutboxState';
import { formatRelativeDate } from '@/utils/dates';
import { joinClassNames } from '@/utils/joinClassNames';

interface LogCardProps {
  title: string;
  record: { id: string; date: string };
  status: LogCardStatus;
  saveLabel: string;
  /** Why the record cannot be saved as it is. */
  validationError?: string;
  onSave: () => Promise<void>;
  onDiscard: () => Promise<void>;
  /** Absent if the record can no longer be edited from the thread. */
  onEdit?: () => void;
  children: ReactNode;
}

const BADGES = {
  pending: { label: 'Your call', tone: 'warning' },
  saved: { label: 'Logged', tone: 'accent', icon: 'checkmark' },
  discarded: { label: 'Discarded', tone: 'neutral' },
} as const;

/** The frame and the actions of a meal or a weigh-in that the user stated in the chat. */
export function LogCard({
  title,
  record,
  status,
  saveLabel,
  validationError,
  onSave,
  onDiscard,
  onEdit,
  children,
}: LogCardProps) {
  const today = useToday();
  const write = useMutation({ mutationFn: (runWrite: () => Promise<void>) => runWrite() });
  const problem = useOutboxItems().find(({ id }) => id === record.id)?.problem;
  const errorMessage = write.error
    ? getErrorMessage(write.error)
    : (validationError ?? problem?.message);
  const isPending = status === 'pending';
  const isDiscarded = status === 'discarded';

  return (
    <Card
      role="group"
      aria-label={title}
      highlighted={isPending}
      className={joinClassNames('gap-3', !isPending && 'border-[1.5px] border-track')}
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="caption" color="muted">
            {formatRelativeDate(record.date, today)}
          </Text>
        </View>
        <Badge {...BADGES[status]} />
        {onEdit && !isDiscarded && (
          <IconButton icon="create-outline" label="Edit" onPress={onEdit} />
        )}
      </View>
      {isDiscarded ? <Text color="muted">This isn’t in your log.</Text> : children}
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      {isPending && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Discard"
            variant="secondary"
            className="grow basis-2/5"
            disabled={write.isPending}
            onPress={() => write.mutate(onDiscard)}
          />
          <Button
            label={saveLabel}
            className="grow basis-2/5"
            disabled={write.isPending || validationError !== undefined}
            onPress={() => write.mutate(onSave)}
          />
        </View>
      )}
    </Card>
  );
}
