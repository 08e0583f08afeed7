import { randomUUID } from 'node:crypto'

import { getDirectRoomId } from '../../../../core/chat/room-id'
import { insertMessages, listDeliveredBodies, sendText } from '../../../../test/server/chat'
import { makeFriends } from '../../../../test/server/social'
import { describeOnEachStore } from '../../../../test/server/suite'
import { CLOSED_ROOM_RETENTION_MS } from '../module'
import { MAX_STRANGER_CONVERSATIONS_PER_HOUR } from '../send'

describeOnEachStore('direct messages', (backend) => {
  let sender, recipient, senderSocket, recipientSocket, roomId, notifications
  beforeEach(async () => {
    ;[sender, recipient] = await backend.createHunters(2)
    ;[senderSocket, recipientSocket] = await Promise.all([sender.connect(), recipient.connect()])
    roomId = getDirectRoomId(sender.id, recipient.id)
    notifications = []
    backend.context.modules.push({
      notify: async (...parameters) => void notifications.push(parameters),
    })
  })
  const blockSender = () =>
    backend.stores.blocks.insert({ blockerId: recipient.id, blockedId: sender.id, createdAt: 1 })
  const unblockSender = () => backend.stores.blocks.delete(recipient.id, sender.id)
  const listBodies = async (hunter, id = roomId) =>
    (await hunter.call('listMessages', { roomId: id })).messages.map(({ body }) => body)
  const findSummary = async (hunter) =>
    (await hunter.call('listRooms', { conversationLimit: 10 })).rooms.find(
      ({ id }) => id === roomId,
    )

  it('lists the conversation as unread for the recipient only', async () => {
    await sendText(senderSocket, roomId, 'Hunt?')
    expect(await findSummary(recipient)).toMatchObject({
      peer: { id: sender.id },
      lastMessage: { body: 'Hunt?' },
      unreadCount: 1,
    })
    expect(await findSummary(sender)).toMatchObject({ peer: { id: recipient.id }, unreadCount: 0 })
  })

  it.each([
    ['keeps', 1, true],
    ['purges', 2, false],
  ])(
    '%s a conversation after %d of its hunters delete their accounts',
    async (_verb, count, isKept) => {
      const { id } = await sendText(senderSocket, roomId, 'Hunt?')
      for (const hunter of [sender, recipient].slice(0, count))
        await hunter.call('deleteAccount', { eraseMessages: false })
      await backend.advanceTime(CLOSED_ROOM_RETENTION_MS + 1)
      expect((await backend.stores.messages.findById(id)) !== undefined).toBe(isKept)
    },
  )

  it('notifies the recipient', async () => {
    const { id } = await sendText(senderSocket, roomId, 'Hunt?')
    expect(notifications).toEqual([
      [
        recipient.id,
        { id, kind: 'directMessage', title: sender.displayName, body: 'Hunt?', targetId: roomId },
      ],
    ])
  })

  it('tells the sender when a message is read', async () => {
    await sendText(senderSocket, roomId, 'Hunt?')
    const { id } = await recipientSocket.waitFor('message')
    await recipientSocket.request('read', { roomId, messageId: id })
    expect(await senderSocket.waitFor('read')).toEqual({
      roomId,
      userId: recipient.id,
      sequence: 1,
    })
    expect(await findSummary(recipient)).toMatchObject({ unreadCount: 0 })
  })

  it('never moves a read marker backward', async () => {
    const messages = await insertMessages(backend, sender, roomId, ['One', 'Two'])
    for (const { id } of messages.reverse())
      await recipientSocket.request('read', { roomId, messageId: id })
    expect((await senderSocket.request('join', { roomId })).room.peerReadSequence).toBe(2)
  })

  it('refuses every operation to a third hunter', async () => {
    const { id } = await sendText(senderSocket, roomId, 'Private')
    const outsider = await backend.createHunter({ role: 'mod' })
    const socket = await outsider.connect()
    const results = await Promise.allSettled([
      socket.request('join', { roomId }),
      socket.request('read', { roomId, messageId: id }),
      sendText(socket, roomId, 'Hello'),
      outsider.call('listMessages', { roomId }),
      outsider.call('createReport', { messageId: id, reason: 'spam' }),
    ])
    expect(results.map(({ reason }) => reason?.code)).toEqual(Array(5).fill('not_room_member'))
  })

  it('refuses a recipient who does not exist', async () => {
    await expect(
      sendText(senderSocket, getDirectRoomId(sender.id, randomUUID()), 'Hello'),
    ).rejects.toMatchObject({ code: 'recipient_deleted' })
  })

  describe('after many new conversations', () => {
    beforeEach(async () => {
      for (const { id } of [
        recipient,
        ...(await backend.createHunters(MAX_STRANGER_CONVERSATIONS_PER_HOUR - 1)),
      ]) {
        await sendText(senderSocket, getDirectRoomId(sender.id, id), 'Hello')
        await backend.advanceTime(1_000)
      }
    })

    it('refuses another hunter until they are a friend', async () => {
      const stranger = await backend.createHunter()
      const sendGreeting = () =>
        sendText(senderSocket, getDirectRoomId(sender.id, stranger.id), 'Hello')
      await expect(sendGreeting()).rejects.toMatchObject({ code: 'too_many_conversations' })
      await makeFriends(sender, [stranger])
      await expect(sendGreeting()).resolves.toMatchObject({ sequence: 1 })
    })

    it('continues an existing conversation', async () => {
      await expect(sendText(senderSocket, roomId, 'Again')).resolves.toMatchObject({ sequence: 2 })
    })
  })

  describe('with the sender blocked', () => {
    it('shows the message to its sender as sent', async () => {
      await blockSender()
      await sendText(senderSocket, roomId, 'Hello?')
      expect(await listDeliveredBodies(backend, senderSocket)).toEqual(['Hello?'])
      expect(await findSummary(sender)).toMatchObject({
        lastMessage: { body: 'Hello?', status: 'visible' },
      })
    })

    it('never delivers the message, even after an unblock', async () => {
      await blockSender()
      await sendText(senderSocket, roomId, 'Hello?')
      await unblockSender()
      expect(await listDeliveredBodies(backend, recipientSocket)).toEqual([])
      expect(await listBodies(recipient)).toEqual([])
      expect(await findSummary(recipient)).toBeUndefined()
      expect(notifications).toEqual([])
    })

    it('hides their past and live public messages', async () => {
      await insertMessages(backend, sender, 'world', ['Past'])
      await recipientSocket.request('join', { roomId: 'world' })
      await blockSender()
      await sendText(senderSocket, 'world', 'Live')
      await sendText(recipientSocket, 'world', 'Mine')
      expect(await listDeliveredBodies(backend, recipientSocket)).toEqual(['Mine'])
      expect(await listBodies(recipient, 'world')).toEqual(['Mine'])
    })

    it('refuses a message from the blocker', async () => {
      await blockSender()
      await expect(sendText(recipientSocket, roomId, 'Hello')).rejects.toMatchObject({
        code: 'recipient_blocked',
      })
    })
  })
})
