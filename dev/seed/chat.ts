import { getDirectRoomId, WORLD_ROOM_ID } from '../../core/chat/room-id'
import { seedConversation } from './conversation'
import type { SeedContext } from './seed-context'

/** Deletes the rooms that an earlier start filled, whose messages were erased with their senders. */
async function deleteSeededRooms({ context: { stores }, logins }: SeedContext): Promise<void> {
  const userIds = Object.values(logins).map(({ id }) => id)
  const directRoomIds = userIds.flatMap((id, index) =>
    userIds.slice(index + 1).map((otherId) => getDirectRoomId(id, otherId)),
  )
  for (const roomId of [WORLD_ROOM_ID, 'EU', 'JP', ...directRoomIds])
    await stores.rooms.close(roomId, 0)
  await stores.rooms.deleteClosedBefore(1)
}

export async function seedChat(seed: SeedContext): Promise<void> {
  const { context } = seed
  const { kestrel, wren, osprey, heron, warden } = seed.logins
  await deleteSeededRooms(seed)
  await seedConversation(context, WORLD_ROOM_ID, [
    [warden, 'Welcome, hunters. Keep it friendly, and report anything that isn’t.'],
    [wren, 'Does anyone have a trick for Rey Dau’s big lightning shot?'],
    [wren, 'It carts me every time'],
    [heron, 'Stay close to its side, then go for the head right after it fires.'],
    [osprey, 'A little thunder resistance goes a long way too.'],
    [wren, 'That did it. Thank you both!'],
  ])
  await seedConversation(context, 'EU', [
    [osprey, 'One seat left in our party. We are on the board.'],
  ])
  await seedConversation(context, 'JP', [[heron, '今夜、一緒に狩りに行きませんか？']])
  await seedConversation(context, getDirectRoomId(kestrel.id, osprey.id), [
    [kestrel, 'Good hunt yesterday.'],
    [osprey, 'It was! Same time tonight?'],
  ])
}
