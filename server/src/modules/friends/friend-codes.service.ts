import { FRIEND_CODE_LENGTH } from '@pinecap/contracts/accounts';
import type { OwnFriendCode, PublicProfile } from '@pinecap/contracts/friends';
import pLimit from 'p-limit';
import type { CoreDependencies } from '../../core-dependencies.ts';
import type { Database } from '../../database/connection.ts';
import { ApiError } from '../../lib/api-error.ts';
import { getAddressKey, type RateLimitRule } from '../../lib/rate-limiter.ts';
import { generateCode } from '../../lib/secrets.ts';
import * as repository from './friend-codes.repository.ts';

const UNKNOWN_CODE_ACCOUNT_LIMIT: RateLimitRule = {
  name: 'unknown friend code by account',
  maxCount: 10,
  windowSeconds: 3600,
  isFixed: true,
};
const UNKNOWN_CODE_ADDRESS_LIMIT: RateLimitRule = {
  name: 'unknown friend code by address',
  maxCount: 200,
  windowSeconds: 3600,
  isFixed: true,
};
const CODE_REPLACEMENT_LIMIT: RateLimitRule = {
  name: 'friend code replacement',
  maxCount: 20,
  windowSeconds: 3600,
};

/** A lookup counts as unknown until it succeeds, so a burst of valid codes must queue. */
const MAX_CONCURRENT_LOOKUPS = 4;

export class FriendCodesService {
  private readonly queueLookup = pLimit(MAX_CONCURRENT_LOOKUPS);

  constructor(private readonly dependencies: CoreDependencies) {}

  /** Counts the attempt before the lookup, so parallel guesses cannot exceed the limits. */
  resolveCode(
    accountId: string,
    friendCode: string,
    clientAddress: string,
  ): Promise<PublicProfile> {
    const { database, rateLimiter } = this.dependencies;
    const addressKey = getAddressKey(clientAddress);
    return this.queueLookup(async () => {
      await rateLimiter.consume(UNKNOWN_CODE_ACCOUNT_LIMIT, accountId);
      await rateLimiter.consume(UNKNOWN_CODE_ADDRESS_LIMIT, addressKey);
      const owner = await requireCodeOwner(database, friendCode, accountId);
      await rateLimiter.refund(UNKNOWN_CODE_ACCOUNT_LIMIT, accountId);
      await rateLimiter.refund(UNKNOWN_CODE_ADDRESS_LIMIT, addressKey);
      return owner;
    });
  }

  async replaceCode(accountId: string): Promise<OwnFriendCode> {
    const { database, rateLimiter } = this.dependencies;
    await rateLimiter.consume(CODE_REPLACEMENT_LIMIT, accountId);
    let friendCode: string;
    do {
      friendCode = generateCode(FRIEND_CODE_LENGTH);
    } while (await repository.isCodeTaken(database, friendCode));
    await repository.updateFriendCode(database, accountId, friendCode);
    return { friendCode };
  }
}

export async function requireCodeOwner(
  database: Database,
  friendCode: string,
  requesterId: string,
): Promise<PublicProfile> {
  const owner = await repository.findCodeOwner(database, friendCode, requesterId);
  if (!owner) throw new ApiError('friend_code_not_found', 'friendCode: matches no account');
  return owner;
}
