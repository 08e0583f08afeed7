import {
  findSkillByName,
  getDamageRules,
  getSharpness,
  getTopSharpnessColor,
  SHARPNESS_COLORS,
  STATUSES,
  type SharpnessColor,
  type Skill,
  type Weapon,
  type WeaponElement,
} from '../../catalog'
import { applyArtianRolls } from '../artian'
import { resolveLoadout } from '../resolve'
import { getSkillLevel, sumSkillPoints } from '../totals'
import type { Loadout } from '../types'
import type { DamageSwitches } from './conditions'
import { combineEffects, type CombinedEffect, type DamageInput } from './effects'

export const MAX_AFFINITY = 100

const RANGED_SHARPNESS_MULTIPLIERS = { raw: 1, element: 1 }

export interface Damage {
  /** True attack. */
  attack: number
  /** Percent, from -100 to 100. */
  affinity: number
  wastedAffinity: number
  element: Weapon['element']
  /** Points per color of `SHARPNESS_COLORS`; null for a ranged weapon. */
  sharpness: number[] | null
  sharpnessColor: SharpnessColor | null
  sharpnessMultipliers: { raw: number; element: number }
  criticalMultiplier: number
  elementCriticalMultiplier: number
  /** The mean raw multiplier over critical and ordinary hits. */
  criticalFactor: number
  effectiveRaw: number
}

export interface HitInput {
  motionValue: number
  rawHitzone: number
  elementHitzone: number
}

function isStatus(element: WeaponElement): boolean {
  return STATUSES.some((status) => status === element)
}

export function getHandicraftSkill(): Skill {
  const skill = findSkillByName('Handicraft')
  if (!skill) throw new Error('The catalog has no skill named "Handicraft"')
  return skill
}

function computeSharpness({ weapon, skillPoints }: DamageInput): number[] | null {
  const handicraft = getHandicraftSkill()
  const bar = getSharpness(
    weapon.base,
    getSkillLevel(handicraft, skillPoints.get(handicraft.id) ?? 0),
  )
  if (!bar || weapon.sharpnessBonus === 0) return bar
  const topIndex = SHARPNESS_COLORS.indexOf(getTopSharpnessColor(bar))
  return bar.map((points, index) => (index === topIndex ? points + weapon.sharpnessBonus : points))
}

function computeElement(base: Weapon['element'], effect: CombinedEffect): Weapon['element'] {
  if (!base) return null
  const { kind, value } = base
  if (isStatus(kind)) return { kind, value: value * effect.statusMultiplier + effect.status }
  const { multiplier, addend } = getDamageRules().elementCap
  const cap = Math.max(value * multiplier, value + addend)
  return { kind, value: Math.min(cap, value * effect.elementMultiplier + effect.element) }
}

export function computeCriticalFactor(affinity: number, criticalMultiplier: number): number {
  const multiplier = affinity < 0 ? getDamageRules().negativeCriticalMultiplier : criticalMultiplier
  return 1 + (Math.min(Math.abs(affinity), MAX_AFFINITY) / 100) * (multiplier - 1)
}

export function evaluateDamage(input: DamageInput): Damage {
  const { weapon } = input
  const effect = combineEffects(input)
  const attack = weapon.attack * effect.attackMultiplier + effect.attack
  const affinity = weapon.affinity + effect.affinity
  const sharpness = computeSharpness(input)
  const sharpnessColor = sharpness && getTopSharpnessColor(sharpness)
  const sharpnessMultipliers = sharpnessColor
    ? getDamageRules().sharpnessMultipliers[sharpnessColor]
    : RANGED_SHARPNESS_MULTIPLIERS
  const criticalFactor = computeCriticalFactor(affinity, effect.criticalMultiplier)
  return {
    attack,
    affinity: Math.max(-MAX_AFFINITY, Math.min(affinity, MAX_AFFINITY)),
    wastedAffinity: Math.max(0, affinity - MAX_AFFINITY),
    element: computeElement(weapon.element, effect),
    sharpness,
    sharpnessColor,
    sharpnessMultipliers,
    criticalMultiplier: effect.criticalMultiplier,
    elementCriticalMultiplier: effect.elementCriticalMultiplier,
    criticalFactor,
    effectiveRaw: attack * sharpnessMultipliers.raw * criticalFactor,
  }
}

/** Null if `loadout` has no known weapon. */
export function createDamageInput(loadout: Loadout, switches: DamageSwitches): DamageInput | null {
  const resolved = resolveLoadout(loadout)
  if (!resolved.weapon) return null
  return {
    weapon: applyArtianRolls(resolved.weapon, loadout.artian),
    skillPoints: sumSkillPoints(resolved),
    switches,
  }
}

/** Null if `loadout` has no known weapon. */
export function computeDamage(loadout: Loadout, switches: DamageSwitches = {}): Damage | null {
  const input = createDamageInput(loadout, switches)
  return input && evaluateDamage(input)
}

/** The game rounds the raw and element parts to one decimal place each before adding them. */
function addRoundedParts(raw: number, element: number): number {
  return (Math.round(raw * 10) + Math.round(element * 10)) / 10
}

export function computeHit(damage: Damage, hit: HitInput): { normal: number; critical: number } {
  const { attack, sharpnessMultipliers } = damage
  const raw = attack * (hit.motionValue / 100) * sharpnessMultipliers.raw * (hit.rawHitzone / 100)
  const elementValue = damage.element && !isStatus(damage.element.kind) ? damage.element.value : 0
  const element = elementValue * sharpnessMultipliers.element * (hit.elementHitzone / 100)
  return {
    normal: addRoundedParts(raw, element),
    critical: addRoundedParts(
      raw * damage.criticalMultiplier,
      element * damage.elementCriticalMultiplier,
    ),
  }
}
