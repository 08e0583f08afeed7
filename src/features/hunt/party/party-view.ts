import {
  getMajority,
  getPartyCapacity,
  getQuestMinRank,
  type Meetup,
  type Party,
  type Vote,
} from '../../../../core/hunts'

export const MEETUP_LABELS: Record<Meetup['kind'], string> = {
  lobby: 'In-game Lobby ID',
  hunter: 'In-game Hunter ID',
}

export function describePartyStatus(party: Party): string {
  if (party.huntStartedAt !== null) return 'Hunting'
  const openSeatCount = getPartyCapacity(party.questId) - party.members.length
  if (openSeatCount <= 0) return 'All seats taken'
  if (party.isMatchmaking) return `Finding ${openSeatCount} more`
  return party.post ? 'On the board' : 'Invite only'
}

export function describeLeaving(
  { members, leaderId, huntStartedAt }: Party,
  userId: string,
): string {
  const successor = members.find(({ id }) => id !== userId)
  if (!successor) return 'You’re its last member, so it will disband.'
  const consequences = [
    leaderId === userId && `${successor.displayName} will become the leader.`,
    huntStartedAt !== null && 'The hunt in progress won’t count for you.',
  ]
  return consequences.filter(Boolean).join(' ') || 'Your seat will open for another hunter.'
}

/** An invitation can seat a hunter below the rank of the party's quest. */
export function describeRankShortfall({ members, questId }: Party): string | null {
  const minRank = getQuestMinRank(questId)
  const member = members.find(({ hunterRank }) => hunterRank < minRank)
  return member ? `${member.displayName} is below HR ${minRank}. Roll a quest for everyone.` : null
}

export function listMeetupSteps({ kind, passcode }: Meetup): string[] {
  const findingSteps = {
    lobby: [
      'In the game, open the lobby search and choose to search by Lobby ID.',
      'Enter the ID above, with its capitals as shown, and join the lobby.',
    ],
    hunter: [
      'In the game’s menu, open Communication, then Player List, and search by Hunter ID.',
      'Enter the ID above, with its capitals as shown, and form a Link Party with that hunter.',
    ],
  }
  const passcodeHint =
    passcode === null ? '' : ` If the game asks for a passcode, it is ${passcode}.`
  return [...findingSteps[kind], `Join the quest that your leader posts.${passcodeHint}`]
}

export function describeVoteProgress(vote: Vote, memberCount: number): string {
  return `Needs ${getMajority(memberCount) - vote.yes.length} more to say yes`
}

export function describeVoteResult({ kind, question, result, yes, no }: Vote): string {
  if (kind === 'huntComplete' && result === 'passed') return 'Hunt complete. Well done!'
  return `Vote ${result}, ${yes.length} to ${no.length}: ${question}`
}
