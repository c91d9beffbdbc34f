import HomeScreen from '../../screens/home/HomeScreen';

export const routes = [
  {
    name: 'Home',
    component: HomeScreen,
    tab: { order: 1, icon: 'home', titleKey: 'common.tabs.home' },
  },
];
