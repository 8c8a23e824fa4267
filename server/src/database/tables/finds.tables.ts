import type { ReportReason, Visibility } from '@pinecap/contracts/finds';
import type { GeneratedAlways } from 'kysely';

export interface FindsTables {
  finds: {
    id: string;
    ownerId: string;
    photoId: string;
    species: string;
    lat: number;
    lon: number;
    visibility: Visibility;
    createdAt: Date;
  };
  findTombstones: { ownerId: string; findId: string };
  reports: {
    reporterId: string;
    findId: string | null;
    spotId: string | null;
    contentId: GeneratedAlways<string>;
    reason: ReportReason;
    createdAt: Date;
    resolvedAt: Date | null;
  };
  wallRemovals: { spotId: string };
}
