import { findPeerId } from '../../../core/chat/room-id'
import type { ClientEventInput, RouteInput } from '../../../core/contract'
import type { Message, MessagePage, RoomDetails, RoomSnapshot } from '../../../core/contract/chat'
import type { Context } from '../kernel/context'
import { listGroupRooms } from './groups'
import { listProtectedUserIds, requireRoomAccess } from './members'
import { loadHunters, toMessages } from './messages'

export const PAGE_SIZE = 50
export const MAX_CATCH_UP_COUNT = 200

async function readPage(
  context: Context,
  viewerId: string,
  range: RouteInput<'listMessages'>,
): Promise<MessagePage> {
  const rows = await context.stores.messages.listLatest({
    ...range,
    viewerId,
    limit: PAGE_SIZE + 1,
  })
  return {
    messages: await toMessages(context, rows.slice(-PAGE_SIZE)),
    hasOlder: rows.length > PAGE_SIZE,
  }
}

/** What is new or changed since `afterSequence`. Null when a first page would be the smaller reply. */
async function readChanges(
  context: Context,
  viewerId: string,
  roomId: string,
  afterSequence: number,
): Promise<Message[] | null> {
  const { messages } = context.stores
  const limit = MAX_CATCH_UP_COUNT + 1
  const rows = [
    ...(await messages.listRevised(roomId, viewerId, afterSequence, limit)),
    ...(await messages.listLatest({ roomId, viewerId, afterSequence, limit })),
  ]
  return rows.length < limit ? toMessages(context, rows) : null
}

async function getRoomDetails(
  context: Context,
  userId: string,
  roomId: string,
): Promise<RoomDetails> {
  const members = await requireRoomAccess(context, roomId, userId)
  const peerId = findPeerId(roomId, userId)
  const participants = await context.stores.roomParticipants.list(
    roomId,
    peerId ? [userId, peerId] : [userId],
  )
  const participant = participants.find((row) => row.userId === userId)
  const details: RoomDetails = {
    id: roomId,
    peer: null,
    groupName: null,
    readSequence: participant?.readSequence ?? null,
    peerReadSequence: participants.find((row) => row.userId === peerId)?.readSequence ?? 0,
    isPeerBlocked: false,
    mutedUntil: participant?.mutedUntil ?? null,
    protectedUserIds: listProtectedUserIds(members, userId),
  }
  if (peerId) {
    const findHunter = await loadHunters(context, [peerId])
    return {
      ...details,
      peer: findHunter(peerId),
      isPeerBlocked: await context.stores.blocks.has(userId, peerId),
    }
  }
  const groupRooms = members ? await listGroupRooms(context, userId) : []
  return { ...details, ...groupRooms.find((room) => room.id === roomId) }
}

export async function getRoomSnapshot(
  context: Context,
  userId: string,
  { roomId, afterSequence }: ClientEventInput<'join'>,
): Promise<RoomSnapshot> {
  const room = await getRoomDetails(context, userId, roomId)
  // Read before the messages, so that the next catch-up may repeat a message but never skip one.
  const lastSequence = await context.stores.rooms.getLastSequence(roomId)
  const canCatchUp = afterSequence !== undefined && afterSequence <= lastSequence
  const changes = canCatchUp ? await readChanges(context, userId, roomId, afterSequence) : null
  const page = changes
    ? { messages: changes, hasOlder: false }
    : await readPage(context, userId, { roomId })
  return { ...page, room, lastSequence, isCatchUp: changes !== null }
}

export async function listMessages(
  context: Context,
  userId: string,
  range: RouteInput<'listMessages'>,
): Promise<MessagePage> {
  await requireRoomAccess(context, range.roomId, userId)
  return readPage(context, userId, range)
}
