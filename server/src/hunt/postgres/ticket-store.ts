import { REGIONS } from '../../../../core/contract/hunter'
import { anyOf } from '../../database/expressions'
import type { Database } from '../../database/tables'
import type { TicketStore } from '../stores'
import { referToExcluded } from './expressions'

export function createTicketStore(database: Database): TicketStore {
  const selectTickets = () => database.selectFrom('matchTickets').selectAll()
  return {
    find: ({ userId, id }) =>
      selectTickets().where('userId', '=', userId).where('id', '=', id).executeTakeFirst(),
    findLatest: (userId) =>
      selectTickets()
        .where('userId', '=', userId)
        .orderBy('endedAt', (order) => order.desc().nullsFirst())
        .limit(1)
        .executeTakeFirst(),
    listByHunter: (userId) => selectTickets().where('userId', '=', userId).execute(),
    listRecentOutcomes: (region, { rankMin, rankMax }, limit) =>
      selectTickets()
        .where('region', '=', region)
        .where('endedAt', 'is not', null)
        .where('state', '!=', 'canceled')
        .where((eb) => eb.between('hunterRank', rankMin, rankMax))
        .orderBy('endedAt', 'desc')
        .limit(limit)
        .execute(),
    async listSearchingRegions() {
      const rows = await database
        .selectFrom('matchTickets')
        .select('region')
        .distinct()
        .where('state', '=', 'searching')
        .execute()
      return rows.map(({ region }) => region)
    },
    async putMany(tickets) {
      const [firstTicket] = tickets
      if (!firstTicket) return
      const keyFields = ['userId', 'id'] as const
      await database
        .insertInto('matchTickets')
        .values(tickets)
        .onConflict((conflict) =>
          conflict.columns(keyFields).doUpdateSet(referToExcluded(firstTicket, keyFields)),
        )
        .execute()
    },
    async deleteEndedBefore(time) {
      // Naming the regions lets the delete use the index on (region, ended_at).
      await database
        .deleteFrom('matchTickets')
        .where('region', '=', anyOf(REGIONS))
        .where('endedAt', '<', time)
        .execute()
    },
  }
}
