import { randomUUID } from 'node:crypto'
import sharp from 'sharp'

import { encodeBuildCode } from '../../../../core/builds/code'
import { getDirectRoomId } from '../../../../core/chat/room-id'
import { createBuild } from '../../../../test/builds/loadouts'
import { sendText } from '../../../../test/server/chat'
import { completeHunt, createParty, createTicketInput } from '../../../../test/server/parties'
import { createGuild, makeFriends } from '../../../../test/server/social'
import { describeOnEachStore, describeOnPostgres } from '../../../../test/server/suite'
import { deleteAccount } from '../../accounts/deletion'

const IDENTITY = {
  email: 'leaving@example.test',
  displayName: 'Quillfeather',
  discordName: 'quill.discord',
}

/** Creates a hunter who has used every feature, and the friend who did most of it with them. */
async function createActiveHunter(backend) {
  const hunter = await backend.createHunter({ ...IDENTITY, currency: 50, role: 'mod' })
  const [friend, stranger, reportedHunter] = await backend.createHunters(3)
  const build = createBuild()
  await backend.call('signIn', { email: hunter.email, attemptId: randomUUID() })
  await hunter.call('pushBuilds', { cursor: 0, builds: [build], deletions: [] })
  await hunter.call('checkIn', { requestId: randomUUID() })
  await hunter.call('buyCosmetic', { itemId: 'well-done', requestId: randomUUID() })

  await makeFriends(hunter, [friend])
  await createGuild([hunter, friend])
  await hunter.call('requestFriend', { userId: stranger.id })
  await hunter.call('createReport', { userId: reportedHunter.id, reason: 'spam' })
  await hunter.call('decideCase', {
    id: randomUUID(),
    subjectId: reportedHunter.id,
    decision: 'mute',
    muteMinutes: 1,
  })
  await hunter.call('blockHunter', { userId: reportedHunter.id })

  await hunter.call('startSearch', createTicketInput())
  const { id: partyId } = await createParty([hunter, friend])
  await hunter.call('startHunt', { partyId })
  await backend.advanceTime(180_000)
  await completeHunt([hunter, friend], partyId)

  const socket = await hunter.connect()
  const message = await sendText(socket, 'world', 'Anyone for Rey Dau?')
  await stranger.call('createReport', { messageId: message.id, reason: 'spam' })
  await backend.advanceTime(1_000)
  const roomId = getDirectRoomId(hunter.id, friend.id)
  const uploadId = randomUUID()
  const png = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .png()
    .toBuffer()
  await hunter.call('uploadImage', { id: uploadId, roomId, pngBase64: png.toString('base64') })
  await socket.request('send', {
    clientId: randomUUID(),
    roomId,
    body: '',
    buildCode: encodeBuildCode(build),
    uploadId,
  })
  await backend.settle()
  return { hunter, friend, socket }
}

describeOnEachStore('account data', (backend) => {
  async function deleteActiveHunter({ eraseMessages = false } = {}) {
    const actors = await createActiveHunter(backend)
    await actors.hunter.call('deleteAccount', { eraseMessages })
    return actors
  }

  it('ends the sessions and sockets of a deleted account', async () => {
    const { hunter, socket } = await deleteActiveHunter()
    await socket.closed
    await expect(hunter.call('getAccount', {})).rejects.toMatchObject({ code: 'unauthorized' })
  })

  it('hands on party and guild leadership', async () => {
    const { friend } = await deleteActiveHunter()
    expect((await friend.call('getHuntState', {})).party.leaderId).toBe(friend.id)
    expect((await friend.call('getOwnGuild', {})).guild.members).toMatchObject([
      { id: friend.id, role: 'owner' },
    ])
  })

  it.each([
    [false, 'Anyone for Rey Dau?'],
    [true, ''],
  ])('with eraseMessages = %p leaves an anonymous message %p', async (eraseMessages, body) => {
    const { friend } = await deleteActiveHunter({ eraseMessages })
    expect((await friend.call('listMessages', { roomId: 'world' })).messages).toMatchObject([
      { sender: null, body },
    ])
  })

  it('changes nothing when the last step of a deletion fails', async () => {
    const { hunter } = await createActiveHunter(backend)
    const exportData = () =>
      Promise.all(
        ['exportAccount', 'exportMessages', 'pullBuilds'].map((name) => hunter.call(name)),
      )
    const dataBefore = await exportData()
    backend.context.modules.push({
      deleteAccount: () => Promise.reject(new Error('Injected failure')),
    })
    await expect(
      deleteAccount(backend.context, hunter.id, { eraseMessages: true }),
    ).rejects.toThrow('Injected failure')
    expect(await exportData()).toEqual(dataBefore)
  })

  it('deletes two members of one party and guild at the same time', async () => {
    const { hunter, friend } = await createActiveHunter(backend)
    await Promise.all(
      [hunter, friend].map((member) => member.call('deleteAccount', { eraseMessages: false })),
    )
    expect(await backend.stores.hunters.listByIds([hunter.id, friend.id])).toEqual([])
  })

  it('exports every kind of data that is not paged', async () => {
    const { hunter, friend } = await createActiveHunter(backend)
    expect(await hunter.call('exportAccount', {})).toMatchObject({
      account: IDENTITY,
      purchases: [{ itemId: 'well-done', price: 50 }],
      friends: [{ hunterId: friend.hunterId }],
      guild: { tag: 'DUNE', role: 'owner' },
      completedHunts: [{ userId: hunter.id }],
      reports: [{ reason: 'spam' }],
    })
  })

  it('exports no email address but the hunter’s own', async () => {
    const { hunter } = await createActiveHunter(backend)
    const exportedText = JSON.stringify(await hunter.call('exportAccount', {}))
    expect(exportedText.match(/[\w-]+@example\.test/g)).toEqual([IDENTITY.email])
  })
})

describeOnPostgres('the tables after an account deletion', (backend) => {
  async function listTablesContaining(texts) {
    const { database } = backend
    const selects = (await database.listTables()).map(
      (table) => `select '${table}' as name from ${table} as entry where entry::text ilike any($1)`,
    )
    const rows = await database.query(`${selects.join(' union ')} order by name`, [
      texts.map((text) => `%${text}%`),
    ])
    return rows.map(({ name }) => name)
  }

  it('hold no email address, hunter ID, Discord name or display name of the hunter', async () => {
    const { hunter } = await createActiveHunter(backend)
    const identifiers = [...Object.values(IDENTITY), hunter.hunterId]
    expect(await listTablesContaining(identifiers)).toEqual(
      expect.arrayContaining(['hunters', 'request_receipts', 'sign_in_attempts']),
    )

    await hunter.call('deleteAccount', { eraseMessages: false })
    await backend.settle()

    expect(await listTablesContaining(identifiers)).toEqual([])
  })

  it('hold none of the rows that the hunter owned', async () => {
    const ownedTables = [
      'blocks',
      'builds',
      'friendships',
      'guild_members',
      'hunt_records',
      'hunters',
      'invites',
      'lfg_posts',
      'match_tickets',
      'paid_hunt_counts',
      'party_members',
      'purchases',
      'sessions',
      'uploads',
    ]
    const { hunter } = await createActiveHunter(backend)
    const listOwnedTables = async () =>
      (await listTablesContaining([hunter.id]))
        .filter((table) => ownedTables.includes(table))
        .sort()
    expect(await listOwnedTables()).toEqual(ownedTables)

    await hunter.call('deleteAccount', { eraseMessages: false })

    expect(await listOwnedTables()).toEqual([])
  })
})
