import { getQuest } from '../../core/catalog'
import type { Block, WaitingTicket } from '../../core/hunts'

const BAND_STARTS = [9, 21, 41, 100]

function countBandStarts({ hunterRank }: WaitingTicket): number {
  return BAND_STARTS.filter((start) => hunterRank >= start).length
}

/** The matchmaker's rules that a party breaks, implemented independently as a test oracle. */
export function listBrokenRules(
  questId: string | null,
  tickets: readonly WaitingTicket[],
  blocks: readonly Block[] = [],
): string[] {
  const quest = questId === null ? null : getQuest(questId)
  const userIds = new Set(tickets.map(({ userId }) => userId))
  const holdsForEveryPair = (
    rule: (left: WaitingTicket, right: WaitingTicket) => boolean,
  ): boolean => tickets.every((left) => tickets.every((right) => rule(left, right)))

  const rules = {
    'distinct hunters': userIds.size === tickets.length,
    'party size': tickets.length >= 2 && tickets.length <= (quest?.maxPlayers ?? 4),
    'same quest or any': tickets.every(
      (ticket) => ticket.questId === null || ticket.questId === questId,
    ),
    'quest rank': tickets.every(({ hunterRank }) => hunterRank >= (quest?.minHunterRank ?? 1)),
    'same region': holdsForEveryPair((left, right) => left.region === right.region),
    'within one band': holdsForEveryPair(
      (left, right) => countBandStarts(left) - countBandStarts(right) <= 1,
    ),
    'can play together': holdsForEveryPair((left, right) =>
      left.crossplay ? right.crossplay : !right.crossplay && left.platform === right.platform,
    ),
    'no blocks': !blocks.some(
      ({ blockerId, blockedId }) => userIds.has(blockerId) && userIds.has(blockedId),
    ),
  }
  return Object.entries(rules).flatMap(([name, isSatisfied]) => (isSatisfied ? [] : name))
}
