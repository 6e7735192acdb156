import { useMemo, useRef, type ComponentProps } from 'react';
import { View } from 'react-native';
import { disableMaintenanceNotice, GiftedChat } from 'react-native-gifted-chat';

import { useCoachMessagesQuery } from '@/api/coach';
import { useMessageSenderState, useQueuedMessages } from '@/coach/hooks';
import { Icon } from '@/components/ui';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useIsOnline } from '@/hooks/useIsOnline';

import { Composer } from './Composer';
import { DaySeparator } from './DaySeparator';
import { EarlierMessagesLoader } from './EarlierMessagesLoader';
import { QueuedMessageRow } from './QueuedMessageRow';
import { QuickReplies } from './QuickReplies';
import { StoredMessageRow } from './StoredMessageRow';
import {
  createThreadItems,
  findQuickReplyMessage,
  isWaitingItem,
  type ThreadItem,
} from './threadItems';
import { ThreadPlaceholder } from './ThreadPlaceholder';
import { TypingIndicator } from './TypingIndicator';
import { useReadReceipt } from './useReadReceipt';

disableMaintenanceNotice();

type ChatProps = ComponentProps<typeof GiftedChat<ThreadItem>>;
type ListRef = NonNullable<ChatProps['messagesContainerRef']>;

// The view measures its own position, so the header and the bars below it need no offset.
const KEYBOARD_AVOIDING_PROPS = {
  behavior: 'padding',
  automaticOffset: true,
  keyboardVerticalOffset: 0,
} as const;

const renderMessage: ChatProps['renderMessage'] = ({ currentMessage: item }) =>
  item.source === 'server' ? (
    <StoredMessageRow message={item.message} />
  ) : (
    <QueuedMessageRow message={item.message} />
  );

/** `isVisible` is false while another screen or app covers the thread. */
export function Thread({ isVisible }: { isVisible: boolean }) {
  const { haptics } = useServices();
  const { messageOutbox } = useAccount();
  const { colors } = useTheme();
  const showError = useErrorToast();
  const isOnline = useIsOnline();
  const query = useCoachMessagesQuery();
  const queuedMessages = useQueuedMessages();
  const { hasSendFailed } = useMessageSenderState();
  // GiftedChat's type omits the null that a ref holds before mounting.
  const listRef = useRef<ListRef['current']>(null) as ListRef;
  const isStoringRef = useRef(false);

  const items = useMemo(
    () => createThreadItems(query.data, queuedMessages),
    [query.data, queuedMessages],
  );
  const firstPage = query.data?.pages[0];
  const quickReplyMessage = findQuickReplyMessage(items);
  const isAwaitingReply = isOnline && !hasSendFailed && items.some(isWaitingItem);
  const starters = items.length > 0 && !quickReplyMessage ? (firstPage?.starters ?? []) : [];

  useReadReceipt(firstPage, isVisible);

  async function sendMessage(body: string, quickReplyMessageId?: string): Promise<boolean> {
    try {
      await messageOutbox.addMessage(body, quickReplyMessageId);
    } catch (error) {
      showError(error);
      return false;
    }
    haptics.play('selection');
    listRef.current?.scrollToOffset({ offset: 0 });
    return true;
  }

  /** Sends a starter or a quick reply. A double tap sends it once. */
  async function sendSuggestion(body: string, quickReplyMessageId?: string): Promise<void> {
    const isWaiting = items.some((item) => isWaitingItem(item) && item.text === body);
    if (isWaiting || isStoringRef.current) return;
    isStoringRef.current = true;
    await sendMessage(body, quickReplyMessageId);
    isStoringRef.current = false;
  }

  function renderFooter() {
    if (isAwaitingReply) return <TypingIndicator />;
    if (!quickReplyMessage) return null;
    return (
      <QuickReplies
        labels={quickReplyMessage.quick_replies}
        onSelect={(label) => void sendSuggestion(label, quickReplyMessage.id)}
      />
    );
  }

  return (
    <GiftedChat<ThreadItem>
      messages={items}
      messagesContainerRef={listRef}
      isAlignedTop
      isDayAnimationEnabled={false}
      isScrollToBottomEnabled
      scrollToBottomOffset={600}
      scrollToBottomContentStyle={{
        width: 44,
        height: 44,
        borderRadius: 22,
        backgroundColor: colors.track,
      }}
      scrollToBottomComponent={() => (
        <View accessible role="button" aria-label="Go to the latest message">
          <Icon name="chevron-down" />
        </View>
      )}
      disableKeyboardProvider
      keyboardAvoidingViewProps={KEYBOARD_AVOIDING_PROPS}
      listProps={{
        contentContainerStyle: { paddingVertical: 4 },
        onEndReachedThreshold: 1,
        // GiftedChat's `renderChatEmpty` draws its content upside down.
        inverted: items.length > 0,
        ListEmptyComponent: (
          <View className="grow">
            <ThreadPlaceholder query={query} onSend={(body) => void sendSuggestion(body)} />
          </View>
        ),
      }}
      loadEarlierMessagesProps={{
        isAvailable: query.hasNextPage,
        isLoading: query.isFetching,
        isInfiniteScrollEnabled: !query.isFetchNextPageError,
        onPress: () => void query.fetchNextPage(),
      }}
      renderLoadEarlier={() => <EarlierMessagesLoader query={query} />}
      renderDay={({ createdAt }) => <DaySeparator time={new Date(createdAt)} />}
      renderMessage={renderMessage}
      renderFooter={renderFooter}
      renderInputToolbar={() => (
        <Composer
          isVisible={isVisible}
          starters={starters}
          onSend={sendMessage}
          onSelectStarter={(starter) => void sendSuggestion(starter)}
        />
      )}
    />
  );
}
