import { hash } from "node:crypto";
import { getTableName } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import type { Database } from "./database";
import { rateLimits } from "./rate-limits.table";
import { ServiceUnavailableError } from "./service-unavailable.error";

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** Counts in PostgreSQL, across processes. Call it outside transactions: it takes a connection. */
export interface RateLimiter {
  /** Counts one use of `key`, and rejects with `RateLimitError` past `limit.maxCount`. */
  consumeQuota(limit: RateLimit, key: string): Promise<void>;
  /** Takes back one use, for limits that count failures only. */
  refundQuota(limit: RateLimit, key: string): Promise<void>;
}

/** Answered with 429 and `Retry-After`. */
export class RateLimitError extends Error {
  readonly retryAfterSeconds: number;

  constructor(limit: RateLimit, retryAfterSeconds: number) {
    super(`Rate limit "${limit.name}" of ${limit.maxCount} in ${limit.windowSeconds} s exceeded`);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Keys hold mail and IP addresses of any length, so only their digests are stored. */
function hashKey(key: string): string {
  return hash("sha256", key, "base64url");
}

export function createRateLimiter(database: Database): RateLimiter {
  const limitersByName = new Map<string, RateLimiterPostgres>();

  function getLimiter(limit: RateLimit): RateLimiterPostgres {
    const limiter =
      limitersByName.get(limit.name) ??
      new RateLimiterPostgres({
        storeClient: database.$client,
        storeType: "pool",
        tableName: getTableName(rateLimits),
        tableCreated: true,
        // The hourly maintenance job deletes expired rows, once for all processes.
        clearExpiredByTimeout: false,
        keyPrefix: limit.name,
        points: limit.maxCount,
        duration: limit.windowSeconds,
      });
    limitersByName.set(limit.name, limiter);
    return limiter;
  }

  return {
    async consumeQuota(limit, key): Promise<void> {
      try {
        await getLimiter(limit).consume(hashKey(key));
      } catch (rejection) {
        throw rejection instanceof RateLimiterRes
          ? new RateLimitError(limit, Math.ceil(rejection.msBeforeNext / 1000))
          : new ServiceUnavailableError("The database", rejection);
      }
    },

    async refundQuota(limit, key): Promise<void> {
      try {
        await getLimiter(limit).reward(hashKey(key));
      } catch (error) {
        throw new ServiceUnavailableError("The database", error);
      }
    },
  };
}
