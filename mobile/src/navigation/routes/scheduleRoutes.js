import ScheduleEditorScreen from '../../screens/schedules/ScheduleEditorScreen';
import SchedulesScreen from '../../screens/schedules/SchedulesScreen';

export const routes = [
  { name: 'Schedules', component: SchedulesScreen },
  { name: 'ScheduleEditor', component: ScheduleEditorScreen, autoReturn: 'editor' },
];

export const familyRows = [
  {
    order: 30,
    section: 'activities',
    icon: 'alarm',
    titleKey: 'schedules.title',
    routeName: 'Schedules',
  },
];
