import { useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { useMessageSenderState } from '@/coach/hooks';
import type { QueuedMessage } from '@/coach/MessageQueue';
import { Button, ConfirmDialog, Icon, Text, type IconName } from '@/components/ui';
import type { ColorToken } from '@/constants/colors';
import { useAccount } from '@/context/AccountContext';
import { useToast } from '@/context/ToastContext';
import { useIsOnline } from '@/hooks/useIsOnline';

import { Bubble } from './Bubble';

function StatusLine({ icon, text, color }: { icon: IconName; text: string; color: ColorToken }) {
  return (
    <View role="status" className="max-w-[82%] flex-row items-center gap-1 self-end">
      <Icon name={icon} size={14} color={color} />
      <Text variant="label" color={color} className="shrink">
        {text}
      </Text>
    </View>
  );
}

function RefusalActions({ message }: { message: QueuedMessage }) {
  const { messageDraft, messageOutbox } = useAccount();
  const showToast = useToast();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function removeMessage() {
    messageOutbox.queue
      .remove(message.id)
      .catch((error) => showToast({ type: 'error', message: getErrorMessage(error) }));
  }

  function moveToComposer() {
    messageDraft.appendText(message.body);
    removeMessage();
  }

  return (
    <View className="flex-row justify-end gap-2 pt-1">
      <Button
        label="Discard"
        variant="secondary"
        size="small"
        onPress={() => setIsDialogVisible(true)}
      />
      <Button
        label="Edit"
        icon="pencil"
        variant="secondary"
        size="small"
        onPress={moveToComposer}
      />
      <ConfirmDialog
        visible={isDialogVisible}
        title="Discard this message?"
        message="Your coach hasn’t seen it."
        confirmLabel="Discard"
        destructive
        onConfirm={() => {
          setIsDialogVisible(false);
          removeMessage();
        }}
        onCancel={() => setIsDialogVisible(false)}
      />
    </View>
  );
}

export function QueuedMessageRow({ message }: { message: QueuedMessage }) {
  const isOnline = useIsOnline();
  const { hasSendFailed } = useMessageSenderState();
  const { body, refusal } = message;
  const isDelayed = !isOnline || hasSendFailed;

  return (
    <View className="gap-1 px-4 py-1">
      <Bubble author="user" text={body} isUnsent={isDelayed || refusal !== null} />
      {refusal === null && isDelayed && (
        <StatusLine
          icon={isOnline ? 'time-outline' : 'cloud-offline-outline'}
          color="muted"
          text={
            isOnline ? 'Not sent yet · we’ll keep trying' : 'Offline · sends when you reconnect'
          }
        />
      )}
      {refusal !== null && (
        <>
          <StatusLine icon="alert-circle" color="danger" text={`Not sent. ${refusal}`} />
          <RefusalActions message={message} />
        </>
      )}
    </View>
  );
}
