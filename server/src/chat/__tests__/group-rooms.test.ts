import { randomUUID } from 'node:crypto'

import { getGuildRoomId, getPartyRoomId } from '../../../../core/chat/room-id'
import { insertMessages, listDeliveredBodies, sendText } from '../../../../test/server/chat'
import { createParty } from '../../../../test/server/parties'
import { createGuild } from '../../../../test/server/social'
import { describeOnEachStore } from '../../../../test/server/suite'
import { CLOSED_ROOM_RETENTION_MS } from '../module'

async function createGroup(kind, [leader, member]) {
  const userId = member.id
  if (kind === 'party') {
    const { id: partyId } = await createParty([leader, member])
    return {
      roomId: getPartyRoomId(partyId),
      removeMember: () => leader.call('kickMember', { partyId, userId }),
    }
  }
  const guildId = await createGuild([leader, member])
  return {
    roomId: getGuildRoomId(guildId),
    removeMember: () => leader.call('removeGuildMember', { guildId, userId }),
  }
}

describeOnEachStore(
  'group rooms',
  (backend) => {
    it.each(['party', 'guild'])(
      'cuts off a removed %s member’s socket on another process',
      async (kind) => {
        const [leader, member] = await backend.createHunters(2)
        const { roomId, removeMember } = await createGroup(kind, [leader, member])
        const socket = await member.via(backend.servers[1]).connect()
        await socket.request('join', { roomId })
        await insertMessages(backend, leader, roomId, ['Before'])
        await removeMember()
        await insertMessages(backend, leader, roomId, ['After'])

        expect(await listDeliveredBodies(backend, socket)).toEqual(['Before'])
        await expect(sendText(socket, roomId, 'Hello')).rejects.toMatchObject({
          code: 'not_room_member',
        })
        await expect(socket.request('join', { roomId })).rejects.toMatchObject({
          code: 'not_room_member',
        })
      },
    )

    it('purges a disbanded party’s messages after the retention period', async () => {
      const leader = await backend.createHunter()
      const { id: partyId } = await createParty([leader])
      const [{ id }] = await insertMessages(backend, leader, getPartyRoomId(partyId), ['Bye'])
      await leader.call('leaveParty', { partyId })

      await backend.advanceTime(CLOSED_ROOM_RETENTION_MS)
      expect(await backend.stores.messages.findById(id)).toBeDefined()
      await backend.advanceTime(1)
      expect(await backend.stores.messages.findById(id)).toBeUndefined()
    })
  },
  { serverCount: 2 },
)

describeOnEachStore('guild officers', (backend) => {
  let owner, officer, member, roomId
  beforeEach(async () => {
    ;[owner, officer, member] = await backend.createHunters(3)
    const guildId = await createGuild([owner, officer, member])
    await owner.call('setGuildRole', { guildId, userId: officer.id, role: 'officer' })
    roomId = getGuildRoomId(guildId)
  })
  async function moderateMessage(actor, sender, { muteMinutes, inRoomId = roomId } = {}) {
    const [{ id: messageId }] = await insertMessages(backend, sender, inRoomId, ['Rude'])
    const id = randomUUID()
    await actor.call('moderateGuildMessage', { id, messageId, muteMinutes })
    return id
  }

  it('remove a member’s message, and undo that', async () => {
    const socket = await owner.connect()
    const id = await moderateMessage(officer, member)
    expect(await socket.waitFor('message.update')).toMatchObject({ status: 'removed', body: '' })
    await officer.call('undoModerationAction', { id })
    expect(await socket.waitFor('message.update')).toMatchObject({
      status: 'visible',
      body: 'Rude',
    })
  })

  it('mute a member in the guild room only', async () => {
    await moderateMessage(officer, member, { muteMinutes: 10 })
    const socket = await member.connect()
    await expect(sendText(socket, roomId, 'Hello')).rejects.toMatchObject({ code: 'muted' })
    await expect(sendText(socket, 'world', 'Hello')).resolves.toMatchObject({ sequence: 1 })
  })

  it('cannot shorten a mute with a later one', async () => {
    await moderateMessage(owner, member, { muteMinutes: 60 })
    await moderateMessage(officer, member, { muteMinutes: 1 })
    await expect(sendText(await member.connect(), roomId, 'Hello')).rejects.toMatchObject({
      details: { retryAfterMs: 3_600_000 },
    })
  })

  it('cannot moderate the owner', async () => {
    await expect(moderateMessage(officer, owner)).rejects.toMatchObject({
      code: 'target_protected',
    })
  })

  it('cannot moderate a public room', async () => {
    await expect(moderateMessage(officer, member, { inRoomId: 'world' })).rejects.toMatchObject({
      code: 'forbidden',
    })
  })

  it('cannot be moderated by a member', async () => {
    await expect(moderateMessage(member, officer)).rejects.toMatchObject({ code: 'forbidden' })
  })
})
