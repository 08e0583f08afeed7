import { randomUUID } from 'node:crypto'

import type { Message, MessageStatus } from '../../../core/contract/chat'
import { ApiError } from '../../../core/contract/errors'
import type { HunterSummary } from '../../../core/contract/hunter'
import type { Context } from '../kernel/context'
import { listRoomMembers } from './members'
import { loadHunters, toMessage } from './messages'
import { getRoomChannel, prepareDelivery, publicMessageTopic, type Delivery } from './public-feed'
import type { MessageRow } from './tables'

type NewMessage = Pick<MessageRow, 'id' | 'roomId' | 'kind' | 'body'> &
  Partial<Pick<MessageRow, 'buildCode' | 'uploadId' | 'isWithheld'>>

async function publishMessage(
  tx: Context,
  event: 'message' | 'message.update',
  delivery: Delivery,
  isWithheld: boolean,
): Promise<void> {
  const { message, blockerIds } = delivery
  const members = await listRoomMembers(tx, message.roomId)
  if (members) {
    const recipientIds = members
      .map(({ userId }) => userId)
      .filter((userId) =>
        isWithheld ? userId === message.sender?.id : !blockerIds.includes(userId),
      )
    tx.events.sendToHunters(recipientIds, event, message)
  } else if (event === 'message') {
    tx.events.publish(publicMessageTopic, delivery)
  } else {
    tx.events.sendToChannel(getRoomChannel(message.roomId), event, message, blockerIds)
  }
}

/** Stores the message under the room's next sequence, and delivers it after the commit. */
export async function appendMessage(
  tx: Context,
  sender: HunterSummary | null,
  fields: NewMessage,
): Promise<Message> {
  const row: Omit<MessageRow, 'sequence'> = {
    buildCode: null,
    uploadId: null,
    isWithheld: false,
    ...fields,
    version: 1,
    senderId: sender?.id ?? null,
    status: 'visible',
    revisedSequence: null,
    sentAt: tx.clock.now(),
  }
  const result = await tx.stores.messages.append(row)
  if (!result) throw new ApiError('invalid_request', { field: 'clientId' })
  const message = toMessage({ ...row, sequence: result.sequence }, sender)
  await publishMessage(tx, 'message', { message, blockerIds: result.blockerIds }, row.isWithheld)
  return message
}

export async function setMessageStatus(
  tx: Context,
  message: MessageRow,
  status: MessageStatus,
): Promise<void> {
  const lastSequence = await tx.stores.rooms.lock(message.roomId)
  const row = await tx.stores.messages.setStatus(message.id, status, lastSequence)
  if (row)
    await publishMessage(tx, 'message.update', await prepareDelivery(tx, row), row.isWithheld)
}

/** Adds a line such as "Kestrel joined the party". `text` must hold no name: it outlives accounts. */
export async function postNotice(
  context: Context,
  roomId: string,
  actorId: string | null,
  text: string,
): Promise<void> {
  await context.transaction(async (tx) => {
    const findHunter = await loadHunters(tx, [actorId])
    await appendMessage(tx, findHunter(actorId), {
      id: randomUUID(),
      roomId,
      kind: 'notice',
      body: text,
    })
  })
}

/** Schedules the room of a disbanded party or guild for deletion. */
export function closeRoom({ stores, clock }: Context, roomId: string): Promise<void> {
  return stores.rooms.close(roomId, clock.now())
}

/** Makes these hunters' apps reload their rooms, after a block, membership or role has changed. */
export function refreshRooms({ events }: Context, userIds: readonly string[]): void {
  events.sendToHunters(userIds, 'rooms.refresh', null)
}
