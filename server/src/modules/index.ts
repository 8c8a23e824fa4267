import type { ServerModule } from '../server-module.ts';
import { createAccountsModule } from './accounts/index.ts';
import { createAdsModule } from './ads/index.ts';
import { type AlertsDependencies, createAlertsModule } from './alerts/index.ts';
import { type AnalysesDependencies, createAnalysesModule } from './analyses/index.ts';
import { createDataExportModule } from './data-export/index.ts';
import { createFindsModule } from './finds/index.ts';
import { createFriendsModule } from './friends/index.ts';
import { createModerationModule } from './moderation/index.ts';
import { createPhotosModule } from './photos/index.ts';
import { createPlacesModule } from './places/index.ts';
import { createRecoveryModule } from './recovery/index.ts';
import { createSharedSpotsModule } from './shared-spots/index.ts';
import { createSpeciesModule } from './species/index.ts';
import { createSpotsModule } from './spots/index.ts';
import {
  type SubscriptionsDependencies,
  createSubscriptionsModule,
} from './subscriptions/index.ts';
import { createTerrainModule } from './terrain/index.ts';

export type ServerDependencies = AlertsDependencies &
  AnalysesDependencies &
  SubscriptionsDependencies;

export function createModules(dependencies: ServerDependencies): ServerModule[] {
  const modules = [
    createAccountsModule(dependencies),
    createAdsModule(dependencies),
    createAlertsModule(dependencies),
    createAnalysesModule(dependencies),
    createFindsModule(dependencies),
    createFriendsModule(dependencies),
    createModerationModule(dependencies),
    createPhotosModule(dependencies),
    createPlacesModule(dependencies),
    createRecoveryModule(dependencies),
    createSharedSpotsModule(dependencies),
    createSpeciesModule(dependencies),
    createSpotsModule(dependencies),
    createSubscriptionsModule(dependencies),
    createTerrainModule(dependencies),
  ];
  return [...modules, createDataExportModule(dependencies, modules)];
}
