import type {
  ArmorPart,
  Element,
  GogmaFocus,
  IconColor,
  MaterialIcon,
  Rank,
  SkillCategory,
  SkillKind,
  SocketType,
  WeaponElement,
  WeaponType,
} from '../enums'

export interface CatalogRecord {
  /** Permanent: saved builds and build codes store it. */
  id: string
  name: string
}

export interface SkillLevel {
  skillId: string
  level: number
}

export interface BonusTier {
  pieceCount: number
  name: string
}

export interface Skill extends CatalogRecord {
  kind: SkillKind
  category: SkillCategory
  maxLevel: number
  /** One tier per level of a set bonus or group skill; empty for other skills. */
  tiers: BonusTier[]
}

export interface Material extends CatalogRecord {
  rarity: number
  icon: MaterialIcon
  color: IconColor
}

export interface MaterialAmount {
  materialId: string
  amount: number
}

export interface Recipe {
  zenny: number
  materials: MaterialAmount[]
}

export interface Equipment extends CatalogRecord {
  rarity: number
  rank: Rank
  /** Weapon and armor skills only, highest level first. */
  skills: SkillLevel[]
}

export type HornNote = 'white' | 'purple' | 'red' | 'orange' | 'yellow' | 'green' | 'aqua' | 'blue'

export interface HornMelody {
  notes: HornNote[]
  songs: { name: string; notes: HornNote[] }[]
}

export interface Ammo {
  name: string
  level: number
  capacity: number
  isRapid?: true
}

/** Each field is present only on the weapon types that have it. Strings are display names. */
export interface WeaponTraits {
  phial?: { name: string; value?: number }
  shelling?: { name: string; level: number }
  kinsectLevel?: number
  coatings?: string[]
  ammo?: Ammo[]
  specialAmmo?: string
  horn?: { melodyIndex: number; echoBubble: string; echoWave: string | null }
}

export interface Weapon extends Equipment {
  type: WeaponType
  /** True attack. */
  attack: number
  affinity: number
  defense: number
  /** `value` is the true value; the game displays ten times as much. */
  element: { kind: WeaponElement; value: number } | null
  /** Sizes of the weapon sockets, largest first. */
  sockets: number[]
  /** Points per color of `SHARPNESS_COLORS`, without Handicraft and with Handicraft 5. Null for ranged weapons. */
  sharpness: { base: number[]; max: number[] } | null
  /** Null for ordinary weapons. `elementValue` applies once the parts give the weapon an element. */
  artian: { gogmaFocus: GogmaFocus | null; elementValue: number } | null
  treeName: string | null
  /** The large or small monster that it is themed on. */
  monsterId: string | null
  /** The weapon that this one is upgraded from. */
  parentId: string | null
  traits: WeaponTraits
}

export interface Armor extends Equipment {
  setId: string
  part: ArmorPart
  /** `max` is fully upgraded. `transcended` equals `max` for a piece that cannot be transcended. */
  defense: { base: number; max: number; transcended: number }
  resistances: Record<Element, number>
  /** Sizes of the armor sockets, largest first. */
  sockets: number[]
  transcendedSockets: number[]
  /** The set bonuses and group skills toward which this counts as one piece. */
  bonusIds: string[]
  /** The game equips this piece only together with the rest of its set. */
  isFullSetOnly: boolean
}

export interface ArmorSet extends CatalogRecord {
  /** The name without α, β or γ; sibling sets share it. */
  family: string
  rarity: number
  rank: Rank
  armorIds: string[]
  /** The large or small monster that it is themed on. */
  monsterId: string | null
}

export interface Decoration extends Equipment {
  socketType: SocketType
  size: number
  color: IconColor
}

export interface CraftedTalisman extends Equipment {
  /** The name without its numeral; the tiers of one upgrade line share it. */
  family: string
  tier: number
}

export interface SkillTranslation {
  skillId: string
  /** The distinct names of the skill in the game's 15 languages, English included. */
  names: string[]
}

export interface SkillDescription {
  summary: string
  /** Per level, what the damage modifiers do not already state. */
  levelNotes: string[]
}
