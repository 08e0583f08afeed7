import type { HunterSummary } from '../../../../core/contract/hunter'
import {
  getPartyCapacity,
  type LfgPost,
  type Party,
  type PartyPreview,
  type PostDetails,
} from '../../../../core/hunts'
import type { Context } from '../../kernel/context'
import type { PartyRecord } from '../stores'
import { listMemberIds } from './party-record'

type Summaries = ReadonlyMap<string, HunterSummary>

export async function loadMemberSummaries(
  { stores }: Context,
  parties: readonly PartyRecord[],
): Promise<Summaries> {
  const userIds = parties.flatMap(listMemberIds)
  return userIds.length > 0 ? stores.hunters.getSummaries(userIds) : new Map()
}

export function toPartyPreview(party: PartyRecord, summaries: Summaries): PartyPreview {
  const { id, version, region, questId, isQuestRolled, leaderId, post } = party
  const members = party.members.flatMap(({ userId, hunterRank, platform, crossplay, joinedAt }) => {
    const summary = summaries.get(userId)
    return summary ? { ...summary, hunterRank, platform, crossplay, joinedAt } : []
  })
  const huntStartedAt = party.hunt?.startedAt ?? null
  return { id, version, region, questId, isQuestRolled, leaderId, members, huntStartedAt, post }
}

export function toParty(party: PartyRecord, summaries: Summaries): Party {
  const { isMatchmaking, meetup, vote } = party
  return {
    ...toPartyPreview(party, summaries),
    isMatchmaking,
    meetup: meetup && { kind: meetup.kind, gameId: meetup.gameId, passcode: meetup.passcode },
    vote,
  }
}

/** The post counts as closed unless it is still the party's. */
export function toLfgPost(post: PostDetails, party: PartyPreview): LfgPost {
  const { version, region, questId, members, huntStartedAt } = party
  const liveStatus = members.length < getPartyCapacity(questId) ? 'open' : 'full'
  const status = party.post?.id === post.id ? liveStatus : 'closed'
  return { ...post, version, region, questId, members, huntStartedAt, status }
}

export async function loadParty(context: Context, party: PartyRecord): Promise<Party> {
  return toParty(party, await loadMemberSummaries(context, [party]))
}
