import type { Analysis, FailureReason } from '@pinecap/contracts/analyses';
import type { Generated } from 'kysely';
import type { Identification } from '../../modules/analyses/identifier.ts';

export interface AnalysesTables {
  analyses: {
    id: Generated<string>;
    accountId: string;
    photoId: string;
    previousAnalysisId: string | null;
    idempotencyKey: string | null;
    quotaDate: string;
    status: Generated<Analysis['status']>;
    failureReason: FailureReason | null;
    identification: Identification | null;
    createdAt: Date;
    startedAt: Date | null;
  };
  dailyQuotas: {
    accountId: string;
    date: string;
    count: number;
    resetsAt: Date;
  };
}
