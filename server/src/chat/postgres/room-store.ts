import { sql } from 'kysely'

import type { Database } from '../../database/tables'
import type { RoomStore } from '../stores'

export function createRoomStore(database: Database): RoomStore {
  const selectRoom = (roomId: string) =>
    database.selectFrom('rooms').select('lastSequence').where('id', '=', roomId)
  return {
    async getLastSequence(roomId) {
      const room = await selectRoom(roomId).executeTakeFirst()
      return room?.lastSequence ?? 0
    },
    async lock(roomId) {
      const room = await selectRoom(roomId).forNoKeyUpdate().executeTakeFirst()
      return room?.lastSequence ?? 0
    },
    async close(roomId, now) {
      await database.updateTable('rooms').set({ closedAt: now }).where('id', '=', roomId).execute()
    },
    async closeSoleConversations(userId, now) {
      await sql`
        update rooms set closed_at = ${now}
        from room_participants as own
        where own.user_id = ${userId} and own.conversation_active_at is not null
          and rooms.id = own.room_id and not exists (
            select from room_participants where room_id = own.room_id and user_id <> ${userId}
          )
      `.execute(database)
    },
    async deleteClosedBefore(time) {
      await sql`
        with deleted as (delete from rooms where closed_at < ${time} returning id)
        delete from uploads where room_id in (select id from deleted)
      `.execute(database)
    },
  }
}
