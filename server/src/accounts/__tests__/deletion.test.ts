import { SYNC_PAGE_SIZE } from '../../../../core/contract/builds'
import { createBuild } from '../../../../test/builds/loadouts'
import { startBackend } from '../../../../test/server/backend'
import { createBodies, insertMessages } from '../../../../test/server/chat'
import { describeOnEachStore, describeOnPostgres } from '../../../../test/server/suite'
import { ERASED_BUILDS_PER_BATCH } from '../../builds/module'
import { ANONYMIZED_MESSAGES_PER_BATCH } from '../../chat/account-data'

/** Returns the account's oldest message, which only its third batch reaches. */
async function deleteLargeAccount(backend, eraseMessages) {
  const hunter = await backend.createHunter()
  const [oldestMessage] = await insertMessages(backend, hunter, 'EU', ['Oldest'])
  await backend.advanceTime(1)
  await insertMessages(backend, hunter, 'world', createBodies(2 * ANONYMIZED_MESSAGES_PER_BATCH))
  await hunter.call('deleteAccount', { eraseMessages })
  expect(await backend.stores.messages.findById(oldestMessage.id)).toMatchObject({ version: 1 })
  return oldestMessage
}

describeOnEachStore('deleting an account with more than one batch of content', (backend) => {
  it.each([
    [false, 'Oldest'],
    [true, ''],
  ])('with eraseMessages = %p shows an anonymous %p before the sweep', async (erase, body) => {
    await deleteLargeAccount(backend, erase)
    const reader = await backend.createHunter()
    const { messages } = await reader.call('listMessages', { roomId: 'EU' })
    const { rooms } = await reader.call('listRooms', { conversationLimit: 1 })
    expect([...messages, rooms.find(({ id }) => id === 'EU').lastMessage]).toMatchObject([
      { sender: null, body },
      { sender: null, body },
    ])
  })

  it('accepts a report about a message that the sweep has yet to reach', async () => {
    const { id } = await deleteLargeAccount(backend, false)
    const reporter = await backend.createHunter()
    await reporter.call('createReport', { messageId: id, reason: 'spam' })
    expect(await backend.stores.reports.listOpen(id)).toMatchObject([{ targetId: null }])
  })

  it('deletes every build of that hunter, and no other', async () => {
    const [hunter, other] = await backend.createHunters(2)
    await other.call('pushBuilds', { builds: [createBuild()] })
    for (let count = 0; count <= ERASED_BUILDS_PER_BATCH; count += SYNC_PAGE_SIZE) {
      const builds = Array.from({ length: SYNC_PAGE_SIZE }, () => createBuild())
      await hunter.call('pushBuilds', { builds })
    }
    await hunter.call('deleteAccount', { eraseMessages: false })
    await backend.advanceTime(0)
    const countBuilds = async ({ id }) => (await backend.stores.builds.listAfter(id, 0, 2)).length
    expect([await countBuilds(hunter), await countBuilds(other)]).toEqual([0, 1])
  })
})

describeOnPostgres('an unfinished erasure', (backend) => {
  it('is finished by processes that start later', async () => {
    const { id } = await deleteLargeAccount(backend, true)
    const restarted = await startBackend({ database: backend.database, serverCount: 2 })
    await restarted.advanceTime(0).finally(() => restarted.close())

    expect(await backend.stores.messages.findById(id)).toMatchObject({
      senderId: null,
      body: '',
      version: 2,
    })
    expect(await backend.stores.accountErasures.lockNext()).toBeUndefined()
  })
})
