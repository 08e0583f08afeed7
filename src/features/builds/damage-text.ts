import {
  computeDamageBreakdown,
  createDamageInput,
  listModifiers,
  type Damage,
  type DamageSwitches,
  type Loadout,
  type SkillEffect,
  type SkillPoints,
} from '../../../core/builds'
import {
  ELEMENT_LABELS,
  getSkill,
  listDecorations,
  type DamageEffect,
  type DamageModifier,
} from '../../../core/catalog'
import { getDisplayedElement } from '../formatting/equipment'
import { formatNumber, formatSigned } from '../formatting/numbers'

function describeMultiplier(multiplier: number | undefined, subject: string): string | null {
  return multiplier && multiplier !== 1 ? `×${formatNumber(multiplier, 2)} ${subject}` : null
}

export function describeEffect(effect: DamageEffect): string {
  const parts = [
    describeMultiplier(effect.attackMultiplier, 'attack'),
    effect.attack && `${formatSigned(effect.attack)} attack`,
    effect.affinity && `${formatSigned(effect.affinity)}% affinity`,
    describeMultiplier(effect.criticalMultiplier, 'critical hits'),
    describeMultiplier(effect.elementMultiplier, 'element'),
    effect.element && `${formatSigned(getDisplayedElement(effect.element))} element`,
    describeMultiplier(effect.elementCriticalMultiplier, 'element on critical hits'),
    describeMultiplier(effect.statusMultiplier, 'status'),
    effect.status && `${formatSigned(getDisplayedElement(effect.status))} status`,
  ]
  return parts.filter(Boolean).join(', ') || 'No damage bonus at this level'
}

/** Why an effect cannot apply whatever its switch says; null if it can. */
export function describeUnmetRequirement({ modifier, status }: SkillEffect): string | null {
  if (status === 'wrong-element' && modifier.requiredElement) {
    return `Needs a weapon with ${ELEMENT_LABELS[modifier.requiredElement].toLowerCase()}`
  }
  const required = listModifiers().find(({ id }) => id === modifier.requiresModifierId)
  if (status !== 'missing-prerequisite' || !required) return null
  return required.skillId === modifier.skillId
    ? `Needs “${required.condition}”`
    : `Needs ${getSkill(required.skillId).name} to be active`
}

export function describeFormula({
  attack,
  sharpnessColor,
  sharpnessMultipliers,
  criticalFactor,
}: Damage): string {
  const factors = [
    `${formatNumber(attack, 1)} attack`,
    sharpnessColor && `${sharpnessMultipliers.raw} ${sharpnessColor} sharpness`,
    `${formatNumber(criticalFactor, 3)} from critical hits`,
  ]
  return factors.filter(Boolean).join(' × ')
}

/** The switches of raw damage skills that the build lacks and that a decoration could add. */
export function listFillOnlyModifiers(skillPoints: SkillPoints): DamageModifier[] {
  const decorationSkillIds = new Set(
    listDecorations().flatMap(({ skills }) => skills.map(({ skillId }) => skillId)),
  )
  const modifiers = listModifiers().filter(
    ({ skillId, condition, requiresModifierId, levels }) =>
      condition !== null &&
      requiresModifierId === null &&
      decorationSkillIds.has(skillId) &&
      !skillPoints.has(skillId) &&
      levels.some((effect) => effect.attack || effect.attackMultiplier || effect.affinity),
  )
  return [...new Map(modifiers.map((modifier) => [modifier.id, modifier])).values()]
}

/** The damage skills of `loadout` that are unmodeled, switched off or unable to apply. */
export function listUncountedSkillNames(loadout: Loadout, switches: DamageSwitches): string[] {
  const input = createDamageInput(loadout, switches)
  if (!input) return []
  const { contributions, unmodeledSkills } = computeDamageBreakdown(input)
  const inactiveSkills = contributions
    .filter(
      ({ effects }) => effects.length > 0 && effects.every(({ status }) => status !== 'active'),
    )
    .map(({ skill }) => skill)
  return [...inactiveSkills, ...unmodeledSkills].map(({ name }) => name)
}
