import { MAX_UNREAD_COUNT } from '../../../../core/contract/chat'
import { createBodies, insertMessages } from '../../../../test/server/chat'
import { describeOnEachStore } from '../../../../test/server/suite'
import { deleteAccount } from '../../accounts/deletion'
import { EXPORT_PAGE_SIZE } from '../account-data'
import { MAX_CATCH_UP_COUNT, PAGE_SIZE } from '../history'
import { UNREAD_WINDOW_LENGTH } from '../stores'
import { setMessageStatus } from '../rooms'

describeOnEachStore('room history', (backend) => {
  let sender, reader
  beforeEach(async () => {
    ;[sender, reader] = await backend.createHunters(2)
  })
  const insertHistory = (count) => insertMessages(backend, sender, 'world', createBodies(count))
  const joinWorld = async (afterSequence?) =>
    (await reader.connect()).request('join', { roomId: 'world', afterSequence })
  const getWorldSummary = async () =>
    (await reader.call('listRooms', { conversationLimit: 1 })).rooms[0]

  it('pages backward without overlap', async () => {
    const messages = await insertHistory(PAGE_SIZE + 5)
    const newest = await joinWorld()
    const oldest = await reader.call('listMessages', {
      roomId: 'world',
      beforeSequence: newest.messages[0].sequence,
    })

    expect([...oldest.messages, ...newest.messages]).toEqual(messages)
    expect([oldest.hasOlder, newest.hasOlder]).toEqual([false, true])
  })

  it('catches up from a sequence', async () => {
    const messages = await insertHistory(5)
    expect(await joinWorld(3)).toMatchObject({
      isCatchUp: true,
      lastSequence: 5,
      messages: messages.slice(3),
    })
  })

  it('includes an earlier message that was removed meanwhile in a catch-up', async () => {
    const [first] = await insertHistory(3)
    await backend.context.transaction((tx) => setMessageStatus(tx, first, 'removed'))
    expect((await joinWorld(3)).messages).toMatchObject([
      { id: first.id, status: 'removed', body: '', version: 2 },
    ])
  })

  it('answers with the newest page when too much was missed', async () => {
    const messages = await insertHistory(MAX_CATCH_UP_COUNT + 2)
    expect(await joinWorld(1)).toMatchObject({
      isCatchUp: false,
      hasOlder: true,
      messages: messages.slice(-PAGE_SIZE),
    })
  })

  it('counts unread messages in a public room only once it has been read', async () => {
    const [first] = await insertHistory(3)
    expect(await getWorldSummary()).toMatchObject({
      unreadCount: 0,
      lastMessage: { body: 'Message 3' },
    })
    await (await reader.connect()).request('read', { roomId: 'world', messageId: first.id })
    expect(await getWorldSummary()).toMatchObject({ unreadCount: 2 })
  })

  it('counts the maximum when more is unread than the window holds', async () => {
    const [first] = await insertHistory(UNREAD_WINDOW_LENGTH + 2)
    await (await reader.connect()).request('read', { roomId: 'world', messageId: first.id })
    expect(await getWorldSummary()).toMatchObject({ unreadCount: MAX_UNREAD_COUNT })
  })

  it.each([
    [false, { sender: null, status: 'visible', body: 'Message 1' }],
    [true, { sender: null, status: 'erased', body: '' }],
  ])(
    'anonymizes a deleted account’s messages with eraseMessages=%s',
    async (eraseMessages, expected) => {
      const [{ id }] = await insertHistory(1)
      await deleteAccount(backend.context, sender.id, { eraseMessages })
      expect((await joinWorld(1)).messages).toMatchObject([expected])
      expect(await backend.stores.messages.findById(id)).toMatchObject({
        senderId: null,
        body: expected.body,
      })
    },
  )

  it('exports each message once when those of one instant span two pages', async () => {
    await insertHistory(EXPORT_PAGE_SIZE + 1)
    const firstPage = await sender.call('exportMessages')
    const lastPage = await sender.call('exportMessages', { beforeId: firstPage.messages.at(-1).id })
    const bodies = [...firstPage.messages, ...lastPage.messages].map(({ body }) => body)
    expect([firstPage.hasOlder, lastPage.hasOlder]).toEqual([true, false])
    expect(bodies.sort()).toEqual(createBodies(EXPORT_PAGE_SIZE + 1).sort())
  })

  it('exports only the hunter’s own messages', async () => {
    await insertHistory(1)
    await insertMessages(backend, reader, 'world', ['Not theirs'])
    expect((await sender.call('exportMessages')).messages).toMatchObject([
      { roomId: 'world', body: 'Message 1' },
    ])
  })
})
