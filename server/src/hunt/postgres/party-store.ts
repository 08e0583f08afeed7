import { sql } from 'kysely'

import type { PostDetails } from '../../../../core/hunts'
import { anyOf } from '../../database/expressions'
import type { Database } from '../../database/tables'
import type { PartyRecord, PartyStore } from '../stores'
import type { PartyMemberRow } from '../tables'
import { referToExcluded, toJsonObject } from './expressions'

const memberJson = toJsonObject<PartyMemberRow>('party_members', [
  'userId',
  'partyId',
  'seatIndex',
  'joinOrder',
  'hunterRank',
  'platform',
  'crossplay',
  'joinedAt',
])
const postJson = toJsonObject<PostDetails>('lfg_posts', [
  'id',
  'partyId',
  'authorId',
  'rankMin',
  'rankMax',
  'weaponWanted',
  'note',
  'createdAt',
  'expiresAt',
])

export function createPartyStore(database: Database): PartyStore {
  /** One statement, so that a party, its members and its post come from one snapshot. */
  async function listByIds(partyIds: readonly string[]): Promise<PartyRecord[]> {
    const { rows } = await sql<PartyRecord>`
      select parties.*,
        (select json_agg(${memberJson} order by join_order)
          from party_members where party_id = parties.id) as members,
        (select ${postJson} from lfg_posts where party_id = parties.id) as post
      from parties where id = ${anyOf(partyIds)}
    `.execute(database)
    return rows
  }

  return {
    listByIds,
    find: async (partyId) => (await listByIds([partyId]))[0],
    async lock(partyIds) {
      if (partyIds.length === 0) return []
      // A statement that waits for a lock keeps its old snapshot of the other tables.
      await sql`select from parties where id = ${anyOf(partyIds)} order by id for no key update`.execute(
        database,
      )
      return listByIds(partyIds)
    },
    async putMany(parties) {
      const [firstParty] = parties
      if (!firstParty) return
      await database
        .insertInto('parties')
        .values(parties)
        .onConflict((conflict) =>
          conflict.column('id').doUpdateSet(referToExcluded(firstParty, ['id'])),
        )
        .execute()
    },
    async delete(partyId) {
      await database.deleteFrom('parties').where('id', '=', partyId).execute()
    },
    findMember: (userId) =>
      database
        .selectFrom('partyMembers')
        .selectAll()
        .where('userId', '=', userId)
        .executeTakeFirst(),
    async insertMembers(members) {
      if (members.length > 0) await database.insertInto('partyMembers').values(members).execute()
    },
    async deleteMembers(userIds) {
      if (userIds.length === 0) return
      await database.deleteFrom('partyMembers').where('userId', '=', anyOf(userIds)).execute()
    },
    async listDueIds(now) {
      const { rows } = await sql<{ id: string }>`
        select id from parties
        where vote->>'result' = 'pending' and (vote->>'endsAt')::bigint <= ${now}
        union select party_id from lfg_posts where expires_at <= ${now}
      `.execute(database)
      return rows.map(({ id }) => id)
    },
    async listIdleIds(time) {
      const { rows } = await sql<{ id: string }>`
        select id from parties where updated_at < ${time} and not exists (
          select from party_members join presence using (user_id)
          where party_id = parties.id and last_seen_at >= ${time}
        )
      `.execute(database)
      return rows.map(({ id }) => id)
    },
  }
}
