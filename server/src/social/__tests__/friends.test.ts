import { randomUUID } from 'node:crypto'

import { DAY_MS, MINUTE_MS } from '../../../../core/common/time'
import { MAX_FRIENDS } from '../../../../core/contract/social'
import { expectRefusal, listIds } from '../../../../test/server/assertions'
import {
  acceptInvite,
  getReceivedInvite,
  insertFriends,
  makeFriends,
} from '../../../../test/server/social'
import { describeOnEachStore } from '../../../../test/server/suite'
import { waitUntil } from '../../../../test/server/wait-until'
import { listFriendIds, listReceived, listSent } from './support'

describeOnEachStore('finding hunters', (backend) => {
  it('finds a hunter ID typed in lowercase with a space', async () => {
    const [searcher, hunter] = await backend.createHunters(2)
    const query = ` ${hunter.hunterId.slice(0, 4)} ${hunter.hunterId.slice(4)} `.toLowerCase()
    expect(listIds(await searcher.call('findHunters', { query }))).toEqual([hunter.id])
  })

  it('lists every hunter who declared a Discord name', async () => {
    const hunters = await backend.createHunters(3, { discordName: 'night.owl' })
    const searcher = await backend.createHunter({ discordName: 'night.owl2' })
    const matches = await searcher.call('findHunters', { query: '@Night. Owl ' })
    expect(listIds(matches).sort()).toEqual(listIds(hunters).sort())
  })

  it('puts the owner of an ID before a hunter who declared it as a Discord name', async () => {
    const owner = await backend.createHunter()
    const imitator = await backend.createHunter({ discordName: owner.hunterId.toLowerCase() })
    expect(await imitator.call('findHunters', { query: owner.hunterId })).toMatchObject([
      { id: owner.id, matchedDiscordName: null },
      { id: imitator.id, matchedDiscordName: imitator.discordName },
    ])
  })

  it('reveals no private field', async () => {
    const [searcher, hunter] = await backend.createHunters(2)
    const [match] = await searcher.call('findHunters', { query: hunter.hunterId })
    expect(Object.keys(match).sort().join(' ')).toBe(
      'displayName equipped hunterId hunterRank id level mainWeapon matchedDiscordName',
    )
  })

  it('omits a banned hunter', async () => {
    const searcher = await backend.createHunter()
    const { hunterId } = await backend.createHunter({ bannedAt: 1 })
    expect(await searcher.call('findHunters', { query: hunterId })).toEqual([])
  })
})

describeOnEachStore('friends', (backend) => {
  let sender, recipient
  const sendRequest = () => sender.call('requestFriend', { userId: recipient.id })

  async function sendRequestAndGetId() {
    await sendRequest()
    return (await getReceivedInvite(recipient, 'friend')).id
  }

  beforeEach(async () => {
    ;[sender, recipient] = await backend.createHunters(2)
  })

  it('lists each hunter as the other’s friend after an accept', async () => {
    await sendRequest()
    await acceptInvite(recipient, 'friend')
    expect(await listFriendIds(sender)).toEqual([recipient.id])
    expect(await listFriendIds(recipient)).toEqual([sender.id])
    expect(await listSent(sender)).toEqual([])
  })

  it('merges concurrent duplicates into one request', async () => {
    await Promise.all(Array.from({ length: 6 }, sendRequest))
    expect(await listReceived(recipient)).toHaveLength(1)
  })

  it('makes friends at once when two requests cross', async () => {
    const results = await Promise.all([
      sendRequest(),
      recipient.call('requestFriend', { userId: sender.id }),
    ])
    expect(results.map(({ isFriend }) => isFriend).sort()).toEqual([false, true])
    expect(await listFriendIds(sender)).toEqual([recipient.id])
    expect(await sender.call('listInvites')).toEqual({ received: [], sent: [] })
  })

  it('does not restore a removed friend when an accept is repeated', async () => {
    const inviteId = await sendRequestAndGetId()
    await recipient.call('acceptInvite', { inviteId })
    await sender.call('removeFriend', { userId: recipient.id })
    await recipient.call('acceptInvite', { inviteId })
    expect(await listFriendIds(recipient)).toEqual([])
  })

  it('removes a declined request from both lists', async () => {
    await recipient.call('declineInvite', { inviteId: await sendRequestAndGetId() })
    expect([await listSent(sender), await listReceived(recipient)]).toEqual([[], []])
  })

  it('refuses to accept a canceled request', async () => {
    const inviteId = await sendRequestAndGetId()
    await sender.call('cancelInvite', { inviteId })
    await expectRefusal(recipient.call('acceptInvite', { inviteId }), 'invite_expired')
  })

  it('lets nobody but the recipient accept', async () => {
    const inviteId = await sendRequestAndGetId()
    for (const hunter of [sender, await backend.createHunter()]) {
      await expectRefusal(hunter.call('acceptInvite', { inviteId }), 'invite_expired')
    }
  })

  it('ignores a decline or cancel from a third hunter', async () => {
    const inviteId = await sendRequestAndGetId()
    const outsider = await backend.createHunter()
    await outsider.call('declineInvite', { inviteId })
    await outsider.call('cancelInvite', { inviteId })
    expect(await listReceived(recipient)).toHaveLength(1)
  })

  it('limits requests to a hunter who keeps declining', async () => {
    for (let attempt = 0; attempt < 3; attempt++) {
      await recipient.call('declineInvite', { inviteId: await sendRequestAndGetId() })
    }
    await expectRefusal(sendRequest(), 'rate_limited')
    await backend.advanceTime(DAY_MS + 1)
    expect(await sendRequest()).toEqual({ isFriend: false })
  })

  it('refuses a request to oneself or to nobody', async () => {
    await expectRefusal(sender.call('requestFriend', { userId: sender.id }), 'target_is_self')
    await expectRefusal(sender.call('requestFriend', { userId: randomUUID() }), 'hunter_not_found')
  })

  it('refuses a friend beyond the limit, on either side', async () => {
    await sendRequest()
    await insertFriends(backend.context, sender.id, MAX_FRIENDS)
    await expectRefusal(sendRequest(), 'friend_list_full')
    await expectRefusal(acceptInvite(recipient, 'friend'), 'other_friend_list_full')
  })

  it('tells a removed friend’s app to reload its list', async () => {
    await makeFriends(sender, [recipient])
    await backend.settle()
    const socket = await recipient.connect()
    await sender.call('removeFriend', { userId: recipient.id })
    expect(await socket.waitFor('social.refresh')).toEqual(['listFriends'])
  })

  it('shows a friend as online only while they have a socket', async () => {
    await makeFriends(sender, [recipient])
    const socket = await recipient.connect()
    await backend.advanceTime(MINUTE_MS)
    expect(await sender.call('listFriends')).toMatchObject([{ isOnline: true }])
    socket.close()
    await waitUntil(() => backend.context.hub.listUserIds().length === 0, 'the socket to close')
    await backend.settle()
    await backend.advanceTime(MINUTE_MS)
    expect(await sender.call('listFriends')).toMatchObject([{ isOnline: false }])
  })
})
