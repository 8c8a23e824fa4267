import type { AccountsTables } from './accounts.tables.ts';
import type { AdsTables } from './ads.tables.ts';
import type { AlertsTables } from './alerts.tables.ts';
import type { AnalysesTables } from './analyses.tables.ts';
import type { FindsTables } from './finds.tables.ts';
import type { FriendsTables } from './friends.tables.ts';
import type { PhotosTables } from './photos.tables.ts';
import type { PlacesTables } from './places.tables.ts';
import type { SpeciesTables } from './species.tables.ts';
import type { SpotsTables } from './spots.tables.ts';
import type { SubscriptionsTables } from './subscriptions.tables.ts';
import type { TerrainTables } from './terrain.tables.ts';

export interface Tables
  extends
    AccountsTables,
    AdsTables,
    AlertsTables,
    AnalysesTables,
    FindsTables,
    FriendsTables,
    PhotosTables,
    PlacesTables,
    SpeciesTables,
    SpotsTables,
    SubscriptionsTables,
    TerrainTables {}
