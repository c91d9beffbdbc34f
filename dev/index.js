import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import App from 'veranda-mobile/App';

// Several native libraries throw when a browser imports them, so each side is loaded on demand.
const services =
  Platform.OS === 'web'
    ? require('./browser').createBrowserServices()
    : require('./phone').createPhoneServices();

registerRootComponent(() => <App services={services} />);
