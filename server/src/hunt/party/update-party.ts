import { MINUTE_MS } from '../../../../core/common/time'
import { ApiError } from '../../../../core/contract/errors'
import type { Party } from '../../../../core/hunts'
import { runOnce } from '../../accounts/run-once'
import type { Context } from '../../kernel/context'
import { enforceRateLimit } from '../../kernel/rate-limit'
import type { PartyRecord } from '../stores'
import { postPartyNotice } from './party-chat'
import { requireOwnParty } from './party-reads'
import { hasMember } from './party-record'
import { loadParty } from './party-views'
import { saveParty } from './save-party'

const ACTION_RATE_LIMITS = [{ limit: 60, windowMs: MINUTE_MS }]

/** A member acting on their party. */
export interface PartyAction {
  partyId: string
  actorId: string
}

/** Null when there is nothing to do, as for a repeated request. */
type PartyUpdate = (party: PartyRecord) => {
  changes: Partial<PartyRecord>
  /** A line for the party's chat, which follows the name of the hunter `userId`. */
  notice?: { userId: string; text: string }
} | null

export function updateParty(
  context: Context,
  { partyId, actorId }: PartyAction,
  getUpdate: PartyUpdate,
): Promise<Party> {
  return context.transaction(async (tx) => {
    const [party] = await tx.stores.parties.lock([partyId])
    if (!party || !hasMember(party, actorId)) throw new ApiError('not_in_party')
    const update = getUpdate(party)
    if (!update) return loadParty(tx, party)

    await enforceRateLimit(tx, `party:${actorId}`, ACTION_RATE_LIMITS)
    // Leaving has its own path, so a member who is missing after an update was kicked.
    const savedParty = await saveParty(
      tx,
      { before: party, after: { ...party, ...update.changes } },
      'kicked',
    )
    if (update.notice) await postPartyNotice(tx, partyId, update.notice.userId, update.notice.text)
    return savedParty
  })
}

/** For an update that would take effect again if its request were repeated. */
export async function updatePartyOnce(
  context: Context,
  action: PartyAction & { requestId: string },
  getUpdate: PartyUpdate,
): Promise<Party> {
  await runOnce(context, { userId: action.actorId, requestId: action.requestId }, async (tx) => {
    await updateParty(tx, action, getUpdate)
  })
  return requireOwnParty(context, action.partyId, action.actorId)
}
