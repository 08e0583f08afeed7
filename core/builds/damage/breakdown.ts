import { getDamageRules, getSkill, type Skill } from '../../catalog'
import { getSkillLevel } from '../totals'
import { evaluateDamage, getHandicraftSkill } from './damage'
import { listSkillEffects, type DamageInput, type SkillEffect } from './effects'

export interface SkillContribution {
  skill: Skill
  level: number
  effects: SkillEffect[]
  /** The effective raw that removing this one skill would lose. */
  effectiveRawGain: number
}

interface DamageBreakdown {
  /** Highest level first, so that a switch does not reorder them. */
  contributions: SkillContribution[]
  /** Active skills that affect damage in ways that the model does not cover. */
  unmodeledSkills: Skill[]
}

export function computeDamageBreakdown(input: DamageInput): DamageBreakdown {
  const { effectiveRaw } = evaluateDamage(input)
  const allEffects = listSkillEffects(input)
  const contributions: SkillContribution[] = []
  const unmodeledSkills: Skill[] = []

  input.skillPoints.forEach((points, skillId) => {
    const skill = getSkill(skillId)
    const level = getSkillLevel(skill, points)
    if (level > 0 && getDamageRules().unmodeledSkillIds.includes(skillId))
      unmodeledSkills.push(skill)
    const effects = allEffects.filter(({ modifier }) => modifier.skillId === skillId)
    if (effects.length === 0 && skill !== getHandicraftSkill()) return
    const skillPoints = new Map(input.skillPoints).set(skillId, 0)
    const effectiveRawGain = effectiveRaw - evaluateDamage({ ...input, skillPoints }).effectiveRaw
    contributions.push({ skill, level, effects, effectiveRawGain })
  })

  contributions.sort((a, b) => b.level - a.level)
  return { contributions, unmodeledSkills }
}
