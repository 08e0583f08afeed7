import { getSkill, type BonusTier, type Skill, type SkillLevel } from '../catalog'
import { computeDefense, type DefenseTotals } from './defense'
import { resolveLoadout, type ResolvedLoadout, type ResolvedSocket } from './resolve'
import type { Loadout } from './types'

/** Uncapped levels by skill id. For a set bonus or group skill, the number of pieces. */
export type SkillPoints = ReadonlyMap<string, number>

export interface SkillTotal {
  skill: Skill
  level: number
  /** Levels past the skill's cap. */
  wastedLevels: number
}

export interface BonusTotal {
  skill: Skill
  pieceCount: number
  /** The number of tiers reached. */
  level: number
  activeTier: BonusTier | null
  nextTier: BonusTier | null
}

export interface LoadoutTotals extends DefenseTotals {
  /** Highest level first. */
  skills: SkillTotal[]
  /** Active bonuses first. */
  bonuses: BonusTotal[]
  freeSockets: ResolvedSocket[]
}

export function sumSkillPoints({ pieces }: ResolvedLoadout): Map<string, number> {
  const points = new Map<string, number>()
  function addPoints({ skillId, level }: SkillLevel): void {
    points.set(skillId, (points.get(skillId) ?? 0) + level)
  }
  pieces.forEach((piece) => {
    piece.skills.forEach(addPoints)
    piece.bonusIds.forEach((skillId) => addPoints({ skillId, level: 1 }))
    piece.sockets.forEach((socket) => socket.decoration?.skills.forEach(addPoints))
  })
  return points
}

export function getSkillLevel(skill: Skill, points: number): number {
  if (skill.tiers.length === 0) return Math.min(points, skill.maxLevel)
  return skill.tiers.filter((tier) => tier.pieceCount <= points).length
}

/** Skill names are ASCII, so this avoids `localeCompare`, which is slow on Hermes. */
function compareSkillNames(a: { skill: Skill }, b: { skill: Skill }): number {
  return a.skill.name < b.skill.name ? -1 : 1
}

export function computeTotals(loadout: Loadout): LoadoutTotals {
  const resolved = resolveLoadout(loadout)
  const skills: SkillTotal[] = []
  const bonuses: BonusTotal[] = []
  sumSkillPoints(resolved).forEach((points, skillId) => {
    const skill = getSkill(skillId)
    const level = getSkillLevel(skill, points)
    if (skill.tiers.length === 0) {
      skills.push({ skill, level, wastedLevels: points - level })
    } else {
      const activeTier = skill.tiers[level - 1] ?? null
      bonuses.push({
        skill,
        pieceCount: points,
        level,
        activeTier,
        nextTier: skill.tiers[level] ?? null,
      })
    }
  })
  skills.sort((a, b) => b.level - a.level || compareSkillNames(a, b))
  bonuses.sort(
    (a, b) => b.level - a.level || b.pieceCount - a.pieceCount || compareSkillNames(a, b),
  )

  const freeSockets = resolved.pieces.flatMap((piece) =>
    piece.sockets.filter((socket) => !socket.decoration),
  )
  return {
    skills,
    bonuses,
    freeSockets,
    ...computeDefense(resolved, loadout.isTranscended, skills),
  }
}
