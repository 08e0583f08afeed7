import { getDamageRules, getSkill, type DamageEffect, type DamageModifier } from '../../catalog'
import type { RolledWeapon } from '../artian'
import { getSkillLevel, type SkillPoints } from '../totals'
import {
  isSwitchEnabled,
  listModifiersOfSkill,
  POWERCHARM_SWITCH_ID,
  type DamageSwitches,
} from './conditions'

export const POWERCHARM_ATTACK = 6

export interface DamageInput {
  weapon: RolledWeapon
  skillPoints: SkillPoints
  switches: DamageSwitches
}

export interface SkillEffect {
  modifier: DamageModifier
  effect: DamageEffect
  status: 'active' | 'switched-off' | 'wrong-element' | 'missing-prerequisite'
}

export type CombinedEffect = Required<DamageEffect>

/** The effect of every modifier of the given skills at their levels, and whether it applies. */
export function listSkillEffects({ weapon, skillPoints, switches }: DamageInput): SkillEffect[] {
  const effects: SkillEffect[] = []
  skillPoints.forEach((points, skillId) => {
    listModifiersOfSkill(skillId).forEach((modifier) => {
      if (modifier.weaponTypes && !modifier.weaponTypes.includes(weapon.base.type)) return
      const effect = modifier.levels[getSkillLevel(getSkill(skillId), points) - 1]
      if (effect) effects.push({ modifier, effect, status: 'active' })
    })
  })

  function getStatus(modifier: DamageModifier): SkillEffect['status'] {
    const { id, condition, requiredElement, requiresModifierId } = modifier
    if (requiredElement && requiredElement !== weapon.element?.kind) return 'wrong-element'
    if (requiresModifierId) {
      const required = effects.find((entry) => entry.modifier.id === requiresModifierId)
      if (!required || getStatus(required.modifier) !== 'active') return 'missing-prerequisite'
    }
    return condition === null || isSwitchEnabled(switches, id) ? 'active' : 'switched-off'
  }

  effects.forEach((entry) => (entry.status = getStatus(entry.modifier)))
  return effects
}

/** Flat values add up and multipliers multiply. A critical multiplier replaces the default. */
export function combineEffects(input: DamageInput): CombinedEffect {
  const total: CombinedEffect = {
    attack: isSwitchEnabled(input.switches, POWERCHARM_SWITCH_ID) ? POWERCHARM_ATTACK : 0,
    attackMultiplier: 1,
    affinity: 0,
    criticalMultiplier: getDamageRules().criticalMultiplier,
    element: 0,
    elementMultiplier: 1,
    elementCriticalMultiplier: 1,
    status: 0,
    statusMultiplier: 1,
  }
  listSkillEffects(input).forEach(({ effect, status }) => {
    if (status !== 'active') return
    total.attack += effect.attack ?? 0
    total.attackMultiplier *= effect.attackMultiplier ?? 1
    total.affinity += effect.affinity ?? 0
    total.criticalMultiplier = effect.criticalMultiplier ?? total.criticalMultiplier
    total.element += effect.element ?? 0
    total.elementMultiplier *= effect.elementMultiplier ?? 1
    total.elementCriticalMultiplier =
      effect.elementCriticalMultiplier ?? total.elementCriticalMultiplier
    total.status += effect.status ?? 0
    total.statusMultiplier *= effect.statusMultiplier ?? 1
  })
  return total
}
