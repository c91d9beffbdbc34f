import { StyleSheet, View } from 'react-native';
import {
  Badge,
  Button,
  EmptyState,
  LinkRow,
  QueryState,
  RowGroup,
  ScreenFrame,
  ScreenList,
} from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { useMessageAvailability } from '../../hooks/messages/useMessageAvailability';
import { useMessages } from '../../hooks/messages/useMessages';
import { spacing } from '../../theme';
import OfflineBanner from '../shared/OfflineBanner';
import DeleteMessageButton from './DeleteMessageButton';
import MessagePanel from './MessagePanel';
import PhoneNumberCard from './PhoneNumberCard';

function InboxItem({ message }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { isSenior } = useSession();
  const { sender, isRead } = message;
  return (
    <MessagePanel message={message}>
      <View style={styles.statusRow}>
        <View style={styles.status}>
          {isRead ? (
            <Badge tone="success" icon="checkmark-done" label={translate('messages.inbox.read')} />
          ) : (
            <Badge icon="time" label={translate('messages.inbox.unread')} />
          )}
        </View>
        {/* FlashList recycles rows, so the key resets a pending deletion's spinner. */}
        {!isSenior && <DeleteMessageButton key={message.id} message={message} />}
      </View>
      {!sender.name && (
        <Button
          variant="tinted"
          shape="compact"
          label={translate('messages.inbox.nameOrBlock')}
          onPress={() => openRoute('SenderEditor', { sender })}
        />
      )}
    </MessagePanel>
  );
}

function InboxHeader({ canReadMessages }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  return (
    <View style={styles.header}>
      <OfflineBanner message={translate('messages.offline')} />
      <PhoneNumberCard />
      {canReadMessages && (
        <RowGroup>
          <LinkRow
            icon="people"
            title={translate('messages.senders.title')}
            onPress={() => openRoute('Senders')}
          />
        </RowGroup>
      )}
    </View>
  );
}

/** The family's view of the messages. It marks nothing as read, also on the senior's device. */
export default function InboxScreen() {
  const { translate } = useLocale();
  const { canReadMessages } = useMessageAvailability();
  const { messages, loadNextPage, ...query } = useMessages();
  const emptyState = (
    <EmptyState
      icon="chatbubbles"
      title={translate('messages.empty.title')}
      message={translate('messages.inbox.empty')}
    />
  );

  return (
    <ScreenFrame title={translate('messages.title')} body="fixed">
      <ScreenList
        data={messages}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <InboxItem message={item} />}
        onEndReached={loadNextPage}
        ListHeaderComponent={<InboxHeader canReadMessages={canReadMessages} />}
        ListEmptyComponent={
          canReadMessages ? <QueryState isEmpty query={query} emptyState={emptyState} /> : null
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  status: { maxWidth: '100%' },
  header: { gap: spacing.md, paddingBottom: spacing.xl },
});
