import { createLoadout } from '../../test/builds/loadouts'
import { ENDGAME_BUILD } from '../../test/fixtures/endgame-build'
import { expect, getButton, goBack, test } from '../support/browser'
import {
  equipPiece,
  getBuildCard,
  getPieceButton,
  GUEST_BUILD_KEY_PREFIX,
  openWithBuilds,
  saveNewBuild,
} from '../support/builds'
import { captureScreen } from '../support/capture-screen'
import { chooseBuildAction } from '../support/sharing'

const BUILDS = [
  ENDGAME_BUILD,
  {
    ...createLoadout(
      'Angelbein',
      'Gogmazios Helm α',
      'Gore Mail β',
      'Gore Coil β',
      'Challenger Charm III',
      'Mighty Jewel [2]',
    ),
    name: 'Dash bow',
  },
  { ...createLoadout('Conga Helm α'), weaponId: 'weapon-999999', name: 'W'.repeat(40) },
]

async function captureScrolled(page, headingName, name) {
  await page
    .getByRole('heading', { name: headingName, exact: true })
    .evaluate((heading) => heading.scrollIntoView())
  await captureScreen(page, name)
}

test('first build', async ({ page }) => {
  await page.goto('/')
  await expect(getButton(page, 'Create')).toBeVisible()
  await captureScreen(page, 'builds-list-empty')
  await getButton(page, 'Create').click()
  await captureScreen(page, 'builds-editor-empty')
  await getPieceButton(page, 'Weapon').click()
  await captureScreen(page, 'builds-picker-weapon')
  await getButton(page, 'Type').click()
  await captureScreen(page, 'builds-picker-weapon-type')
  await page.getByRole('radio', { name: 'Long Sword' }).click()
  await page.getByRole('textbox').fill('zzzz')
  await captureScreen(page, 'builds-picker-empty')
  await goBack(page)
  await saveNewBuild(page, ' ')
  await captureScreen(page, 'builds-name-error')
})

test('list', async ({ page }) => {
  await openWithBuilds(page, BUILDS)
  await expect(getBuildCard(page, 'Dash bow')).toBeVisible()
  await captureScreen(page, 'builds-list')
  await getButton(page, 'Options for Dash bow').click()
  await captureScreen(page, 'builds-list-menu')
  await getButton(page, 'Compare').click()
  await captureScreen(page, 'builds-compare-picker')
  await getBuildCard(page, ENDGAME_BUILD.name).click()
  await captureScreen(page, 'builds-compare')
  await captureScrolled(page, 'Equipment', 'builds-compare-equipment')
})

test('a single build', async ({ page }) => {
  await openWithBuilds(page, BUILDS.slice(2))
  await chooseBuildAction(page, BUILDS[2].name, 'Compare')
  await captureScreen(page, 'builds-compare-empty')
  await goBack(page)
  await chooseBuildAction(page, BUILDS[2].name, 'Delete')
  await captureScreen(page, 'builds-delete')
  await getButton(page, 'Cancel').click()
  await getButton(page, 'Search builds').click()
  await page.getByRole('textbox').fill('zzzz')
  await captureScreen(page, 'builds-list-no-match')
})

test('unknown and unreadable data', async ({ page }) => {
  await openWithBuilds(page, BUILDS.slice(2), [[`${GUEST_BUILD_KEY_PREFIX}corrupt`, '{']])
  await getBuildCard(page, 'WWW').click()
  await equipPiece(page, 'Chest', 'Gore Mail β')
  await captureScreen(page, 'builds-editor-unknown-item')
  await goBack(page)
  await captureScreen(page, 'builds-list-draft')
})

test('editor', async ({ page }) => {
  await openWithBuilds(page, BUILDS)
  await getBuildCard(page, ENDGAME_BUILD.name).click()
  await equipPiece(page, 'Talisman', 'Challenger Charm III')
  await captureScreen(page, 'builds-editor')
  await getPieceButton(page, 'Chest').click()
  await captureScreen(page, 'builds-picker-armor')
  await goBack(page)
  await page.getByRole('button', { name: /^Legs options/ }).click()
  await captureScreen(page, 'builds-piece-sheet')
  await page.getByRole('dialog').getByRole('button', { name: /Jewel/ }).first().click()
  await captureScreen(page, 'builds-picker-decoration')
  await goBack(page)
  await getButton(page, 'Close').click()
  await captureScrolled(page, 'Set and group bonuses', 'builds-editor-bonuses')
  await captureScrolled(page, 'Damage', 'builds-editor-end')
})

test('defense skills', async ({ page }) => {
  await openWithBuilds(page, [
    { ...createLoadout('Gore Mail β', 'Defense Charm III'), name: 'Wall' },
  ])
  await getBuildCard(page, 'Wall').click()
  await captureScrolled(page, 'Defense', 'builds-editor-defense')
})

test('damage, rolls and materials', async ({ page }) => {
  await openWithBuilds(page, BUILDS)
  await getBuildCard(page, ENDGAME_BUILD.name).click()
  await page.getByRole('button', { name: /^Breakdown/ }).click()
  await captureScreen(page, 'builds-damage')
  await captureScrolled(page, 'One hit', 'builds-damage-hit')
  await goBack(page)
  await page.getByRole('button', { name: /^Artian rolls/ }).click()
  await page
    .getByRole('button', { name: /^Remove Attack EX/ })
    .first()
    .click()
  await captureScreen(page, 'builds-artian')
  await captureScrolled(page, 'Reinforcements', 'builds-artian-reinforcements')
  await goBack(page)
  await getButton(page, 'Materials list').click()
  await captureScreen(page, 'builds-materials')
  await captureScrolled(page, 'Armor upgrades', 'builds-materials-upgrades')
})
