import { ApiError } from '../../../core/contract/errors'
import { MAX_FRIENDS, type HunterWithPresence } from '../../../core/contract/social'
import type { Context } from '../kernel/context'
import { listHuntersWithPresence } from './hunters'
import { closeInvites, findPendingInvite, prepareToInvite, sendInvite } from './invites/invites'

async function assertRoomForFriend(
  { stores }: Context,
  userId: string,
  errorCode: 'friend_list_full' | 'other_friend_list_full',
): Promise<void> {
  if ((await stores.friendships.count(userId)) >= MAX_FRIENDS) throw new ApiError(errorCode)
}

export async function listFriends(context: Context, userId: string): Promise<HunterWithPresence[]> {
  const friendships = await context.stores.friendships.list(userId)
  return listHuntersWithPresence(
    context,
    friendships.map(({ friendId }) => friendId),
  )
}

/** Both hunters must be locked. */
export async function addFriend(tx: Context, userId: string, friendId: string): Promise<void> {
  await assertRoomForFriend(tx, userId, 'friend_list_full')
  await assertRoomForFriend(tx, friendId, 'other_friend_list_full')
  await tx.stores.friendships.insert({ userId, friendId, since: tx.clock.now() })
  tx.events.sendToHunters([userId, friendId], 'social.refresh', ['listFriends'])
}

export function requestFriend(
  context: Context,
  fromId: string,
  toId: string,
): Promise<{ isFriend: boolean }> {
  return context.transaction(async (tx) => {
    const sender = await prepareToInvite(tx, fromId, toId)
    if (await tx.stores.friendships.has(fromId, toId)) return { isFriend: true }

    const reverseRequest = await findPendingInvite(tx, {
      kind: 'friend',
      fromId: toId,
      toId: fromId,
    })
    if (reverseRequest) {
      await addFriend(tx, fromId, toId)
      await closeInvites(tx, { id: reverseRequest.id }, 'accepted')
      return { isFriend: true }
    }

    await assertRoomForFriend(tx, fromId, 'friend_list_full')
    await sendInvite(
      tx,
      { kind: 'friend', fromId, toId, targetId: null },
      {
        kind: 'friendRequest',
        title: 'Friend request',
        body: `${sender.displayName} wants to be your friend.`,
      },
    )
    return { isFriend: false }
  })
}

export async function removeFriend(
  { stores, events }: Context,
  userId: string,
  friendId: string,
): Promise<void> {
  if (!(await stores.friendships.delete(userId, friendId))) return
  events.sendToHunters([userId, friendId], 'social.refresh', ['listFriends'])
}
