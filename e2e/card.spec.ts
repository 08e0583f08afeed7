import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import sharp from 'sharp'

import { recordCompletedHunt } from '../server/src/card/hunt-rewards'
import palettes from '../src/theme/palettes.json'
import { insertMessages } from '../test/server/chat'
import { expect, test } from './support/backend'
import { getButton, getVisibleText, goBack, openTab, readClipboard } from './support/browser'
import { createEquipped, getDateDaysAgo, openFromCard, pressRow, saveBuild } from './support/card'
import { setOffline } from './support/phone'

const MUTATION_SAMPLE_MS = 300

async function downloadFrom(page, title) {
  const download = page.waitForEvent('download')
  await pressRow(page, title)
  return readFile(await (await download).path())
}

function countParticleUpdates(page) {
  return page.evaluate(async (sampleMs) => {
    let updateCount = 0
    const observer = new MutationObserver((mutations) => (updateCount += mutations.length))
    observer.observe(document.querySelector('[data-testid="particle-effect"]'), {
      subtree: true,
      attributes: true,
    })
    await new Promise((resolve) => setTimeout(resolve, sampleMs))
    observer.disconnect()
    return updateCount
  }, MUTATION_SAMPLE_MS)
}

/** Runs in the page: collects each page color that the root theme scope ever has. */
function recordPageColors() {
  window.pageColors = new Set()
  new MutationObserver(() => {
    const rootScope = document.querySelector('[style*="--page"]')
    if (rootScope) window.pageColors.add(rootScope.style.getPropertyValue('--page'))
  }).observe(document, { subtree: true, childList: true, attributes: true })
}

test('acceptance 07: checking in on a streak of 3 pays day 4, once', async ({
  backend,
  openPhone,
}) => {
  const page = await openPhone(
    await backend.createHunter({ streak: 3, lastCheckIn: getDateDaysAgo(1) }),
  )
  await expect(getVisibleText(page, '3 days')).toBeVisible()

  await pressRow(page, 'Check in')

  await expect(getButton(page, 'Checked in, +50 XP · +40 marks')).toBeDisabled()
  await expect(getVisibleText(page, '4 days')).toBeVisible()
  await openTab(page, 'Card')
  await expect(getVisibleText(page, '50 / 100 XP')).toBeVisible()
  await expect(getButton(page, 'Shop 40 marks')).toBeVisible()
  await openTab(page, 'Builds')
  await expect(page.getByRole('button', { name: /^Checked in, Next in \d/ })).toBeDisabled()
})

test('acceptance 11: 30 marks do not buy a 50-mark item', async ({ backend, openPhone }) => {
  const hunter = await backend.createHunter({ currency: 30 })
  const page = await openPhone(hunter)
  await openFromCard(page, 'Shop')
  await pressRow(page, 'Windward Plains')

  await getButton(page, 'Buy for 50 marks').click()

  await expect(page.getByRole('alert')).toContainText('Not enough marks: you need 20 more.')
  await expect(getVisibleText(page, /^30 marks$/)).toBeVisible()
  expect((await hunter.call('getAccount', {})).currency).toBe(30)
})

test('an offline guest has today’s hunt and the settings that need no account', async ({
  page,
}) => {
  await page.goto('/')
  await openTab(page, 'Card')
  await setOffline(page, true)

  await openTab(page, 'Builds')
  await expect(getVisibleText(page, /^Today’s hunt/)).toBeVisible()
  await openFromCard(page, 'Settings')
  await expect(getButton(page, 'Privacy')).toBeVisible()
  await expect(getButton(page, 'Delete account')).toHaveCount(0)
})

test('a bought theme and dark mode are the first colors of an offline start', async ({
  backend,
  openPhone,
}) => {
  const page = await openPhone(await backend.createHunter({ currency: 200 }))
  await openFromCard(page, 'Settings')
  await pressRow(page, 'Appearance')
  await page.getByRole('radio', { name: 'Dark' }).click()
  await pressRow(page, 'More themes')
  await pressRow(page, 'Scarlet Forest')
  await pressRow(page, 'Buy for')
  await getButton(page, 'Equip').click()
  await expect(getButton(page, 'Unequip')).toBeVisible()

  await page.route(`${backend.url}/**`, (route) => route.abort())
  await page.routeWebSocket(/\/socket$/, (socket) => socket.close())
  await page.addInitScript(recordPageColors)
  await page.goto(`/?server=${backend.url}`)

  await expect(getButton(page, 'Check in, Needs a connection')).toBeDisabled()
  expect(await page.evaluate(() => [...window.pageColors])).toEqual([
    palettes['scarlet-forest'].dark.page,
  ])
})

test('a hunt that brings a new level offers what it unlocked', async ({ backend, openPhone }) => {
  const hunter = await backend.createHunter({ xp: 60 })
  const page = await openPhone(hunter)
  await expect(getVisibleText(page, '0 days')).toBeVisible()

  await recordCompletedHunt(backend.context, { userIds: [hunter.id], durationMs: 600_000 })

  await expect(getVisibleText(page, 'Hunt reward: +40 XP · +15 marks')).toBeVisible()
  await expect(getVisibleText(page, 'Chat banner earned: Signal Flare')).toBeVisible()
  const dialog = page.getByRole('dialog', { name: 'You reached level 2' })
  await getButton(dialog, 'Equip Guild Laurel').click()
  await expect(dialog.getByText('Equipped')).toBeVisible()
})

test('a visitor sees an edited card and imports its favorite build', async ({
  backend,
  openPhone,
}) => {
  const [owner, visitor] = await backend.createHunters(2)
  await saveBuild(owner, 'Agitator great sword')
  const page = await openPhone(owner)
  await openFromCard(page, 'Choose a favorite')
  await page.getByRole('radio', { name: /^Agitator/ }).click()
  await getButton(page, 'Edit profile').click()
  await page.getByLabel('Display name').fill(' 隼のハンター ')
  await page.getByLabel('Hunter rank').fill('７４')
  await pressRow(page, 'Main weapon')
  await page.getByRole('radio', { name: 'Lance', exact: true }).click()
  await getButton(page, 'Save').click()
  await pressRow(page, 'Copy hunter ID')

  const visitorPage = await openPhone(visitor, `/hunter/${await readClipboard(page)}`)
  await expect(visitorPage.getByTestId('guild-card')).toContainText(/隼のハンター.*HR 74.*Lance/)
  await pressRow(visitorPage, 'Agitator great sword')
  await pressRow(visitorPage, 'Import')

  await expect
    .poll(async () =>
      (await visitor.call('pullBuilds', { cursor: 0 })).builds.map(({ name }) => name),
    )
    .toEqual(['Agitator great sword'])
})

test('a profile that cannot be saved keeps what was typed', async ({ backend, openPhone }) => {
  const page = await openPhone(await backend.createHunter())
  await openFromCard(page, 'Edit profile')
  await page.getByLabel('Display name').fill('Kestrel')
  await setOffline(page, true)

  await getButton(page, 'Save').click()

  await expect(getVisibleText(page, /^Can’t reach the server/)).toBeVisible()
  await goBack(page)
  await getButton(page, 'Keep editing').click()
  await expect(page.getByLabel('Display name')).toHaveValue('Kestrel')
})

test('the first search asks for rank and platform, then starts with them', async ({
  backend,
  openPhone,
}) => {
  const hunter = await backend.createHunter({ hunterRank: null, platform: null })
  const page = await openPhone(hunter, '/hunt')
  await pressRow(page, 'Find a party')
  const dialog = page.getByRole('dialog', { name: 'Before your first hunt' })

  await dialog.getByLabel('Hunter rank').fill('74')
  await dialog.getByRole('radio', { name: 'Xbox' }).click()
  await getButton(dialog, 'Continue').click()

  await expect
    .poll(async () => (await hunter.call('getHuntState', {})).ticket)
    .toMatchObject({ hunterRank: 74, platform: 'xbox' })
})

test('the card is shared as a PNG', async ({ backend, openPhone }) => {
  const page = await openPhone(await backend.createHunter())
  await openFromCard(page, 'Share card')

  const image = sharp(await downloadFrom(page, 'Share image'))

  expect((await image.metadata()).format).toBe('png')
  expect((await image.stats()).entropy).toBeGreaterThan(3)
})

test('an effect runs only while its card is on screen', async ({ backend, openPhone }) => {
  const hunter = await backend.createHunter({ equipped: createEquipped('snowfall') })
  const page = await openPhone(hunter, '/card')
  await expect(page.getByTestId('particle-effect').locator('img').first()).toBeAttached()
  await expect.poll(() => countParticleUpdates(page), 'under reduced motion').toBe(0)

  await page.emulateMedia({ reducedMotion: 'no-preference' })
  await page.setViewportSize({ width: 320, height: 568 })
  await page.goto(`/card?server=${backend.url}`)
  await expect(page.getByTestId('guild-card')).toBeVisible()
  await expect.poll(() => countParticleUpdates(page), 'in view').toBeGreaterThan(50)

  await openTab(page, 'Builds')
  await expect.poll(() => countParticleUpdates(page), 'on another tab').toBe(0)
  await openTab(page, 'Card')
  await expect.poll(() => countParticleUpdates(page), 'back in view').toBeGreaterThan(50)

  await page.getByTestId('guild-card').hover()
  await page.mouse.wheel(0, 400)
  await expect.poll(() => countParticleUpdates(page), 'scrolled away').toBe(0)
})

test('a name in chat wears its banner and halo, plays no effect, and opens the card', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createHunter({
    equipped: createEquipped('snowfall', 'clockwork', 'well-done'),
  })
  await insertMessages(backend, owner, 'world', ['One more hunt?'])
  const page = await openPhone(await backend.createHunter(), '/chat')
  await pressRow(page, 'World')

  await expect(getButton(page, owner.displayName).locator('img[src*="well-done"]')).toBeVisible()
  await expect(page.locator('img[src*="clockwork"]').last()).toBeVisible()
  await expect(page.getByTestId('particle-effect')).toHaveCount(0)
  await getButton(page, owner.displayName).click()
  await expect(page.getByTestId('hunter-id')).toHaveText(owner.hunterId)
})

test('a hunter exports their data, then deletes their account', async ({ backend, openPhone }) => {
  const hunter = await backend.createHunter()
  await saveBuild(hunter, 'Last build')
  const page = await openPhone(hunter)
  await expect(getVisibleText(page, 'Last build')).toBeVisible()
  await openFromCard(page, 'Settings')
  await pressRow(page, 'Delete account')

  expect(JSON.parse(await downloadFrom(page, 'Export my data'))).toMatchObject({
    account: { email: hunter.email },
    builds: [{ name: 'Last build' }],
  })
  await getButton(page, 'Delete my account').click()
  await getButton(page, 'Delete forever').click()

  await expect(getVisibleText(page, 'Your account was deleted')).toBeVisible()
  expect(await backend.stores.hunters.findById(hunter.id)).toBeUndefined()
  const storedText = await page.evaluate(() => JSON.stringify(localStorage))
  for (const text of [hunter.email, hunter.token, 'Last build'])
    expect(storedText).not.toContain(text)
})

test('a banned hunter can still export and delete their account', async ({
  backend,
  openPhone,
}) => {
  const hunter = await backend.createHunter()
  const moderator = await backend.createHunter({ role: 'mod' })
  await saveBuild(hunter, 'Last build')
  await insertMessages(backend, hunter, 'world', ['Buy zenny'])
  const page = await openPhone(hunter)
  await expect(getVisibleText(page, 'Last build')).toBeVisible()
  await openTab(page, 'Chat')
  await moderator.call('createReport', { userId: hunter.id, reason: 'spam' })
  await moderator.call('decideCase', { id: randomUUID(), subjectId: hunter.id, decision: 'ban' })
  await expect(getVisibleText(page, 'This account is banned')).toBeVisible()

  await pressRow(page, 'Settings')
  await pressRow(page, 'Delete account')
  expect(JSON.parse(await downloadFrom(page, 'Export my data'))).toMatchObject({
    builds: [{ name: 'Last build' }],
    messages: [{ body: 'Buy zenny' }],
  })
  await getButton(page, 'Delete my account').click()
  await getButton(page, 'Delete forever').click()
  await expect(getVisibleText(page, 'Your account was deleted')).toBeVisible()
})
