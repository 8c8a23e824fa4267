import { createDeviceServices } from '@pinecap/mobile/app/services';
import { registerRootComponent } from 'expo';
import { FakeAdProvider } from '../fakes/app/ads';
import { FakeBilling } from '../fakes/app/billing';
import { AppWithTestLogins } from '../fakes/app/test-logins';

const services = {
  ...createDeviceServices(process.env.EXPO_PUBLIC_API_URL),
  ads: new FakeAdProvider(),
  billing: new FakeBilling(),
};

registerRootComponent(() => <AppWithTestLogins services={services} />);
