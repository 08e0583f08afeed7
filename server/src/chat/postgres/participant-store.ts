import { sql } from 'kysely'

import { anyOf } from '../../database/expressions'
import type { Database } from '../../database/tables'
import type { ParticipantStore } from '../stores'

export function createParticipantStore(database: Database): ParticipantStore {
  return {
    list: (roomId, userIds) =>
      database
        .selectFrom('roomParticipants')
        .selectAll()
        .where('roomId', '=', roomId)
        .where('userId', '=', anyOf(userIds))
        .execute(),
    async upsert(roomId, userIds, changes) {
      await database
        .insertInto('roomParticipants')
        .values(userIds.map((userId) => ({ roomId, userId, ...changes })))
        .onConflict((conflict) => conflict.columns(['roomId', 'userId']).doUpdateSet(changes))
        .execute()
    },
    async advanceReadSequence(roomId, userId, readSequence) {
      const advanced = await database
        .insertInto('roomParticipants')
        .values({ roomId, userId, readSequence })
        .onConflict((conflict) =>
          conflict
            .columns(['roomId', 'userId'])
            .doUpdateSet({ readSequence })
            .where(sql<boolean>`coalesce(room_participants.read_sequence, 0) < ${readSequence}`),
        )
        .returning('userId')
        .executeTakeFirst()
      return advanced !== undefined
    },
    async listConversationIds(userId, limit) {
      const rows = await database
        .selectFrom('roomParticipants')
        .select('roomId')
        .where('userId', '=', userId)
        .where('conversationActiveAt', 'is not', null)
        .orderBy('conversationActiveAt', 'desc')
        .limit(limit)
        .execute()
      return rows.map((row) => row.roomId)
    },
  }
}
