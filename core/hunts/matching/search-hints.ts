import { groupBy, sumBy } from '../../common/collections'
import type { Ticket, WidenedCriteria, Widening } from '../types'
import { areTicketsCompatible, canFillSeat, type Queue, type WaitingTicket } from './rules'

const MAX_WIDENINGS = 3
const MIN_WAIT_SAMPLES = 3

/** The smallest relaxation of `ticket` that could reach hunters who search with `target`. */
function widenToward(ticket: WaitingTicket, target: WidenedCriteria): WidenedCriteria {
  const isOtherQuest = target.questId !== null && target.questId !== ticket.questId
  return {
    questId: isOtherQuest ? null : ticket.questId,
    region: target.region,
    crossplay: ticket.crossplay || target.crossplay,
  }
}

function countChanges(ticket: WaitingTicket, criteria: WidenedCriteria): number {
  const fields = ['questId', 'region', 'crossplay'] as const
  return fields.filter((field) => criteria[field] !== ticket[field]).length
}

/** Changes to `ticket` that would match hunters now in `queue`, fewest changes first. */
export function listWidenings(
  ticket: WaitingTicket,
  { tickets, openParties, isBlocked }: Queue,
): Widening[] {
  const reachable: Widening[] = []
  for (const other of tickets) {
    if (other.userId === ticket.userId) continue
    const nearest = widenToward(ticket, other)
    // A hunter who takes any quest may still be below the rank of the ticket's.
    const criteria = [nearest, { ...nearest, questId: null }].find((option) =>
      areTicketsCompatible({ ...ticket, ...option }, other, isBlocked),
    )
    if (criteria) reachable.push({ criteria, hunterCount: 1 })
  }
  for (const party of openParties) {
    const crossplay = party.members.every((member) => member.crossplay)
    const criteria = widenToward(ticket, { ...party, crossplay })
    if (canFillSeat({ ...ticket, ...criteria }, party, isBlocked)) {
      reachable.push({ criteria, hunterCount: party.members.length })
    }
  }

  return [...groupBy(reachable, ({ criteria }) => [JSON.stringify(criteria)]).values()]
    .map((group) => ({
      criteria: group[0].criteria,
      hunterCount: sumBy(group, ({ hunterCount }) => hunterCount),
    }))
    .filter(({ criteria }) => countChanges(ticket, criteria) > 0)
    .sort(
      (left, right) =>
        countChanges(ticket, left.criteria) - countChanges(ticket, right.criteria) ||
        right.hunterCount - left.hunterCount,
    )
    .slice(0, MAX_WIDENINGS)
}

/** The median wait of ended searches. A timeout counts as infinite, so it cannot lower the median. */
export function estimateUsualWait(
  endedTickets: readonly Pick<Ticket, 'state' | 'createdAt' | 'endedAt'>[],
): number | null {
  if (endedTickets.length < MIN_WAIT_SAMPLES) return null
  const matchedWaitsMs = endedTickets
    .flatMap(({ state, createdAt, endedAt }) =>
      state === 'matched' && endedAt !== null ? endedAt - createdAt : [],
    )
    .sort((left, right) => left - right)
  return matchedWaitsMs[Math.floor(endedTickets.length / 2)] ?? null
}
