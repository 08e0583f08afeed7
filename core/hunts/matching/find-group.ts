import type { BlockCheck } from '../compatibility'
import { getPartyCapacity, getQuestMinRank } from '../quests'
import type { WaitingTicket } from './rules'
import { comparePositions } from './ticket-pool'
import type { QueueEntry, TicketPool } from './ticket-pool'

export interface Group<Ticket extends WaitingTicket> {
  questId: string | null
  /** Oldest first. */
  entries: QueueEntry<Ticket>[]
  isFull: boolean
}

/** The largest extension of `chosen`, up to `capacity`, without a block. Ties go to the oldest. */
function extendGroup<Entry extends { ticket: WaitingTicket }>(
  chosen: Entry[],
  candidates: Entry[],
  capacity: number,
  isBlocked: BlockCheck,
): Entry[] {
  let largest = chosen
  for (const [index, candidate] of candidates.entries()) {
    if (largest.length >= Math.min(capacity, chosen.length + candidates.length - index)) break
    const remaining = candidates
      .slice(index + 1)
      .filter(({ ticket }) => !isBlocked(ticket.userId, candidate.ticket.userId))
    const extended = extendGroup([...chosen, candidate], remaining, capacity, isBlocked)
    if (extended.length > largest.length) largest = extended
  }
  return largest
}

/** Negative when `left` is the better group: full, then larger, then with the older tickets. */
function compareGroups<Ticket extends WaitingTicket>(
  left: Group<Ticket>,
  right: Group<Ticket>,
): number {
  const ageOrder = left.entries
    .map((entry, index) => comparePositions(entry, right.entries[index] ?? entry))
    .find((difference) => difference !== 0)
  return (
    Number(right.isFull) - Number(left.isFull) ||
    right.entries.length - left.entries.length ||
    (ageOrder ?? 0)
  )
}

function listQuestOptions<Ticket extends WaitingTicket>(
  ticket: Ticket,
  pool: TicketPool<Ticket>,
): (string | null)[] {
  if (ticket.questId !== null) return [ticket.questId]
  return pool.listQuestIds().filter((questId) => ticket.hunterRank >= getQuestMinRank(questId))
}

/** The best group of pairwise compatible, unseated tickets that includes `anchor`. */
export function findGroup<Ticket extends WaitingTicket>(
  anchor: QueueEntry<Ticket>,
  isBlocked: BlockCheck,
): Group<Ticket> {
  const isEligible = (entry: QueueEntry<Ticket>): boolean =>
    entry !== anchor && !isBlocked(entry.ticket.userId, anchor.ticket.userId)

  let best: Group<Ticket> = { questId: anchor.ticket.questId, entries: [anchor], isFull: false }
  for (const pool of anchor.pools) {
    for (const questId of listQuestOptions(anchor.ticket, pool)) {
      const capacity = getPartyCapacity(questId)
      const candidates = pool.listCandidates(questId, isEligible)
      const entries = extendGroup([anchor], candidates, capacity, isBlocked).sort(comparePositions)
      const group = { questId, entries, isFull: entries.length === capacity }
      if (compareGroups(group, best) < 0) best = group
      if (group.isFull) break
    }
  }
  return best
}
