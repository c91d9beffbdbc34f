import { registerRootComponent } from 'expo';
import App from './App';
import { createDeviceServices } from './src/device';
import { useReloadAfterRemount } from './src/device/system/useReloadAfterRemount';

const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL);

function Root() {
  useReloadAfterRemount();
  return <App services={services} />;
}

registerRootComponent(Root);
