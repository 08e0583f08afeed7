import { expect, getButton, getVisibleText, openTab, test } from './support/browser'
import {
  getHeading,
  getRow,
  openCompendium,
  openEntry,
  openPageTab,
  searchCompendium,
} from './support/compendium'

test('acceptance 10: the monster list is searchable with the network off', async ({
  page,
  context,
}) => {
  await page.goto('/')
  await expect(page.getByRole('tab', { name: 'Compendium' })).toBeVisible()
  await context.setOffline(true)

  await openTab(page, 'Compendium')
  await page.getByRole('radio', { name: 'Monsters' }).click()
  await searchCompendium(page, 'rathlos')
  await expect(getVisibleText(page, '2 results')).toBeVisible()
  await getRow(page, 'Rathalos').click()
  await expect(page.getByRole('img', { name: /^Head: Sever 65/ })).toBeVisible()
})

test.describe('compendium', () => {
  test.beforeEach(({ page }) => openCompendium(page))

  test('Back retraces a chain of linked pages', async ({ page }) => {
    await getButton(page, 'Gore Magala').click()
    await getRow(page, 'Frenzy').click()
    await openPageTab(page, 'Decorations')
    await getRow(page, 'Sane Jewel [1]').click()
    await expect(getHeading(page, 'Sane Jewel [1]')).toBeVisible()

    for (const name of ['Antivirus', 'Gore Magala', 'Compendium']) {
      await getButton(page, 'Back').click()
      await expect(getHeading(page, name)).toBeVisible()
    }
  })

  test('a weapon that hits a monster’s weakness goes into a build', async ({ page }) => {
    await openEntry(page, 'Xu Wu')
    await getRow(page, 'Weapons that hit its weakness').click()
    await getButton(page, 'Type').click()
    await page.getByRole('radio', { name: 'Great Sword' }).click()
    await expect(getVisibleText(page, /^5 results/)).toBeVisible()
    await getRow(page, 'Precipice Metallam').click()
    await getButton(page, 'Add to build').click()

    await expect(getButton(page, 'Save')).toBeVisible()
    await expect(getVisibleText(page, 'Precipice Metallam')).toBeVisible()
  })

  test('a skill page starts the optimizer with that skill', async ({ page }) => {
    await openEntry(page, 'Earplugs')
    await getButton(page, 'Find sets with this').click()
    await expect(getButton(page, 'Decrease Earplugs')).toBeVisible()
  })

  test('a monster’s quest leads to the matchmaker', async ({ page }) => {
    await getButton(page, 'Doshaguma').click()
    await openPageTab(page, 'Quests')
    await getRow(page, 'Sovereign Brute').click()
    await getButton(page, 'Find a party').click()
    await expect(getHeading(page, 'Matchmaker')).toBeVisible()
  })

  test('a decoration that fits no socket says so', async ({ page }) => {
    await openEntry(page, 'Sane Jewel [1]')
    await getButton(page, 'Add to build').click()
    await expect(getVisibleText(page, 'no free slot')).toBeVisible()
  })

  test('a bookmark survives a restart', async ({ page }) => {
    await openEntry(page, 'Wyvern Gem')
    await getButton(page, 'Bookmark').click()
    await openCompendium(page)
    await getButton(page, 'Clear recent pages').click()
    await getRow(page, 'Wyvern Gem').click()
    await expect(getButton(page, 'Remove bookmark')).toBeVisible()
  })

  test('a search in the wrong category offers the whole catalog', async ({ page }) => {
    await page.getByRole('radio', { name: 'Skills' }).click()
    await searchCompendium(page, 'chatacabra')
    await getButton(page, 'Search everything').click()
    await expect(getRow(page, 'Chatacabra α')).toBeVisible()
  })
})
