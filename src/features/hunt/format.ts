import {
  findQuest,
  findQuestMonster,
  formatQuestTargets,
  LOCALE_LABELS,
  QUEST_KIND_LABELS,
  WEAPON_TYPE_LABELS,
  type LocaleId,
} from '../../../core/catalog'
import {
  MAX_HUNTER_RANK,
  PLATFORM_NAMES,
  REGION_NAMES,
  REGIONS,
} from '../../../core/contract/hunter'
import type { PartyMember, RankRange } from '../../../core/hunts'
import { joinParts } from '../formatting/text'

export const REGION_OPTIONS = REGIONS.map((value) => ({ value, label: REGION_NAMES[value] }))

export interface QuestView {
  /** The targets, by which hunters know a quest. */
  title: string
  /** The stars and the quest's own name. */
  subtitle: string
  stars?: string
  /** What sets it apart from a repeatable four-player quest. */
  limits?: string
  localeName?: string
  localeId?: LocaleId
  monsterId?: string
}

/** `questId` is null for any quest. */
export function getQuestView(questId: string | null): QuestView {
  if (questId === null) return { title: 'Any quest', subtitle: 'Whatever others are hunting' }
  const quest = findQuest(questId)
  if (!quest) return { title: 'New quest', subtitle: 'Update the app to see its details' }
  const stars = `${quest.stars}★`
  return {
    title: formatQuestTargets(quest) || quest.name,
    subtitle: joinParts(stars, quest.name),
    stars,
    limits: joinParts(
      quest.kind !== 'optional' && QUEST_KIND_LABELS[quest.kind],
      quest.maxPlayers === 2 && '2 players',
    ),
    localeName: LOCALE_LABELS[quest.localeId],
    localeId: quest.localeId,
    monsterId: findQuestMonster(quest)?.id ?? quest.targets[0]?.monsterId,
  }
}

export function formatRankRange({ rankMin, rankMax }: RankRange): string {
  if (rankMin === rankMax) return `HR ${rankMin}`
  if (rankMax < MAX_HUNTER_RANK) return `HR ${rankMin}–${rankMax}`
  return rankMin > 1 ? `HR ${rankMin}+` : 'Any rank'
}

export function formatMemberDetails({ mainWeapon, hunterRank, platform }: PartyMember): string {
  return joinParts(
    mainWeapon && WEAPON_TYPE_LABELS[mainWeapon],
    `HR ${hunterRank}`,
    PLATFORM_NAMES[platform],
  )
}
