import { toPublicProfile, type HunterCard } from '../../../core/contract/card'
import type { Account } from '../../../core/contract/hunter'
import { useBuildsStore } from '../builds/builds-store'
import { useApiQuery } from '../connection'

/** Assembled from what the phone holds, so it shows at once and offline. */
export function useOwnCard(account: Account): HunterCard {
  const { favoriteBuildId } = account
  const favoriteBuild = useBuildsStore(({ records }) =>
    favoriteBuildId ? records.get(favoriteBuildId)?.build : null,
  )
  const guild = useApiQuery('getOwnGuild', {}).data?.guild
  return { ...toPublicProfile(account), guild: guild ?? null, favoriteBuild: favoriteBuild ?? null }
}
