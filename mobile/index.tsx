import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './src/app';
import { createDeviceServices } from './src/app/services';

void preventAutoHideAsync();
const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => <App services={services} />);
