import { useEffect, useEffectEvent } from 'react'

import { isPublicRoom } from '../../../core/chat/room-id'
import type { Message, RoomDetails } from '../../../core/contract/chat'
import { sendClientEvent, useConnectionStore } from '../connection'
import { useIsForeground } from '../device/use-is-foreground'

/** Reports `seenMessage` as read while its screen is focused and the app is in front. */
export function useReadMarker(
  room: RoomDetails,
  seenMessage: Message | null,
  isFocused: boolean,
): void {
  const isOnline = useConnectionStore((state) => state.status === 'online')
  const isReading = useIsForeground() && isFocused && isOnline

  const reportRead = useEffectEvent(() => {
    if (!seenMessage || seenMessage.sequence <= (room.readSequence ?? 0)) return
    // After a failure the marker stays behind, so the next connection reports it again.
    sendClientEvent('read', { roomId: room.id, messageId: seenMessage.id }).catch(() => {})
  })

  // In a public room, a write for each reader of each message would far outnumber the messages.
  const isReportedOnExit = isPublicRoom(room.id)
  useEffect(() => {
    if (isReading && !isReportedOnExit) reportRead()
  }, [isReading, isReportedOnExit, seenMessage?.id])
  useEffect(() => {
    if (isReading && isReportedOnExit) return () => reportRead()
  }, [isReading, isReportedOnExit])
}
