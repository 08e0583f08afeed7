import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'

import appConfig from '../../app.json'
import { encodeBuildCode } from '../../core/builds/code'
import { getDirectRoomId, getGuildRoomId } from '../../core/chat/room-id'
import { MAX_MESSAGES_PER_MINUTE } from '../../core/contract/chat'
import { enforceRateLimit } from '../../server/src/kernel/rate-limit'
import { createLoadout } from '../../test/builds/loadouts'
import { insertMessages, sendText } from '../../test/server/chat'
import { createParty } from '../../test/server/parties'
import { createGuild } from '../../test/server/social'
import { expect, test } from '../support/backend'
import { getButton, getVisibleText, openTab } from '../support/browser'
import { captureScreen } from '../support/capture-screen'
import {
  getComposer,
  getRoomLink,
  openMessageActions,
  openRoom,
  sendMessage,
} from '../support/chat'
import { setOffline } from '../support/phone'
import { chooseBuildAction } from '../support/sharing'

const LONGEST_NAME = 'W'.repeat(20)
const NO_COSMETICS = { theme: null, effect: null, halo: null, banner: null }
const SPAM = 'CHEAP ZENNY and modded talismans, message me now'

async function createCommunity(backend) {
  const [kestrel, wren, osprey, longNamed] = await Promise.all([
    backend.createHunter({ displayName: 'Kestrel', mainWeapon: 'great-sword', role: 'mod' }),
    backend.createHunter({
      displayName: 'Wren',
      mainWeapon: 'bow',
      hunterRank: 88,
      equipped: { ...NO_COSMETICS, halo: 'palico-ears', banner: 'paw-prints' },
    }),
    backend.createHunter({
      displayName: 'Osprey',
      mainWeapon: 'lance',
      hunterRank: 142,
      equipped: { ...NO_COSMETICS, halo: 'herb-wreath' },
    }),
    backend.createHunter({ displayName: LONGEST_NAME, hunterRank: 999 }),
  ])
  await insertMessages(backend, wren, 'world', [
    'Does anyone have a trick for Rey Dau’s railgun?',
    'It carts me every time',
  ])
  await insertMessages(backend, osprey, 'world', [
    'Stay by its legs, and hit the horns right after it fires.',
  ])
  const [spam] = await insertMessages(backend, longNamed, 'world', [SPAM])
  for (const reporter of [kestrel, wren, osprey])
    await reporter.call('createReport', { messageId: spam.id, reason: 'spam' })
  await wren.call('createReport', { userId: longNamed.id, reason: 'harassment' })
  await insertMessages(backend, kestrel, 'world', [
    'Thunder resistance helps too',
    'I can join in five',
  ])
  await insertMessages(backend, wren, 'world', ['Thank you both!'])
  await insertMessages(backend, osprey, 'EU', ['Two seats open for Arkveld'])
  return { kestrel, wren, osprey, longNamed }
}

test('chat hub', async ({ backend, openPhone }) => {
  const { kestrel, wren, osprey, longNamed } = await createCommunity(backend)
  const page = await openPhone(kestrel)
  await openTab(page, 'Chat')
  await expect(getVisibleText(page, 'No conversations yet')).toBeVisible()
  await captureScreen(page, 'chat-hub-empty')

  for (const [hunter, body] of [
    [longNamed, SPAM],
    [osprey, 'Good hunt, same time tomorrow?'],
    [wren, 'Got the gem!'],
  ]) {
    await sendText(await hunter.connect(), getDirectRoomId(hunter.id, kestrel.id), body)
  }
  await expect(getRoomLink(page, 'Wren')).toBeVisible()
  await captureScreen(page, 'chat-hub')
  await setOffline(page, true)
  await captureScreen(page, 'chat-hub-offline')
  await getRoomLink(page, 'Japan').click()
  await captureScreen(page, 'chat-room-offline')
  await setOffline(page, false)
  await expect(getVisibleText(page, 'No messages yet')).toBeVisible()
  await captureScreen(page, 'chat-room-empty')
})

test('public room', async ({ backend, openPhone }) => {
  const { kestrel } = await createCommunity(backend)
  const page = await openPhone(kestrel)
  await openRoom(page, 'World')
  await expect(getButton(page, 'Thank you both!')).toBeVisible()
  await captureScreen(page, 'chat-room-world')
  await sendMessage(page, 'what a r3tard')
  await getComposer(page).fill('A long story about a hunt. '.repeat(19))
  await captureScreen(page, 'chat-room-refused')
  await getComposer(page).fill('')
  await openMessageActions(page, 'Thank you both!')
  await captureScreen(page, 'chat-message-actions')
  await getButton(page, 'Report message').click()
  await captureScreen(page, 'chat-report')
})

test('direct room', async ({ backend, openPhone }) => {
  const { kestrel, wren } = await createCommunity(backend)
  const roomId = getDirectRoomId(kestrel.id, wren.id)
  const socket = await wren.connect()
  const uploadId = randomUUID()
  const buildCode = encodeBuildCode({
    ...createLoadout('Angelbein', 'Gore Helm β', 'Arkvulcan Mail β', 'Gore Coil β'),
    name: 'Dash bow',
  })
  await insertMessages(backend, kestrel, roomId, ['What were you running just now?'])
  await wren.call('uploadImage', {
    id: uploadId,
    roomId,
    pngBase64: readFileSync(appConfig.expo.icon, 'base64'),
  })
  await socket.request('send', {
    clientId: randomUUID(),
    roomId,
    body: 'This one. Swap the coil if you like.',
    buildCode,
    uploadId,
  })

  const page = await openPhone(kestrel)
  await openRoom(page, 'Wren')
  await sendMessage(page, 'Importing it now, thanks!')
  const { id } = await socket.waitFor('message', ({ body }) => body.startsWith('Importing'))
  await socket.request('read', { roomId, messageId: id })
  await captureScreen(page, 'chat-room-direct')
  await getButton(page, 'View image').click()
  await captureScreen(page, 'chat-image')
  await getButton(page, 'Close').click()
  await getButton(page, 'Open build Dash bow').click()
  await getButton(page, 'Import').click()
  await expect(getComposer(page)).toBeVisible()
  await getButton(page, 'Back').click()
  await openTab(page, 'Builds')
  await chooseBuildAction(page, 'Dash bow', 'Share')
  await captureScreen(page, 'chat-post-build')
  await getButton(page, 'Close').click()

  await openRoom(page, 'Wren')
  await kestrel.call('blockHunter', { userId: wren.id })
  await captureScreen(page, 'chat-room-blocked')
})

test('guild room', async ({ backend, openPhone }) => {
  const { kestrel, wren, osprey } = await createCommunity(backend)
  const guildId = await createGuild([kestrel, wren], { name: 'Dune Runners', tag: 'DUNE' })
  await createParty([osprey, kestrel])
  await insertMessages(backend, wren, getGuildRoomId(guildId), ['Guild night is on Friday'])
  const page = await openPhone(kestrel)
  await openTab(page, 'Chat')
  await captureScreen(page, 'chat-hub-groups')
  await getRoomLink(page, 'Dune Runners').click()

  for (let index = 0; index < MAX_MESSAGES_PER_MINUTE; index++) {
    await enforceRateLimit(backend.context, `chat:${kestrel.id}`, [
      { limit: MAX_MESSAGES_PER_MINUTE, windowMs: 60_000 },
    ])
  }
  await sendMessage(page, 'Count me in')
  await expect(getVisibleText(page, /^Slow down/)).toBeVisible()
  await captureScreen(page, 'chat-room-cooldown')
  await openMessageActions(page, 'Guild night is on Friday')
  await captureScreen(page, 'chat-officer-actions')
  await getButton(page, 'Remove message').click()
  await expect(getVisibleText(page, 'Removed by a moderator')).toBeVisible()
})

test('moderation', async ({ backend, openPhone }) => {
  const { kestrel, longNamed } = await createCommunity(backend)
  const page = await openPhone(kestrel)
  await openTab(page, 'Chat')
  await getButton(page, 'Moderation, 2 waiting').click()
  await captureScreen(page, 'chat-moderation-queue')
  await getButton(page, 'Mute').first().click()
  await captureScreen(page, 'chat-moderation-mute')
  await getButton(page, '1 day').click()
  await expect(page.getByTestId('moderation-case')).toHaveCount(1)
  await getButton(page.getByTestId('moderation-case'), 'Dismiss').click()
  await captureScreen(page, 'chat-moderation-empty')
  await page.getByRole('tab', { name: 'Log' }).click()
  await page.getByRole('button', { name: /^Undo: Dismissed/ }).click()
  await captureScreen(page, 'chat-moderation-log')

  const mutedPage = await openPhone(longNamed)
  await openRoom(mutedPage, 'World')
  await captureScreen(mutedPage, 'chat-room-muted')
})
