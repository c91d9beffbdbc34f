import HomeScreen from '../../screens/home/HomeScreen';
import ConflictsScreen from '../../screens/sync/ConflictsScreen';
import WeatherLocationScreen from '../../screens/weather/WeatherLocationScreen';

export const routes = [
  {
    name: 'Home',
    component: HomeScreen,
    tab: { order: 1, icon: 'home', titleKey: 'common.tabs.home' },
  },
  { name: 'Conflicts', component: ConflictsScreen },
  { name: 'WeatherLocation', component: WeatherLocationScreen },
];
