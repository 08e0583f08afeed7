import { DEFENSE_SKILLS, ELEMENTS, type Element, type Skill } from '../catalog'
import type { ResolvedLoadout } from './resolve'

export interface DefenseTotals {
  /** Fully upgraded armor plus the weapon's bonus. The optimizer ranks by this figure. */
  equipmentDefense: number
  /** Includes the unconditional skills, as `resistances` does. */
  defense: number
  /** A percentage applies, whose order and rounding in the game have no published source. */
  isDefenseApproximate: boolean
  resistances: Record<Element, number>
}

export function computeDefense(
  { weapon, armor }: ResolvedLoadout,
  isTranscended: boolean,
  skills: readonly { skill: Skill; level: number }[],
): DefenseTotals {
  let equipmentDefense = weapon?.defense ?? 0
  const resistances = { fire: 0, water: 0, thunder: 0, ice: 0, dragon: 0 }
  for (const piece of armor) {
    equipmentDefense += isTranscended ? piece.defense.transcended : piece.defense.max
    for (const element of ELEMENTS) resistances[element] += piece.resistances[element]
  }

  let defense = equipmentDefense
  let isDefenseApproximate = false
  for (const { skill, level } of skills) {
    const defenseSkill = DEFENSE_SKILLS[skill.name]
    const effect = defenseSkill?.levels[level - 1]
    if (!effect) continue
    if (effect.defensePercent) isDefenseApproximate = true
    defense += Math.floor((equipmentDefense * (effect.defensePercent ?? 0)) / 100)
    defense += effect.defense ?? 0
    for (const element of defenseSkill.elements) resistances[element] += effect.resistance ?? 0
  }
  return { equipmentDefense, defense, isDefenseApproximate, resistances }
}
