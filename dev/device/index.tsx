import { createDeviceServices } from '@pinecap/mobile/app/services';
import { registerRootComponent } from 'expo';
import { FakeAdProvider, PREVIEW_AD_OPTIONS } from '../fakes/app/ads';
import { FakeBilling } from '../fakes/app/billing';
import { AppWithTestLogins } from '../fakes/app/test-logins';

const services = {
  ...createDeviceServices(process.env.EXPO_PUBLIC_API_URL),
  ads: new FakeAdProvider(PREVIEW_AD_OPTIONS),
  billing: new FakeBilling(),
};

registerRootComponent(() => <AppWithTestLogins services={services} />);
