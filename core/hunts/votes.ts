import type { Vote } from './types'

export const VOTE_DURATION_MS = 60_000
export const HUNT_COMPLETE_QUESTION = 'Hunt complete?'

/** The smallest strict majority of `memberCount`. */
export function getMajority(memberCount: number): number {
  return Math.floor(memberCount / 2) + 1
}

export function isVoteOpen(vote: Vote, now: number): boolean {
  return vote.result === 'pending' && now < vote.endsAt
}

/** Records the ballot of `userId`, replacing an earlier one. */
export function castBallot(vote: Vote, userId: string, isYes: boolean): Vote {
  const yes = vote.yes.filter((id) => id !== userId)
  const no = vote.no.filter((id) => id !== userId)
  return isYes ? { ...vote, yes: [...yes, userId], no } : { ...vote, yes, no: [...no, userId] }
}

/**
 * Counts a pending vote against the current members: a leaver's ballot is dropped and a joiner may
 * vote. It closes as soon as a majority is reached or out of reach, and fails at `endsAt`.
 */
export function countBallots(vote: Vote, memberIds: readonly string[], now: number): Vote {
  if (vote.result !== 'pending') return vote
  if (now >= vote.endsAt) return { ...vote, result: 'failed' }

  const yes = vote.yes.filter((id) => memberIds.includes(id))
  const no = vote.no.filter((id) => memberIds.includes(id))
  const majority = getMajority(memberIds.length)
  const isPassed = yes.length >= majority
  if (!isPassed && memberIds.length - no.length >= majority) return { ...vote, yes, no }
  return { ...vote, yes, no, result: isPassed ? 'passed' : 'failed', endsAt: now }
}
