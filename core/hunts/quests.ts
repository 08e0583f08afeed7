import { findQuest, listQuests, type Quest } from '../catalog'
import { memoize } from '../common/memoize'
import { DAY_MS } from '../common/time'
import { getBandIndex, getCompatibleRanks } from './rank-bands'

export const MAX_PARTY_SIZE = 4
const DAILY_HUNT_MAX_RANK = 41
/** A prime above the pool's size, so the daily hunt visits every quest before it repeats one. */
const DAILY_HUNT_STRIDE = 7_919

/** A quest that this catalog lacks counts as an ordinary four-player quest. */
export function getPartyCapacity(questId: string | null): number {
  return (questId === null ? null : findQuest(questId)?.maxPlayers) ?? MAX_PARTY_SIZE
}

export function getQuestMinRank(questId: string | null): number {
  return (questId === null ? null : findQuest(questId)?.minHunterRank) ?? 1
}

/** Whether hunters can search or post for `quest`. */
export function isGroupQuest(quest: Quest): boolean {
  return quest.maxPlayers !== 1
}

/** Assignments are played once, and event and challenge quests are temporary. */
const listPermanentHunts = memoize(() =>
  listQuests().filter(
    ({ kind, isInGameFiles, targets }) =>
      (kind === 'optional' || kind === 'arena') &&
      isInGameFiles &&
      targets.some(({ isLarge }) => isLarge),
  ),
)

/** The permanent hunts that the party can take, without those far below its rank. */
export function listRollableQuests(lowestRank: number, partySize: number): Quest[] {
  const { rankMin } = getCompatibleRanks(lowestRank)
  const rank = getBandIndex(lowestRank) === 0 ? 'low' : 'high'
  return listPermanentHunts().filter(
    (quest) =>
      quest.rank === rank &&
      rankMin <= quest.minHunterRank &&
      quest.minHunterRank <= lowestRank &&
      partySize <= getPartyCapacity(quest.id),
  )
}

interface RollOptions {
  lowestRank: number
  partySize: number
  /** Not drawn again, unless it is the only quest. */
  previousQuestId?: string
}

function getQuestAt(quests: readonly Quest[], index: number): Quest {
  const quest = quests[index]
  if (!quest) throw new RangeError(`No quest at index=${index} in a pool of ${quests.length}`)
  return quest
}

/** `random` returns a number in [0, 1). */
export function rollQuest(
  { lowestRank, partySize, previousQuestId }: RollOptions,
  random: () => number = Math.random,
): Quest {
  const quests = listRollableQuests(lowestRank, partySize)
  const pool = quests.length > 1 ? quests.filter(({ id }) => id !== previousQuestId) : quests
  return getQuestAt(pool, Math.floor(random() * pool.length))
}

/** The hunt of the UTC day that contains `time`. */
export function getDailyHunt(time: number): Quest {
  const pool = listPermanentHunts().filter(
    (quest) =>
      quest.kind === 'optional' &&
      quest.minHunterRank <= DAILY_HUNT_MAX_RANK &&
      getPartyCapacity(quest.id) === MAX_PARTY_SIZE,
  )
  return getQuestAt(pool, (Math.floor(time / DAY_MS) * DAILY_HUNT_STRIDE) % pool.length)
}
