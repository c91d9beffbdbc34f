import NoticeboardScreen from '../../screens/noticeboard/NoticeboardScreen';
import NoticeCardEditorScreen from '../../screens/noticeboard/NoticeCardEditorScreen';

export const routes = [
  { name: 'Noticeboard', component: NoticeboardScreen },
  { name: 'NoticeCardEditor', component: NoticeCardEditorScreen, autoReturn: 'editor' },
];

export const familyRows = [
  {
    order: 20,
    section: 'activities',
    icon: 'reader',
    titleKey: 'noticeboard.title',
    routeName: 'Noticeboard',
  },
];
