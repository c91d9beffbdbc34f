import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  EmptyState,
  QueryState,
  ScreenFrame,
  ScreenList,
  Skeleton,
} from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { useNotifications } from '../../hooks/notifications/useNotifications';
import { useSeenNotifications } from '../../hooks/notifications/useSeenNotifications';
import { useSystemSettingsAction } from '../../hooks/permissions/useSystemSettingsAction';
import { useStories } from '../../hooks/stories/useStories';
import { useIsForeground } from '../../hooks/ui/useIsForeground';
import { spacing } from '../../theme';
import { isAboutStory } from '../../utils/notifications/notificationKinds';
import OfflineBanner from '../shared/OfflineBanner';
import NotificationCard from './NotificationCard';

function PermissionBanner() {
  const { translate } = useLocale();
  const settingsAction = useSystemSettingsAction();
  const { status, acceptOffer } = useNotificationPermission();

  if (status === 'undetermined') {
    return (
      <Banner
        tone="accent"
        icon="notifications"
        message={translate('notifications.permission.purpose')}
        action={{ label: translate('notifications.permission.accept'), onPress: acceptOffer }}
      />
    );
  }
  if (status !== 'denied') return null;
  return (
    <Banner
      icon="notifications-off"
      message={translate('notifications.permission.denied')}
      action={settingsAction}
    />
  );
}

/** Marks visible notifications as seen, and returns a predicate for those unseen before this visit. */
function useIsNewInVisit(notifications) {
  const { isUnseen, markSeen } = useSeenNotifications();
  const [wasUnseen] = useState(() => isUnseen);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isFocused && isForeground) markSeen(notifications);
  }, [isFocused, isForeground, markSeen, notifications]);

  return wasUnseen;
}

function NextPageStatus({ error, onRetry }) {
  const { translate } = useLocale();
  const action = { label: translate('common.retry'), onPress: onRetry };
  return (
    <View style={styles.footer}>
      {error ? (
        <Banner message={translate('notifications.pageFailed')} action={action} />
      ) : (
        <Skeleton count={1} />
      )}
    </View>
  );
}

export default function NotificationListScreen() {
  const { translate } = useLocale();
  const { notifications, hasNextPage, nextPageError, loadNextPage, ...query } = useNotifications();
  const { stories, ...storyQuery } = useStories();
  const isNew = useIsNewInVisit(notifications);
  const areStoriesLoaded = !storyQuery.isLoading && !storyQuery.error;

  function renderNotification({ item: notification }) {
    const story = stories.find(({ id }) => id === notification.storyId);
    return (
      <NotificationCard
        notification={notification}
        story={story}
        isStoryDeleted={isAboutStory(notification) && areStoriesLoaded && !story}
        isNew={isNew(notification)}
      />
    );
  }

  const emptyState = <EmptyState icon="notifications" {...translate('notifications.empty')} />;

  return (
    <ScreenFrame title={translate('notifications.title')} body="fixed">
      <ScreenList
        testID="notification-list"
        data={notifications}
        keyExtractor={({ id }) => id}
        renderItem={renderNotification}
        onEndReached={hasNextPage ? loadNextPage : undefined}
        ListHeaderComponent={
          <View style={styles.header}>
            {!query.error && <OfflineBanner message={translate('notifications.offline')} />}
            <PermissionBanner />
          </View>
        }
        ListEmptyComponent={<QueryState isEmpty query={query} emptyState={emptyState} />}
        ListFooterComponent={
          hasNextPage ? <NextPageStatus error={nextPageError} onRetry={loadNextPage} /> : null
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
  footer: { marginTop: spacing.md },
});
