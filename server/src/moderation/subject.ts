import type { Account } from '../../../core/contract/hunter'
import { updateHunter } from '../accounts/hunters'
import { refreshRooms, setMessageStatus } from '../chat/rooms'
import type { MessageRow } from '../chat/tables'
import { withdrawHunter } from '../hunt/party/membership'
import type { Context } from '../kernel/context'
import { suspendSocialActivity } from '../social/account-data'
import type { ModeratedState } from './tables'

export interface SubjectIds {
  targetId: string | null
  messageId: string | null
}

/** The hunter and the message that a report or an action is about. Either may be absent. */
export interface Subject {
  target: Account | undefined
  message: MessageRow | undefined
}

/** Serializes every report, action and undo about the same hunter or message. */
export async function lockSubject(
  { stores }: Context,
  { targetId, messageId }: SubjectIds,
): Promise<Subject> {
  const [target] = targetId ? await stores.hunters.lock([targetId]) : []
  const unlockedMessage = messageId ? await stores.messages.findById(messageId) : undefined
  // The sender's lock covers their messages. A room's stops all its writers, so it is taken last.
  if (target || !unlockedMessage) return { target, message: unlockedMessage }
  await stores.rooms.lock(unlockedMessage.roomId)
  return { target, message: await stores.messages.findById(unlockedMessage.id) }
}

async function setRoomMute(
  tx: Context,
  roomId: string,
  userId: string,
  mutedUntil: number | null,
): Promise<number | null> {
  const [participant] = await tx.stores.roomParticipants.list(roomId, [userId])
  await tx.stores.roomParticipants.upsert(roomId, [userId], { mutedUntil })
  refreshRooms(tx, [userId])
  return participant?.mutedUntil ?? null
}

/** Writes `state` to a locked subject, with effect on every phone, and returns what it replaced. */
export async function applyState(
  tx: Context,
  { target, message }: Subject,
  state: ModeratedState,
): Promise<ModeratedState> {
  const { messageStatus, roomMutedUntil, ...hunterChanges } = state
  const previousState: ModeratedState = {}

  if (target && state.bannedAt) {
    await withdrawHunter(tx, target.id)
    await suspendSocialActivity(tx, target.id)
  }
  if (message && messageStatus && message.status !== 'erased') {
    previousState.messageStatus = message.status
    await setMessageStatus(tx, message, messageStatus)
  }
  if (message && target && roomMutedUntil !== undefined) {
    previousState.roomMutedUntil = await setRoomMute(tx, message.roomId, target.id, roomMutedUntil)
  }
  const hunterKeys = Object.keys(hunterChanges) as (keyof typeof hunterChanges)[]
  if (target && hunterKeys.length > 0) {
    Object.assign(previousState, Object.fromEntries(hunterKeys.map((key) => [key, target[key]])))
    await updateHunter(tx, target.id, hunterChanges)
  }
  if (target && state.bannedAt) tx.events.disconnectHunter(target.id)
  return previousState
}
