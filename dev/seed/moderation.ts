import { WORLD_ROOM_ID } from '../../core/chat/room-id'
import { seedConversation } from './conversation'
import type { SeedContext } from './seed-context'

/** Leaves a message with two reports in the moderator's queue. One more report hides it. */
export async function seedModeration({
  context,
  logins,
  createHunter,
}: SeedContext): Promise<void> {
  const spammer = await createHunter({ displayName: 'ZennyDepot', hunterRank: 1 })
  const [message] = await seedConversation(context, WORLD_ROOM_ID, [
    [spammer, 'CHEAP ZENNY and modded talismans, message me now'],
  ])
  await seedConversation(context, WORLD_ROOM_ID, [[logins.heron, 'Anyone up for Arkveld?']])
  for (const reporter of [logins.osprey, logins.heron]) {
    await reporter.call('createReport', { messageId: message?.id, reason: 'spam' })
  }
}
