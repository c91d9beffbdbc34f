import { EmptyState, QueryState, ScreenFrame } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useMessages } from '../../hooks/messages/useMessages';
import MessageReader from './MessageReader';

/** The senior's messages. params.messageId opens one, and params.readsAloud speaks it. */
export default function MessagesScreen({ route }) {
  const { messageId, readsAloud = false } = route.params ?? {};
  const { translate } = useLocale();
  const { messages, loadNextPage, ...query } = useMessages();

  if (messages.length > 0) {
    return (
      <MessageReader
        messages={messages}
        initialMessageId={messageId}
        readsAloud={readsAloud}
        loadNextPage={loadNextPage}
      />
    );
  }

  const emptyState = (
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
