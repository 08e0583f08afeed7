import { randomUUID } from 'node:crypto'

import { expectRefusal } from '../../../../test/server/assertions'
import { completeHunt, createParty, DEFAULT_QUEST_ID } from '../../../../test/server/parties'
import { describeOnEachStore } from '../../../../test/server/suite'
import { exportAccountData } from '../../accounts/hunters'
import { getParty } from './support'

describeOnEachStore('votes', (backend) => {
  let leader, second, third, party, partyId

  const startVote = async (hunter, question, requestId = randomUUID()) =>
    (await hunter.call('startVote', { partyId, requestId, question })).vote
  const castVote = async (hunter, vote, isYes) =>
    (await hunter.call('castVote', { partyId, voteId: vote.id, isYes })).vote
  const countHunts = async (hunter) => (await hunter.call('getAccount')).huntsCompleted

  beforeEach(async () => {
    ;[leader, second, third] = await backend.createHunters(3)
    party = await createParty([leader, second, third])
    partyId = party.id
  })

  it('closes as soon as a majority agrees, and tells the members', async () => {
    const socket = await third.connect()
    const vote = await startVote(second, 'Capture it?')

    await Promise.all([leader, second].map((member) => castVote(member, vote, true)))

    const update = await socket.waitFor('vote.update', (next) => next.vote.result !== 'pending')
    expect(update.vote).toMatchObject({ question: 'Capture it?', result: 'passed' })
  })

  it('opens one of two simultaneous votes', async () => {
    const results = await Promise.allSettled([
      startVote(leader, 'Break?'),
      startVote(second, 'Again?'),
    ])

    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['vote_in_progress'])
  })

  it('opens one vote for a repeated request', async () => {
    const requestId = randomUUID()

    expect(await startVote(leader, 'Break?', requestId)).toEqual(
      await startVote(leader, 'Break?', requestId),
    )
  })

  it('accepts a repeat of the ballot that closed the vote', async () => {
    const vote = await startVote(leader, 'Break?')
    await castVote(leader, vote, false)
    await castVote(second, vote, false)

    expect((await castVote(second, vote, false)).result).toBe('failed')
  })

  it('fails an undecided vote after 60 seconds', async () => {
    const vote = await startVote(leader, 'Break?')

    await backend.advanceTime(60_000)

    expect((await getParty(leader)).vote.result).toBe('failed')
    await expectRefusal(castVote(second, vote, true), 'vote_closed')
  })

  it('passes when a departure turns the yes ballots into a majority', async () => {
    const vote = await startVote(leader, 'Break?')
    const joiner = await backend.createHunter()
    await joiner.call('joinPost', { id: party.post.id })
    await castVote(leader, vote, true)
    expect((await castVote(joiner, vote, true)).result).toBe('pending')

    await third.call('leaveParty', { partyId })

    expect((await getParty(leader)).vote.result).toBe('passed')
  })

  it('refuses "Hunt complete?" before the hunt has started', async () => {
    await expectRefusal(startVote(leader, null), 'hunt_not_started')
  })

  it('records a hunt once for each member when the deciding ballots race', async () => {
    await leader.call('startHunt', { partyId })
    const vote = await startVote(leader, null)

    await Promise.allSettled(
      [second, third, second, third].map((member) => castVote(member, vote, true)),
    )

    expect(await Promise.all([leader, second, third].map(countHunts))).toEqual([1, 1, 1])
    expect((await getParty(leader)).huntStartedAt).toBeNull()
  })

  it('records no hunt for a member who left or joined after its start', async () => {
    const lateMember = await backend.createHunter()
    await leader.call('startHunt', { partyId })
    await third.call('leaveParty', { partyId })
    await lateMember.call('joinPost', { id: party.post.id })

    await completeHunt([leader, second], partyId)

    expect(await Promise.all([leader, third, lateMember].map(countHunts))).toEqual([1, 0, 0])
  })

  it('drops "Hunt complete?" when the leader calls the hunt off', async () => {
    await leader.call('startHunt', { partyId })
    const vote = await startVote(second, null)

    await leader.call('abandonHunt', { partyId })

    await expectRefusal(castVote(third, vote, true), 'vote_closed')
    expect(await countHunts(second)).toBe(0)
  })

  it('lists completed hunts in the data export', async () => {
    await leader.call('startHunt', { partyId })
    await completeHunt([leader, second], partyId)

    const { completedHunts } = await exportAccountData(backend.context, third)

    expect(completedHunts).toMatchObject([{ userId: third.id, questId: DEFAULT_QUEST_ID }])
  })
})
