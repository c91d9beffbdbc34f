import { useState } from 'react';
import { EmptyState, QueryState, ScreenFrame } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useMessages } from '../../hooks/messages/useMessages';
import MessageReader from './MessageReader';

function findFirstMessageId(messages) {
  return (messages.find(({ isRead }) => !isRead) ?? messages[0]).id;
}

/**
 * The senior's messages from the newest unread one, or those with params.messageIds in that order.
 * params.readsAloud speaks them. Only the senior's own press moves to another message, because
 * showing one marks it as read.
 */
export default function MessagesScreen({ route }) {
  const { messageIds = [], readsAloud = false } = route.params ?? {};
  const { translate } = useLocale();
  const { messages, loadNextPage, ...query } = useMessages();
  const [messageId, setMessageId] = useState(messageIds[0]);
  const hasMessages = messages.length > 0;
  const openFirstMessage = () => setMessageId(findFirstMessageId(messages));
  if (!messageId && hasMessages) openFirstMessage();
  const message = messages.find(({ id }) => id === messageId);

  if (message) {
    const offeredMessages = messageIds.flatMap((id) => messages.filter((other) => other.id === id));
    return (
      <MessageReader
        messages={messageIds.includes(messageId) ? offeredMessages : messages}
        message={message}
        readsAloud={readsAloud}
        onOpen={setMessageId}
        loadNextPage={loadNextPage}
      />
    );
  }

  const emptyState = hasMessages ? (
    <EmptyState
      icon="chatbubble"
      title={translate('messages.removed.title')}
      action={{
        icon: 'chatbubbles',
        label: translate('messages.removed.action'),
        onPress: openFirstMessage,
      }}
    />
  ) : (
    <EmptyState
      icon="chatbubble"
      title={translate('messages.empty.title')}
      message={translate('messages.empty.message')}
    />
  );
  return (
    <ScreenFrame title={translate('messages.title')} body="fixed">
      <QueryState isEmpty query={query} emptyState={emptyState} />
    </ScreenFrame>
  );
}
