// Rate limits, shared between processes when there is Redis.
import { tooFast } from '@carpool/domain/refusals/common-refusals';
import type { Redis } from 'ioredis';
import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes } from 'rate-limiter-flexible';

export interface RateRule {
  name: string;
  count: number;
  perSec: number;
}

export interface RateLimits {
  /** Counts one use by `caller`, and throws a 429 past the rule's limit. */
  consume(rule: RateRule, caller: string): Promise<void>;
}

export const NO_RATE_LIMITS: RateLimits = { consume: () => Promise.resolve() };

function createLimiter(rule: RateRule, redis: Redis | null): RateLimiterMemory | RateLimiterRedis {
  const options = { keyPrefix: `carpool:limit:${rule.name}`, points: rule.count, duration: rule.perSec };
  const memory = new RateLimiterMemory(options);
  if (!redis) return memory;
  return new RateLimiterRedis({
    ...options,
    storeClient: redis,
    rejectIfRedisNotReady: true,
    insuranceLimiter: memory,
  });
}

export function createRateLimits(redis: Redis | null): RateLimits {
  const limiters = new Map<string, RateLimiterMemory | RateLimiterRedis>();
  return {
    async consume(rule, caller) {
      const limiter = limiters.get(rule.name) ?? createLimiter(rule, redis);
      limiters.set(rule.name, limiter);
      try {
        await limiter.consume(caller);
      } catch (refused) {
        throw refused instanceof RateLimiterRes ? tooFast(Math.ceil(refused.msBeforeNext / 1000)) : refused;
      }
    },
  };
}
