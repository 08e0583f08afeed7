import { encodeBuildCode } from '../core/builds/code'
import { getDirectRoomId } from '../core/chat/room-id'
import { MAX_TIMELINE_LENGTH } from '../src/features/chat/timeline'
import { createBuild, createLoadout } from '../test/builds/loadouts'
import { createBodies, insertMessages, sendText } from '../test/server/chat'
import { expect, test } from './support/backend'
import { getButton, getVisibleText, openTab, readClipboard } from './support/browser'
import { getComposer, getRoomLink, openMessageActions, openRoom, sendMessage } from './support/chat'
import { setBackground, setOffline } from './support/phone'
import { chooseBuildAction } from './support/sharing'

const BURST_INTERVAL_MS = 20

async function createConversation(backend) {
  const kestrel = await backend.createHunter({ displayName: 'Kestrel' })
  const wren = await backend.createHunter({ displayName: 'Wren' })
  const roomId = getDirectRoomId(kestrel.id, wren.id)
  const wrenSocket = await wren.connect()
  await sendText(wrenSocket, roomId, 'Hunting tonight?')
  return { kestrel, wren, wrenSocket, roomId }
}

test('acceptance 08: the sender sees "Read" within 3 s of the chat being opened', async ({
  backend,
  openPhone,
}) => {
  const { kestrel, wren } = await createConversation(backend)
  const [sender, recipient] = await Promise.all([openPhone(kestrel), openPhone(wren)])
  await openRoom(sender, 'Wren')
  await sendMessage(sender, 'Arkveld at nine')
  await expect(getVisibleText(sender, /^Sent$/)).toBeVisible()
  await expect(recipient.getByRole('tab', { name: /^Chat/ })).toContainText('1')

  await openTab(recipient, 'Chat')
  await expect(getRoomLink(recipient, 'Kestrel, 1 unread, Arkveld at nine')).toBeVisible()
  await expect(getVisibleText(sender, /^Read$/)).toBeHidden()
  await getRoomLink(recipient, 'Kestrel').click()
  await expect(getVisibleText(sender, /^Read$/)).toBeVisible({ timeout: 3_000 })
})

test('a message that arrives in the background is read only on return', async ({
  backend,
  openPhone,
}) => {
  const { kestrel, wren, wrenSocket, roomId } = await createConversation(backend)
  const page = await openPhone(kestrel)
  await openRoom(page, 'Wren')
  await wrenSocket.waitFor('read')

  await setBackground(page, true)
  await insertMessages(backend, wren, roomId, ['Still there?'])
  await expect(getButton(page, 'Still there?')).toBeVisible()
  await sendMessage(page, 'A socket handles its frames in order')
  await expect(getVisibleText(page, /^Sent$/)).toBeVisible()
  expect(wrenSocket.listReceived('read')).toHaveLength(1)

  await setBackground(page, false)
  expect(await wrenSocket.waitFor('read')).toMatchObject({ sequence: 2 })
})

test('acceptance 09: a blocked hunter’s direct message is not received', async ({
  backend,
  openPhone,
}) => {
  const { kestrel, wren } = await createConversation(backend)
  const [blocker, blocked] = await Promise.all([openPhone(kestrel), openPhone(wren)])
  await openRoom(blocker, 'Wren')
  await openMessageActions(blocker, 'Hunting tonight?')
  await getButton(blocker, 'Block Wren').click()
  await getButton(blocker, 'Block').click()
  await expect(getVisibleText(blocker, 'Messages hidden')).toBeVisible()

  await openRoom(blocked, 'Kestrel')
  await sendMessage(blocked, 'Why the silence?')
  await expect(getButton(blocked, 'Why the silence?')).toBeVisible()
  await expect(getVisibleText(blocked, /^(Sending|Not sent)/)).toBeHidden()

  await getButton(blocker, 'Unblock').click()
  await expect(getButton(blocker, 'Hunting tonight?')).toBeVisible()
  await expect(getButton(blocker, 'Why the silence?')).toBeHidden()
})

test('acceptance 10: chat shows the offline banner, then catches up', async ({
  backend,
  openPhone,
}) => {
  const { kestrel, wren } = await createConversation(backend)
  await insertMessages(backend, wren, 'world', ['Before the outage'])
  const page = await openPhone(kestrel)
  await openRoom(page, 'World')
  await expect(getButton(page, 'Before the outage')).toBeVisible()
  await getButton(page, 'Back').click()

  await setOffline(page, true)
  await expect(getVisibleText(page, 'Offline — reconnecting')).toBeVisible()
  await getRoomLink(page, 'World').click()
  await expect(getComposer(page)).toBeDisabled()

  await insertMessages(backend, wren, 'world', ['During the outage'])
  await setOffline(page, false)
  await expect(getButton(page, 'During the outage')).toHaveCount(1)
  await expect(getComposer(page)).toBeEditable()
})

test('a message refused for its wording offers Edit instead of Retry', async ({
  backend,
  openPhone,
}) => {
  const page = await openPhone(await backend.createHunter())
  await openRoom(page, 'Europe')
  await sendMessage(page, 'what a r3tard')
  await expect(getVisibleText(page, /breaks the community rules/)).toBeVisible()
  await expect(getButton(page, 'Retry')).toBeHidden()
  await getButton(page, 'Edit').click()
  await expect(getComposer(page)).toHaveValue('what a r3tard')
})

test('a message refused by a block offers Copy instead of Retry', async ({
  backend,
  openPhone,
}) => {
  const { kestrel, wren } = await createConversation(backend)
  const page = await openPhone(kestrel)
  await openRoom(page, 'Wren')
  await expect(getButton(page, 'Hunting tonight?')).toBeVisible()
  // Written to the store, so that no event removes the composer before the send.
  await backend.stores.blocks.insert({ blockerId: kestrel.id, blockedId: wren.id, createdAt: 1 })
  await sendMessage(page, 'Arkveld at nine')

  await getButton(page, 'Copy').click()
  expect(await readClipboard(page)).toBe('Arkveld at nine')
  await expect(getButton(page, 'Retry')).toBeHidden()
})

test('a draft and a failed message are still there after a restart', async ({
  backend,
  openPhone,
}) => {
  const page = await openPhone(await backend.createHunter())
  await openRoom(page, 'World')
  await sendMessage(page, 'what a r3tard')
  await expect(getVisibleText(page, /breaks the community rules/)).toBeVisible()
  await getComposer(page).fill('Anyone for')
  await getButton(page, 'Back').click()

  await page.reload()
  await openRoom(page, 'World, Not sent: what a r3tard')
  await expect(getComposer(page)).toHaveValue('Anyone for')
})

test('a conversation first opened offline is titled with its hunter', async ({
  backend,
  openPhone,
}) => {
  const { kestrel, wren } = await createConversation(backend)
  const page = await openPhone(kestrel, '/chat')
  await expect(getRoomLink(page, 'Wren')).toBeVisible()
  await setOffline(page, true)
  await getRoomLink(page, 'Wren').click()
  await expect(getVisibleText(page, wren.hunterId)).toBeVisible()
})

test('older pages load on scroll, and the jump button returns to the newest', async ({
  backend,
  openPhone,
}) => {
  const { kestrel, wren } = await createConversation(backend)
  await insertMessages(backend, wren, 'world', createBodies(120))
  const page = await openPhone(kestrel)
  await openRoom(page, 'World')
  await expect(getButton(page, 'Message 120')).toBeInViewport()

  await page.mouse.move(200, 400)
  await expect(async () => {
    await page.mouse.wheel(0, -3_000)
    await expect(getButton(page, 'Message 1')).toBeInViewport({ timeout: 200 })
  }).toPass({ intervals: [50] })

  await insertMessages(backend, wren, 'world', ['The newest'])
  await expect(getButton(page, 'Jump to newest')).toHaveText('1')
  await getButton(page, 'Jump to newest').click()
  await expect(getButton(page, 'The newest')).toBeInViewport()
})

test('a third report hides a message until a moderator restores it', async ({
  backend,
  openPhone,
}) => {
  const [author, reporter, ...earlierReporters] = await backend.createHunters(4)
  const [{ id }] = await insertMessages(backend, author, 'world', ['Lance is the best weapon'])
  for (const hunter of earlierReporters)
    await hunter.call('createReport', { messageId: id, reason: 'other' })
  const [page, moderatorPage] = await Promise.all([
    openPhone(reporter),
    openPhone(await backend.createHunter({ role: 'mod' })),
  ])

  await openRoom(page, 'World')
  await openMessageActions(page, 'Lance is the best weapon')
  await getButton(page, 'Report message').click()
  await getButton(page, 'Spam or scam').click()
  await expect(getVisibleText(page, 'Hidden until a moderator reviews it')).toBeVisible()

  await openTab(moderatorPage, 'Chat')
  await getButton(moderatorPage, 'Moderation, 1 waiting').click()
  await getButton(moderatorPage, 'Restore').click()
  await expect(getVisibleText(moderatorPage, 'All clear')).toBeVisible()
  await expect(getButton(page, 'Lance is the best weapon')).toBeVisible()
})

test('a direct room opens at the first unread message, and reads only what is on screen', async ({
  backend,
  openPhone,
}) => {
  const { kestrel, wren, wrenSocket, roomId } = await createConversation(backend)
  const messages = await insertMessages(backend, wren, roomId, createBodies(45))
  await backend.stores.roomParticipants.advanceReadSequence(
    roomId,
    kestrel.id,
    messages[9].sequence,
  )
  const page = await openPhone(kestrel)
  await openRoom(page, 'Wren')

  await expect(getVisibleText(page, 'New messages')).toBeInViewport()
  expect((await wrenSocket.waitFor('read')).sequence).toBeLessThan(messages[30].sequence)
  await getButton(page, 'Jump to newest').click()
  await wrenSocket.waitFor('read', ({ sequence }) => sequence === messages[44].sequence)
})

test('a busy room keeps following its newest message while old ones are dropped', async ({
  backend,
  openPhone,
}) => {
  const { kestrel, wren } = await createConversation(backend)
  const page = await openPhone(kestrel)
  await openRoom(page, 'World')
  await expect(getVisibleText(page, 'No messages yet')).toBeVisible()
  await insertMessages(backend, wren, 'world', createBodies(MAX_TIMELINE_LENGTH - 100))
  for (let index = 1; index <= 40; index++) {
    await insertMessages(backend, wren, 'world', [...createBodies(4), `Burst ${index}`])
    await page.waitForTimeout(BURST_INTERVAL_MS)
  }
  await expect(getButton(page, 'Burst 40')).toBeInViewport()
})

test('a build sent from the share sheet arrives as a card with its image', async ({
  backend,
  openPhone,
}) => {
  const { kestrel, wren, wrenSocket } = await createConversation(backend)
  const buildCode = encodeBuildCode(
    createBuild({ ...createLoadout('Angelbein'), name: 'Dash bow' }),
  )
  const page = await openPhone(kestrel, `/build/${buildCode}`)
  await getButton(page, 'Import').click()
  await chooseBuildAction(page, 'Dash bow', 'Share')
  await getButton(page, 'Send to Wren').click()

  const { uploadId } = await wrenSocket.waitFor(
    'message',
    (message) => message.buildCode === buildCode,
  )
  expect((await wren.call('getImage', { id: uploadId })).width).toBeGreaterThan(300)
  await openRoom(page, 'Wren')
  await getButton(page, 'Open build Dash bow').click()
  await expect(getButton(page, 'Import')).toBeVisible()
})
