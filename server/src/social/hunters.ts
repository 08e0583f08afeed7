import { MINUTE_MS } from '../../../core/common/time'
import { ApiError } from '../../../core/contract/errors'
import { toHunterSummary, type Account } from '../../../core/contract/hunter'
import type { HunterMatch, HunterWithPresence } from '../../../core/contract/social'
import { parseHunterQuery } from '../../../core/social/hunter-query'
import { assertNotBanned } from '../accounts/hunters'
import type { Context } from '../kernel/context'
import { enforceRateLimit } from '../kernel/rate-limit'
import { PRESENCE_REFRESH_MS } from '../realtime/module'

const MAX_DISCORD_MATCHES = 100
const SEARCH_RATE_LIMITS = [{ limit: 90, windowMs: MINUTE_MS }]
const ONLINE_WINDOW_MS = 2 * PRESENCE_REFRESH_MS

export async function findHunters(
  context: Context,
  userId: string,
  query: string,
): Promise<HunterMatch[]> {
  await enforceRateLimit(context, `hunter-search:${userId}`, SEARCH_RATE_LIMITS)
  const { hunters } = context.stores
  const { hunterId, discordNames } = parseHunterQuery(query)
  const [idMatch, ...nameMatches] = await Promise.all([
    hunterId ? hunters.findByHunterId(hunterId) : undefined,
    ...discordNames.map((name) => hunters.listByDiscordName(name, MAX_DISCORD_MATCHES)),
  ])
  return [
    ...(idMatch ? [idMatch] : []),
    ...nameMatches.flat().filter(({ id }) => id !== idMatch?.id),
  ]
    .filter((hunter) => hunter.bannedAt === null)
    .map((hunter) => ({
      ...toHunterSummary(hunter),
      matchedDiscordName: hunter === idMatch ? null : hunter.discordName,
    }))
}

export async function listHuntersWithPresence(
  { stores, clock }: Context,
  userIds: readonly string[],
): Promise<HunterWithPresence[]> {
  const [summaries, lastSeenTimes] = await Promise.all([
    stores.hunters.getSummaries(userIds),
    stores.presence.getLastSeen(userIds),
  ])
  const onlineSince = clock.now() - ONLINE_WINDOW_MS
  return Array.from(summaries.values(), (hunter) => ({
    ...hunter,
    isOnline: (lastSeenTimes.get(hunter.id) ?? 0) > onlineSince,
  }))
}

/** Locks both hunters, which serializes every request, invite and block between them. */
export async function lockHunterPair(
  tx: Context,
  actorId: string,
  targetId: string,
): Promise<{ actor: Account; target: Account }> {
  if (actorId === targetId) throw new ApiError('target_is_self')
  const hunters = await tx.stores.hunters.lock([actorId, targetId])
  const actor = hunters.find(({ id }) => id === actorId)
  const target = hunters.find(({ id }) => id === targetId)
  if (!actor || !target) throw new ApiError('hunter_not_found')
  assertNotBanned(actor)
  return { actor, target }
}
