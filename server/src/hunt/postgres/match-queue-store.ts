import { sql } from 'kysely'

import type { Player, Ticket } from '../../../../core/hunts'
import type { Database } from '../../database/tables'
import type { MatchQueueStore, QueueSnapshot } from '../stores'
import { toJsonObject } from './expressions'

const playerJson = toJsonObject<Player>('seated', ['userId', 'hunterRank', 'platform', 'crossplay'])
const ticketJson = toJsonObject<Ticket>('ticket', [
  'id',
  'userId',
  'version',
  'state',
  'questId',
  'region',
  'hunterRank',
  'platform',
  'crossplay',
  'mainWeapon',
  'partyId',
  'createdAt',
  'endedAt',
])

export function createMatchQueueStore(database: Database): MatchQueueStore {
  return {
    async lockRegions(regions) {
      // Sorted, so that two processes cannot deadlock.
      await sql`
        select pg_advisory_xact_lock(hashtext('match_queue'), hashtext(region))
        from unnest(${[...regions].sort()}::text[]) as region
      `.execute(database)
    },
    // One statement, because it runs under the region's lock on every arrival.
    async read({ regions, questIds, networks, rankMin, rankMax, arrivals }) {
      const arrivalUserIds = arrivals.map(({ userId }) => userId)
      const isInScope = sql`
        region = any(${regions}) and coalesce(quest_id = any(${questIds}), true)
        and coalesce(case when crossplay then 'crossplay' else platform end = any(${networks}), true)
      `
      const { rows } = await sql<QueueSnapshot>`
        with waiting as (
          select *, greatest(created_at,
            (select last_seen_at from presence where user_id = match_tickets.user_id)) as last_seen_at
          from match_tickets
          where state = 'searching' and ${isInScope} and hunter_rank between ${rankMin} and ${rankMax}
        ), seated as (
          select party_members.*, region, quest_id, former_member_ids, created_at, greatest(joined_at,
            (select last_seen_at from presence where user_id = party_members.user_id)) as last_seen_at
          from parties join party_members on party_id = parties.id
          where is_in_queue and ${isInScope}
        ), open_parties as (
          select created_at, json_build_object(
            'id', party_id, 'region', region, 'questId', quest_id,
            'formerMemberIds', former_member_ids, 'members', json_agg(${playerJson}),
            'lastSeenAt', max(last_seen_at)) as party
          from seated group by party_id, region, quest_id, former_member_ids, created_at
        ), involved as (
          select user_id from waiting
          union all select user_id from seated
          union all select unnest(${arrivalUserIds}::uuid[])
        )
        select
          (select coalesce(json_agg(
              json_build_object('ticket', ${ticketJson}, 'lastSeenAt', last_seen_at)
              order by created_at), '[]')
            from waiting as ticket) as tickets,
          (select coalesce(json_agg(party order by created_at), '[]')
            from open_parties) as open_parties,
          (select coalesce(json_agg(
              json_build_object('blockerId', blocker_id, 'blockedId', blocked_id)), '[]')
            from blocks
            where blocker_id = any(array(table involved)) and blocked_id in (table involved)) as blocks,
          (select coalesce(json_agg(${ticketJson}), '[]')
            from match_tickets as ticket
            where user_id = any(${arrivalUserIds})
              and (state = 'searching' or id = any(${arrivals.map(({ id }) => id)}))) as arrival_tickets,
          array(select user_id from party_members
            where user_id = any(${arrivalUserIds})) as seated_arrival_ids
      `.execute(database)
      return rows[0] as QueueSnapshot
    },
  }
}
