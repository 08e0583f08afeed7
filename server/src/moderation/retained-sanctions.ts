import { MINUTE_MS } from '../../../core/common/time'
import { ApiError } from '../../../core/contract/errors'
import type { Account } from '../../../core/contract/hunter'
import { lockHunter } from '../accounts/hunters'
import { computeHmac, generateToken } from '../accounts/sessions'
import type { Context } from '../kernel/context'
import { applyState, lockSubject } from './subject'
import type { ActionRow } from './tables'

const KEY_PURPOSE = 'sanctioned-email'

/** Infinite for a ban, and already past for an action that is neither a ban nor a mute. */
function getSanctionEnd({ kind, createdAt, muteMinutes }: ActionRow): number {
  if (kind === 'ban') return Infinity
  return muteMinutes === null ? 0 : createdAt + muteMinutes * MINUTE_MS
}

function isInForce(action: ActionRow, now: number): boolean {
  return action.undoneAt === null && getSanctionEnd(action) > now
}

function listIds(actions: readonly ActionRow[]): string[] {
  return actions.map(({ id }) => id)
}

/** Marks the bans and mutes of a hunter who is being deleted with a keyed hash of their address. */
export async function retainSanctions({ stores, clock }: Context, hunter: Account): Promise<void> {
  const actions = await stores.moderationActions.listByTarget({ targetId: hunter.id })
  const sanctions = actions.filter((action) => isInForce(action, clock.now()))
  if (sanctions.length === 0) return
  const key = await stores.hashKeys.findOrInsert({ purpose: KEY_PURPOSE, key: generateToken() })
  await stores.moderationActions.setTarget(listIds(sanctions), {
    targetEmailHash: computeHmac(key, hunter.email),
  })
}

/** Throws `banned` if a new hunter's address is, and otherwise moves its mutes to the hunter. */
export async function restoreSanctions(tx: Context, hunter: Account): Promise<Account> {
  const { hashKeys, moderationActions } = tx.stores
  const key = await hashKeys.find(KEY_PURPOSE)
  if (key === undefined) return hunter
  const targetEmailHash = computeHmac(key, hunter.email)
  const retainedActions = await moderationActions.listByTarget({ targetEmailHash })
  if (retainedActions.length === 0) return hunter

  // The update waits for a concurrent undo, so the rows that it returns are current.
  const actions = await moderationActions.setTarget(listIds(retainedActions), {
    targetId: hunter.id,
    targetEmailHash: null,
  })
  const sanctions = actions.filter((action) => isInForce(action, tx.clock.now()))
  if (sanctions.some(({ kind }) => kind === 'ban')) throw new ApiError('banned')

  // Each mute overwrites the one before it, so the longest goes last.
  for (const mute of sanctions.sort((a, b) => getSanctionEnd(a) - getSanctionEnd(b))) {
    const endsAt = getSanctionEnd(mute)
    const state = mute.kind === 'guildMute' ? { roomMutedUntil: endsAt } : { mutedUntil: endsAt }
    await applyState(tx, await lockSubject(tx, mute), state)
  }
  return lockHunter(tx, hunter.id)
}

/** Removes the address hash from each sanction that has lapsed or been undone. */
export async function purgeRetainedSanctions({ stores, clock }: Context): Promise<void> {
  const actions = await stores.moderationActions.listRetained()
  const endedIds = listIds(actions.filter((action) => !isInForce(action, clock.now())))
  if (endedIds.length > 0)
    await stores.moderationActions.setTarget(endedIds, { targetEmailHash: null })
}
