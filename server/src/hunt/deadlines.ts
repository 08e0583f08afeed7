import { HOUR_MS } from '../../../core/common/time'
import type { Context } from '../kernel/context'
import { saveParty } from './party/save-party'

export const PARTY_IDLE_LIMIT_MS = 6 * HOUR_MS
/** Ended tickets answer replayed requests and give the usual wait. */
const TICKET_RETENTION_MS = HOUR_MS

/** Fails votes that ran out of time and takes expired posts off the board. */
export async function sweepParties(context: Context): Promise<void> {
  const now = context.clock.now()
  for (const partyId of await context.stores.parties.listDueIds(now)) {
    await context.transaction(async (tx) => {
      const [party] = await tx.stores.parties.lock([partyId])
      if (!party) return
      const isVoteDue = party.vote?.result === 'pending' && party.vote.endsAt <= now
      const post = party.post && party.post.expiresAt <= now ? null : party.post
      if (isVoteDue || post !== party.post)
        await saveParty(tx, { before: party, after: { ...party, post } })
    })
  }
}

/** Disbands abandoned parties and deletes old tickets. */
export async function purgeHunts(context: Context): Promise<void> {
  const now = context.clock.now()
  const idleSince = now - PARTY_IDLE_LIMIT_MS
  for (const partyId of await context.stores.parties.listIdleIds(idleSince)) {
    await context.transaction(async (tx) => {
      const [party] = await tx.stores.parties.lock([partyId])
      if (!party || party.updatedAt >= idleSince) return
      await saveParty(tx, { before: party, after: { ...party, members: [] } }, 'abandoned')
    })
  }
  await context.stores.tickets.deleteEndedBefore(now - TICKET_RETENTION_MS)
}
