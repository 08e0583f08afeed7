import { randomUUID } from 'node:crypto'

import { getPartyRoomId } from '../../core/chat/room-id'
import { createParty, createTicketInput } from '../../test/server/parties'
import { expect, test } from '../support/backend'
import { getButton, getVisibleText, openTab } from '../support/browser'
import { captureScreen } from '../support/capture-screen'
import { getDialog, openPartyRoom, pickQuest, queueHunter } from '../support/hunt'
import { setOffline } from '../support/phone'

const LONGEST_NAME = 'W'.repeat(20)
const FOUR_TARGET_QUEST_ID = 'quest-210'
const LONGEST_NOTE =
  'Farming gems all evening, so captures please. Bring traps and tranqs, and say so in chat if this is your first clear: we will wait for you.'
const MEMBERS = [
  { displayName: 'Kestrel', mainWeapon: 'great-sword', hunterRank: 74 },
  {
    displayName: 'Osprey',
    mainWeapon: 'bow',
    hunterRank: 88,
    equipped: { theme: 'scarlet-forest', halo: 'guild-laurel', banner: 'claw-marks', effect: null },
  },
  {
    displayName: LONGEST_NAME,
    mainWeapon: 'sword-shield',
    hunterRank: 999,
    platform: 'playstation',
  },
]

const createMembers = (backend) =>
  Promise.all(MEMBERS.map((fields) => backend.createHunter(fields)))
const closeSheet = (page, title) => getButton(getDialog(page, title), 'Close').click()

async function fillBoard(backend) {
  await createParty(await backend.createHunters(4, { hunterRank: 200 }), {
    questId: FOUR_TARGET_QUEST_ID,
    note: LONGEST_NOTE,
  })
  await createParty([await backend.createHunter({ mainWeapon: 'lance', region: 'JP' })], {
    questId: 'quest-101',
    rankMax: 40,
    note: 'First clear, all welcome',
  })
  await createParty(await createMembers(backend), {
    note: 'Gem farming, captures please',
    weaponWanted: 'hunting-horn',
  })
}

test('board', async ({ backend, openPhone }) => {
  const page = await openPhone(await backend.createHunter(), '/hunt')
  await expect(getVisibleText(page, 'No open hunts')).toBeVisible()
  await captureScreen(page, 'hunt-board-empty')

  await fillBoard(backend)
  await captureScreen(page, 'hunt-board')
  await page.mouse.move(200, 500)
  await page.mouse.wheel(0, 2000)
  await captureScreen(page, 'hunt-board-end')

  await page.getByRole('button', { name: /Gem farming/ }).click()
  await captureScreen(page, 'hunt-party-preview')
  await getButton(page, 'Back').click()

  await page.route('**/lfg?*', (route) =>
    route.fulfill({ status: 500, json: { error: { code: 'internal' } } }),
  )
  await getButton(page, 'Rank').click()
  await captureScreen(page, 'hunt-board-rank-filter')
  await page.getByRole('radio', { name: 'HR 1–8' }).click()
  await expect(getVisibleText(page, 'Couldn’t load the board')).toBeVisible()
  await captureScreen(page, 'hunt-board-error')
  await setOffline(page, true)
  await captureScreen(page, 'hunt-board-offline')
})

test('search', async ({ backend, database, openPhone }) => {
  const hunter = await backend.createHunter(MEMBERS[0])
  const page = await openPhone(hunter, '/hunt')
  await fillBoard(backend)
  await getButton(page, 'Change search').click()
  await page.getByRole('button', { name: /Change quest/ }).click()
  await captureScreen(page, 'hunt-quest-picker')
  await pickQuest(page, 'guardian rath', /Triumphant Return/)
  await captureScreen(page, 'hunt-matchmaker')

  await queueHunter(backend, { questId: 'quest-100' })
  await getButton(page, 'Start search').click()
  await expect(getVisibleText(page, 'Hunt sooner')).toBeVisible()
  await captureScreen(page, 'hunt-searching')

  await database.query('update match_tickets set created_at = created_at - 300000')
  await getButton(page, 'Post on the board').waitFor()
  await captureScreen(page, 'hunt-timed-out')
  await getButton(page, 'Post on the board').click()
  await captureScreen(page, 'hunt-post-form')
  await page.getByLabel('Highest rank').fill('3')
  await page.getByLabel('Note').fill(`${LONGEST_NOTE} Thanks!`)
  await getButton(page, 'Post').click()
  await captureScreen(page, 'hunt-post-form-errors')
})

test('match on another tab', async ({ backend, openPhone }) => {
  const hunter = await backend.createHunter(MEMBERS[0])
  const page = await openPhone(hunter)
  await page.getByRole('button', { name: /Today’s hunt/ }).click()
  await captureScreen(page, 'hunt-daily-sheet')
  await getButton(page, 'Close').last().click()

  await queueHunter(backend, { hunterRank: 88 }, MEMBERS[1])
  await hunter.call('startSearch', createTicketInput())
  await getButton(page, 'Open').waitFor()
  await captureScreen(page, 'hunt-match-banner')
  await getButton(page, 'Open').click()
  await captureScreen(page, 'hunt-party-member')
})

test('party room', async ({ backend, openPhone }) => {
  const [leader, second, third] = await createMembers(backend)
  const { id: partyId } = await createParty([leader, second, third])
  const socket = await second.connect()
  await socket.request('send', {
    clientId: randomUUID(),
    roomId: getPartyRoomId(partyId),
    body: 'Eating now, two minutes',
  })
  const page = await openPhone(leader, '/hunt')
  await captureScreen(page, 'hunt-in-party')
  await openPartyRoom(page)
  await captureScreen(page, 'hunt-party-leader')

  await getButton(page, 'Members').click()
  await captureScreen(page, 'hunt-party-members')
  await closeSheet(page, 'Members')
  await getButton(page, 'Leader menu').click()
  await captureScreen(page, 'hunt-party-menu')
  await closeSheet(page, 'Lead the party')

  await getButton(page, 'Pin ID').click()
  await page.getByLabel('In-game Lobby ID').fill('Il0O7kQw')
  await page.getByLabel('Passcode').fill('0042')
  await captureScreen(page, 'hunt-party-pin')
  await getButton(page, 'Pin').click()
  await getButton(page, 'Start hunt').click()
  await captureScreen(page, 'hunt-party-hunting')

  await getButton(page, 'Vote').click()
  await getButton(page, 'Capture it?').click()
  await captureScreen(page, 'hunt-party-question')
  await getButton(page, 'Start vote').click()
  await page.getByRole('button', { name: /^Yes/ }).click()
  await captureScreen(page, 'hunt-party-vote')

  const { vote } = await leader.call('transferLeadership', { partyId, userId: second.id })
  await second.call('castVote', { partyId, voteId: vote.id, isYes: true })
  await getButton(page, 'How to join').click()
  await captureScreen(page, 'hunt-party-steps')
  await closeSheet(page, 'How to join')
  await setOffline(page, true)
  await captureScreen(page, 'hunt-party-offline')

  await second.call('setMatchmaking', { partyId, isMatchmaking: false })
  await second.call('kickMember', { partyId, userId: leader.id })
  await setOffline(page, false)
  await expect(getVisibleText(page, 'This party is closed')).toBeVisible()
  await captureScreen(page, 'hunt-party-closed')
})

test('solo roll', async ({ page }) => {
  await page.goto('/')
  await openTab(page, 'Hunt')
  await captureScreen(page, 'hunt-guest')
  await getButton(page, 'Roll a solo hunt').click()
  await getButton(page, 'Roll again').click()
  await getButton(page, 'Roll again').click()
  await captureScreen(page, 'hunt-solo-roll')
})
