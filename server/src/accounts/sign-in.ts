import { randomInt } from 'node:crypto'

import { HOUR_MS, MINUTE_MS } from '../../../core/common/time'
import type { RouteInput, RouteOutput } from '../../../core/contract'
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '../../../core/contract/accounts'
import { ApiError } from '../../../core/contract/errors'
import type { Account } from '../../../core/contract/hunter'
import type { Context, ServerContext } from '../kernel/context'
import type { PublicRequest } from '../kernel/module'
import { restoreSanctions } from '../moderation/retained-sanctions'
import { assertTextAllowed } from '../moderation/text-filter'
import { enforceCodeLimits } from './code-limits'
import { composeCodeMail } from './code-mail'
import { findOrCreateHunter } from './hunters'
import { authenticate, computeHmac, createSession, generateToken, hashToken } from './sessions'

const MAX_CODE_ATTEMPTS = 5
const PROFILE_STEP_LIFETIME_MS = HOUR_MS

/** Mails a code. It never reads the hunters, so its reply cannot reveal who has an account. */
export async function sendCode(
  context: ServerContext,
  { input: { email, attemptId }, clientAddress }: PublicRequest<RouteInput<'signIn'>>,
): Promise<void> {
  const idHash = hashToken(attemptId)
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0')

  const earlierAttempt = await context.transaction(async (tx) => {
    const attempt = await tx.stores.signInAttempts.lock(idHash)
    if (attempt) return attempt
    await enforceCodeLimits(tx, email, clientAddress)
    await tx.stores.signInAttempts.insert({
      idHash,
      email,
      // Keyed by a value that only the phone holds, so a copy of the table cannot be brute-forced.
      codeHash: computeHmac(attemptId, code),
      failedTryCount: 0,
      isMailed: false,
      tokenKey: generateToken(),
      tokenHash: null,
      needsProfile: false,
      expiresAt: tx.clock.now() + CODE_LIFETIME_MINUTES * MINUTE_MS,
    })
    return null
  })
  if (earlierAttempt?.isMailed) return
  if (earlierAttempt) throw new ApiError('mail_failed')

  await context.mailer.send(composeCodeMail(email, code)).catch((error: NodeJS.ErrnoException) => {
    // The error's message can quote the recipient.
    context.log.error({ errorCode: error.code }, 'Sending mail failed')
    throw new ApiError('mail_failed')
  })
  await context.stores.signInAttempts.update(idHash, { isMailed: true })
}

export async function verifyCode(
  context: Context,
  { attemptId, requestId, code }: RouteInput<'verifyCode'>,
): Promise<RouteOutput<'verifyCode'>> {
  const result = await context.transaction(async (tx) => {
    const { signInAttempts, hunters } = tx.stores
    const attempt = await signInAttempts.lock(hashToken(attemptId))
    if (
      !attempt ||
      attempt.expiresAt <= tx.clock.now() ||
      attempt.failedTryCount >= MAX_CODE_ATTEMPTS
    ) {
      throw new ApiError('code_expired')
    }
    if (attempt.codeHash !== computeHmac(attemptId, code)) {
      const failedTryCount = attempt.failedTryCount + 1
      await signInAttempts.update(attempt.idHash, { failedTryCount })
      // Returned rather than thrown, so that the failed try is committed.
      return new ApiError(failedTryCount < MAX_CODE_ATTEMPTS ? 'code_incorrect' : 'code_expired')
    }

    const account = (await hunters.findByEmail(attempt.email)) ?? null
    // Deriving the token lets a repeat of this one request get the same session again.
    const token = computeHmac(attempt.tokenKey, attemptId + requestId)
    if (attempt.tokenHash === null) {
      await signInAttempts.update(attempt.idHash, {
        tokenHash: hashToken(token),
        expiresAt: account ? attempt.expiresAt : tx.clock.now() + PROFILE_STEP_LIFETIME_MS,
        needsProfile: account === null,
      })
      if (account) await createSession(tx, account.id, token)
    } else if (attempt.tokenHash !== hashToken(token)) {
      throw new ApiError('code_expired')
    }
    return { token, account }
  })
  if (result instanceof ApiError) throw result
  return result
}

/** Creates the account for a verified address, and makes `token` its first session. */
export function createAccount(
  context: Context,
  { token, displayName, region }: RouteInput<'createAccount'>,
): Promise<Account> {
  assertTextAllowed(displayName, 'displayName')
  return context.transaction(async (tx) => {
    const attempt = await tx.stores.signInAttempts.lockByTokenHash(hashToken(token))
    if (!attempt || attempt.expiresAt <= tx.clock.now()) throw new ApiError('code_expired')
    if (!attempt.needsProfile) return (await authenticate(tx, token)).hunter

    const hunter = await findOrCreateHunter(tx, { email: attempt.email, displayName, region })
    await createSession(tx, hunter.id, token)
    await tx.stores.signInAttempts.update(attempt.idHash, { needsProfile: false })
    return restoreSanctions(tx, hunter)
  })
}
