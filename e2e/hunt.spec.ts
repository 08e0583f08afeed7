import { formatQuestTargets, getQuest } from '../core/catalog'
import { createParty, createTicketInput, DEFAULT_QUEST_ID } from '../test/server/parties'
import { expect, test } from './support/backend'
import { getButton, getVisibleText, openTab, readClipboard } from './support/browser'
import { getDialog, openPartyRoom, pickQuest, queueHunter } from './support/hunt'
import { setOffline } from './support/phone'

const expectOnEvery = (pages, text) =>
  Promise.all(pages.map((page) => expect(getVisibleText(page, text).first()).toBeVisible()))

test('acceptance 05: a fifth hunter is refused and the post shows full', async ({
  backend,
  openPhone,
}) => {
  const [fifth, ...members] = await backend.createHunters(5)
  await createParty(members)
  const page = await openPhone(fifth, '/hunt')

  await getButton(page, 'Join').click()

  await expect(getVisibleText(page, 'That party is full.')).toBeVisible()
  await expect(page.getByTestId('post').getByText('Full', { exact: true })).toBeVisible()
  expect((await fifth.call('getHuntState')).party).toBeNull()
})

test('acceptance 06: the longest-staying member leads when the leader leaves', async ({
  backend,
  openPhone,
}) => {
  const [leader, second, third] = await backend.createHunters(3)
  await createParty([leader, second, third])
  const [leaderPage, thirdPage] = await Promise.all(
    [leader, third].map((hunter) => openPhone(hunter, '/hunt')),
  )
  await Promise.all([leaderPage, thirdPage].map(openPartyRoom))
  await getButton(thirdPage, 'Members').click()
  const leaderRow = thirdPage.getByTestId('party-member').filter({ hasText: 'Leader' })
  await expect(getButton(leaderRow, leader.displayName)).toBeVisible()

  await getButton(leaderPage, 'Leave party').click()
  await getButton(leaderPage, 'Leave').click()

  await expect(getButton(leaderRow, second.displayName)).toBeVisible()
  await expect(thirdPage.getByTestId('party-member')).toHaveCount(2)
  await expect(getButton(leaderPage, 'Find a party')).toBeVisible()
})

test('four hunters queue, meet, roll, vote and finish a hunt', async ({ backend, openPhone }) => {
  const hunters = await backend.createHunters(4)
  const pages = await Promise.all(hunters.map((hunter) => openPhone(hunter, '/hunt')))
  const [leaderPage, ...memberPages] = pages
  const voteYes = (page) => page.getByRole('button', { name: /^Yes/ }).click()

  await getButton(leaderPage, 'Find a party').click()
  await expect(getButton(leaderPage, 'Cancel search')).toBeVisible()
  await Promise.all(memberPages.map((page) => getButton(page, 'Find a party').click()))
  await expectOnEvery(pages, /^All seats taken$/)

  await getButton(leaderPage, 'Pin ID').click()
  await leaderPage.getByLabel('In-game Lobby ID').fill('aB3xK9qZ')
  await leaderPage.getByLabel('Passcode').fill('0042')
  await getButton(leaderPage, 'Pin').click()
  await expectOnEvery(memberPages, '0042')
  await memberPages[0].getByRole('button', { name: /aB3xK9qZ/ }).click()
  await expect.poll(() => readClipboard(memberPages[0])).toBe('aB3xK9qZ')

  await memberPages[1].getByRole('textbox', { name: 'Message' }).fill('On my way')
  await getButton(memberPages[1], 'Send').click()
  await expectOnEvery(pages, 'On my way')

  await getButton(leaderPage, 'Roll').click()
  await expectOnEvery(pages, `${hunters[0].displayName} rolled`)
  const { party } = await hunters[0].call('getHuntState')
  await expect(memberPages[2].getByTestId('quest-title').last()).toHaveText(
    formatQuestTargets(getQuest(party.questId)),
  )

  await getButton(memberPages[2], 'Vote').click()
  await memberPages[2].getByLabel('Question').fill('Capture it?')
  await getButton(memberPages[2], 'Start vote').click()
  await Promise.all(memberPages.map(voteYes))
  await expectOnEvery(pages, 'Vote passed, 3 to 0: Capture it?')

  await getButton(leaderPage, 'Start hunt').click()
  await getButton(leaderPage, 'Hunt complete?').click()
  await Promise.all(memberPages.slice(1).map(voteYes))
  await expectOnEvery(pages, 'Hunt complete. Well done!')
  await expect(getButton(leaderPage, 'Start hunt')).toBeVisible()
  for (const hunter of hunters) expect((await hunter.call('getAccount')).huntsCompleted).toBe(1)
})

test('a search survives a restart and reports its match on another tab', async ({
  backend,
  openPhone,
}) => {
  const page = await openPhone(await backend.createHunter(), '/hunt')
  await getButton(page, 'Find a party').click()
  await expect(getButton(page, 'Cancel search')).toBeVisible()

  await page.reload()
  await expect(getButton(page, 'Cancel search')).toBeVisible()
  await openTab(page, 'Builds')
  await expect(page.getByRole('tab', { name: /^Hunt/ })).toContainText(/0:\d\d/)
  await Promise.all([1, 2, 3].map(() => queueHunter(backend)))

  await getButton(page, 'Open').click()
  await expect(getButton(page, 'Leave party')).toBeVisible()
})

test('the second search is one tap, and one more widens it into a match', async ({
  backend,
  openPhone,
}) => {
  await Promise.all([1, 2, 3].map(() => queueHunter(backend, { questId: 'quest-100' })))
  const hunter = await backend.createHunter()
  const page = await openPhone(hunter, '/hunt')
  await getButton(page, 'Change search').click()
  await page.getByRole('button', { name: /Change quest/ }).click()
  await pickQuest(page, 'guardian rath', /Triumphant Return/)
  await getButton(page, 'Start search').click()
  await getButton(page, 'Cancel search').click()

  await getButton(page, 'Find a party').click()
  const widening = page.getByRole('button', { name: /3 hunters are waiting for other quests/ })
  await widening.waitFor()
  expect((await hunter.call('getHuntState')).ticket.questId).toBe(DEFAULT_QUEST_ID)
  await widening.click()

  await expect(getButton(page, 'Leave party')).toBeVisible()
})

test('a monster page starts a search at the rank that a new hunter types', async ({
  backend,
  openPhone,
}) => {
  const hunter = await backend.createHunter({ hunterRank: null, platform: null })
  const page = await openPhone(hunter, '/compendium')
  await page.getByRole('textbox').fill('rey dau')
  await page.getByRole('button', { name: /^Rey Dau Flying wyvern/ }).click()
  await page.getByRole('button', { name: /Find a party/ }).click()

  await page.getByLabel('Hunter rank').fill('8')
  await page.getByRole('radio', { name: 'Xbox' }).click()
  await getButton(page, 'Start search').click()

  await expect(getButton(page, 'Cancel search')).toBeVisible()
  const { ticket } = await hunter.call('getHuntState')
  expect(ticket).toMatchObject({ hunterRank: 8, platform: 'xbox' })
  expect(getQuest(ticket.questId)).toMatchObject({
    rank: 'low',
    targets: [{ monsterId: 'rey-dau' }],
  })
})

test('a timed-out search becomes a post', async ({ backend, database, openPhone }) => {
  const hunter = await backend.createHunter({ hunterRank: 30 })
  await hunter.call('startSearch', createTicketInput({ hunterRank: 30, region: 'JP' }))
  await database.query('update match_tickets set created_at = created_at - 300000')
  const page = await openPhone(hunter, '/hunt')

  await getButton(page, 'Post on the board').click()
  await page.getByLabel('Note').fill('Need the ruby')
  await getButton(page, 'Post').click()

  await expect(getButton(page, 'Leave party')).toBeVisible()
  expect((await hunter.call('listPosts')).posts).toMatchObject([
    { questId: DEFAULT_QUEST_ID, region: 'JP', rankMin: 21, rankMax: 99, note: 'Need the ruby' },
  ])
})

test('a filtered board updates live, and Join opens the party', async ({ backend, openPhone }) => {
  const [viewer, hammerHost, otherHost, joiner] = await backend.createHunters(4)
  await createParty([otherHost])
  const page = await openPhone(viewer, '/hunt')
  await getButton(page, 'Weapon').click()
  await getDialog(page, 'Weapon').getByRole('radio', { name: 'Hammer' }).click()
  await expect(getVisibleText(page, 'No hunts match')).toBeVisible()

  await createParty([hammerHost, joiner], { weaponWanted: 'hammer' })

  await expect(page.getByTestId('post')).toContainText('2 / 4')
  await getButton(page, 'Join').click()
  await expect(getVisibleText(page, `${viewer.displayName} joined the party`)).toBeVisible()
})

test('a guest rolls a solo hunt offline', async ({ page }) => {
  await page.goto('/hunt')
  await getButton(page, 'Roll a solo hunt').click()
  await setOffline(page, true)

  await page.getByLabel('Hunter rank').fill('1')
  await getButton(page, 'Roll again').click()

  await expect(getVisibleText(page, 'Optional · HR 1+')).toBeVisible()
})

test('the party’s controls stay in view under two banners on a small phone', async ({
  backend,
  openPhone,
}) => {
  const leader = await backend.createHunter()
  const { id: partyId } = await createParty([leader])
  const { vote } = await leader.call('startVote', {
    partyId,
    requestId: crypto.randomUUID(),
    question: 'Capture it, then one more?',
  })
  await leader.call('castVote', { partyId, voteId: vote.id, isYes: true })
  const page = await openPhone(leader)
  await page.setViewportSize({ width: 320, height: 640 })
  await openPartyRoom(page)
  await setOffline(page, true)

  await expect(getVisibleText(page, 'Offline — reconnecting')).toBeVisible()
  await expect(getButton(page, 'Start hunt')).toBeInViewport({ ratio: 1 })
})
