import { randomUUID } from 'node:crypto'

import { MINUTE_MS } from '../../../core/common/time'
import type { RouteInput } from '../../../core/contract'
import { ApiError } from '../../../core/contract/errors'
import type { PostPage } from '../../../core/contract/hunt'
import { findPostRefusal, getQuestMinRank, POST_LIFETIME_MS, type Party } from '../../../core/hunts'
import { runOnce } from '../accounts/run-once'
import type { Context } from '../kernel/context'
import { enforceRateLimit } from '../kernel/rate-limit'
import { assertTextAllowed } from '../moderation/text-filter'
import { listBlockPartnerIds } from './blocks'
import { assertForming, assertQuestFits, requirePlayer } from './guards'
import { joinParty, prepareToSeat } from './party/membership'
import { requireOwnParty } from './party/party-reads'
import { buildParty } from './party/party-record'
import { loadMemberSummaries, toLfgPost, toPartyPreview } from './party/party-views'
import { saveParty } from './party/save-party'

export const POST_PAGE_SIZE = 20
const POST_RATE_LIMITS = [{ limit: 20, windowMs: 10 * MINUTE_MS }]

/** Posts by a hunter on either side of a block with the viewer are left out. */
export async function listPosts(
  context: Context,
  viewerId: string,
  { afterCreatedAt, afterId, ...filter }: RouteInput<'listPosts'>,
): Promise<PostPage> {
  const rows = await context.stores.posts.list(filter, {
    after: afterId && afterCreatedAt ? { id: afterId, createdAt: afterCreatedAt } : undefined,
    hiddenAuthorIds: await listBlockPartnerIds(context, [viewerId]),
    limit: POST_PAGE_SIZE + 1,
    now: context.clock.now(),
  })
  const pageRows = rows.slice(0, POST_PAGE_SIZE)
  const parties = await context.stores.parties.listByIds(pageRows.map(({ partyId }) => partyId))
  const summaries = await loadMemberSummaries(context, parties)
  const posts = pageRows.flatMap((row) => {
    const party = parties.find(({ post }) => post?.id === row.id)
    return party ? toLfgPost(row, toPartyPreview(party, summaries)) : []
  })
  return { posts, hasMore: rows.length > POST_PAGE_SIZE }
}

export async function createPost(
  context: Context,
  userId: string,
  input: RouteInput<'createPost'>,
): Promise<Party> {
  const { requestId, questId, rankMax, weaponWanted, note } = input
  const rankMin = Math.max(input.rankMin, getQuestMinRank(questId))
  assertTextAllowed(note, 'note')

  const partyId = await runOnce(context, { userId, requestId }, async (tx) => {
    const now = tx.clock.now()
    const { account, ownParty } = await prepareToSeat(tx, userId)
    if (ownParty && ownParty.leaderId !== userId) throw new ApiError('already_in_party')
    if (ownParty && ownParty.questId !== questId) assertForming(ownParty)
    if (note && account.mutedUntil !== null && account.mutedUntil > now) {
      throw new ApiError('muted', { retryAfterMs: account.mutedUntil - now })
    }
    await enforceRateLimit(tx, `lfg:${userId}`, POST_RATE_LIMITS)

    const region = input.region ?? ownParty?.region ?? account.region
    const settings = { region, questId, isQuestRolled: false, isMatchmaking: false }
    const party = ownParty ?? buildParty(settings, requirePlayer(account), now)
    assertQuestFits(questId, party.members)
    const post = {
      id: randomUUID(),
      partyId: party.id,
      authorId: userId,
      rankMin,
      rankMax,
      weaponWanted,
      note,
      createdAt: now,
      expiresAt: now + POST_LIFETIME_MS,
    }
    await saveParty(tx, { before: ownParty, after: { ...party, ...settings, post } })
    return party.id
  })
  return requireOwnParty(context, partyId, userId)
}

export async function joinPost(context: Context, userId: string, postId: string): Promise<Party> {
  const listedPost = await context.stores.posts.find(postId)
  if (!listedPost) throw new ApiError('post_closed')

  return joinParty(context, { partyId: listedPost.partyId, userId }, (party, player) => {
    const { post } = party
    if (post?.id !== postId || post.expiresAt <= context.clock.now())
      throw new ApiError('post_closed')
    if (party.kickedIds.includes(userId)) throw new ApiError('kicked_from_party')
    const refusal = findPostRefusal(player, { ...party, ...post })
    if (refusal) throw new ApiError(refusal)
  })
}
