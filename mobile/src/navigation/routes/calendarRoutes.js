import CalendarScreen from '../../screens/calendar/CalendarScreen';
import EventEditorScreen from '../../screens/calendar/editor/EventEditorScreen';
import PastEventsScreen from '../../screens/calendar/PastEventsScreen';
import ReminderHost from '../../screens/calendar/ReminderHost';

export const routes = [
  {
    name: 'Calendar',
    component: CalendarScreen,
    tab: { order: 3, icon: 'calendar', titleKey: 'common.tabs.calendar' },
  },
  { name: 'PastEvents', component: PastEventsScreen },
  { name: 'EventEditor', component: EventEditorScreen, autoReturn: 'editor' },
];

export const hosts = [ReminderHost];
