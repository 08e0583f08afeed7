import { listQuests, type Quest } from '../../../core/catalog'
import { filterByQuery } from '../../../core/catalog/search'
import { getPartyCapacity, isGroupQuest, MAX_PARTY_SIZE } from '../../../core/hunts'

export function isQuestLocked(quest: Quest, hunterRank: number | null): boolean {
  return hunterRank !== null && quest.minHunterRank > hunterRank
}

function isStandardHunt(quest: Quest): boolean {
  return quest.targets.length === 1 && getPartyCapacity(quest.id) === MAX_PARTY_SIZE
}

/** Group quests that match `query`: standard hunts first, and those above `hunterRank` last. */
export function listQuestOptions(query: string, hunterRank: number | null): Quest[] {
  const hardestFirst = listQuests()
    .filter(isGroupQuest)
    .sort((left, right) => right.stars - left.stars || right.minHunterRank - left.minHunterRank)
  const matches = filterByQuery(hardestFirst, query, 'quest')
  const unlocked = matches.filter((quest) => !isQuestLocked(quest, hunterRank))
  return [
    ...unlocked.filter(isStandardHunt),
    ...unlocked.filter((quest) => !isStandardHunt(quest)),
    ...matches.filter((quest) => isQuestLocked(quest, hunterRank)),
  ]
}

/** The hardest quest for the monster that the hunter can take, preferring a plain repeatable one. */
export function suggestQuest(monsterId: string, hunterRank: number | null): Quest | undefined {
  const preferences: ((quest: Quest) => boolean)[] = [
    (quest) => !isQuestLocked(quest, hunterRank),
    (quest) => quest.isInGameFiles && getPartyCapacity(quest.id) === MAX_PARTY_SIZE,
    (quest) => quest.kind !== 'assignment',
    (quest) => quest.targets.length === 1,
  ]
  let quests = listQuestOptions('', hunterRank).filter(({ targets }) =>
    targets.some((target) => target.monsterId === monsterId),
  )
  for (const isPreferred of preferences) {
    if (quests.some(isPreferred)) quests = quests.filter(isPreferred)
  }
  return quests[0]
}
