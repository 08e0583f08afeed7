import type {
  ReinforcementKind,
  ReinforcementLevel,
  SharpnessColor,
  WeaponElement,
  WeaponType,
} from '../enums'

/** The amount that each level adds. A kind or level that cannot be rolled is absent. */
export type ReinforcementValues = Partial<
  Record<ReinforcementKind, Partial<Record<ReinforcementLevel, number>>>
>

export interface ArtianRules {
  partCount: number
  partBonus: { attack: number; affinity: number }
  /** Added to `Weapon.artian.elementValue`. */
  elementOffsets: Record<WeaponElement, number>
  /** Display names of what the element decides on a plain Artian; a Gogma Artian keeps its `traits`. */
  elementTraits: Record<
    WeaponElement | 'none',
    { gunlanceShelling: string; switchAxePhial: string; chargeBladePhial: string }
  >
  reinforcementCount: number
  maxReinforcements: Record<'artian' | 'gogma', Record<ReinforcementKind, number>>
  maxExReinforcementsPerKind: number
  gogmaSetBonusIds: string[]
  gogmaGroupSkillIds: string[]
  weaponTypes: Record<
    WeaponType,
    { threeMatchElementBonus: number; artian: ReinforcementValues; gogma: ReinforcementValues }
  >
}

/** Upgrading one piece from level 1 to the highest level that needs no transcendence. */
export interface ArmorUpgradeCost {
  rarity: number
  /** Armor sphere points. */
  points: number
  zenny: number
}

/** Attack, element and status are true values; affinity is in percentage points. */
export interface DamageEffect {
  attack?: number
  attackMultiplier?: number
  affinity?: number
  criticalMultiplier?: number
  element?: number
  elementMultiplier?: number
  elementCriticalMultiplier?: number
  status?: number
  statusMultiplier?: number
}

export interface DamageModifier {
  /** Permanent, so a saved switch can name it. Rows that differ only in `weaponTypes` share it. */
  id: string
  skillId: string
  /** The label of its switch; null if it always applies. */
  condition: string | null
  /** Applies only while that modifier does, and adds to it. */
  requiresModifierId: string | null
  requiredElement: WeaponElement | null
  /** Null for every weapon type. */
  weaponTypes: WeaponType[] | null
  /** `levels[0]` is level 1, or the first tier of a bonus. */
  levels: DamageEffect[]
}

export interface DamageRules {
  criticalMultiplier: number
  negativeCriticalMultiplier: number
  weakPointHitzone: number
  frenzyOvercomeAffinity: number
  /** Element is capped at the larger of base × `multiplier` and base + `addend`. */
  elementCap: { multiplier: number; addend: number }
  sharpnessMultipliers: Record<SharpnessColor, { raw: number; element: number }>
  /** Skills that affect damage in ways that the modifiers do not model. */
  unmodeledSkillIds: string[]
}
