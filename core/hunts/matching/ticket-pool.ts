import { getNetwork } from '../compatibility'
import { getQuestMinRank } from '../quests'
import { getBandIndex, RANK_BANDS } from '../rank-bands'
import type { WaitingTicket } from './rules'

export interface QueueEntry<Ticket extends WaitingTicket> {
  ticket: Ticket
  /** Index in the queue, oldest first. */
  position: number
  isSeated: boolean
  pools: TicketPool<Ticket>[]
}

/** Entries with the oldest last, so that seated ones are removed from the end in constant time. */
type Stack<Ticket extends WaitingTicket> = QueueEntry<Ticket>[]
type EntryPredicate<Ticket extends WaitingTicket> = (entry: QueueEntry<Ticket>) => boolean

/** Three would fill a party; the rest are substitutes for hunters who have blocked each other. */
const MAX_CANDIDATES_PER_STACK = 6

function listOldest<Ticket extends WaitingTicket>(
  stack: Stack<Ticket>,
  isEligible: EntryPredicate<Ticket>,
): Stack<Ticket> {
  const oldest: Stack<Ticket> = []
  for (let index = stack.length - 1; oldest.length < MAX_CANDIDATES_PER_STACK; index--) {
    const entry = stack[index]
    if (!entry) break
    if (entry.isSeated) stack.splice(index, 1)
    else if (isEligible(entry)) oldest.push(entry)
  }
  return oldest
}

/**
 * The tickets of one region, one network and two adjacent rank bands. Any two of them are
 * compatible, quests and blocks aside, so a party is always drawn from a single pool.
 */
export class TicketPool<Ticket extends WaitingTicket> {
  private readonly stacksByQuestId = new Map<string | null, Stack<Ticket>>()
  private readonly anyQuestStacksByMinRank = new Map<number, Stack<Ticket>>()

  /** Entries must be added newest first. */
  add(entry: QueueEntry<Ticket>): void {
    const stack = this.stacksByQuestId.get(entry.ticket.questId)
    if (stack) stack.push(entry)
    else this.stacksByQuestId.set(entry.ticket.questId, [entry])
  }

  /** The quests, null included, that unseated tickets ask for, longest-waiting first. */
  listQuestIds(): (string | null)[] {
    const heads: Stack<Ticket> = []
    for (const stack of this.stacksByQuestId.values()) {
      while (stack.at(-1)?.isSeated) stack.pop()
      const head = stack.at(-1)
      if (head) heads.push(head)
    }
    return heads.sort(comparePositions).map(({ ticket }) => ticket.questId)
  }

  /** The oldest unseated entries that would hunt `questId`, oldest first. */
  listCandidates(questId: string | null, isEligible: EntryPredicate<Ticket>): Stack<Ticket> {
    const questStack = questId === null ? [] : (this.stacksByQuestId.get(questId) ?? [])
    return listOldest(questStack, isEligible)
      .concat(listOldest(this.getAnyQuestStack(getQuestMinRank(questId)), isEligible))
      .sort(comparePositions)
  }

  private getAnyQuestStack(minRank: number): Stack<Ticket> {
    let stack = this.anyQuestStacksByMinRank.get(minRank)
    if (!stack) {
      const entries = this.stacksByQuestId.get(null) ?? []
      stack = entries.filter(({ ticket }) => ticket.hunterRank >= minRank)
      this.anyQuestStacksByMinRank.set(minRank, stack)
    }
    return stack
  }
}

export function comparePositions(left: { position: number }, right: { position: number }): number {
  return left.position - right.position
}

/** Returns an entry for each ticket, oldest first, filed in the one or two pools it belongs to. */
export function indexTickets<Ticket extends WaitingTicket>(
  tickets: readonly Ticket[],
): QueueEntry<Ticket>[] {
  const poolsByKey = new Map<string, TicketPool<Ticket>[]>()

  function getPools(ticket: Ticket): TicketPool<Ticket>[] {
    const key = `${ticket.region}:${getNetwork(ticket)}`
    // The pool at index i holds bands i and i + 1.
    const pools = poolsByKey.get(key) ?? RANK_BANDS.slice(1).map(() => new TicketPool<Ticket>())
    poolsByKey.set(key, pools)
    const bandIndex = getBandIndex(ticket.hunterRank)
    return pools.slice(Math.max(0, bandIndex - 1), bandIndex + 1)
  }

  const entries = [...tickets]
    .sort((left, right) => left.createdAt - right.createdAt)
    .map((ticket, position) => ({ ticket, position, isSeated: false, pools: getPools(ticket) }))
  for (const entry of [...entries].reverse()) {
    for (const pool of entry.pools) pool.add(entry)
  }
  return entries
}
