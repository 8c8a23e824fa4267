import type { Credentials } from '@pinecap/contracts/accounts';
import { formatRecoveryCode, RECOVERY_CODE_LENGTH } from '@pinecap/contracts/recovery';
import type { CoreDependencies } from '../../core-dependencies.ts';
import { ApiError } from '../../lib/api-error.ts';
import { getAddressKey, type RateLimitRule } from '../../lib/rate-limiter.ts';
import { generateCode, generateToken, hashSecret } from '../../lib/secrets.ts';
import { AccountsService } from '../accounts/index.ts';
import { deletePushToken } from '../alerts/index.ts';
import * as repository from './recovery.repository.ts';

const RECOVERY_ATTEMPT_LIMIT: RateLimitRule = {
  name: 'account recovery',
  maxCount: 10,
  windowSeconds: 3600,
};

export class RecoveryService {
  constructor(private readonly dependencies: CoreDependencies) {}

  /** Replaces the account's recovery code. Only its hash is stored. */
  async createRecoveryCode(accountId: string): Promise<string> {
    const code = generateCode(RECOVERY_CODE_LENGTH);
    await repository.updateRecoveryCodeHash(
      this.dependencies.database,
      accountId,
      hashSecret(code),
    );
    return formatRecoveryCode(code);
  }

  /** Replaces the account's token. The code stays valid, so a lost response can be retried. */
  async recoverAccount(code: string, clientAddress: string): Promise<Credentials> {
    const { database, rateLimiter } = this.dependencies;
    await rateLimiter.consume(RECOVERY_ATTEMPT_LIMIT, getAddressKey(clientAddress));
    const token = generateToken();
    const accountId = await database.transaction().execute(async (transaction) => {
      const id = await repository.replaceTokenHash(
        transaction,
        hashSecret(code),
        hashSecret(token),
      );
      if (!id) throw new ApiError('recovery_code_not_found', 'recoveryCode matches no account');
      await deletePushToken(transaction, id);
      return id;
    });
    return { token, account: await new AccountsService(this.dependencies).getAccount(accountId) };
  }
}
