import { MINUTE_MS } from '../../../../core/common/time'
import { expectRefusal, listIds } from '../../../../test/server/assertions'
import { createParty } from '../../../../test/server/parties'
import { acceptInvite, getReceivedInvite } from '../../../../test/server/social'
import { describeOnEachStore } from '../../../../test/server/suite'
import { countOutcomes, listReceived } from './support'

const sendInvite = (sender, { id }) => sender.call('inviteToParty', { userId: id })
const getParty = async (hunter) => (await hunter.call('getHuntState')).party

describeOnEachStore('party invites', (backend) => {
  let leader, member, invitee

  beforeEach(async () => {
    ;[leader, member, invitee] = await backend.createHunters(3)
  })

  it('starts one party for a sender who has none, and seats the invitee in it', async () => {
    const [first, second] = await Promise.all([
      sendInvite(leader, invitee),
      sendInvite(leader, invitee),
    ])
    expect(second).toEqual(first)
    await acceptInvite(invitee, 'party')
    expect(listIds((await getParty(invitee)).members)).toEqual([leader.id, invitee.id])
  })

  it('shows a private party to its invitee only, and only until they decline', async () => {
    const { partyId } = await sendInvite(leader, invitee)
    await expectRefusal(member.call('getPartyPreview', { partyId }), 'party_closed')
    expect(await invitee.call('getPartyPreview', { partyId })).toMatchObject({ id: partyId })
    await invitee.call('declineInvite', {
      inviteId: (await getReceivedInvite(invitee, 'party')).id,
    })
    await expectRefusal(invitee.call('getPartyPreview', { partyId }), 'party_closed')
  })

  it('expires after ten minutes, and tells the invitee’s app', async () => {
    await sendInvite(leader, invitee)
    await backend.advanceTime(10 * MINUTE_MS - 1)
    const { id: inviteId } = await getReceivedInvite(invitee, 'party')
    const socket = await invitee.connect()
    await backend.advanceTime(1)
    expect(await socket.waitFor('social.refresh')).toEqual(['listInvites'])
    await expectRefusal(invitee.call('acceptInvite', { inviteId }), 'invite_expired')
  })

  it('gives the open seats to as many racing invitees as fit', async () => {
    const invitees = await backend.createHunters(6)
    for (const hunter of invitees) await sendInvite(leader, hunter)
    const outcomes = await countOutcomes(invitees.map((hunter) => acceptInvite(hunter, 'party')))
    expect(outcomes).toEqual({ ok: 3, party_full: 3 })
  })

  it('stays usable when a party that had filled gets a free seat', async () => {
    const party = await createParty([leader, ...(await backend.createHunters(2))])
    await sendInvite(leader, invitee)
    await member.call('joinPost', { id: party.post.id })
    await expectRefusal(acceptInvite(invitee, 'party'), 'party_full')
    await member.call('leaveParty', { partyId: party.id })
    await acceptInvite(invitee, 'party')
    expect((await getParty(invitee)).id).toBe(party.id)
  })

  it('refuses to invite to a full party, or to invite a member', async () => {
    await createParty([leader, member, ...(await backend.createHunters(2))])
    await expectRefusal(sendInvite(leader, invitee), 'party_full')
    await expectRefusal(sendInvite(leader, member), 'invitee_in_party')
  })

  it('answers the invites of two members together', async () => {
    await createParty([leader, member])
    for (const sender of [leader, member]) await sendInvite(sender, invitee)
    await invitee.call('declineInvite', {
      inviteId: (await getReceivedInvite(invitee, 'party')).id,
    })
    expect(await listReceived(invitee)).toEqual([])
  })

  it('lapses when its sender leaves the party', async () => {
    const { id: partyId } = await createParty([leader, member])
    await sendInvite(member, invitee)
    const { id: inviteId } = await getReceivedInvite(invitee, 'party')
    await member.call('leaveParty', { partyId })
    expect(await listReceived(invitee)).toEqual([])
    await expectRefusal(invitee.call('acceptInvite', { inviteId }), 'invite_expired')
  })

  describe('after a kick', () => {
    beforeEach(async () => {
      const party = await createParty([leader, member])
      await sendInvite(leader, invitee)
      await invitee.call('joinPost', { id: party.post.id })
      await leader.call('kickMember', { partyId: party.id, userId: invitee.id })
    })

    it('does not honor an earlier invite', async () => {
      const [{ id: inviteId }] = await backend.stores.invites.listPending(
        { toId: invitee.id },
        0,
        1,
      )
      expect(await listReceived(invitee)).toEqual([])
      await expectRefusal(invitee.call('acceptInvite', { inviteId }), 'invite_expired')
    })

    it('lets only the leader invite the hunter back', async () => {
      await expectRefusal(sendInvite(member, invitee), 'invitee_kicked')
      await sendInvite(leader, invitee)
      await acceptInvite(invitee, 'party')
      expect(listIds((await getParty(leader)).members)).toContain(invitee.id)
    })
  })
})
