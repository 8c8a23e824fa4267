import type { Generated } from 'kysely';

export interface SpotsTables {
  spots: {
    id: string;
    ownerId: string;
    name: string;
    note: string;
    lat: number;
    lon: number;
    source: 'gps' | 'map';
    sharedFriends: Generated<boolean>;
    onWall: Generated<boolean>;
    createdAt: Generated<Date>;
    updatedAt: Generated<Date>;
  };
}
