import { randomUUID } from 'node:crypto'

import type { InviteKind, ReceivedInvite } from '../../core/contract/social'
import type { ApiCaller } from '../../dev/client/http-caller'
import { findOrCreateHunter } from '../../server/src/accounts/hunters'
import type { Context } from '../../server/src/kernel/context'

type Caller = { id: string; call: ApiCaller }

export async function getReceivedInvite(hunter: Caller, kind: InviteKind): Promise<ReceivedInvite> {
  const { received } = await hunter.call('listInvites', {})
  const invite = received.find((candidate) => candidate.kind === kind)
  if (!invite) throw new Error(`Hunter ${hunter.id} has no pending ${kind} invite`)
  return invite
}

export async function acceptInvite(hunter: Caller, kind: InviteKind): Promise<void> {
  await hunter.call('acceptInvite', { inviteId: (await getReceivedInvite(hunter, kind)).id })
}

export async function makeFriends(hunter: Caller, others: readonly Caller[]): Promise<void> {
  for (const other of others) {
    await other.call('requestFriend', { userId: hunter.id })
    await hunter.call('requestFriend', { userId: other.id })
  }
}

/** The first hunter founds the guild, and the others join in order. Returns its id. */
export async function createGuild(
  [owner, ...others]: readonly [Caller, ...Caller[]],
  fields = { name: 'Dune Runners', tag: 'DUNE' },
): Promise<string> {
  const { guildId } = await owner.call('createGuild', { requestId: randomUUID(), ...fields })
  for (const hunter of others) {
    await owner.call('inviteToGuild', { guildId, userId: hunter.id })
    await acceptInvite(hunter, 'guild')
  }
  return guildId
}

/** Writes `count` new hunters, each a friend of `userId`, straight to the stores. */
export function insertFriends(context: Context, userId: string, count: number): Promise<void> {
  return context.transaction(async (tx) => {
    for (let index = 0; index < count; index++) {
      const friend = await findOrCreateHunter(tx, {
        email: `${randomUUID()}@example.test`,
        displayName: `Friend ${index}`,
        region: 'EU',
        hunterRank: 50,
        mainWeapon: 'bow',
      })
      await tx.stores.friendships.insert({ userId, friendId: friend.id, since: tx.clock.now() })
    }
  })
}
