import { randomUUID } from 'node:crypto'

import { ApiError } from '../../../../core/contract/errors'
import {
  castBallot,
  HUNT_COMPLETE_QUESTION,
  isVoteOpen,
  VOTE_DURATION_MS,
  type Party,
  type Vote,
} from '../../../../core/hunts'
import type { Context } from '../../kernel/context'
import { assertTextAllowed } from '../../moderation/text-filter'
import { updateParty, updatePartyOnce, type PartyAction } from './update-party'

/** A null `question` asks "Hunt complete?", with the starter's ballot counted as a yes. */
export function startVote(
  context: Context,
  action: PartyAction & { requestId: string; question: string | null },
): Promise<Party> {
  const { actorId, question } = action
  return updatePartyOnce(context, action, (party) => {
    const now = context.clock.now()
    if (party.vote && isVoteOpen(party.vote, now)) throw new ApiError('vote_in_progress')
    if (question === null && !party.hunt) throw new ApiError('hunt_not_started')
    if (question !== null) assertTextAllowed(question, 'question')

    const vote: Vote = {
      id: randomUUID(),
      kind: question === null ? 'huntComplete' : 'question',
      question: question ?? HUNT_COMPLETE_QUESTION,
      starterId: actorId,
      yes: question === null ? [actorId] : [],
      no: [],
      endsAt: now + VOTE_DURATION_MS,
      result: 'pending',
    }
    return { changes: { vote } }
  })
}

export function castVote(
  context: Context,
  action: PartyAction & { voteId: string; isYes: boolean },
): Promise<Party> {
  const { actorId, voteId, isYes } = action
  return updateParty(context, action, ({ vote }) => {
    if (vote?.id !== voteId) throw new ApiError('vote_closed')
    if ((isYes ? vote.yes : vote.no).includes(actorId)) return null
    if (!isVoteOpen(vote, context.clock.now())) throw new ApiError('vote_closed')
    return { changes: { vote: castBallot(vote, actorId, isYes) } }
  })
}
