import FamilyOverviewScreen from '../../screens/family/FamilyOverviewScreen';

export const routes = [
  {
    name: 'Family',
    component: FamilyOverviewScreen,
    tab: { order: 4, icon: 'people', titleKey: 'common.tabs.family' },
  },
];
