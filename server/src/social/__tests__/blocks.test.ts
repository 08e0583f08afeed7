import { expectRefusal, listIds } from '../../../../test/server/assertions'
import { createGuild, makeFriends } from '../../../../test/server/social'
import { describeOnEachStore } from '../../../../test/server/suite'
import { flushEvents, listFriendIds, listReceived, listSent } from './support'

describeOnEachStore('blocks', (backend) => {
  let blocker, blocked
  const blockHunter = () => blocker.call('blockHunter', { userId: blocked.id })
  const unblockHunter = () => blocker.call('unblockHunter', { userId: blocked.id })

  async function sendEveryInvite() {
    const userId = blocker.id
    await blocked.call('requestFriend', { userId })
    await blocked.call('inviteToParty', { userId })
    await blocked.call('inviteToGuild', { userId, guildId: await createGuild([blocked]) })
  }

  beforeEach(async () => {
    ;[blocker, blocked] = await backend.createHunters(2)
  })

  it('lists a blocked hunter once, until the unblock', async () => {
    await Promise.all([blockHunter(), blockHunter()])
    expect(listIds(await blocker.call('listBlockedHunters'))).toEqual([blocked.id])
    await unblockHunter()
    expect(await blocker.call('listBlockedHunters')).toEqual([])
  })

  it('shows a blocked hunter’s invites as sent', async () => {
    await blockHunter()
    await sendEveryInvite()
    expect((await listSent(blocked)).map(({ kind }) => kind).sort()).toEqual([
      'friend',
      'guild',
      'party',
    ])
  })

  it('sends the blocker no event and no push for them', async () => {
    await blockHunter()
    await blocker.call('setPushToken', { pushToken: 'token' })
    await backend.settle()
    const socket = await blocker.connect()
    await sendEveryInvite()
    await flushEvents(backend, socket)
    expect(socket.listReceived('notification')).toEqual([])
    expect(socket.listReceived('social.refresh')).toEqual([])
    expect(backend.pushes).toEqual([])
  })

  it('never delivers them, even after an unblock', async () => {
    await blockHunter()
    await sendEveryInvite()
    await unblockHunter()
    expect(await listReceived(blocker)).toEqual([])
  })

  it('hides earlier invites without changing what their sender sees', async () => {
    await sendEveryInvite()
    const sentInvites = await listSent(blocked)
    await blockHunter()
    expect(await listReceived(blocker)).toEqual([])
    expect(await listSent(blocked)).toEqual(expect.arrayContaining(sentInvites))
  })

  it('delivers a request that is sent again after an unblock', async () => {
    await blockHunter()
    await blocked.call('requestFriend', { userId: blocker.id })
    await unblockHunter()
    await blocked.call('requestFriend', { userId: blocker.id })
    expect(await listReceived(blocker)).toHaveLength(1)
  })

  it('ends a friendship and withdraws the blocker’s own invites', async () => {
    await makeFriends(blocker, [blocked])
    await blocker.call('inviteToParty', { userId: blocked.id })
    await blockHunter()
    expect([await listFriendIds(blocked), await listReceived(blocked)]).toEqual([[], []])
  })

  it('leaves no friendship when a block races an accept', async () => {
    await blocker.call('requestFriend', { userId: blocked.id })
    const [{ id: inviteId }] = await listReceived(blocked)
    await Promise.allSettled([blocked.call('acceptInvite', { inviteId }), blockHunter()])
    expect(await listFriendIds(blocker)).toEqual([])
  })

  it('tells the blocker to unblock before inviting', async () => {
    await blockHunter()
    await expectRefusal(blocker.call('requestFriend', { userId: blocked.id }), 'hunter_blocked')
  })

  it('appears in the blocker’s data export and not in the blocked hunter’s', async () => {
    await blockHunter()
    const { hunterId, displayName } = blocked
    expect((await blocker.call('exportAccount')).blockedHunters).toEqual([
      { hunterId, displayName },
    ])
    expect(JSON.stringify(await blocked.call('exportAccount'))).not.toContain(blocker.hunterId)
  })
})
