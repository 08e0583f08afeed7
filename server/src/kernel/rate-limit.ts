import { ApiError } from '../../../core/contract/errors'
import type { Context } from './context'
import type { RateLimitRule } from './stores'

/**
 * Counts one hit against `key` in sliding windows shared by all processes, or throws `rate_limited`.
 * Refused hits are not counted, nor are those of a transaction that rolls back.
 */
export async function enforceRateLimit(
  { stores, clock }: Context,
  key: string,
  rules: readonly RateLimitRule[],
): Promise<void> {
  const now = clock.now()
  if (await stores.rateLimits.tryHit(key, rules, now)) return

  const hitTimes = await stores.rateLimits.listHitTimes(key)
  const delaysMs = rules.map(({ limit, windowMs }) => (hitTimes[limit - 1] ?? 0) + windowMs - now)
  throw new ApiError('rate_limited', { retryAfterMs: Math.max(1, ...delaysMs) })
}
