import {
  getSkillDescriptions,
  listDamageModifiers,
  type DamageEffect,
  type DamageModifier,
  type Skill,
  type WeaponType,
} from '../../../../core/catalog'
import { toDisplayedElement } from '../format'

export function listSkillModifiers(skill: Skill): DamageModifier[] {
  return listDamageModifiers().filter(({ skillId }) => skillId === skill.id)
}

function describeStat(label: string, multiplier = 1, addend = 0): string | false {
  const amounts = [
    multiplier !== 1 && `+${Math.round((multiplier - 1) * 100)}%`,
    addend !== 0 && `+${addend}`,
  ].filter(Boolean)
  return amounts.length > 0 && `${label} ${amounts.join(' and ')}`
}

function describeEffect(effect: DamageEffect = {}): string {
  return [
    describeStat('attack', effect.attackMultiplier, effect.attack),
    effect.affinity && `affinity +${effect.affinity}%`,
    describeStat('element', effect.elementMultiplier, toDisplayedElement(effect.element ?? 0)),
    describeStat('status', effect.statusMultiplier, toDisplayedElement(effect.status ?? 0)),
    effect.criticalMultiplier && `critical hits ×${effect.criticalMultiplier.toFixed(2)}`,
    effect.elementCriticalMultiplier &&
      `element ×${effect.elementCriticalMultiplier.toFixed(2)} on critical hits`,
  ]
    .filter(Boolean)
    .join(', ')
}

/** Returns one sentence per level. Figures come from the damage model, so the page and the planner agree. */
export function describeSkillLevels(skill: Skill, weaponType: WeaponType): string[] {
  const [primary, ...secondaries] = listSkillModifiers(skill).filter(
    ({ weaponTypes }) => weaponTypes?.includes(weaponType) ?? true,
  )
  const levelNotes = getSkillDescriptions()[skill.name]?.levelNotes ?? []
  return Array.from({ length: skill.maxLevel }, (_, index) => {
    const extras = secondaries.map(({ levels, condition }) => {
      const effect = describeEffect(levels[index])
      return effect && `plus ${effect} when ${condition?.toLowerCase()}`
    })
    const text = [describeEffect(primary?.levels[index]), ...extras, levelNotes[index]]
      .filter(Boolean)
      .join(', ')
    return text.charAt(0).toUpperCase() + text.slice(1)
  })
}
