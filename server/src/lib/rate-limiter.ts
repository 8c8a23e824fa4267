import ipaddr from 'ipaddr.js';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './api-error.ts';

export interface RateLimitRule {
  name: string;
  maxCount: number;
  windowSeconds: number;
  /** Limits on guessing a secret ignore `RATE_LIMIT_MULTIPLIER`. */
  isFixed?: boolean;
}

/** Counts requests in PostgreSQL, so a limit holds across all API processes. */
export class RateLimiter {
  private readonly limiters = new Map<string, RateLimiterPostgres>();

  constructor(
    private readonly pool: Pool,
    private readonly multiplier: number,
  ) {}

  /** Throws `rate_limited` when `key` has used up `rule.maxCount`. */
  async consume(rule: RateLimitRule, key: string): Promise<void> {
    const limiter = this.getLimiter(rule);
    try {
      await limiter.consume(key);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      throw new ApiError(
        'rate_limited',
        `${rule.name} is limited to ${limiter.points} per ${rule.windowSeconds} seconds`,
        { retryAfterSeconds: Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)) },
      );
    }
  }

  /** Reverses one `consume`, for rules that count only failed attempts. */
  async refund(rule: RateLimitRule, key: string): Promise<void> {
    await this.getLimiter(rule).reward(key);
  }

  private getLimiter(rule: RateLimitRule): RateLimiterPostgres {
    const limiter =
      this.limiters.get(rule.name) ??
      new RateLimiterPostgres({
        storeClient: this.pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: rule.name,
        points: rule.isFixed ? rule.maxCount : rule.maxCount * this.multiplier,
        duration: rule.windowSeconds,
      });
    this.limiters.set(rule.name, limiter);
    return limiter;
  }
}

/** Returns the rate limit key of a client address. One IPv6 subscriber owns a whole /64. */
export function getAddressKey(address: string): string {
  if (!ipaddr.isValid(address)) return 'invalid';
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}
