import { randomUUID } from 'node:crypto'

import { getQuest } from '../../../../core/catalog'
import { expectRefusal, listIds } from '../../../../test/server/assertions'
import { createParty, DEFAULT_QUEST_ID } from '../../../../test/server/parties'
import { describeOnEachStore } from '../../../../test/server/suite'
import { deleteAccount } from '../../accounts/deletion'
import { PARTY_IDLE_LIMIT_MS } from '../deadlines'
import { findOrCreateParty, seatInvitee } from '../party/membership'
import { getParty, OTHER_QUEST_ID, TWO_PLAYER_QUEST_ID } from './support'

const LOBBY = { kind: 'lobby', gameId: 'aB3xK9qZ', passcode: '0042' }

describeOnEachStore('parties', (backend) => {
  let leader, second, third, outsider, party, partyId

  beforeEach(async () => {
    ;[leader, second, third, outsider] = await backend.createHunters(4)
    party = await createParty([leader, second, third])
    partyId = party.id
  })

  it('passes leadership to the longest-staying member, not to one who rejoined', async () => {
    await second.call('leaveParty', { partyId })
    await second.call('joinPost', { id: party.post.id })

    await leader.call('leaveParty', { partyId })

    expect((await getParty(second)).leaderId).toBe(third.id)
  })

  it('disbands when every member leaves at once', async () => {
    await Promise.all(
      [leader, second, third].map((member) => member.call('leaveParty', { partyId })),
    )

    expect(await backend.stores.parties.find(partyId)).toBeUndefined()
  })

  it('transfers leadership, also when the request is repeated', async () => {
    const transferLeadership = () =>
      leader.call('transferLeadership', { partyId, userId: third.id })

    expect((await transferLeadership()).leaderId).toBe(third.id)
    expect((await transferLeadership()).leaderId).toBe(third.id)
  })

  it('refuses to transfer leadership to an outsider', async () => {
    await expectRefusal(
      leader.call('transferLeadership', { partyId, userId: outsider.id }),
      'member_not_found',
    )
  })

  it('reserves leader actions for the leader', async () => {
    const inputsByRoute = {
      kickMember: { userId: third.id },
      transferLeadership: { userId: third.id },
      setMatchmaking: { isMatchmaking: true },
      pinMeetup: LOBBY,
      unpinMeetup: {},
      setPartyQuest: { questId: OTHER_QUEST_ID },
      startHunt: {},
      abandonHunt: {},
    }
    for (const [route, input] of Object.entries(inputsByRoute)) {
      await expectRefusal(second.call(route, { partyId, ...input }), 'not_party_leader')
      await expectRefusal(outsider.call(route, { partyId, ...input }), 'not_in_party')
    }
  })

  it('tells a kicked hunter why they are out', async () => {
    const socket = await third.connect()

    await leader.call('kickMember', { partyId, userId: third.id })

    expect(await socket.waitFor('party.left')).toMatchObject({ partyId, reason: 'kicked' })
  })

  it('readmits a kicked hunter only by invitation', async () => {
    await leader.call('kickMember', { partyId, userId: third.id })

    await expectRefusal(third.call('joinPost', { id: party.post.id }), 'kicked_from_party')
    expect(listIds((await seatInvitee(backend.context, partyId, third.id)).members)).toContain(
      third.id,
    )
  })

  it('creates one private party for a hunter who has none', async () => {
    const created = await findOrCreateParty(backend.context, outsider.id)

    expect(created).toMatchObject({ leaderId: outsider.id, post: null, isMatchmaking: false })
    expect(await findOrCreateParty(backend.context, outsider.id)).toEqual(created)
  })

  it('keeps the case of a pasted lobby ID and the zeros of its passcode', async () => {
    await leader.call('pinMeetup', {
      partyId,
      kind: 'lobby',
      gameId: ' aB3x K9qZ\n',
      passcode: '００４２',
    })

    expect((await getParty(second)).meetup).toEqual(LOBBY)
  })

  it('never shows the lobby ID to a former member', async () => {
    const socket = await third.connect()
    await socket.request('lfg.watch', { isWatching: true })
    await third.call('leaveParty', { partyId })

    await leader.call('pinMeetup', { partyId, ...LOBBY })
    await socket.request('ping')

    const visibleJson = JSON.stringify([
      await third.call('getPartyPreview', { partyId }),
      await third.call('getHuntState'),
      await third.call('listPosts'),
      ['lfg.update', 'party.update', 'vote.update'].map(socket.listReceived),
    ])
    expect(visibleJson).toContain(partyId)
    expect(visibleJson).not.toContain(LOBBY.gameId)
  })

  it('hides an unlisted party from an uninvited hunter', async () => {
    await leader.call('setMatchmaking', { partyId, isMatchmaking: false })

    await expectRefusal(outsider.call('getPartyPreview', { partyId }), 'party_closed')
  })

  it('unpins an in-game Hunter ID when its owner leaves', async () => {
    await leader.call('pinMeetup', { partyId, ...LOBBY, kind: 'hunter' })

    await leader.call('leaveParty', { partyId })

    expect((await getParty(second)).meetup).toBeNull()
  })

  it('rolls for the lowest rank in the party', async () => {
    const novice = await backend.createHunter({ hunterRank: 2 })
    await seatInvitee(backend.context, partyId, novice.id)

    const { questId } = await second.call('rollPartyQuest', { partyId, requestId: randomUUID() })

    expect(getQuest(questId).minHunterRank).toBeLessThanOrEqual(2)
  })

  it('rolls once for a repeated request', async () => {
    const input = { partyId, requestId: randomUUID() }

    const rolled = await leader.call('rollPartyQuest', input)

    expect(rolled.questId).not.toBe(DEFAULT_QUEST_ID)
    expect(await leader.call('rollPartyQuest', input)).toEqual(rolled)
  })

  it('refuses a quest with too few seats for the party', async () => {
    await expectRefusal(
      leader.call('setPartyQuest', { partyId, questId: TWO_PLAYER_QUEST_ID }),
      'quest_too_small',
    )
  })

  it('shows the party a changed rank and weapon', async () => {
    const socket = await leader.connect()

    await second.call('updateProfile', { hunterRank: 77, mainWeapon: 'bow' })

    expect((await socket.waitFor('party.update')).members[1]).toMatchObject({
      hunterRank: 77,
      mainWeapon: 'bow',
    })
  })

  it('clears a party only after hours without a connected member', async () => {
    await backend.advanceTime(PARTY_IDLE_LIMIT_MS - 1)
    expect(await getParty(leader)).not.toBeNull()

    await backend.advanceTime(PARTY_IDLE_LIMIT_MS + 1)
    expect(await getParty(leader)).toBeNull()
  })

  it('keeps an idle party that has a connected member', async () => {
    await leader.call('setMatchmaking', { partyId, isMatchmaking: false })
    await third.connect()

    await backend.advanceTime(PARTY_IDLE_LIMIT_MS + 1)

    expect((await getParty(leader)).id).toBe(partyId)
  })

  it('hands on leadership and removes the post when the leader deletes their account', async () => {
    await deleteAccount(backend.context, leader.id, { eraseMessages: false })

    expect(await getParty(third)).toMatchObject({
      leaderId: second.id,
      post: null,
      members: [{}, {}],
    })
  })
})
