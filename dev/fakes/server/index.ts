import { FakeIdentifier } from './fake-identifier.ts';
import { FakePurchaseVerifier } from './fake-purchase-verifier.ts';
import { FakePushSender } from './fake-push-sender.ts';
import { FakeWeatherSource } from './fake-weather-source.ts';

export function createServerFakes() {
  return {
    identifier: new FakeIdentifier(),
    weatherSource: new FakeWeatherSource(),
    pushSender: new FakePushSender(),
    purchaseVerifier: new FakePurchaseVerifier(),
  };
}
