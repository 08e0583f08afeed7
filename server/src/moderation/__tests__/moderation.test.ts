import { randomUUID } from 'node:crypto'

import { getDirectRoomId } from '../../../../core/chat/room-id'
import { HOUR_MS } from '../../../../core/common/time'
import { insertMessages, sendText } from '../../../../test/server/chat'
import { describeOnEachStore } from '../../../../test/server/suite'
import { deleteAccount } from '../../accounts/deletion'

describeOnEachStore('moderation', (backend) => {
  let author, moderator, reporters, message
  beforeEach(async () => {
    ;[author, ...reporters] = await backend.createHunters(4)
    moderator = await backend.createHunter({ role: 'mod' })
    await insertMessages(backend, reporters[0], 'world', ['Before'])
    ;[message] = await insertMessages(backend, author, 'world', ['Buy zenny'])
  })
  const createReport = (hunter) =>
    hunter.call('createReport', { messageId: message.id, reason: 'spam' })
  const createThreeReports = () => Promise.all(reporters.map(createReport))
  const getStatus = async () => (await backend.stores.messages.findById(message.id)).status
  const getQueue = () => moderator.call('getModerationQueue', {})
  const undoAction = (id) => moderator.call('undoModerationAction', { id })
  async function decideCase(decision, fields = {}) {
    const input = { id: randomUUID(), subjectId: message.id, decision, ...fields }
    await moderator.call('decideCase', input)
    return input.id
  }

  it('hides a message live after three concurrent reports', async () => {
    const socket = await moderator.connect()
    await socket.request('join', { roomId: 'world' })
    await createThreeReports()
    expect(await socket.waitFor('message.update')).toMatchObject({
      id: message.id,
      status: 'hidden',
      body: '',
    })
  })

  it('counts each reporter once', async () => {
    await Promise.all([reporters[0], reporters[0], reporters[0], reporters[1]].map(createReport))
    expect(await getStatus()).toBe('visible')
  })

  it('shows a moderator the hidden text among its neighbors', async () => {
    await createThreeReports()
    expect(await getQueue()).toMatchObject({
      caseCount: 1,
      cases: [
        {
          target: { id: author.id },
          reasons: ['spam', 'spam', 'spam'],
          context: [{ body: 'Before' }, { body: 'Buy zenny', status: 'hidden' }],
        },
      ],
    })
  })

  it('shows only public messages with a report about a hunter', async () => {
    await insertMessages(backend, author, getDirectRoomId(author.id, reporters[1].id), ['Private'])
    await reporters[0].call('createReport', { userId: author.id, reason: 'hate' })
    expect((await getQueue()).cases).toMatchObject([
      { subjectId: author.id, context: [{ body: 'Buy zenny' }] },
    ])
  })

  it('refuses the moderator routes to other hunters', async () => {
    await createReport(reporters[0])
    const id = await decideCase('remove')
    const results = await Promise.allSettled([
      author.call('getModerationQueue', {}),
      author.call('listModerationLog', {}),
      author.call('decideCase', { id: randomUUID(), subjectId: message.id, decision: 'restore' }),
      author.call('undoModerationAction', { id }),
      reporters[0].call('moderateGuildMessage', { id: randomUUID(), messageId: message.id }),
    ])
    expect(results.map(({ reason }) => reason?.code)).toEqual(Array(5).fill('forbidden'))
  })

  it('keeps a restored message visible when the same hunters report it again', async () => {
    await createThreeReports()
    await decideCase('restore')
    await createThreeReports()
    expect([await getStatus(), (await getQueue()).caseCount]).toEqual(['visible', 0])
  })

  it('removes the message of a deleted account', async () => {
    await deleteAccount(backend.context, author.id, { eraseMessages: false })
    await createReport(reporters[0])
    await decideCase('remove')
    expect(await getStatus()).toBe('removed')
  })

  it.each([
    [false, [{ target: null, reasons: ['spam'] }]],
    [true, []],
  ])(
    'keeps a reported message in the queue unless its deleted sender erased it (%p)',
    async (eraseMessages, expectedCases) => {
      await createReport(reporters[0])
      await deleteAccount(backend.context, author.id, { eraseMessages })
      expect((await getQueue()).cases).toMatchObject(expectedCases)
    },
  )

  it('lets only one of two concurrent decisions close a case', async () => {
    await createThreeReports()
    const results = await Promise.allSettled([decideCase('restore'), decideCase('remove')])
    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['case_closed'])
  })

  it('mutes in public rooms until the mute lapses', async () => {
    const socket = await author.connect()
    await createReport(reporters[0])
    await decideCase('mute', { muteMinutes: 10 })
    await expect(sendText(socket, 'EU', 'Hello')).rejects.toMatchObject({
      code: 'muted',
      details: { retryAfterMs: 600_000 },
    })
    await backend.advanceTime(600_000)
    await expect(sendText(socket, 'EU', 'Hello')).resolves.toMatchObject({ sequence: 1 })
  })

  it('ends a banned hunter’s socket and refuses their requests until the undo', async () => {
    const socket = await author.connect()
    await createReport(reporters[0])
    const id = await decideCase('ban')
    expect(await socket.closed).toBe(4401)
    await expect(author.call('listFriends', {})).rejects.toMatchObject({ code: 'banned' })
    await undoAction(id)
    await expect(author.call('listFriends', {})).resolves.toEqual([])
  })

  it('pushes no direct message to a banned hunter’s phone', async () => {
    await author.call('setPushToken', { pushToken: 'token' })
    await createReport(reporters[0])
    await decideCase('ban')
    await sendText(await moderator.connect(), getDirectRoomId(moderator.id, author.id), 'Hello')
    await backend.settle()
    expect(backend.pushes).toEqual([])
  })

  it('refuses to sanction another moderator', async () => {
    await backend.stores.hunters.update(author.id, { role: 'mod' })
    await createReport(reporters[0])
    await expect(decideCase('ban')).rejects.toMatchObject({ code: 'target_protected' })
  })

  it('refuses a moderator’s undo of an action against them', async () => {
    await backend.stores.hunters.update(author.id, { role: 'mod' })
    await createReport(reporters[0])
    const id = await decideCase('remove')
    await expect(author.call('undoModerationAction', { id })).rejects.toMatchObject({
      code: 'target_protected',
    })
  })

  it('returns an undone case to the queue as it was', async () => {
    await createThreeReports()
    await undoAction(await decideCase('remove'))
    expect([await getStatus(), (await getQueue()).caseCount]).toEqual(['hidden', 1])
  })

  it('refuses to undo a mute that a later one replaced', async () => {
    await createReport(reporters[0])
    const firstId = await decideCase('mute', { muteMinutes: 10 })
    await reporters[0].call('createReport', { userId: author.id, reason: 'hate' })
    await decideCase('mute', { subjectId: author.id, muteMinutes: 60 })
    await expect(undoAction(firstId)).rejects.toMatchObject({ code: 'action_superseded' })
  })

  it('never shortens a mute', async () => {
    const mutedUntil = backend.clock.now() + HOUR_MS
    await backend.stores.hunters.update(author.id, { mutedUntil })
    await createReport(reporters[0])
    await decideCase('mute', { muteMinutes: 10 })
    expect(await author.call('getAccount', {})).toMatchObject({ mutedUntil })
  })

  it('logs a repeated action and its repeated undo once', async () => {
    await createReport(reporters[0])
    const id = await decideCase('remove')
    await decideCase('remove', { id })
    await Promise.all([undoAction(id), undoAction(id)])
    expect((await moderator.call('listModerationLog', {})).entries).toMatchObject([
      {
        id,
        kind: 'remove',
        actor: { id: moderator.id },
        target: { id: author.id },
        messageBody: 'Buy zenny',
        undoneBy: { id: moderator.id },
      },
    ])
  })
})
