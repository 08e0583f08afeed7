import { getQuest } from '../../../../core/catalog'
import { expectRefusal, listIds } from '../../../../test/server/assertions'
import { createParty, createTicketInput, DEFAULT_QUEST_ID } from '../../../../test/server/parties'
import { describeOnEachStore } from '../../../../test/server/suite'
import {
  addBlock,
  createSearcher,
  createSearchers,
  getParty,
  getTicket,
  OTHER_QUEST_ID,
  RANK_100_QUEST_ID,
  SOLO_QUEST_ID,
} from './support'

describeOnEachStore('matchmaker', (backend) => {
  async function matchPair(criteria) {
    const pair = await createSearchers(backend, 2, criteria)
    await backend.advanceTime(5_000)
    return { leader: pair[0], member: pair[1], party: await getParty(pair[0]) }
  }

  const getHints = (searcher) => searcher.call('getSearchHints', { ticketId: searcher.ticket.id })

  it('forms a party of four on arrival, led by the oldest ticket, and tells every member', async () => {
    const searchers = await createSearchers(backend, 4)

    expect(searchers[3].ticket.state).toBe('matched')
    for (const { socket } of searchers) {
      const party = await socket.waitFor('party.update')
      expect(party).toMatchObject({ leaderId: searchers[0].id, questId: DEFAULT_QUEST_ID })
      expect(listIds(party.members)).toEqual(listIds(searchers))
      await socket.waitFor('match.state', (ticket) => ticket.partyId === party.id)
    }
  })

  it('forms a pair once the older ticket has waited 5 seconds', async () => {
    const [older] = await createSearchers(backend, 2)

    await backend.advanceTime(4_998)
    expect(await getParty(older)).toBeNull()
    await backend.advanceTime(1)
    expect((await getParty(older)).members).toHaveLength(2)
  })

  it('rolls a four-player quest for the lowest rank when all asked for any quest', async () => {
    const { party } = await matchPair({ questId: null, hunterRank: 16 })

    expect(party.isQuestRolled).toBe(true)
    expect(getQuest(party.questId).minHunterRank).toBeLessThanOrEqual(16)
    expect(getQuest(party.questId).maxPlayers).toBe(4)
  })

  it('fills an open seat on arrival', async () => {
    const { party } = await matchPair()

    const { ticket } = await createSearcher(backend, { questId: null })

    expect(ticket).toMatchObject({ state: 'matched', partyId: party.id })
  })

  it.each([
    ['starts the hunt', 'startHunt', {}],
    ['closes the seats', 'setMatchmaking', { isMatchmaking: false }],
  ])('stops filling seats once the leader %s', async (_title, route, input) => {
    const { leader, party } = await matchPair()
    await leader.call(route, { partyId: party.id, ...input })

    expect((await createSearcher(backend)).ticket.state).toBe('searching')
  })

  it('does not fill a party whose members have all been disconnected for minutes', async () => {
    const { leader, member } = await matchPair()
    await Promise.all([leader.socket.close(), member.socket.close()])
    await backend.advanceTime(121_000)

    expect((await createSearcher(backend)).ticket.state).toBe('searching')
  })

  it('does not return a hunter to the party that they left', async () => {
    const { member, party } = await matchPair()
    await member.call('leaveParty', { partyId: party.id })

    expect((await member.call('startSearch', createTicketInput())).state).toBe('searching')
  })

  it('keeps a hunter out of a party with someone who blocked them', async () => {
    const { member } = await matchPair()
    const blocked = await backend.createHunter()
    await addBlock(backend, member, blocked)

    expect((await blocked.call('startSearch', createTicketInput())).state).toBe('searching')
  })

  it('honors a block made while both hunters wait', async () => {
    const [first, second] = await createSearchers(backend, 2)
    await addBlock(backend, second, first)
    await backend.advanceTime(5_000)

    expect(await getParty(first)).toBeNull()
  })

  it('times a ticket out after 5 minutes', async () => {
    const searcher = await createSearcher(backend)

    await backend.advanceTime(299_999)
    expect((await getTicket(searcher)).state).toBe('searching')
    await backend.advanceTime(1)
    await searcher.socket.waitFor('match.state', (ticket) => ticket.state === 'timedOut')
  })

  it('skips a hunter disconnected for over 30 seconds, who is first again on return', async () => {
    const absent = await createSearcher(backend)
    await absent.socket.close()
    await backend.advanceTime(30_001)
    const newcomer = await createSearcher(backend)
    await backend.advanceTime(5_000)
    expect(await getParty(newcomer)).toBeNull()

    await absent.connect()
    await backend.advanceTime(1_000)

    expect((await getParty(newcomer)).leaderId).toBe(absent.id)
  })

  it.each([
    ['an unknown quest', 'quest-0', 'quest_unavailable'],
    ['a one-player quest', SOLO_QUEST_ID, 'quest_unavailable'],
    ['a quest above the rank', RANK_100_QUEST_ID, 'rank_too_low'],
  ])('refuses %s', async (_title, questId, code) => {
    await expectRefusal(createSearcher(backend, { questId }), code)
  })

  it('refuses a hunter who is in a party', async () => {
    const hunter = await backend.createHunter()
    await createParty([hunter])

    await expectRefusal(hunter.call('startSearch', createTicketInput()), 'already_in_party')
  })

  it('shows a waiting hunter the rank and weapon of a compatible arrival', async () => {
    const searcher = await createSearcher(backend)
    await createSearcher(backend, { hunterRank: 88 })
    const expectedPeers = [{ hunterRank: 88, mainWeapon: 'hammer' }]

    expect((await searcher.socket.waitFor('match.peers')).peers).toEqual(expectedPeers)
    expect((await getHints(searcher)).peers).toEqual(expectedPeers)
  })

  it.each([
    ['any quest', {}, { questId: OTHER_QUEST_ID }],
    ['crossplay', { crossplay: false }, {}],
    ['another region', {}, { region: 'NA' }],
  ])('offers a widening to %s that matches at once', async (_title, ownCriteria, otherCriteria) => {
    const searcher = await createSearcher(backend, ownCriteria)
    await createSearcher(backend, otherCriteria)
    await backend.advanceTime(5_000)

    const [{ criteria, hunterCount }] = (await getHints(searcher)).widenings
    const ticket = await searcher.call('widenSearch', { ticketId: searcher.ticket.id, ...criteria })

    expect(hunterCount).toBe(1)
    expect(ticket).toMatchObject({ state: 'matched', createdAt: searcher.ticket.createdAt })
  })

  it('reports the usual wait only once real searches have ended', async () => {
    const observer = await createSearcher(backend, { questId: OTHER_QUEST_ID })
    expect((await getHints(observer)).usualWaitMs).toBeNull()

    await createSearchers(backend, 3)
    await backend.advanceTime(6_999)

    expect((await getHints(observer)).usualWaitMs).toBe(7_000)
  })

  it('suggests only the posts that the hunter could join for their quest', async () => {
    const fitting = await createParty([await backend.createHunter()])
    await createParty([await backend.createHunter()], { questId: OTHER_QUEST_ID })
    await createParty([await backend.createHunter()], { rankMin: 60 })
    await createParty([await backend.createHunter({ crossplay: false })])

    const { posts } = await getHints(await createSearcher(backend))

    expect(listIds(posts)).toEqual([fitting.post.id])
  })
})
