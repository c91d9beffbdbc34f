import { registerRootComponent } from 'expo';
import App from './App';
import { createDeviceServices } from './src/device';

const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => <App services={services} />);
