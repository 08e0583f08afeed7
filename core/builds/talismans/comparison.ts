import { SOCKET_TYPES, type SocketType } from '../../catalog'
import { groupBy } from '../../common/collections'
import type { Socket, Talisman } from '../types'

/** Returns the sizes of the talisman's sockets of `type`, largest first. */
export function listSocketSizes(talisman: Talisman, type: SocketType): number[] {
  return talisman.sockets
    .filter((socket) => socket.type === type)
    .map((socket) => socket.size)
    .sort((a, b) => b - a)
}

/** Builds sockets in canonical order: weapon before armor, largest first. Zero sizes are dropped. */
export function createSockets(sizesByType: Record<SocketType, readonly number[]>): Socket[] {
  return SOCKET_TYPES.flatMap((type) =>
    sizesByType[type]
      .filter((size) => size > 0)
      .sort((a, b) => b - a)
      .map((size) => ({ type, size })),
  )
}

/** Equal for talismans with the same skills and sockets, in any order. */
export function getTalismanKey({ skills, sockets }: Talisman): string {
  return [
    ...skills.map(({ skillId, level }) => `${skillId}.${level}`),
    ...sockets.map(({ type, size }) => `${type}.${size}`),
  ]
    .sort()
    .join('_')
}

function hasSkillsOf(candidate: Talisman, talisman: Talisman): boolean {
  return talisman.skills.every(({ skillId, level }) =>
    candidate.skills.some((skill) => skill.skillId === skillId && skill.level >= level),
  )
}

function hasSocketsOf(candidate: Talisman, talisman: Talisman): boolean {
  return SOCKET_TYPES.every((type) => {
    const candidateSizes = listSocketSizes(candidate, type)
    return listSocketSizes(talisman, type).every(
      (size, index) => (candidateSizes[index] ?? 0) >= size,
    )
  })
}

function canReplace(candidate: Talisman, talisman: Talisman): boolean {
  return hasSkillsOf(candidate, talisman) && hasSocketsOf(candidate, talisman)
}

/** Returns a predicate: whether one of `ownedTalismans` has everything a talisman has, and more. */
export function createOutclassedCheck(
  ownedTalismans: readonly Talisman[],
): (talisman: Talisman) => boolean {
  const talismansBySkillId = groupBy(ownedTalismans, ({ skills }) =>
    skills.map((skill) => skill.skillId),
  )
  return (talisman) => {
    const firstSkill = talisman.skills[0]
    const candidates = firstSkill
      ? (talismansBySkillId.get(firstSkill.skillId) ?? [])
      : ownedTalismans
    return candidates.some(
      (candidate) => canReplace(candidate, talisman) && !canReplace(talisman, candidate),
    )
  }
}

/** Returns the `candidates` that `existing` lacks, without duplicates. */
export function listNewTalismans(
  existing: readonly Talisman[],
  candidates: readonly Talisman[],
): Talisman[] {
  const knownKeys = new Set(existing.map(getTalismanKey))
  return candidates.filter((talisman) => {
    const key = getTalismanKey(talisman)
    const isNew = !knownKeys.has(key)
    knownKeys.add(key)
    return isNew
  })
}
