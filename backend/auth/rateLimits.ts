import {ApiError} from '@aotoji/books/api/errors';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import type {BackendContext} from '../context';
import type {Queryable} from '../database/pool';
import {computeDigest} from './secrets';

export interface RateLimitRule {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** Counts per subject (a user id, e-mail or IP address) in PostgreSQL, across backend processes. */
export function createRateLimit(
  {pool, secretKey}: BackendContext,
  {name, maxCount, windowSeconds}: RateLimitRule,
) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: windowSeconds,
  });

  /** Rejects with rate_limited once `subject` is over the limit. */
  async function consume(subject: string): Promise<void> {
    await limiter.consume(computeDigest(secretKey, subject)).catch((error: unknown) => {
      if (!(error instanceof RateLimiterRes)) throw error;
      const retrySeconds = Math.ceil(error.msBeforeNext / 1000);
      throw new ApiError(
        'rate_limited',
        `Rate limit "${name}" exceeded; retry in ${retrySeconds} s`,
      );
    });
  }

  /** Counts `attempt` only if it rejects. It is charged first, so parallel attempts count too. */
  async function limitFailures<Result>(
    subject: string,
    attempt: () => Promise<Result>,
  ): Promise<Result> {
    await consume(subject);
    const result = await attempt();
    await limiter.reward(computeDigest(secretKey, subject));
    return result;
  }

  return {consume, limitFailures};
}

/** Deletes the counters of every rule for these subjects. */
export async function deleteRateLimits(
  database: Queryable,
  secretKey: Buffer,
  subjects: readonly string[],
): Promise<void> {
  await database.query("DELETE FROM rate_limits WHERE split_part(key, ':', 2) = ANY($1)", [
    subjects.map(subject => computeDigest(secretKey, subject)),
  ]);
}

export async function deleteExpiredRateLimits({pool}: BackendContext): Promise<void> {
  // The library reads the system clock, not getNow.
  await pool.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
}
