import { MINUTE_MS } from '../../../../core/common/time'
import { REGION_NAMES, type Region } from '../../../../core/contract/hunter'
import {
  getMatchableRanks,
  SEARCH_TIMEOUT_MS,
  type WidenedCriteria,
  type Widening,
} from '../../../../core/hunts'
import { joinParts } from '../../formatting/text'
import { formatRankRange } from '../format'

export const TIMEOUT_CAPTION = `No party found in ${SEARCH_TIMEOUT_MS / MINUTE_MS} minutes`

/** Whom a search can match, as in "EU · HR 21+". */
export function formatSearchScope(search: {
  questId: string | null
  region: Region
  hunterRank: number | null
}): string {
  if (search.hunterRank === null) return search.region
  const ranks = getMatchableRanks(search.hunterRank, search.questId)
  return joinParts(search.region, formatRankRange(ranks))
}

export function formatUsualWait(waitMs: number): string {
  const roundedSeconds = Math.round(waitMs / 5_000) * 5
  if (roundedSeconds === 0) return 'Usual wait here: a few seconds'
  const duration =
    roundedSeconds < 60 ? `${roundedSeconds} s` : `${Math.round(waitMs / MINUTE_MS)} min`
  return `Usual wait here: about ${duration}`
}

export function describeWidening(
  current: WidenedCriteria,
  { criteria, hunterCount }: Widening,
): { message: string; actionLabel: string } {
  const region = REGION_NAMES[criteria.region]
  const changes = [
    criteria.questId !== current.questId && {
      where: hunterCount === 1 ? 'for another quest' : 'for other quests',
      action: 'any quest',
    },
    criteria.region !== current.region && { where: `in ${region}`, action: `in ${region}` },
    criteria.crossplay !== current.crossplay && {
      where: 'with crossplay on',
      action: 'with crossplay',
    },
  ].filter((change) => change !== false)
  const subject = hunterCount === 1 ? '1 hunter is' : `${hunterCount} hunters are`
  return {
    message: [`${subject} waiting`, ...changes.map(({ where }) => where)].join(' '),
    actionLabel: ['Search', ...changes.map(({ action }) => action)].join(' '),
  }
}
