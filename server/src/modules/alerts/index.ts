import type { CoreDependencies } from '../../core-dependencies.ts';
import type { ServerModule } from '../../server-module.ts';
import type { PushSender } from './push-sender.ts';
import type { WeatherSource } from './weather-source.ts';

export interface AlertsDependencies extends CoreDependencies {
  weatherSource: WeatherSource | null;
  pushSender: PushSender | null;
}

export function createAlertsModule(_dependencies: AlertsDependencies): ServerModule {
  return {};
}
