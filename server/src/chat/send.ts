import { decodeBuildCode, encodeBuildCode } from '../../../core/builds/code'
import { findPeerId, isPublicRoom } from '../../../core/chat/room-id'
import { HOUR_MS, MINUTE_MS } from '../../../core/common/time'
import type { ClientEventInput } from '../../../core/contract'
import {
  MAX_MESSAGES_PER_MINUTE,
  MESSAGE_INTERVAL_MS,
  type Message,
} from '../../../core/contract/chat'
import { ApiError, hasErrorCode } from '../../../core/contract/errors'
import { toHunterSummary, type Account } from '../../../core/contract/hunter'
import { lockHunter } from '../accounts/hunters'
import type { Context } from '../kernel/context'
import { enforceRateLimit } from '../kernel/rate-limit'
import { assertTextAllowed } from '../moderation/text-filter'
import { requireRoomAccess } from './members'
import { loadHunters, toMessage } from './messages'
import { appendMessage } from './rooms'

type OutgoingMessage = ClientEventInput<'send'>

export const MAX_STRANGER_CONVERSATIONS_PER_HOUR = 10

const SEND_LIMITS = [
  { limit: 1, windowMs: MESSAGE_INTERVAL_MS },
  { limit: MAX_MESSAGES_PER_MINUTE, windowMs: MINUTE_MS },
]
const STRANGER_LIMITS = [{ limit: MAX_STRANGER_CONVERSATIONS_PER_HOUR, windowMs: HOUR_MS }]

async function assertNotMuted(tx: Context, sender: Account, roomId: string): Promise<void> {
  const [mute] = isPublicRoom(roomId)
    ? [sender]
    : await tx.stores.roomParticipants.list(roomId, [sender.id])
  const retryAfterMs = (mute?.mutedUntil ?? 0) - tx.clock.now()
  if (retryAfterMs > 0) throw new ApiError('muted', { retryAfterMs })
}

/** Encodes the build again, because the decoder also accepts a code with other text around it. */
function normalizeBuildCode({ roomId, buildCode }: OutgoingMessage): string | null {
  if (!buildCode) return null
  const build = decodeBuildCode(buildCode)
  if (!build) throw new ApiError('invalid_request', { field: 'buildCode' })
  if (isPublicRoom(roomId)) assertTextAllowed(build.name, 'buildCode')
  return encodeBuildCode(build)
}

async function appendText(
  tx: Context,
  sender: Account,
  input: OutgoingMessage,
  isWithheld = false,
): Promise<Message> {
  const { clientId, roomId, body, uploadId } = input
  // An upload can expire before a failed send is retried. The build is then posted without it.
  const hasUpload = uploadId && (await tx.stores.uploads.tryClaim(uploadId, sender.id, roomId))
  return appendMessage(tx, toHunterSummary(sender), {
    id: clientId,
    roomId,
    kind: 'text',
    body,
    buildCode: normalizeBuildCode(input),
    uploadId: hasUpload ? uploadId : null,
    isWithheld,
  })
}

async function limitNewConversations(
  tx: Context,
  roomId: string,
  senderId: string,
  peerId: string,
): Promise<void> {
  if ((await tx.stores.rooms.getLastSequence(roomId)) > 0) return
  if (await tx.stores.friendships.has(senderId, peerId)) return
  try {
    await enforceRateLimit(tx, `chat-stranger:${senderId}`, STRANGER_LIMITS)
  } catch (error) {
    throw hasErrorCode(error, 'rate_limited')
      ? new ApiError('too_many_conversations', error.details)
      : error
  }
}

async function appendDirectText(
  tx: Context,
  sender: Account,
  peerId: string,
  input: OutgoingMessage,
): Promise<Message> {
  const { hunters, blocks, roomParticipants } = tx.stores
  const peer = await hunters.findById(peerId)
  if (!peer) throw new ApiError('recipient_deleted')
  if (await blocks.has(sender.id, peerId)) throw new ApiError('recipient_blocked')
  await limitNewConversations(tx, input.roomId, sender.id, peerId)

  const isWithheld = await blocks.has(peerId, sender.id)
  const message = await appendText(tx, sender, input, isWithheld)
  await roomParticipants.upsert(message.roomId, isWithheld ? [sender.id] : [sender.id, peerId], {
    conversationActiveAt: message.sentAt,
  })
  if (!isWithheld && peer.bannedAt === null) {
    tx.notify(peerId, {
      id: message.id,
      kind: 'directMessage',
      title: sender.displayName,
      body: message.body || 'Shared a build',
      targetId: message.roomId,
    })
  }
  return message
}

async function storeMessage(tx: Context, userId: string, input: OutgoingMessage): Promise<Message> {
  const { roomId, body } = input
  const sender = await lockHunter(tx, userId)
  await requireRoomAccess(tx, roomId, userId)
  await assertNotMuted(tx, sender, roomId)
  if (isPublicRoom(roomId)) assertTextAllowed(body, 'body')
  await enforceRateLimit(tx, `chat:${userId}`, SEND_LIMITS)

  const peerId = findPeerId(roomId, userId)
  return peerId ? appendDirectText(tx, sender, peerId, input) : appendText(tx, sender, input)
}

/** Commits a hunter's message. A repeat of the same `clientId` returns the stored one. */
export async function sendMessage(
  context: Context,
  userId: string,
  input: OutgoingMessage,
): Promise<Message> {
  try {
    return await context.transaction((tx) => storeMessage(tx, userId, input))
  } catch (error) {
    // A repeat is always refused, by its id if by no rule, so only refusals pay for this look-up.
    const row =
      error instanceof ApiError && (await context.stores.messages.findById(input.clientId))
    if (!row || row.senderId !== userId) throw error
    const findHunter = await loadHunters(context, [userId])
    return toMessage(row, findHunter(userId))
  }
}
