import { listQuests } from '../../catalog'
import { createBlockCheck } from '..'

const findQuestId = (minHunterRank, maxPlayers, index = 0) =>
  listQuests().filter(
    (quest) => quest.minHunterRank === minHunterRank && quest.maxPlayers === maxPlayers,
  )[index].id

export const QUEST_ID = findQuestId(1, 4)
export const OTHER_QUEST_ID = findQuestId(1, 4, 1)
export const RANK_31_QUEST_ID = findQuestId(31, 4)
export const TWO_PLAYER_QUEST_ID = findQuestId(21, 2)

/** Tickets named a, b, c and so on, one millisecond apart. */
export function createTickets(...overrides) {
  return overrides.map((fields, index) => ({
    userId: String.fromCharCode(97 + index),
    questId: QUEST_ID,
    hunterRank: 30,
    region: 'EU',
    platform: 'pc',
    crossplay: true,
    createdAt: index,
    ...fields,
  }))
}

export function createOpenParty(memberOverrides, fields) {
  const members = createTickets(...memberOverrides).map((member) => ({
    ...member,
    userId: `member-${member.userId}`,
  }))
  return { id: 'party', region: 'EU', questId: QUEST_ID, formerMemberIds: [], members, ...fields }
}

export function createQueue(tickets, { openParties = [], blocks = [] } = {}) {
  return { tickets, openParties, isBlocked: createBlockCheck(blocks) }
}
