import type { Generated } from 'kysely';

export interface PhotosTables {
  photos: {
    id: Generated<string>;
    ownerId: string | null;
    createdAt: Generated<Date>;
  };
}
