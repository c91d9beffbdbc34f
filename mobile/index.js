import { registerRootComponent } from 'expo';
import App from './App';
import { createDeviceServices } from './src/device';
import { withReloadAfterRemount } from './src/device/system/withReloadAfterRemount';

const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(withReloadAfterRemount(() => <App services={services} />));
