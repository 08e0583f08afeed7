// Stage 3: gear as one query sees it, and the removal of gear that other gear dominates.
import type { SkillLevel, SocketType } from '../../catalog'
import type { Gear } from '../gear'
import type { SocketCounts } from '../scoring/sockets'
import type { Requirement, RequirementMap } from './requirements'

/** A linked list, because most gear grants nothing that a query asks for and so allocates nothing. */
export interface Grant {
  requirement: Requirement
  level: number
  next: Grant | null
}

export interface Candidate<Source = Gear> {
  source: Source
  grants: Grant | null
  sockets: SocketCounts
  baseScore: number
  /** Socket bits and requirement bits. A dominator's mask is a superset. */
  mask: number
  /** The candidates that were removed because this one dominates them. */
  dominated: Candidate<Source>[] | null
}

/** A search for any valid set ignores base scores, which lets much more gear be dominated. */
export type Goal = 'best' | 'any'

export function findGrant(grants: Grant | null, requirement: Requirement): Grant | null {
  let grant = grants
  while (grant !== null && grant.requirement !== requirement) grant = grant.next
  return grant
}

export function createCandidate<Source>(
  source: Source,
  skills: readonly SkillLevel[],
  requirements: RequirementMap,
  sockets: SocketCounts,
  baseScore: number,
): Candidate<Source> {
  let grants: Grant | null = null
  let mask = sockets.mask
  for (let index = 0, skill; (skill = skills[index]); index++) {
    const requirement = requirements.get(skill.skillId)
    if (requirement === undefined) continue
    let grant = findGrant(grants, requirement)
    if (grant === null) grants = grant = { requirement, level: 0, next: grants }
    grant.level = Math.min(grant.level + skill.level, requirement.target)
    mask |= requirement.maskBit
  }
  return { source, grants, sockets, baseScore, mask, dominated: null }
}

export function coversGrants(candidate: Candidate<unknown>, other: Candidate<unknown>): boolean {
  for (let grant = other.grants; grant !== null; grant = grant.next) {
    const match = findGrant(candidate.grants, grant.requirement)
    if (match === null || match.level < grant.level) return false
  }
  return true
}

function recordDominated<Source>(dominator: Candidate<Source>, candidate: Candidate<Source>): void {
  if (dominator.dominated === null) dominator.dominated = [candidate]
  else dominator.dominated.push(candidate)
}

/**
 * Keeps `frontier` free of dominated candidates. One candidate dominates another when it has at
 * least its sockets, base score and level of every requirement. Removing the other is safe: putting
 * the dominator in its position keeps a valid set valid and never lowers its score.
 */
export function addToFrontier<Source>(
  frontier: Candidate<Source>[],
  candidate: Candidate<Source>,
): void {
  const { mask, baseScore } = candidate
  for (let index = 0, member; (member = frontier[index]); index++) {
    const mayDominate = (mask & member.mask) === mask && member.baseScore >= baseScore
    if (mayDominate && coversGrants(member, candidate)) return recordDominated(member, candidate)
  }
  let keptCount = 0
  for (let index = 0, member; (member = frontier[index]); index++) {
    const mayBeDominated = (mask | member.mask) === mask && baseScore >= member.baseScore
    if (mayBeDominated && coversGrants(candidate, member)) recordDominated(candidate, member)
    else frontier[keptCount++] = member
  }
  frontier.length = keptCount
  frontier.push(candidate)
}

/** Equal for candidates with the same sockets and the same grants in the same order. */
export function getSignature(candidate: Candidate<unknown>): string {
  let signature = String(candidate.sockets.mask)
  for (let grant = candidate.grants; grant !== null; grant = grant.next) {
    signature += ' ' + grant.requirement.skillId + ':' + String(grant.level)
  }
  return signature
}

export function selectUndominated(
  gear: readonly Gear[],
  side: SocketType,
  requirements: RequirementMap,
  goal: Goal,
): Candidate[] {
  const frontier: Candidate[] = []
  gear.forEach((item) => {
    const sockets = side === 'armor' ? item.armorCounts : item.weaponCounts
    const baseScore = goal === 'best' ? item.baseScore : 0
    addToFrontier(frontier, createCandidate(item, item.skills, requirements, sockets, baseScore))
  })
  return frontier
}
