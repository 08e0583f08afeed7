import type { BlockCheck } from '../compatibility'
import { getPartyCapacity, getQuestMinRank, MAX_PARTY_SIZE } from '../quests'
import type { WaitingTicket } from './rules'
import { comparePositions, getOldest, type QueueEntry, type TicketPool } from './ticket-pool'

/** Bounds the search among hunters who have blocked one another. */
const MAX_CANDIDATES = 12

interface Group<Ticket extends WaitingTicket> {
  questId: string | null
  /** Oldest first. */
  entries: QueueEntry<Ticket>[]
  isFull: boolean
}

function canAddTo<Ticket extends WaitingTicket>(
  chosen: QueueEntry<Ticket>[],
  candidate: QueueEntry<Ticket>,
  isBlocked: BlockCheck,
): boolean {
  return chosen.every(
    (entry) => entry !== candidate && !isBlocked(entry.ticket.userId, candidate.ticket.userId),
  )
}

/** The `limit` oldest entries that could join `initialEntries` on `questId`, oldest first. */
function listCandidates<Ticket extends WaitingTicket>(
  pool: TicketPool<Ticket>,
  { questId, entries: initialEntries }: Pick<Group<Ticket>, 'questId' | 'entries'>,
  limit: number,
  isBlocked: BlockCheck,
): QueueEntry<Ticket>[] {
  const questStack = questId === null ? [] : pool.getQuestStack(questId)
  const anyQuestStack = pool.getAnyQuestStack(getQuestMinRank(questId))
  const candidates: QueueEntry<Ticket>[] = []
  let questCount = 0
  let anyQuestCount = 0
  while (candidates.length < limit) {
    const forQuest = getOldest(questStack, questCount)
    const forAnyQuest = getOldest(anyQuestStack, anyQuestCount)
    const oldest =
      forQuest && forQuest.position < (forAnyQuest?.position ?? Infinity) ? forQuest : forAnyQuest
    if (!oldest) break
    if (oldest === forQuest) questCount++
    else anyQuestCount++
    if (canAddTo(initialEntries, oldest, isBlocked)) candidates.push(oldest)
  }
  return candidates
}

/** The largest extension of `chosen`, up to `capacity`, without a block. Ties go to the oldest. */
function extendGroup<Ticket extends WaitingTicket>(
  chosen: QueueEntry<Ticket>[],
  candidates: QueueEntry<Ticket>[],
  capacity: number,
  isBlocked: BlockCheck,
): QueueEntry<Ticket>[] {
  let largest = chosen
  for (const [index, candidate] of candidates.entries()) {
    if (largest.length >= Math.min(capacity, chosen.length + candidates.length - index)) break
    if (!canAddTo(chosen, candidate, isBlocked)) continue
    const extended = extendGroup(
      [...chosen, candidate],
      candidates.slice(index + 1),
      capacity,
      isBlocked,
    )
    if (extended.length > largest.length) largest = extended
  }
  return largest
}

function completeGroup<Ticket extends WaitingTicket>(
  pool: TicketPool<Ticket>,
  seed: Pick<Group<Ticket>, 'questId' | 'entries'>,
  isBlocked: BlockCheck,
  candidateLimit = MAX_PARTY_SIZE - seed.entries.length,
): Group<Ticket> {
  const capacity = getPartyCapacity(seed.questId)
  const candidates = listCandidates(pool, seed, candidateLimit, isBlocked)
  const entries = extendGroup(seed.entries, candidates, capacity, isBlocked).sort(comparePositions)
  const isFull = entries.length === capacity
  // The oldest few are enough unless two of them have a block between them.
  const needsSubstitutes =
    !isFull && candidates.length === candidateLimit && candidateLimit < MAX_CANDIDATES
  return needsSubstitutes
    ? completeGroup(pool, seed, isBlocked, MAX_CANDIDATES)
    : { questId: seed.questId, entries, isFull }
}

/** Full beats partial, then larger beats smaller, then the one that was complete first. */
function selectBetterGroup<Ticket extends WaitingTicket>(
  left: Group<Ticket>,
  right: Group<Ticket>,
): Group<Ticket> {
  if (left.isFull !== right.isFull) return left.isFull ? left : right
  if (left.entries.length !== right.entries.length)
    return left.entries.length > right.entries.length ? left : right
  return getNewestPosition(left) <= getNewestPosition(right) ? left : right
}

function getNewestPosition(group: Group<WaitingTicket>): number {
  return group.entries.at(-1)?.position ?? 0
}

/** The best group of pairwise compatible, unseated tickets that includes `anchor`. */
export function findGroup<Ticket extends WaitingTicket>(
  anchor: QueueEntry<Ticket>,
  isBlocked: BlockCheck,
): Group<Ticket> {
  const { questId, hunterRank } = anchor.ticket
  const anchorGroup = { questId, entries: [anchor], isFull: false }
  let best: Group<Ticket> = anchorGroup
  for (const pool of anchor.pools)
    best = selectBetterGroup(best, completeGroup(pool, anchorGroup, isBlocked))
  if (questId !== null) return best

  // A ticket for any quest also tries the quest of each partner who could improve on `best`.
  for (const pool of anchor.pools) {
    for (let olderCount = 0; ; olderCount++) {
      const partner = getOldest(pool.allEntries, olderCount)
      if (!partner || (best.isFull && partner.position > getNewestPosition(best))) break
      const partnerQuestId = partner.ticket.questId
      if (partnerQuestId === null || hunterRank < getQuestMinRank(partnerQuestId)) continue
      if (!canAddTo(anchorGroup.entries, partner, isBlocked)) continue
      best = selectBetterGroup(
        best,
        completeGroup(pool, { questId: partnerQuestId, entries: [anchor, partner] }, isBlocked),
      )
    }
  }
  return best
}
