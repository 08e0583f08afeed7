import {
  getArmor,
  getSkill,
  WEAPON_TYPE_LABELS,
  type Skill,
  type SkillLevel,
  type WeaponType,
} from '../../../core/catalog'
import { SECOND_MS } from '../../../core/common/time'
import {
  listTargetSkillIds,
  MAX_RESULT_COUNT,
  SEARCH_TIMEOUT_MS,
  type Relaxation,
  type Targets,
} from '../../../core/optimizer'
import type { TaskStatus } from './task-store'

const TIMEOUT_TEXT = `${SEARCH_TIMEOUT_MS / SECOND_MS} seconds`

/** A bonus is counted in pieces, not levels. */
function formatLevel(skill: Skill, level: number): string {
  const tier = skill.tiers[level - 1]
  return tier ? `${tier.pieceCount} pieces` : String(level)
}

export function formatAddition({ skillId, level }: SkillLevel): string {
  const skill = getSkill(skillId)
  return `${skill.name} ${formatLevel(skill, level)}`
}

export function formatRelaxation(relaxation: Relaxation, weaponType: WeaponType): string {
  switch (relaxation.kind) {
    case 'target': {
      const { from, to } = relaxation
      const skill = getSkill(relaxation.skillId)
      if (to === 0) return `Remove ${skill.name}`
      return `${skill.name} ${skill.tiers[from - 1]?.pieceCount ?? from} → ${formatLevel(skill, to)}`
    }
    case 'free-slots':
      return `Free slots ${relaxation.from} → ${relaxation.to}`
    case 'combined':
      return relaxation.changes.map((change) => formatRelaxation(change, weaponType)).join('\n')
    case 'unpin-armor':
      return `Unpin ${getArmor(relaxation.armorId).name}`
    case 'unpin-weapon':
      return `Allow any ${WEAPON_TYPE_LABELS[weaponType].toLowerCase()}`
    case 'allow-high-rank':
      return 'Allow high-rank gear'
    case 'transcend':
      return 'Use transcended armor'
  }
}

export function formatResultsTitle(status: TaskStatus, setCount: number): string {
  if (status !== 'complete') return 'Best so far'
  if (setCount === 0) return 'No set fits'
  if (setCount === MAX_RESULT_COUNT) return `Best ${setCount} sets`
  return setCount === 1 ? 'The only set' : `All ${setCount} sets`
}

export function formatTargetsMet(targets: Targets): string {
  const count = listTargetSkillIds(targets).length
  if (count === 1) return 'Every set meets your target'
  return count === 2 ? 'Every set meets both targets' : `Every set meets all ${count} targets`
}

/** Why a search ended early; null if it did not. Such a search never proves that no set exists. */
export function describeInterruption(status: TaskStatus, setCount: number): string | null {
  const outcome = setCount > 0 ? 'These are the best sets so far.' : 'A set may still exist.'
  switch (status) {
    case 'timeout':
      return `The search stopped after ${TIMEOUT_TEXT}. ${outcome}`
    case 'canceled':
      return `Search canceled. ${outcome}`
    case 'failed':
      return 'The search couldn’t finish. Change a target or try again.'
    default:
      return null
  }
}

export function describeRelaxations(
  status: TaskStatus,
  relaxations: readonly Relaxation[],
): string {
  if (relaxations.length > 1) return 'No set meets all of this. Any one change below works.'
  if (relaxations[0]?.kind === 'combined') return 'No single change is enough. These work together.'
  if (relaxations.length === 1) return 'No set meets all of this. The change below works.'
  return status === 'complete'
    ? 'Your pins and exclusions leave no full set. Undo some of them.'
    : 'No set meets all of this.'
}
