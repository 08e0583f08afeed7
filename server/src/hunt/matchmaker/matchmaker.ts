import type { RouteInput } from '../../../../core/contract'
import { ApiError } from '../../../../core/contract/errors'
import type { Account, Region } from '../../../../core/contract/hunter'
import type { Ticket } from '../../../../core/hunts'
import type { Context } from '../../kernel/context'
import { assertQuestFits } from '../guards'
import { createBatcher } from './batcher'
import { runMatchingPass } from './matching-pass'
import { requireTicket, updateSearchCriteria } from './tickets'

interface Matchmaker {
  startSearch(hunter: Account, input: RouteInput<'startSearch'>): Promise<Ticket>
  widenSearch(hunter: Account, input: RouteInput<'widenSearch'>): Promise<Ticket>
  /** Catches what no arrival triggers: small parties, timeouts, reconnections and freed seats. */
  sweep(): Promise<void>
}

export function createMatchmaker(context: Context): Matchmaker {
  /** Takes a new ticket, or a region to match in full. */
  const requestPass = createBatcher((items: (Ticket | Region)[]) =>
    runMatchingPass(context, {
      arrivals: items.filter((item) => typeof item !== 'string'),
      sweptRegions: items.filter((item) => typeof item === 'string'),
    }),
  )

  return {
    async startSearch(hunter, { ticketId, ...criteria }) {
      if (criteria.questId !== null) assertQuestFits(criteria.questId, [criteria])
      const arrival: Ticket = {
        ...criteria,
        id: ticketId,
        userId: hunter.id,
        mainWeapon: hunter.mainWeapon,
        state: 'searching',
        partyId: null,
        createdAt: context.clock.now(),
        endedAt: null,
        version: 1,
      }
      const answer = (await requestPass(arrival)).get(arrival) ?? 'internal'
      if (typeof answer === 'string') throw new ApiError(answer)
      return answer
    },
    async widenSearch(hunter, { ticketId, ...criteria }) {
      const key = { userId: hunter.id, id: ticketId }
      const { region } = await updateSearchCriteria(context, key, criteria)
      await requestPass(region)
      return requireTicket(context, key)
    },
    async sweep() {
      const regions = await context.stores.tickets.listSearchingRegions()
      await Promise.all(regions.map(requestPass))
    },
  }
}
