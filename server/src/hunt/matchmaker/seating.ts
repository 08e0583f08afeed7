import {
  canFillSeat,
  getLowestRank,
  MAX_PARTY_SIZE,
  rollQuest,
  type BlockCheck,
  type MatchResult,
  type Ticket,
} from '../../../../core/hunts'
import type { Context } from '../../kernel/context'
import { addMember, buildParty } from '../party/party-record'
import type { PartyChange } from '../party/save-party'
import type { PartyRecord } from '../stores'
import { endTicket } from './tickets'

interface Seating {
  partyChanges: PartyChange[]
  matchedTickets: Ticket[]
}

function formParty(
  questId: string | null,
  leader: Ticket,
  others: Ticket[],
  now: number,
): PartyRecord {
  const lowestRank = getLowestRank([leader, ...others])
  const settings = {
    region: leader.region,
    questId: questId ?? rollQuest({ lowestRank, partySize: MAX_PARTY_SIZE }).id,
    isQuestRolled: questId === null,
    isMatchmaking: true,
  }
  return others.reduce(
    (party, ticket) => addMember(party, ticket, now),
    buildParty(settings, leader, now),
  )
}

/** Turns a match result into the rows to save, locking the open parties that it fills. */
export async function planSeating(
  tx: Context,
  { fills, parties }: MatchResult<Ticket>,
  isBlocked: BlockCheck,
): Promise<Seating> {
  const lockedParties = await tx.stores.parties.lock(fills.map(({ partyId }) => partyId))
  const changesById = new Map<string, PartyChange>(
    lockedParties.map((party) => [party.id, { before: party, after: party }]),
  )
  const matchedTickets: Ticket[] = []
  const now = tx.clock.now()

  for (const { partyId, ticket } of fills) {
    const change = changesById.get(partyId)
    // The party may have changed before it was locked. The ticket then waits for the next pass.
    if (!change?.after.isMatchmaking || !canFillSeat(ticket, change.after, isBlocked)) continue
    change.after = addMember(change.after, ticket, now)
    matchedTickets.push(endTicket(ticket, 'matched', now, partyId))
  }
  for (const { questId, tickets } of parties) {
    const [leader, ...others] = tickets
    if (!leader) continue
    const party = formParty(questId, leader, others, now)
    changesById.set(party.id, { before: undefined, after: party })
    matchedTickets.push(...tickets.map((ticket) => endTicket(ticket, 'matched', now, party.id)))
  }

  const partyChanges = [...changesById.values()].filter(({ before, after }) => before !== after)
  return { partyChanges, matchedTickets }
}
