import type { ColumnType, Generated } from 'kysely';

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
    /** A bigint, which the driver returns as a string. */
    revision: ColumnType<string, number | undefined, number>;
    createdAt: Generated<Date>;
    updatedAt: Generated<Date>;
  };
  spotTombstones: {
    ownerId: string;
    spotId: string;
    /** False when the delete request arrived before any request that created the spot. */
    wasStored: boolean;
  };
}
