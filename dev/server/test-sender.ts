import { randomInt, randomUUID } from 'node:crypto'

import { getDirectRoomId } from '../../core/chat/room-id'
import { ApiError } from '../../core/contract/errors'
import { sendMessage } from '../../server/src/chat/send'
import type { DeliveryKind } from '../panel/panel-api'
import type { SeedContext } from '../seed/seed-context'

/** Sends a real invite or message. The sender is new each time, so nothing merges or is limited. */
export async function sendFromNewHunter(
  { context, createHunter }: SeedContext,
  kind: DeliveryKind,
  userId: string,
): Promise<void> {
  const recipient = await context.stores.hunters.findById(userId)
  if (!recipient) throw new ApiError('not_found')
  const suffix = randomInt(1_000, 10_000)
  const sender = await createHunter({
    displayName: `Test hunter ${suffix}`,
    hunterRank: recipient.hunterRank ?? 1,
    platform: recipient.platform ?? 'pc',
    crossplay: recipient.crossplay,
  })

  if (kind === 'partyInvite') {
    await sender.call('inviteToParty', { userId })
  } else if (kind === 'friendRequest') {
    await sender.call('requestFriend', { userId })
  } else if (kind === 'guildInvite') {
    const guild = { name: `Test guild ${suffix}`, tag: `T${suffix}`, requestId: randomUUID() }
    const { guildId } = await sender.call('createGuild', guild)
    await sender.call('inviteToGuild', { guildId, userId })
  } else {
    const roomId = getDirectRoomId(sender.id, userId)
    await sendMessage(context, sender.id, {
      clientId: randomUUID(),
      roomId,
      body: 'Up for a hunt?',
    })
  }
}
