import { sql, type RawBuilder } from 'kysely'

import { MAX_UNREAD_COUNT } from '../../../../core/contract/chat'
import { anyOf } from '../../database/expressions'
import type { Database } from '../../database/tables'
import {
  UNREAD_WINDOW_LENGTH,
  type AppendResult,
  type MessageStore,
  type RoomOverview,
} from '../stores'
import type { MessageRow } from '../tables'

function isShownTo(viewerId: string): RawBuilder<boolean> {
  // `not in` is planned as one hashed subquery, which keeps the scan on the sequence index.
  return sql`
    (not is_withheld or sender_id = ${viewerId}) and (sender_id is null
      or sender_id not in (select blocked_id from blocks where blocker_id = ${viewerId}))
  `
}

export function createMessageStore(database: Database): MessageStore {
  const selectMessages = () => database.selectFrom('messages').selectAll()
  return {
    async append(message) {
      const { rows } = await sql<AppendResult>`
        with room as (
          insert into rooms (id, last_sequence) values (${message.roomId}, 1)
          on conflict (id) do update set last_sequence = rooms.last_sequence + 1
          returning id, last_sequence
        )
        insert into messages (id, room_id, sequence, version, kind, sender_id, status, body,
          build_code, upload_id, is_withheld, revised_sequence, sent_at)
        select ${message.id}, room.id, room.last_sequence, ${message.version}, ${message.kind},
          ${message.senderId}, ${message.status}, ${message.body}, ${message.buildCode},
          ${message.uploadId}, ${message.isWithheld}, ${message.revisedSequence}, ${message.sentAt}
        from room
        on conflict (id) do nothing
        returning sequence,
          array(select blocker_id from blocks where blocked_id = sender_id) as blocker_ids
      `.execute(database)
      return rows[0]
    },
    findById: (messageId) => selectMessages().where('id', '=', messageId).executeTakeFirst(),
    findByUploadId: (uploadId) =>
      selectMessages().where('uploadId', '=', uploadId).executeTakeFirst(),
    listByIds: (messageIds) => selectMessages().where('id', '=', anyOf(messageIds)).execute(),
    async listLatest({ roomId, viewerId, afterSequence, beforeSequence, limit }) {
      let query = selectMessages().where('roomId', '=', roomId)
      if (afterSequence !== undefined) query = query.where('sequence', '>', afterSequence)
      if (beforeSequence !== undefined) query = query.where('sequence', '<', beforeSequence)
      if (viewerId) query = query.where(isShownTo(viewerId))
      const messages = await query.orderBy('sequence', 'desc').limit(limit).execute()
      return messages.reverse()
    },
    listRevised: (roomId, viewerId, sequence, limit) =>
      selectMessages()
        .where('roomId', '=', roomId)
        .where('revisedSequence', '>=', sequence)
        .where('sequence', '<=', sequence)
        .where(isShownTo(viewerId))
        .orderBy('revisedSequence')
        .limit(limit)
        .execute(),
    listBySender(senderId, { roomIds, before, limit }) {
      let query = selectMessages().where('senderId', '=', senderId).where('kind', '=', 'text')
      if (roomIds) query = query.where('roomId', '=', anyOf(roomIds))
      if (before)
        query = query.where(sql<boolean>`(sent_at, id) < (${before.sentAt}, ${before.id})`)
      return query.orderBy('sentAt', 'desc').orderBy('id', 'desc').limit(limit).execute()
    },
    async listOverviews(roomIds, viewerId) {
      const { rows } = await sql<MessageRow & Omit<RoomOverview, 'lastMessage'>>`
        select latest.*, participant.read_sequence, (
          select count(*) from (
            select from messages
            where room_id = room.id
              and sequence > greatest(participant.read_sequence, latest.sequence - ${UNREAD_WINDOW_LENGTH})
              and kind = 'text' and status = 'visible' and sender_id is distinct from ${viewerId}
              and ${isShownTo(viewerId)}
            order by sequence desc limit ${MAX_UNREAD_COUNT}
          ) as unread
        ) as unread_count
        from unnest(${roomIds}::text[]) as room (id)
        left join room_participants as participant
          on participant.room_id = room.id and participant.user_id = ${viewerId}
        cross join lateral (
          select * from messages where room_id = room.id and ${isShownTo(viewerId)}
          order by sequence desc limit 1
        ) as latest
      `.execute(database)
      return rows.map(({ readSequence, unreadCount, ...lastMessage }) => ({
        lastMessage,
        readSequence,
        unreadCount,
      }))
    },
    setStatus: (messageId, status, revisedSequence) =>
      database
        .updateTable('messages')
        .set({ status, revisedSequence, version: sql`version + 1` })
        .where('id', '=', messageId)
        .where('status', '<>', 'erased')
        .returningAll()
        .executeTakeFirst(),
    async anonymize(senderId, erasedKinds, limit) {
      const isErased = sql`is_withheld or kind = ${anyOf(erasedKinds)}`
      const { numAffectedRows } = await sql`
        update messages set sender_id = null, upload_id = null, version = version + 1,
          revised_sequence = (select last_sequence from rooms where rooms.id = room_id),
          status = case when ${isErased} then 'erased' else status end,
          body = case when ${isErased} then '' else body end,
          build_code = case when ${isErased} then null else build_code end
        where id = any(array(
          select id from messages where sender_id = ${senderId} order by sent_at desc limit ${limit}
        ))
      `.execute(database)
      return Number(numAffectedRows)
    },
  }
}
