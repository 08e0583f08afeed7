import { getNetwork } from '../compatibility'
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

/** The unseated entry that has `olderCount` older ones. Call it with 0, 1, 2 and so on. */
export function getOldest<Ticket extends WaitingTicket>(
  stack: Stack<Ticket>,
  olderCount: number,
): QueueEntry<Ticket> | undefined {
  for (let index = stack.length - 1 - olderCount; index >= 0; index--) {
    if (!stack[index]?.isSeated) return stack[index]
    stack.splice(index, 1)
  }
  return undefined
}

/**
 * The tickets of one region, one network and two adjacent rank bands. Any two of them are
 * compatible, quests and blocks aside, so a party is always drawn from a single pool.
 */
export class TicketPool<Ticket extends WaitingTicket> {
  readonly allEntries: Stack<Ticket> = []
  private readonly stacksByQuestId = new Map<string | null, Stack<Ticket>>()
  private readonly anyQuestStacksByMinRank = new Map<number, Stack<Ticket>>()

  /** Entries must be added newest first. */
  add(entry: QueueEntry<Ticket>): void {
    this.allEntries.push(entry)
    const stack = this.stacksByQuestId.get(entry.ticket.questId)
    if (stack) stack.push(entry)
    else this.stacksByQuestId.set(entry.ticket.questId, [entry])
  }

  getQuestStack(questId: string | null): Stack<Ticket> {
    return this.stacksByQuestId.get(questId) ?? []
  }

  /** The entries for any quest whose rank is at least `minRank`. */
  getAnyQuestStack(minRank: number): Stack<Ticket> {
    let stack = this.anyQuestStacksByMinRank.get(minRank)
    if (!stack) {
      stack = this.getQuestStack(null).filter(({ ticket }) => ticket.hunterRank >= minRank)
      this.anyQuestStacksByMinRank.set(minRank, stack)
    }
    return stack
  }
}

export function comparePositions(left: { position: number }, right: { position: number }): number {
  return left.position - right.position
}

/** For each band, the one or two new pools that hold it. */
function createPoolsByBand<Ticket extends WaitingTicket>(): TicketPool<Ticket>[][] {
  // The pool at index i holds bands i and i + 1.
  const pools = RANK_BANDS.slice(1).map(() => new TicketPool<Ticket>())
  return RANK_BANDS.map((_, bandIndex) => pools.slice(Math.max(0, bandIndex - 1), bandIndex + 1))
}

/** Returns an entry for each ticket, oldest first, added to its pools. */
export function indexTickets<Ticket extends WaitingTicket>(
  tickets: readonly Ticket[],
): QueueEntry<Ticket>[] {
  const poolsByKey: Record<string, TicketPool<Ticket>[][]> = {}
  const entries = [...tickets]
    .sort((left, right) => left.createdAt - right.createdAt)
    .map((ticket, position) => {
      const poolsByBand = (poolsByKey[ticket.region + getNetwork(ticket)] ??= createPoolsByBand())
      const pools = poolsByBand[getBandIndex(ticket.hunterRank)] ?? []
      return { ticket, position, isSeated: false, pools }
    })
  for (const entry of [...entries].reverse()) {
    for (const pool of entry.pools) pool.add(entry)
  }
  return entries
}
