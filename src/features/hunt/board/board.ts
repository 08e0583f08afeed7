import { WEAPON_TYPE_LABELS } from '../../../../core/catalog'
import { MINUTE_MS } from '../../../../core/common/time'
import type { PostPage } from '../../../../core/contract/hunt'
import { PLATFORM_NAMES, type Account } from '../../../../core/contract/hunter'
import {
  comparePosts,
  findPostRefusal,
  getPartyCapacity,
  getQuestMinRank,
  matchesPostFilter,
  type LfgPost,
  type PostFilter,
} from '../../../../core/hunts'
import { joinParts } from '../../formatting/text'
import { formatRankRange, getQuestView } from '../format'

/** Applies a live update. A closed post stays in the pages, so that a late update cannot revive it. */
export function mergePost(pages: PostPage[], post: LfgPost, filter: PostFilter): PostPage[] {
  const page = pages.find(({ posts, hasMore }) => {
    const lastPost = posts.at(-1)
    return !hasMore || (lastPost !== undefined && comparePosts(post, lastPost) <= 0)
  })
  if (!page) return pages
  const cachedPost = page.posts.find(({ id }) => id === post.id)
  if (cachedPost ? cachedPost.version >= post.version : !matchesPostFilter(post, filter))
    return pages

  const posts = [...page.posts.filter((other) => other !== cachedPost), post].sort(comparePosts)
  return pages.map((other) => (other === page ? { ...page, posts } : other))
}

export function listVisiblePosts(pages: readonly PostPage[], filter: PostFilter): LfgPost[] {
  return pages
    .flatMap(({ posts }) => posts)
    .filter((post) => post.status !== 'closed' && matchesPostFilter(post, filter))
}

type Viewer = Pick<Account, 'id' | 'hunterRank' | 'platform' | 'crossplay'>

interface PostView {
  details: string
  seats: string
  weaponRequest: string | null
  isOwn: boolean
  /** Why the viewer cannot join, unless the seats already say so. */
  refusalReason: string | null
}

function describeRefusal(
  post: LfgPost,
  { hunterRank, platform, crossplay }: Viewer,
): string | null {
  if (hunterRank === null || platform === null) return null
  switch (findPostRefusal({ hunterRank, platform, crossplay }, post)) {
    case 'rank_too_low':
      return `The quest needs HR ${getQuestMinRank(post.questId)}. You’re HR ${hunterRank}.`
    case 'rank_out_of_range':
      return `For ${formatRankRange(post)}. You’re HR ${hunterRank}.`
    case 'crossplay_mismatch': {
      const member = post.members.find((candidate) => !candidate.crossplay)
      return member
        ? `${PLATFORM_NAMES[member.platform]} only, with crossplay off.`
        : 'Needs crossplay on.'
    }
    case 'party_full':
    case null:
      return null
  }
}

export function getPostView(post: LfgPost, viewer: Viewer, now: number): PostView {
  const ageMinutes = Math.floor((now - post.createdAt) / MINUTE_MS)
  const age = ageMinutes < 1 ? 'now' : `${ageMinutes}\u00a0min`
  const isOwn = post.members.some(({ id }) => id === viewer.id)
  return {
    details: joinParts(getQuestView(post.questId).stars, formatRankRange(post), post.region, age),
    seats:
      post.status === 'full'
        ? 'Full'
        : `${post.members.length} / ${getPartyCapacity(post.questId)}`,
    weaponRequest:
      post.weaponWanted && `Wants ${WEAPON_TYPE_LABELS[post.weaponWanted].toLowerCase()}`,
    isOwn,
    refusalReason: isOwn ? null : describeRefusal(post, viewer),
  }
}
