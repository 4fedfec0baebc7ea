import { getTableName, lt } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { AppContext } from '../context.js';
import { rateLimits } from '../database/schema/index.js';
import { DomainError } from '../domain/errors/DomainError.js';
import { hashSecret } from '../domain/secrets.js';
import { findStoredKey, type IdempotencyScope } from './idempotency.js';

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowSeconds: number;
}

/**
 * Counts one request by `subject` (an id, email or IP address) across all server processes.
 * It queries the pool, so call it outside transactions. Windows follow the system clock, not the injected one.
 */
export async function consumeRateLimit(context: AppContext, limit: RateLimit, subject: string): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: context.database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxRequestCount,
    duration: limit.windowSeconds,
  });
  try {
    await limiter.consume(hashSecret(subject));
  } catch (error) {
    if (error instanceof RateLimiterRes) {
      throw new DomainError(
        'RATE_LIMITED',
        `${limit.name} allows ${limit.maxRequestCount} requests in ${limit.windowSeconds} s`,
        {
          retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000),
        },
      );
    }
    throw error;
  }
}

/** Counts one request by the caller of `scope`. A retry of a committed request is admitted, so that it gets its result. */
export async function consumeCallerRateLimit(
  context: AppContext,
  limit: RateLimit,
  scope: IdempotencyScope,
): Promise<void> {
  try {
    await consumeRateLimit(context, limit, scope.callerId);
  } catch (error) {
    if (!(await findStoredKey(context.database, scope))) {
      throw error;
    }
  }
}

export async function deleteExpiredRateLimits(context: AppContext): Promise<void> {
  await context.database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
