import type {
  Armor,
  ArmorPart,
  Decoration,
  Skill,
  SkillLevel,
  SocketType,
  Weapon,
  WeaponType,
} from '../catalog'

export interface SearchCatalog {
  skills: readonly Skill[]
  weapons: readonly Weapon[]
  armor: readonly Armor[]
  decorations: readonly Decoration[]
}

export interface BonusTarget {
  skillId: string
  pieceCount: number
}

/** At most three sockets of each type. */
export interface OwnedTalisman {
  id: string
  skills: readonly SkillLevel[]
  armorSockets: readonly number[]
  weaponSockets: readonly number[]
}

export interface Targets {
  skills: readonly SkillLevel[]
  bonuses: readonly BonusTarget[]
  /** Empty sockets required, of any size or type. */
  minFreeSlots: number
}

export interface Query extends Targets {
  weaponType: WeaponType
  /** `bonusIds` is what a Gogma Artian rolled; it counts as one piece toward each. */
  pinnedWeapon: { weaponId: string; bonusIds: readonly string[] } | null
  talismans: readonly OwnedTalisman[]
  /** Counts owned, by decoration id. An unlisted decoration is unlimited. */
  decorationLimits: Readonly<Record<string, number>>
  pinnedArmorIds: readonly string[]
  excludedArmorIds: readonly string[]
  /** Restricts weapons and armor. Talismans and decorations are restricted by their own fields. */
  isLowRankOnly: boolean
  isTranscended: boolean
}

export interface SetSocket {
  holder: 'weapon' | ArmorPart | 'talisman'
  type: SocketType
  /** The index among the holder's sockets of this type. */
  index: number
  size: number
  decorationId: string | null
}

export interface FoundSet {
  weaponId: string
  /** In the order of `ARMOR_PARTS`. */
  armorIds: string[]
  talismanId: string | null
  sockets: SetSocket[]
  freeSlotSize: number
  defense: number
}

/** Work that yields wherever it may be paused. */
export type Steps<Result = void> = Generator<void, Result, void>

export interface Task<Result> {
  steps: Steps
  /** What is known so far; final once `steps` is exhausted. */
  getResult: () => Result
  /** From 0 to 1. */
  getProgress: () => number
}
