import { createHmac, hash, randomBytes, randomUUID } from 'node:crypto'

import { DAY_MS } from '../../../core/common/time'
import { ApiError } from '../../../core/contract/errors'
import type { Account } from '../../../core/contract/hunter'
import type { Context } from '../kernel/context'

/** A session expires after this long without use. */
export const SESSION_LIFETIME_MS = 90 * DAY_MS

export interface Caller {
  hunter: Account
  sessionId: string
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url')
}

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url')
}

export function computeHmac(key: string, message: string): string {
  return createHmac('sha256', key).update(message).digest('base64url')
}

/** Returns the session's token, of which only the hash is stored. */
export async function createSession(
  { stores, clock }: Pick<Context, 'stores' | 'clock'>,
  userId: string,
  token = generateToken(),
): Promise<{ token: string; sessionId: string }> {
  const sessionId = randomUUID()
  await stores.sessions.insert({
    id: sessionId,
    tokenHash: hashToken(token),
    userId,
    pushToken: null,
    expiresAt: clock.now() + SESSION_LIFETIME_MS,
  })
  return { token, sessionId }
}

export async function authenticate({ stores, clock }: Context, token: string): Promise<Caller> {
  const session = await stores.sessions.findByTokenHash(hashToken(token))
  const now = clock.now()
  if (!session || session.expiresAt <= now) throw new ApiError('unauthorized')
  const { hunter, sessionId, expiresAt } = session

  const renewedExpiry = now + SESSION_LIFETIME_MS
  if (renewedExpiry - expiresAt > DAY_MS) await stores.sessions.extend(sessionId, renewedExpiry)
  return { hunter, sessionId }
}
