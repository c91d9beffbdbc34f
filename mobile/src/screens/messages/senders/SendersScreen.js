import { StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  LinkRow,
  QueryState,
  RowGroup,
  ScreenFrame,
  ScreenList,
  SurfaceCard,
  SwitchRow,
} from '../../../components';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useInbox } from '../../../hooks/messages/useInbox';
import { useSenders } from '../../../hooks/messages/useSenders';
import { useAsyncAction } from '../../../hooks/ui/useAsyncAction';
import { spacing } from '../../../theme';
import OfflineBanner from '../../shared/OfflineBanner';
import FailedWritesBanner from '../../sync/FailedWritesBanner';
import SenderAvatar from '../SenderAvatar';

function SenderRow({ sender, onPress }) {
  const { translate } = useLocale();
  const { shouldStack } = useLayout();
  return (
    <SurfaceCard isPadded={false}>
      <LinkRow
        leading={!shouldStack && <SenderAvatar sender={sender} />}
        title={sender.name ?? translate('messages.unknownSender')}
        value={sender.isBlocked && translate('messages.senders.blocked')}
        subtitle={sender.displayNumber}
        onPress={onPress}
      />
    </SurfaceCard>
  );
}

function SendersHeader() {
  const { translate } = useLocale();
  const { inbox, saveInbox } = useInbox();
  const [runSave, isSaving] = useAsyncAction(saveInbox);
  return (
    <View style={styles.header}>
      <OfflineBanner message={translate('messages.offline')} />
      <FailedWritesBanner resourceName="messageSenders" />
      {inbox && (
        <RowGroup note={translate('messages.senders.namedOnlyNote')}>
          <SwitchRow
            icon="shield-checkmark"
            title={translate('messages.senders.namedOnly')}
            value={inbox.acceptsNamedSendersOnly}
            isDisabled={isSaving}
            onChange={(acceptsNamedSendersOnly) => runSave({ acceptsNamedSendersOnly })}
          />
        </RowGroup>
      )}
    </View>
  );
}

export default function SendersScreen() {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { senders, ...query } = useSenders();
  const emptyState = <EmptyState icon="people" message={translate('messages.senders.empty')} />;
  const addButton = (
    <Button
      icon="add"
      label={translate('messages.senders.add')}
      onPress={() => openRoute('SenderEditor')}
    />
  );

  return (
    <ScreenFrame title={translate('messages.senders.title')} footer={addButton} body="fixed">
      <ScreenList
        data={senders}
        keyExtractor={({ id }) => id}
        renderItem={({ item: sender }) => (
          <SenderRow sender={sender} onPress={() => openRoute('SenderEditor', { sender })} />
        )}
        ListHeaderComponent={<SendersHeader />}
        ListEmptyComponent={<QueryState isEmpty query={query} emptyState={emptyState} />}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.xl },
});
