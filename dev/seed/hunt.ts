import type { WeaponType } from '../../core/catalog'
import { createPost } from '../../server/src/hunt/board'
import { setMeetup } from '../../server/src/hunt/party/leadership'
import { seatInvitee } from '../../server/src/hunt/party/membership'
import type { Context } from '../../server/src/kernel/context'
import { formatSimulatedName } from '../simulation/names'
import { buildPostInput } from '../simulation/post-input'
import type { SeedContext, SeededHunter } from './seed-context'
import { createUnthrottledContext } from './unthrottled-context'

const MEETUP = { kind: 'lobby', gameId: 'K7qM4xWd', passcode: '0042' } as const

/** `leader` posts, and `members` join in order. */
function seedParty(
  context: Context,
  leader: SeededHunter,
  members: SeededHunter[],
  note: string,
): Promise<void> {
  return context.transaction(async (throttledTx) => {
    const tx = createUnthrottledContext(throttledTx)
    const { id: partyId } = await createPost(tx, leader.id, buildPostInput(leader, { note }))
    for (const member of members) await seatInvitee(tx, partyId, member.id)
    await setMeetup(tx, { partyId, actorId: leader.id }, MEETUP)
  })
}

export async function seedHunt({ context, logins, createHunter }: SeedContext): Promise<void> {
  const createMember = (name: string, mainWeapon: WeaponType): Promise<SeededHunter> =>
    createHunter({ displayName: formatSimulatedName(name), mainWeapon })
  const flint = await createMember('Flint', 'gunlance')
  const sorrel = await createMember('Sorrel', 'dual-blades')
  const tansy = await createMember('Tansy', 'hunting-horn')
  const yarrow = await createMember('Yarrow', 'heavy-bowgun')
  const rowan = await createMember('Rowan', 'light-bowgun')

  await seedParty(context, logins.osprey, [logins.heron, rowan], 'Gem farming, captures please')
  await seedParty(context, flint, [sorrel, tansy, yarrow], 'Crown hunting all evening')
}
