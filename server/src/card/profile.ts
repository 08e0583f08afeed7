import type { NamedLoadout } from '../../../core/builds/types'
import type { RouteInput } from '../../../core/contract'
import { toPublicProfile, type HunterCard } from '../../../core/contract/card'
import { ApiError } from '../../../core/contract/errors'
import type { Account } from '../../../core/contract/hunter'
import { updateHunter } from '../accounts/hunters'
import type { HunterChanges } from '../accounts/stores'
import { refreshPartyMember } from '../hunt/party/membership'
import type { Context } from '../kernel/context'
import { assertTextAllowed, isTextAllowed } from '../moderation/text-filter'

const FILTERED_BUILD_NAME = 'Favorite build'

/** Reads the synced build, so the card follows its edits and its deletion. */
async function findFavoriteBuild(
  { stores }: Context,
  { id, favoriteBuildId }: Account,
): Promise<NamedLoadout | null> {
  if (!favoriteBuildId) return null
  const [row] = await stores.builds.listByIds(id, [favoriteBuildId])
  if (!row?.content) return null
  // Sync accepts any build name, because builds are private until one is on a card.
  return isTextAllowed(row.content.name)
    ? row.content
    : { ...row.content, name: FILTERED_BUILD_NAME }
}

export async function getHunterCard(context: Context, hunterId: string): Promise<HunterCard> {
  const hunter = await context.stores.hunters.findByHunterId(hunterId)
  if (!hunter) throw new ApiError('not_found')
  const guild = await context.stores.guilds.findByMember(hunter.id)
  return {
    ...toPublicProfile(hunter),
    guild: guild ? { name: guild.name, tag: guild.tag } : null,
    favoriteBuild: await findFavoriteBuild(context, hunter),
  }
}

/** Applies changes that other hunters can see, and shows them to the hunter's party. */
export function updatePublicFields(
  context: Context,
  userId: string,
  changes: HunterChanges,
): Promise<Account> {
  return context.transaction(async (tx) => {
    const account = await updateHunter(tx, userId, changes)
    await refreshPartyMember(tx, account)
    return account
  })
}

export function updateProfile(
  context: Context,
  userId: string,
  changes: RouteInput<'updateProfile'>,
): Promise<Account> {
  if (changes.displayName) assertTextAllowed(changes.displayName, 'displayName')
  if (changes.discordName) assertTextAllowed(changes.discordName, 'discordName')
  return updatePublicFields(context, userId, changes)
}
