import type { Decoration } from '../../catalog'
import { coversGrants, createCandidate, type Candidate } from './candidates'
import type { Pool } from './pool'
import type { RequirementMap } from './requirements'

/** Its socket counts are negative, so equipping it takes a socket. */
export type OwnedDecoration = Candidate<{ decoration: Decoration; count: number }>

/** Three on a weapon and three on a talisman. */
const MAX_WEAPON_SOCKETS = 6

export function sumLevels(candidate: OwnedDecoration): number {
  let sum = 0
  for (let grant = candidate.grants; grant !== null; grant = grant.next) sum += grant.level
  return sum
}

/**
 * Whether decorations that are no larger and grant no less are owned in numbers that could fill
 * every socket. In any fill that uses `candidate`, one of those is then still spare to replace it.
 */
function isReplaceable(candidate: OwnedDecoration, others: OwnedDecoration[]): boolean {
  let replacementCount = 0
  for (let index = 0, other; (other = others[index]); index++) {
    const isNoLarger = other.source.decoration.size <= candidate.source.decoration.size
    if (isNoLarger && coversGrants(other, candidate)) replacementCount += other.source.count
    if (replacementCount >= MAX_WEAPON_SOCKETS) return true
  }
  return false
}

/** The weapon decorations worth trying, most levels first. */
export function selectDecorations(pool: Pool, requirements: RequirementMap): OwnedDecoration[] {
  const owned = new Map<Decoration, { candidate: OwnedDecoration; levels: number; size: number }>()
  requirements.forEach(({ skillId }) =>
    pool.index.listDecorations(skillId).forEach((decoration) => {
      const { id, size, skills } = decoration
      const count = pool.getOwnedCount(id)
      if (count === 0) return
      const sockets = {
        atLeast1: -1,
        atLeast2: size >= 2 ? -1 : 0,
        atLeast3: size >= 3 ? -1 : 0,
        mask: 0,
      }
      const candidate = createCandidate({ decoration, count }, skills, requirements, sockets, 0)
      owned.set(decoration, { candidate, levels: sumLevels(candidate), size })
    }),
  )
  const selected: OwnedDecoration[] = []
  // In this order, a decoration comes after those that can replace it.
  Array.from(owned.values())
    .sort((left, right) => right.levels - left.levels || left.size - right.size)
    .forEach(({ candidate }) => {
      if (!isReplaceable(candidate, selected)) selected.push(candidate)
    })
  return selected
}
