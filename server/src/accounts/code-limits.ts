import { HOUR_MS } from '../../../core/common/time'
import type { Context } from '../kernel/context'
import { enforceRateLimit } from '../kernel/rate-limit'
import { hashToken } from './sessions'

const PER_CLIENT = { limit: 30, windowMs: HOUR_MS }
const PER_EMAIL = { limit: 10, windowMs: HOUR_MS }
const PER_CLIENT_AND_EMAIL = { limit: 5, windowMs: HOUR_MS / 4 }
const PER_CLIENT_AND_FLOODED_EMAIL = { ...PER_CLIENT_AND_EMAIL, limit: 1 }

/**
 * Limits code requests. An email address past its own limit is throttled rather than closed, since
 * a stranger could otherwise lock its owner out by requesting codes for it.
 */
export async function enforceCodeLimits(
  tx: Context,
  email: string,
  clientAddress: string,
): Promise<void> {
  const createKey = (...parts: string[]): string => `code:${hashToken(parts.join(' '))}`
  await enforceRateLimit(tx, createKey(clientAddress), [PER_CLIENT])
  const isFlooded = !(await tx.stores.rateLimits.tryHit(
    createKey(email),
    [PER_EMAIL],
    tx.clock.now(),
  ))
  await enforceRateLimit(tx, createKey(clientAddress, email), [
    isFlooded ? PER_CLIENT_AND_FLOODED_EMAIL : PER_CLIENT_AND_EMAIL,
  ])
}
