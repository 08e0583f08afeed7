import { ApiError } from '../../../../core/contract/errors'
import type { Meetup, Party } from '../../../../core/hunts'
import type { Context } from '../../kernel/context'
import { assertForming, assertLeader } from '../guards'
import { hasMember, removeMember } from './party-record'
import { updateParty, type PartyAction } from './update-party'

type MemberAction = PartyAction & { userId: string }

export function kickMember(context: Context, action: MemberAction): Promise<Party> {
  const { actorId, userId } = action
  return updateParty(context, action, (party) => {
    assertLeader(party, actorId)
    if (userId === actorId) throw new ApiError('invalid_request', { field: 'userId' })
    if (!hasMember(party, userId)) return null
    return {
      changes: { ...removeMember(party, userId), kickedIds: [...party.kickedIds, userId] },
      notice: { userId, text: 'was removed from the party' },
    }
  })
}

export function transferLeadership(context: Context, action: MemberAction): Promise<Party> {
  const { actorId, userId } = action
  return updateParty(context, action, (party) => {
    if (party.leaderId === userId) return null
    assertLeader(party, actorId)
    if (!hasMember(party, userId)) throw new ApiError('member_not_found')
    return { changes: { leaderId: userId }, notice: { userId, text: 'now leads the party' } }
  })
}

export function setMatchmaking(
  context: Context,
  action: PartyAction & { isMatchmaking: boolean },
): Promise<Party> {
  return updateParty(context, action, (party) => {
    assertLeader(party, action.actorId)
    if (action.isMatchmaking) assertForming(party)
    return { changes: { isMatchmaking: action.isMatchmaking, post: null } }
  })
}

export function setMeetup(
  context: Context,
  action: PartyAction,
  meetup: Meetup | null,
): Promise<Party> {
  const { actorId } = action
  return updateParty(context, action, (party) => {
    assertLeader(party, actorId)
    return { changes: { meetup: meetup && { ...meetup, pinnedById: actorId } } }
  })
}
