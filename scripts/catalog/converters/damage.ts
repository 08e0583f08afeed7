import type {
  DamageEffect,
  DamageModifier,
  DamageRules,
  Skill,
  WeaponType,
} from '../../../core/catalog/types'
import { toSlug } from '../conversions'
import { CONDITIONS, REQUIRED_ELEMENTS, UNMODELED_SKILL_NAMES } from '../damage-conditions'
import { requireValue, type Source } from '../source'

type SourceEffect = Record<string, number>

interface SourceDamageSkill {
  skill: string
  skill_id: number
  levels?: SourceEffect[]
  by_weapon?: { weapons: WeaponType[]; levels: SourceEffect[] }[]
}

interface SourceDamageTable {
  constants: Record<
    | 'crit_mul'
    | 'negative_crit_mul'
    | 'weak_point_hitzone'
    | 'frenzy_overcome_affinity'
    | 'element_cap_mul'
    | 'element_cap_add',
    number
  >
  sharpness: DamageRules['sharpnessMultipliers']
  skills: SourceDamageSkill[]
}

/**
 * Source fields that apply under a second condition. Relative to the base effect, the value is an
 * `increment` on top of it, a `total` that replaces it, or `independent` of it.
 */
const SECONDARY_EFFECTS = [
  {
    sourceField: 'wound_affinity',
    field: 'affinity',
    relation: 'increment',
    suffix: 'wound',
    condition: 'Hitting a wound',
  },
  {
    sourceField: 'bubbleblight_affinity',
    field: 'affinity',
    relation: 'independent',
    suffix: 'bubbleblight',
    condition: 'Under bubbleblight',
  },
  {
    sourceField: 'overcome_attack',
    field: 'attack',
    relation: 'total',
    suffix: 'overcome',
    condition: 'Recovered from frenzy',
  },
] as const

function convertEffect(effect: SourceEffect): DamageEffect {
  return {
    attack: effect.attack,
    attackMultiplier: effect.attack_mul,
    affinity: effect.affinity,
    criticalMultiplier: effect.crit_mul,
    element: effect.element,
    elementMultiplier: effect.element_mul,
    elementCriticalMultiplier: effect.element_crit_mul,
    status: effect.status,
    statusMultiplier: effect.status_mul,
  }
}

function deriveSecondaryModifiers(base: DamageModifier, levels: SourceEffect[]): DamageModifier[] {
  return SECONDARY_EFFECTS.filter(({ sourceField }) =>
    levels.some((level) => sourceField in level),
  ).map(({ sourceField, field, relation, suffix, condition }) => ({
    ...base,
    id: `${base.id}-${suffix}`,
    condition,
    requiresModifierId: relation === 'independent' ? null : base.id,
    levels: levels.map((level) => ({
      [field]: (level[sourceField] ?? 0) - (relation === 'total' ? (level[field] ?? 0) : 0),
    })),
  }))
}

export function convertDamageModifiers(source: Source): DamageModifier[] {
  return source.read<SourceDamageTable>('damage.json').skills.flatMap((row) => {
    const groups = row.by_weapon ?? [
      { weapons: null, levels: requireValue(row.levels, `levels for ${row.skill}`) },
    ]
    return groups.flatMap(({ weapons, levels }) => {
      const base: DamageModifier = {
        id: toSlug(row.skill.replace("'", '')),
        skillId: source.ids.resolve('skill', row.skill_id),
        condition: requireValue(CONDITIONS[row.skill], `condition label for ${row.skill}`),
        requiresModifierId: null,
        requiredElement: REQUIRED_ELEMENTS[row.skill] ?? null,
        weaponTypes: weapons,
        levels: levels.map(convertEffect),
      }
      return [base, ...deriveSecondaryModifiers(base, levels)]
    })
  })
}

export function convertDamageRules(source: Source, skills: Skill[]): DamageRules {
  const { constants, sharpness } = source.read<SourceDamageTable>('damage.json')
  return {
    criticalMultiplier: constants.crit_mul,
    negativeCriticalMultiplier: constants.negative_crit_mul,
    weakPointHitzone: constants.weak_point_hitzone,
    frenzyOvercomeAffinity: constants.frenzy_overcome_affinity,
    elementCap: { multiplier: constants.element_cap_mul, addend: constants.element_cap_add },
    sharpnessMultipliers: sharpness,
    unmodeledSkillIds: UNMODELED_SKILL_NAMES.map(
      (name) =>
        requireValue(
          skills.find((skill) => skill.name === name),
          `skill named ${name}`,
        ).id,
    ),
  }
}
