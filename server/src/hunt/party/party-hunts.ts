import { randomUUID } from 'node:crypto'

import { formatQuestTargets, getQuest } from '../../../../core/catalog'
import { getLowestRank, MAX_PARTY_SIZE, rollQuest, type Party } from '../../../../core/hunts'
import type { Context } from '../../kernel/context'
import { assertForming, assertLeader, assertQuestFits } from '../guards'
import { listMemberIds } from './party-record'
import { updateParty, updatePartyOnce, type PartyAction } from './update-party'

export function setPartyQuest(
  context: Context,
  action: PartyAction & { questId: string },
): Promise<Party> {
  const { actorId, questId } = action
  return updateParty(context, action, (party) => {
    assertLeader(party, actorId)
    if (party.questId === questId) return null
    assertForming(party)
    assertQuestFits(questId, party.members)
    return {
      changes: { questId, isQuestRolled: false },
      notice: { userId: actorId, text: `chose ${getQuest(questId).name}` },
    }
  })
}

export function rollPartyQuest(
  context: Context,
  action: PartyAction & { requestId: string },
): Promise<Party> {
  return updatePartyOnce(context, action, (party) => {
    assertForming(party)
    // A party that is alone or still recruiting must not roll a quest that would close its seats.
    const isRecruiting = party.isMatchmaking || party.post !== null || party.members.length === 1
    const quest = rollQuest({
      lowestRank: getLowestRank(party.members),
      partySize: isRecruiting ? MAX_PARTY_SIZE : party.members.length,
      previousQuestId: party.questId,
    })
    return {
      changes: { questId: quest.id, isQuestRolled: true },
      notice: { userId: action.actorId, text: `rolled ${formatQuestTargets(quest)}` },
    }
  })
}

export function startHunt(context: Context, action: PartyAction): Promise<Party> {
  return updateParty(context, action, (party) => {
    assertLeader(party, action.actorId)
    if (party.hunt) return null
    const hunt = { id: randomUUID(), startedAt: context.clock.now(), userIds: listMemberIds(party) }
    return {
      changes: { hunt, isMatchmaking: false },
      notice: { userId: action.actorId, text: 'started the hunt' },
    }
  })
}

export function abandonHunt(context: Context, action: PartyAction): Promise<Party> {
  return updateParty(context, action, (party) => {
    assertLeader(party, action.actorId)
    if (!party.hunt) return null
    return {
      changes: { hunt: null, vote: party.vote?.kind === 'huntComplete' ? null : party.vote },
      notice: { userId: action.actorId, text: 'called off the hunt' },
    }
  })
}
