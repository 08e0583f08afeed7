import {
  getSkillDescriptions,
  listDamageModifiers,
  type DamageModifier,
  type Skill,
  type WeaponType,
} from '../../../../core/catalog'
import { capitalize } from '../../../../core/common/strings'
import { describeEffect } from '../../builds/damage-text'

export function listSkillModifiers(skill: Skill): DamageModifier[] {
  return listDamageModifiers().filter(({ skillId }) => skillId === skill.id)
}

/** Returns an empty string for a level that changes no figure. */
function describeLevel({ levels }: DamageModifier, index: number): string {
  const effect = levels[index] ?? {}
  const isNeutral = Object.entries(effect).every(
    ([key, value]) => value === (key.endsWith('Multiplier') ? 1 : 0),
  )
  return isNeutral ? '' : describeEffect(effect)
}

/** Returns one sentence per level. Figures come from the damage model, so the page and the planner agree. */
export function describeSkillLevels(skill: Skill, weaponType: WeaponType): string[] {
  const [primary, ...secondaries] = listSkillModifiers(skill).filter(
    ({ weaponTypes }) => weaponTypes?.includes(weaponType) ?? true,
  )
  const levelNotes = getSkillDescriptions()[skill.name]?.levelNotes ?? []
  return Array.from({ length: skill.maxLevel }, (_, index) => {
    const extras = secondaries.map((modifier) => {
      const effect = describeLevel(modifier, index)
      return effect && `another ${effect} when ${modifier.condition?.toLowerCase()}`
    })
    const text = [primary && describeLevel(primary, index), ...extras, levelNotes[index]]
      .filter(Boolean)
      .join(', ')
    return capitalize(text)
  })
}
