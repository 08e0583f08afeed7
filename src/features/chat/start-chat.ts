import { isPublicRoom } from '../../../core/chat/room-id'
import type { Message, ReadReceipt } from '../../../core/contract/chat'
import type { Unsubscribe } from '../../native/ports'
import { getUserId, watchUserId } from '../account/session-store'
import { onServerEvent } from '../connection'
import { useHuntStore } from '../hunt/hunt-store'
import { loadChatDrafts } from './drafts'
import { useOutboxStore } from './outbox'
import { applyMessageToSummary, applyReadToSummary } from './room-list'
import { reloadRoomList, resetConversationLimit, updateRoomSummary } from './room-list-query'
import { applyMessage, applyReadReceipt } from './timeline'
import { reloadTimelines, updateTimeline } from './timeline-query'

function handleMessage(message: Message): void {
  updateTimeline(message.roomId, (timeline) => applyMessage(timeline, message))
  useOutboxStore.getState().remove(message.id)
  // A public room delivers only while it covers the hub, which reloads when it is shown again.
  if (isPublicRoom(message.roomId)) return
  updateRoomSummary(message.roomId, (room) => applyMessageToSummary(room, message, getUserId()))
}

function handleMessageUpdate(message: Message): void {
  updateTimeline(message.roomId, (timeline) => applyMessage(timeline, message))
  if (!isPublicRoom(message.roomId)) reloadRoomList()
}

function handleRead(receipt: ReadReceipt): void {
  updateTimeline(receipt.roomId, (timeline) => applyReadReceipt(timeline, receipt))
  if (receipt.userId !== getUserId()) return
  updateRoomSummary(receipt.roomId, (room) => applyReadToSummary(room, receipt.sequence))
}

export function startChat(): Unsubscribe {
  const subscriptions = [
    onServerEvent('message', handleMessage),
    onServerEvent('message.update', handleMessageUpdate),
    onServerEvent('read', handleRead),
    onServerEvent('rooms.refresh', () => {
      reloadTimelines()
      reloadRoomList()
    }),
    useHuntStore.subscribe(({ party }, previous) => {
      if (party?.id !== previous.party?.id) reloadRoomList()
    }),
    watchUserId((userId) => {
      resetConversationLimit()
      Promise.all([loadChatDrafts(userId), useOutboxStore.getState().load(userId)]).catch(
        (error: unknown) => console.warn('Reading the chat drafts or outbox failed', error),
      )
    }),
  ]
  return () => subscriptions.forEach((unsubscribe) => unsubscribe())
}
