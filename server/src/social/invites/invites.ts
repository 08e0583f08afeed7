import { randomUUID } from 'node:crypto'

import { DAY_MS, MINUTE_MS } from '../../../../core/common/time'
import { ApiError } from '../../../../core/contract/errors'
import type { Account } from '../../../../core/contract/hunter'
import type { AppNotification } from '../../../../core/contract/notification'
import type { InviteKind } from '../../../../core/contract/social'
import type { Context } from '../../kernel/context'
import { enforceRateLimit } from '../../kernel/rate-limit'
import type { RateLimitRule } from '../../kernel/stores'
import { lockHunterPair } from '../hunters'
import type { InviteFilter } from '../stores'
import type { InviteRow } from '../tables'

const SENDER_RATE_LIMITS = [
  { limit: 60, windowMs: MINUTE_MS },
  { limit: 300, windowMs: DAY_MS },
]

/** `recipientLimit` keeps one hunter from alerting another again after every decline. */
const INVITE_RULES: Record<InviteKind, { lifetimeMs: number; recipientLimit: RateLimitRule }> = {
  friend: { lifetimeMs: 30 * DAY_MS, recipientLimit: { limit: 3, windowMs: DAY_MS } },
  guild: { lifetimeMs: 7 * DAY_MS, recipientLimit: { limit: 3, windowMs: DAY_MS } },
  party: { lifetimeMs: 10 * MINUTE_MS, recipientLimit: { limit: 5, windowMs: 10 * MINUTE_MS } },
}

type NewInvite = Pick<InviteRow, 'kind' | 'fromId' | 'toId' | 'targetId'> &
  Partial<Pick<InviteRow, 'isReadmission'>>

function refreshInviteLists({ events }: Context, invites: readonly InviteRow[]): void {
  const userIds = invites.flatMap(({ fromId, toId, isWithheld }) =>
    isWithheld ? [fromId] : [fromId, toId],
  )
  events.sendToHunters(userIds, 'social.refresh', ['listInvites'])
}

export async function findPendingInvite(
  { stores, clock }: Context,
  filter: InviteFilter,
): Promise<InviteRow | undefined> {
  const [invite] = await stores.invites.listPending(filter, clock.now(), 1)
  return invite
}

export async function hasPartyInvite(
  context: Context,
  partyId: string,
  userId: string,
): Promise<boolean> {
  const filter = { toId: userId, targetId: partyId, isWithheld: false }
  return (await findPendingInvite(context, filter)) !== undefined
}

/** Ends the pending invites that match `filter`, and returns them. */
export async function closeInvites(
  context: Context,
  filter: InviteFilter,
  status: 'accepted' | 'declined' | 'canceled',
): Promise<InviteRow[]> {
  const invites = await context.stores.invites.updatePending(filter, { status })
  refreshInviteLists(context, invites)
  return invites
}

/** Locks both hunters and returns the sender, unless the recipient cannot be invited by them. */
export async function prepareToInvite(tx: Context, fromId: string, toId: string): Promise<Account> {
  const { actor, target } = await lockHunterPair(tx, fromId, toId)
  if (target.bannedAt !== null) throw new ApiError('hunter_not_found')
  if (await tx.stores.blocks.has(fromId, toId)) throw new ApiError('hunter_blocked')
  return actor
}

/** Merges a duplicate into the pending invite. Call `prepareToInvite` first. */
export async function sendInvite(
  tx: Context,
  fields: NewInvite,
  notification?: Pick<AppNotification, 'kind' | 'title' | 'body'>,
): Promise<void> {
  const { kind, fromId, toId, targetId, isReadmission = false } = fields
  const isWithheld = await tx.stores.blocks.has(toId, fromId)
  const duplicate = await findPendingInvite(tx, { kind, fromId, toId, targetId, isWithheld })
  if (duplicate?.isReadmission === isReadmission) return

  const { lifetimeMs, recipientLimit } = INVITE_RULES[kind]
  await enforceRateLimit(tx, `invite:${fromId}`, SENDER_RATE_LIMITS)
  await enforceRateLimit(tx, `invite:${kind}:${fromId}:${toId}`, [recipientLimit])
  await closeInvites(tx, { kind, fromId, toId }, 'canceled')

  const createdAt = tx.clock.now()
  const invite: InviteRow = {
    ...fields,
    id: randomUUID(),
    status: 'pending',
    isWithheld,
    isReadmission,
    createdAt,
    expiresAt: createdAt + lifetimeMs,
  }
  await tx.stores.invites.insert(invite)
  refreshInviteLists(tx, [invite])
  if (notification && !isWithheld) tx.notify(toId, { ...notification, id: invite.id, targetId })
}

export async function expireInvites(context: Context): Promise<void> {
  refreshInviteLists(context, await context.stores.invites.expirePending(context.clock.now()))
}

/** Rows outlast their deadline by a day, so that a repeated answer still finds its invite. */
export function purgeInvites({ stores, clock }: Context): Promise<void> {
  return stores.invites.deleteExpiredBefore(clock.now() - DAY_MS)
}
