import { getButton, test } from '../support/browser'
import { captureScreen } from '../support/capture-screen'
import {
  getRow,
  openCompendium,
  openEntry,
  openPageTab,
  searchCompendium,
} from '../support/compendium'

const PAGES = [
  { slug: 'monster', name: 'Rey Dau', tabs: ['Rewards', 'Gear', 'Quests', 'Profile'] },
  { slug: 'monster-long-name', name: 'Guardian Fulgur Anjanath' },
  { slug: 'small-monster', name: 'Vespoid' },
  { slug: 'weapon', name: 'Precipice Metallam', tabs: ['Tree', 'Materials'] },
  { slug: 'horn', name: 'Hope Horn V' },
  { slug: 'bowgun', name: 'Hope Rifle V' },
  { slug: 'artian', name: 'Ostrak Oblivion' },
  { slug: 'armor-set', name: 'Guardian Rathalos β', tabs: ['Totals', 'Related'] },
  { slug: 'armor-piece', name: 'Gogmazios Vambraces β' },
  { slug: 'skill', name: 'Weakness Exploit', tabs: ['Armor'] },
  { slug: 'set-bonus', name: "Gore Magala's Tyranny" },
  { slug: 'decoration', name: 'Blaze/Handicraft Jwl [3]' },
  { slug: 'talisman', name: 'Challenger Charm II' },
  { slug: 'quest', name: "The Wind 'n' Sand Blues" },
  { slug: 'material', name: 'Wyvern Gem', tabs: ['What it makes'] },
]

async function scrollBy(page, distance) {
  await page.mouse.move(200, 400)
  await page.mouse.wheel(0, distance)
}

test.beforeEach(({ page }) => openCompendium(page))

for (const { slug, name, tabs = [] } of PAGES) {
  test(`compendium page: ${slug}`, async ({ page }) => {
    await openEntry(page, name)
    await captureScreen(page, `compendium-${slug}`)
    for (const tab of tabs) {
      await openPageTab(page, tab)
      await captureScreen(page, `compendium-${slug}-${tab.toLowerCase().replaceAll(' ', '-')}`)
    }
  })
}

test('compendium statuses and traps', async ({ page }) => {
  await openEntry(page, 'Gypceros')
  await scrollBy(page, 2000)
  await captureScreen(page, 'compendium-monster-statuses')
})

test('compendium home', async ({ page }) => {
  await captureScreen(page, 'compendium-home')
  await openEntry(page, 'Arkveld')
  await getButton(page, 'Bookmark').click()
  await getButton(page, 'Back').click()
  await searchCompendium(page, '')
  await captureScreen(page, 'compendium-home-bookmarks')
  await getRow(page, 'Game data and credits').scrollIntoViewIfNeeded()
  await captureScreen(page, 'compendium-home-locales')
})

test('compendium lists', async ({ page }) => {
  await searchCompendium(page, 'gore')
  await captureScreen(page, 'compendium-search')
  await searchCompendium(page, '')
  await page.getByRole('radio', { name: 'Weapons' }).click()
  await captureScreen(page, 'compendium-weapons')
  await getButton(page, 'Element').click()
  await captureScreen(page, 'compendium-filter')
  await page.getByRole('radio', { name: 'Fire' }).click()
  await getButton(page, 'Skill').click()
  await captureScreen(page, 'compendium-skill-picker')
  await getButton(page, 'Airborne').click()
  await searchCompendium(page, 'pikachu')
  await captureScreen(page, 'compendium-search-empty')
})
