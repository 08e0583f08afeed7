import {
  describeLeaving,
  describePartyStatus,
  describeRankShortfall,
  listMeetupSteps,
} from '../party/party-view'

const members = [
  { id: 'a', displayName: 'Osprey', hunterRank: 50 },
  { id: 'b', displayName: 'Heron', hunterRank: 20 },
]
const party = {
  questId: 'quest-99',
  leaderId: 'a',
  members,
  huntStartedAt: null,
  isMatchmaking: false,
  post: null,
}

describe('party wording', () => {
  it.each([
    ['Invite only', {}],
    ['On the board', { post: {} }],
    ['Finding 2 more', { isMatchmaking: true }],
    ['All seats taken', { isMatchmaking: true, members: [...members, ...members] }],
    ['Hunting', { post: {}, huntStartedAt: 0 }],
  ])('gives the status %j', (expected, fields) => {
    expect(describePartyStatus({ ...party, ...fields })).toBe(expected)
  })

  it('tells a leaving leader who will lead', () => {
    expect(describeLeaving(party, 'a')).toBe('Heron will become the leader.')
  })

  it('names a member below the rank of the quest', () => {
    expect(describeRankShortfall(party)).toBe('Heron is below HR 21. Roll a quest for everyone.')
  })

  it('keeps the zeros of the passcode in the steps', () => {
    const steps = listMeetupSteps({ kind: 'lobby', gameId: 'aB3xK9qZ', passcode: '0042' })

    expect(steps.join(' ')).toMatch(/Lobby ID.*0042/)
  })
})
