import type {
  DamageType,
  Element,
  LocaleId,
  MonsterEffect,
  MonsterVariant,
  QuestGoal,
  QuestKind,
  Rank,
  RewardSource,
  Species,
  Status,
} from '../enums'
import type { CatalogRecord, MaterialAmount } from './equipment'

export interface SmallMonster extends CatalogRecord {
  /** Null where the game leaves the species unclassified. */
  species: Species | null
  localeIds: LocaleId[]
}

export interface Monster extends CatalogRecord {
  species: Species
  /** The locale of its first quest, used for its scene. */
  homeLocaleId: LocaleId
  localeIds: LocaleId[]
  /** The field guide's recommended elements, strongest hitzones first. */
  weakElements: Element[]
  encounters: Encounter[]
}

/** One way to hunt a monster. */
export interface Encounter {
  variant: MonsterVariant
  stars: number
  minHunterRank: number
  /** Where it roams for field surveys and investigations; empty if only named quests offer it. */
  fieldLocaleIds: LocaleId[]
}

export interface Hitzone {
  part: string
  /** Percent of damage taken. */
  values: Record<DamageType | Element, number>
  kinsectExtract: 'red' | 'white' | 'orange' | 'green' | null
}

export interface Reward extends MaterialAmount {
  /** Percent. */
  chance: number
}

export interface RewardTable {
  rank: Rank
  source: RewardSource
  part: string | null
  rewards: Reward[]
}

export interface MonsterDetails {
  id: string
  baseHealth: number
  /** Lengths in centimeters. */
  size: { base: number; miniCrown: number; silverCrown: number; goldCrown: number }
  /** From 0 (immune) to 3. */
  statusLevels: Record<Status, number>
  effects: Record<MonsterEffect, 'effective' | 'conditional' | 'immune'>
  hitzones: Hitzone[]
  rewardTables: RewardTable[]
}

export interface QuestTarget {
  monsterId: string
  /** Whether `monsterId` names a `Monster` rather than a `SmallMonster`. */
  isLarge: boolean
  variant: MonsterVariant
  form: 'alpha' | 'clone' | null
  count: number
}

export interface Quest extends CatalogRecord {
  kind: QuestKind
  stars: number
  rank: Rank
  minHunterRank: number
  localeId: LocaleId
  /** Null where no source states it. */
  goal: QuestGoal | null
  targets: QuestTarget[]
  /** Null where no source states a limit; an ordinary quest takes four. */
  maxPlayers: number | null
  timeLimitMinutes: number | null
  /** False for a listed quest that the game's files lack, so it may not be playable. */
  isInGameFiles: boolean
}
