import type { Generated } from 'kysely';

export interface AccountsTables {
  accounts: {
    id: Generated<string>;
    name: string;
    friendCode: string;
    tokenHash: Buffer;
    recoveryCodeHash: Buffer | null;
    timeZone: Generated<string>;
    alertsOn: Generated<boolean>;
    lastLat: number | null;
    lastLon: number | null;
    proUntil: Date | null;
    trialUsed: Generated<boolean>;
    createdAt: Generated<Date>;
  };
}
