import { getSkillLevel } from '../builds/totals'
import type { Skill } from '../catalog'
import type { Targets } from './types'

export const MAX_SKILL_TARGETS = 8

export function isBonus(skill: Skill): boolean {
  return skill.tiers.length > 0
}

function replaceEntry<Entry extends { skillId: string }>(
  entries: readonly Entry[],
  skillId: string,
  replacement: Entry | null,
): Entry[] {
  if (!replacement) return entries.filter((entry) => entry.skillId !== skillId)
  if (!entries.some((entry) => entry.skillId === skillId)) return [...entries, replacement]
  return entries.map((entry) => (entry.skillId === skillId ? replacement : entry))
}

/** The level of a bonus is its tier. Level 0 removes the target. */
export function setTargetLevel<Value extends Targets>(
  targets: Value,
  skill: Skill,
  level: number,
): Value {
  const skillId = skill.id
  if (!isBonus(skill)) {
    const target = level > 0 ? { skillId, level } : null
    return { ...targets, skills: replaceEntry(targets.skills, skillId, target) }
  }
  const tier = skill.tiers[level - 1]
  const target = tier ? { skillId, pieceCount: tier.pieceCount } : null
  return { ...targets, bonuses: replaceEntry(targets.bonuses, skillId, target) }
}

/** 0 if `skill` is not a target. */
export function getTargetLevel(targets: Targets, skill: Skill): number {
  if (!isBonus(skill)) return targets.skills.find(({ skillId }) => skillId === skill.id)?.level ?? 0
  const pieceCount = targets.bonuses.find(({ skillId }) => skillId === skill.id)?.pieceCount ?? 0
  return getSkillLevel(skill, pieceCount)
}

export function listTargetSkillIds(targets: Targets): string[] {
  return [...targets.skills, ...targets.bonuses].map(({ skillId }) => skillId)
}
