import HomeScreen from '../../screens/home/HomeScreen';
import WeatherLocationScreen from '../../screens/weather/WeatherLocationScreen';

export const routes = [
  {
    name: 'Home',
    component: HomeScreen,
    tab: { order: 1, icon: 'home', titleKey: 'common.tabs.home' },
  },
  { name: 'WeatherLocation', component: WeatherLocationScreen },
];
