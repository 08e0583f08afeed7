import { COSMETIC_ITEMS } from '../../core/progression'
import { createGuild } from '../../test/server/social'
import { expect, test } from '../support/backend'
import { getButton, getVisibleText, goBack, openTab } from '../support/browser'
import { captureScreen } from '../support/capture-screen'
import {
  buyItems,
  createEquipped,
  getDateDaysAgo,
  openFromCard,
  pressRow,
  saveBuild,
} from '../support/card'
import { setOffline } from '../support/phone'

const KESTREL = {
  displayName: 'Kestrel',
  email: 'kestrel@example.test',
  hunterRank: 74,
  mainWeapon: 'great-sword',
  xp: 3150,
  level: 6,
  currency: 510,
  huntsCompleted: 8,
  equipped: createEquipped('drifting-embers', 'guild-laurel', 'well-done'),
}

const LONGEST_PROFILE = {
  displayName: 'W'.repeat(20),
  region: 'ASIA',
  hunterRank: 999,
  mainWeapon: 'heavy-bowgun',
  platform: 'playstation',
  xp: 1_234_560,
  level: 112,
  currency: 123_450,
  huntsCompleted: 12_345,
  equipped: createEquipped('blossom-festival', 'falling-petals', 'wyvern-wings', 'elders-gaze'),
}

async function createKestrel(backend) {
  const kestrel = await backend.createHunter(KESTREL)
  await buyItems(kestrel, 'drifting-embers', 'well-done')
  return kestrel
}

test('home tiles', async ({ backend, openPhone }) => {
  const page = await openPhone(
    await backend.createHunter({ streak: 3, lastCheckIn: getDateDaysAgo(1), xp: 1550, level: 4 }),
  )
  await expect(getVisibleText(page, '3 days')).toBeVisible()
  await captureScreen(page, 'card-home-due')
  await pressRow(page, 'Check in')
  await expect(page.getByRole('dialog')).toBeVisible()
  await captureScreen(page, 'card-level-up')
  await getButton(page, 'Continue').click()
  await pressRow(page, 'Streak')
  await captureScreen(page, 'card-rewards')

  const lapsedPage = await openPhone(
    await backend.createHunter({ streak: 365, lastCheckIn: getDateDaysAgo(2) }),
  )
  await expect(getVisibleText(lapsedPage, 'Lapsed')).toBeVisible()
  await setOffline(lapsedPage, true)
  await captureScreen(lapsedPage, 'card-home-lapsed-offline')
})

test('own card', async ({ backend, openPhone }) => {
  const kestrel = await createKestrel(backend)
  await saveBuild(kestrel, 'Agitator great sword')
  await saveBuild(kestrel, 'W'.repeat(40))
  const page = await openPhone(kestrel)
  await openFromCard(page, 'Choose a favorite')
  await captureScreen(page, 'card-favorite-picker')
  await page.getByRole('radio', { name: /^Agitator/ }).click()
  await captureScreen(page, 'card-own')
  await getButton(page, 'Share card').click()
  await captureScreen(page, 'card-share')
  const download = page.waitForEvent('download')
  await getButton(page, 'Save image').click()
  await (await download).saveAs('screenshots/card-shared-image.png')
})

test('new hunter', async ({ backend, openPhone }) => {
  const page = await openPhone(
    await backend.createHunter({
      displayName: 'Wren',
      hunterRank: null,
      platform: null,
      mainWeapon: null,
    }),
  )
  await openTab(page, 'Card')
  await captureScreen(page, 'card-own-new')
  await pressRow(page, 'Choose a favorite')
  await captureScreen(page, 'card-favorite-picker-empty')
  await getButton(page, 'Close').click()
  await getButton(page, 'Edit profile').click()
  await pressRow(page, 'Main weapon')
  await captureScreen(page, 'card-weapon-picker')
  await page.getByRole('radio', { name: 'Hammer' }).click()
  await page.getByLabel('Display name').fill('W')
  await page.getByLabel('Hunter rank').fill('1000')
  await getButton(page, 'Save').click()
  await captureScreen(page, 'card-edit-profile-errors')
})

test('rank and platform prompt', async ({ backend, openPhone }) => {
  const page = await openPhone(
    await backend.createHunter({ hunterRank: null, platform: null }),
    '/hunt',
  )
  await pressRow(page, 'Find a party')
  await getButton(page, 'Continue').click()
  await captureScreen(page, 'card-profile-prompt-errors')
})

test('failed requests', async ({ backend, openPhone }) => {
  const hunter = await backend.createHunter(LONGEST_PROFILE)
  const page = await openPhone(hunter)
  await captureScreen(page, 'card-home-themed')
  await page.route(/\/(shop\/purchases|cards\/\w+)$/, (route) => route.abort())
  await page.reload()
  await openFromCard(page, 'Shop')
  await openTab(page, 'Banners')
  await expect(getButton(page, 'Retry')).toBeVisible()
  await captureScreen(page, 'card-shop-error')
  await page.goto(`/hunter/${hunter.hunterId}?server=${backend.url}`)
  await expect(getButton(page, 'Try again')).toBeVisible()
  await captureScreen(page, 'card-public-error')
})

test('public card', async ({ backend, openPhone }) => {
  const owner = await backend.createHunter(LONGEST_PROFILE)
  const build = await saveBuild(owner, 'W'.repeat(40))
  await owner.call('updateProfile', { favoriteBuildId: build.id })
  await createGuild([owner], { name: 'W'.repeat(24), tag: 'WWWWW' })
  const visitor = await backend.createHunter()
  const page = await openPhone(visitor, `/hunter/${owner.hunterId}`)
  await expect(getVisibleText(page, owner.hunterId)).toBeVisible()
  await captureScreen(page, 'card-public-longest')
  await captureScreen(await openPhone(visitor, '/hunter/AAAAAAAA'), 'card-public-missing')
})

test('shop and inventory', async ({ backend, openPhone }) => {
  const page = await openPhone(await createKestrel(backend))
  await openFromCard(page, 'Shop')
  for (const name of ['Themes', 'Effects', 'Banners', 'Halos']) {
    await openTab(page, name)
    await captureScreen(page, `card-shop-${name.toLowerCase()}`)
  }
  await pressRow(page, 'Ring of Fire')
  await pressRow(page, 'Buy for')
  await captureScreen(page, 'card-preview-refused')
  await goBack(page)
  await pressRow(page, 'Gold Crown')
  await captureScreen(page, 'card-preview-locked')
  await goBack(page)
  await goBack(page)
  await pressRow(page, 'Cosmetics')
  await openTab(page, 'Halos')
  await captureScreen(page, 'card-inventory')
  await goBack(page)
  await setOffline(page, true)
  await captureScreen(page, 'card-own-offline')
})

test('every theme', async ({ backend, openPhone }) => {
  const page = await openPhone(await createKestrel(backend))
  await openFromCard(page, 'Shop')
  for (const { id, name } of COSMETIC_ITEMS.filter(({ slot }) => slot === 'theme')) {
    await pressRow(page, name)
    await captureScreen(page, `card-theme-${id}`)
    await goBack(page)
  }
})

test('settings', async ({ backend, openPhone }) => {
  const page = await openPhone(await backend.createHunter({ ...KESTREL, role: 'mod' }))
  await openFromCard(page, 'Settings')
  await captureScreen(page, 'card-settings')
  for (const title of ['Appearance', 'Community rules', 'Privacy', 'Credits', 'Delete account']) {
    await pressRow(page, title)
    await captureScreen(page, `card-settings-${title.toLowerCase().replace(' ', '-')}`)
    await goBack(page)
  }
  await pressRow(page, 'Sign out')
  await getButton(page.getByRole('dialog'), 'Sign out').click()
  await getButton(page, 'Settings').click()
  await captureScreen(page, 'card-settings-guest')
})
