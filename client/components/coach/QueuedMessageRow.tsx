import { useState } from 'react';
import { View } from 'react-native';

import { useMessageSenderState } from '@/coach/hooks';
import type { QueuedMessage } from '@/coach/MessageQueue';
import { Button, ConfirmDialog, Icon, Text, type IconName } from '@/components/ui';
import type { ColorToken } from '@/constants/colors';
import { useAccount } from '@/context/AccountContext';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useIsOnline } from '@/hooks/useIsOnline';

import { Bubble } from './Bubble';

const BUTTON_PROPS = { variant: 'secondary', size: 'small' } as const;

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

/** Only a refused message can be edited: the server may already hold one that got no response. */
function MessageActions({ message }: { message: QueuedMessage }) {
  const { messageDraft, messageOutbox } = useAccount();
  const { isSending } = useMessageSenderState();
  const showError = useErrorToast();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function discardMessage() {
    setIsDialogVisible(false);
    messageOutbox.discardMessage(message.id).catch(showError);
  }

  function moveToComposer() {
    messageDraft.appendText(message.body);
    discardMessage();
  }

  return (
    <View className="flex-row flex-wrap justify-end gap-2 pt-1">
      <Button label="Discard" onPress={() => setIsDialogVisible(true)} {...BUTTON_PROPS} />
      {message.refusal === null ? (
        <Button
          label="Try now"
          icon="refresh"
          loading={isSending}
          onPress={() => void messageOutbox.flush()}
          {...BUTTON_PROPS}
        />
      ) : (
        <Button label="Edit" icon="pencil" onPress={moveToComposer} {...BUTTON_PROPS} />
      )}
      <ConfirmDialog
        visible={isDialogVisible}
        title="Discard this message?"
        message="We’ll stop trying to send it."
        confirmLabel="Discard"
        destructive
        onConfirm={discardMessage}
        onCancel={() => setIsDialogVisible(false)}
      />
    </View>
  );
}

export function QueuedMessageRow({ message }: { message: QueuedMessage }) {
  const { queue } = useAccount().messageOutbox;
  const isOnline = useIsOnline();
  const { hasSendFailed } = useMessageSenderState();
  const { body, refusal } = message;
  const isRefused = refusal !== null;
  const isDelayed = !isRefused && (!isOnline || hasSendFailed);
  // A message that keeps failing holds back the later ones, so the user can discard it.
  const isBlockingQueue = isOnline && hasSendFailed && queue.findNextWaiting() === message;

  return (
    <View className="gap-1 px-4 py-1">
      <Bubble author="user" text={body} isUnsent={isDelayed || isRefused} />
      {isDelayed && (
        <StatusLine
          icon={isOnline ? 'time-outline' : 'cloud-offline-outline'}
          color="muted"
          text={
            isOnline ? 'Not sent yet · we’ll keep trying' : 'Offline · sends when you reconnect'
          }
        />
      )}
      {isRefused && <StatusLine icon="alert-circle" color="danger" text={`Not sent. ${refusal}`} />}
      {(isRefused || isBlockingQueue) && <MessageActions message={message} />}
    </View>
  );
}
