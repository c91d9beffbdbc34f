import NotificationHost from '../../screens/notifications/NotificationHost';
import NotificationListScreen from '../../screens/notifications/NotificationListScreen';
import NotificationsLinkRow from '../../screens/notifications/NotificationsLinkRow';
import StatsScreen from '../../screens/stats/StatsScreen';

export const routes = [
  { name: 'Stats', component: StatsScreen },
  { name: 'Notifications', component: NotificationListScreen },
];

export const hosts = [NotificationHost];

export const familyRows = [
  {
    order: 40,
    section: 'activities',
    icon: 'bar-chart',
    titleKey: 'stats.title',
    routeName: 'Stats',
  },
  {
    order: 50,
    section: 'activities',
    icon: 'notifications',
    titleKey: 'notifications.title',
    routeName: 'Notifications',
    component: NotificationsLinkRow,
  },
];
