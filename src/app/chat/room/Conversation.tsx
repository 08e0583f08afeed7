import { useMemo, useState, type ReactElement } from 'react'

import { isPublicRoom } from '../../../../core/chat/room-id'
import type { Message, RoomDetails } from '../../../../core/contract/chat'
import type { Account } from '../../../../core/contract/hunter'
import { useOutboxStore } from '../../../features/chat/outbox'
import type { Timeline } from '../../../features/chat/timeline'
import { buildTimelineRows } from '../../../features/chat/timeline-rows'
import { getServerTime } from '../../../features/connection'
import { useServerTime } from '../../../features/connection/use-server-time'
import { EmptyConversation } from './EmptyConversation'
import { ImageSheet } from './ImageSheet'
import { MessageActions } from './MessageActions'
import { MessageList } from './MessageList'

interface ConversationProps extends Timeline {
  room: RoomDetails
  account: Account
  canWrite: boolean
}

export function Conversation({
  room,
  messages,
  hasOlder,
  trimCount,
  account,
  canWrite,
}: ConversationProps): ReactElement {
  const outbox = useOutboxStore((state) => state.entries)
  const now = useServerTime()
  const [selectedMessage, setSelectedMessage] = useState<Message | null>(null)
  const [uploadId, setUploadId] = useState<string | null>(null)
  const [unreadRange] = useState(() => ({
    afterSequence: room.readSequence ?? Infinity,
    openedAt: getServerTime(),
  }))
  const { id: roomId, peerReadSequence } = room
  const rows = useMemo(
    () =>
      buildTimelineRows({
        roomId,
        messages,
        outbox,
        viewer: account,
        unreadRange,
        peerReadSequence,
        now,
      }),
    [roomId, messages, outbox, account, unreadRange, peerReadSequence, now],
  )

  return (
    <>
      {rows.length > 0 ? (
        <MessageList
          // The old list's anchor and pending measurements refer to rows that a trim has dropped.
          key={trimCount}
          room={room}
          rows={rows}
          hasOlder={hasOlder}
          startsAtUnread={trimCount === 0 && !isPublicRoom(roomId)}
          canWrite={canWrite}
          onOpenActions={setSelectedMessage}
          onOpenImage={setUploadId}
        />
      ) : (
        <EmptyConversation room={room} />
      )}
      <MessageActions
        message={selectedMessage}
        room={room}
        userId={account.id}
        onClose={() => setSelectedMessage(null)}
      />
      <ImageSheet uploadId={uploadId} onClose={() => setUploadId(null)} />
    </>
  )
}
