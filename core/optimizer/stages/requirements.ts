// Stage 2: skills, bonuses and free sockets, all as counters that gear counts down.
import type { Decoration } from '../../catalog'
import { SOCKET_MASK_BITS } from '../scoring/sockets'
import type { Targets } from '../types'
import type { Pool } from './pool'

export interface Requirement {
  skillId: string
  target: number
  /** `target` minus what the equipped gear supplies; negative when it supplies too much. */
  missing: number
  /** The armor decoration that supplies one level. Weapon decorations are searched instead. */
  decoration: Decoration | null
  /** 0 without a `decoration`. */
  decorationSize: number
  /** The most levels that may be left to `decoration`. Gear must supply the rest. */
  maxMissing: number
  /** Marks the requirement in a candidate's mask. Requirements may share a bit. */
  maskBit: number
}

export type RequirementMap = ReadonlyMap<string, Requirement>

const FIRST_MASK_BIT = 2 * SOCKET_MASK_BITS
const MASK_BIT_COUNT = 12

export function createRequirement(
  skillId: string,
  target: number,
  position: number,
  decoration: Decoration | null = null,
  maxMissing = 0,
): Requirement {
  return {
    skillId,
    target,
    missing: target,
    decoration,
    decorationSize: decoration?.size ?? 0,
    maxMissing: Math.min(maxMissing, target),
    maskBit: 1 << (FIRST_MASK_BIT + (position % MASK_BIT_COUNT)),
  }
}

export function hasTargetOverCap(pool: Pool, targets: Targets): boolean {
  return targets.skills.some(({ skillId, level }) => level > pool.index.getSkill(skillId).maxLevel)
}

export function createWeaponRequirements(pool: Pool, targets: Targets): RequirementMap {
  const requirements = new Map<string, Requirement>()
  targets.skills.forEach(({ skillId, level }, position) => {
    if (pool.index.getSkill(skillId).kind !== 'weapon') return
    requirements.set(skillId, createRequirement(skillId, level, position))
  })
  return requirements
}

/** Relies on each armor skill having at most one decoration, which gives one level of it alone. */
export function createArmorRequirements(pool: Pool, targets: Targets): RequirementMap {
  const requirements = new Map<string, Requirement>()
  targets.skills.forEach(({ skillId, level }, position) => {
    if (pool.index.getSkill(skillId).kind === 'weapon') return
    const decoration = pool.index.listDecorations(skillId)[0]
    const ownedCount = decoration ? pool.getOwnedCount(decoration.id) : 0
    requirements.set(skillId, createRequirement(skillId, level, position, decoration, ownedCount))
  })
  targets.bonuses.forEach(({ skillId, pieceCount }, index) => {
    requirements.set(skillId, createRequirement(skillId, pieceCount, targets.skills.length + index))
  })
  return requirements
}
