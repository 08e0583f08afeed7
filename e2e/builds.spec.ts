import { createLoadout } from '../test/builds/loadouts'
import { ENDGAME_BUILD } from '../test/fixtures/endgame-build'
import { expect, getButton, getVisibleText, goBack, test } from './support/browser'
import {
  chooseOption,
  equipPiece,
  getBuildCard,
  getPickerOption,
  getPieceButton,
  GUEST_BUILD_KEY_PREFIX,
  openWithBuilds,
  saveNewBuild,
} from './support/builds'

const GORE_BUILD = {
  ...createLoadout('Varianza', 'Gore Helm β', 'Challenger Charm III'),
  name: 'Gore sword',
}
const BOW_BUILD = { ...createLoadout('Angelbein'), name: 'Dash bow' }

async function openInEditor(page, build) {
  await openWithBuilds(page, [build])
  await getBuildCard(page, build.name).click()
}

const getEffectiveRaw = (page) => page.getByTestId('effective-raw').last()

test('a draft survives a restart, and so does the build once saved', async ({ page }) => {
  await page.goto('/')
  await expect(getVisibleText(page, 'No builds yet')).toBeVisible()
  await getButton(page, 'Create').click()
  await equipPiece(page, 'Weapon', 'Varianza')
  await equipPiece(page, 'Talisman', 'Challenger Charm III')
  await page.goto('/')
  await page.getByRole('button', { name: /Unsaved draft/ }).click()
  await saveNewBuild(page)
  await expect(getVisibleText(page, 'Build saved')).toBeVisible()
  await page.reload()
  await expect(getBuildCard(page, 'Agitator great sword')).toContainText('Varianza')
  await expect(getVisibleText(page, 'Unsaved draft')).toHaveCount(0)
})

test('a failed save says so and keeps the draft', async ({ page }) => {
  await openInEditor(page, GORE_BUILD)
  await equipPiece(page, 'Chest', 'Gore Mail β')
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError')
    }
  })
  await getButton(page, 'Save').click()
  await expect(getVisibleText(page, 'The build couldn’t be saved')).toBeVisible()
  await expect(getPieceButton(page, 'Chest')).toContainText('Gore Mail β')
})

test('a swap warns of the decoration that it removes, and Undo restores it', async ({ page }) => {
  await openInEditor(page, GORE_BUILD)
  await page.getByRole('button', { name: /^Head options/ }).click()
  await page.getByRole('button', { name: /Add a decoration.*Size 3/ }).click()
  await chooseOption(page, 'Challenger Jewel [3]')
  await getButton(page.getByRole('dialog', { name: 'Gore Helm β' }), 'Close').click()

  await getPieceButton(page, 'Head').click()
  await page.getByRole('textbox').fill('rathian')
  await expect(getPickerOption(page, 'Rathian Helm β')).toContainText(
    /Agitator −1.*Removes 1 decoration/,
  )
  await getPickerOption(page, 'Rathian Helm β').click()
  await expect(page.getByTestId('skill-totals')).toContainText('Agitator3/5')
  await getButton(page, 'Undo').click()
  await expect(page.getByTestId('skill-totals')).toContainText('Agitator4/5')
})

test('Artian rolls change the figures', async ({ page }) => {
  await openInEditor(page, GORE_BUILD)
  await page.getByRole('button', { name: /^Artian rolls/ }).click()
  await getButton(page, 'Add Attack I +5').click()
  await page.getByRole('button', { name: /^Element of the parts/ }).click()
  await page.getByRole('radio', { name: 'Fire' }).click()
  await expect(getVisibleText(page, 'Fire 450')).toBeVisible()
  await expect(page.getByTestId('figure-attack').last()).toHaveText('Attack222')
})

test('Fill for damage follows the condition switches', async ({ page }) => {
  await openInEditor(page, GORE_BUILD)
  await page.getByRole('button', { name: /^Breakdown/ }).click()
  await page.getByRole('switch', { name: /Agitator 3/ }).click()
  await expect(getEffectiveRaw(page)).toHaveText('274')
  await page.getByRole('switch', { name: /^Offensive Guard/ }).click()
  await goBack(page)
  await page.getByRole('button', { name: /^Fill for damage/ }).click()
  await expect(page.getByTestId('skill-totals')).toContainText('Offensive Guard3/3')
})

test('Compare marks how a draft differs from its saved build', async ({ page }) => {
  await openInEditor(page, GORE_BUILD)
  await page.getByRole('switch', { name: /^Transcended armor/ }).click()
  await getButton(page, 'Compare').click()
  await getBuildCard(page, GORE_BUILD.name).click()
  await expect(page.getByTestId('compared-figure').filter({ hasText: 'Defense' })).toHaveText(
    '90+10Defense80',
  )
})

test('a duplicate outlives its deleted original', async ({ page }) => {
  await openWithBuilds(page, [BOW_BUILD])
  await getButton(page, 'Options for Dash bow').click()
  await getButton(page, 'Duplicate').click()
  await expect(getBuildCard(page, 'Dash bow')).toHaveCount(2)
  await getButton(page, 'Options for Dash bow').click()
  await getButton(page, 'Delete').click()
  await getButton(page.getByRole('dialog', { name: 'Delete this build?' }), 'Delete').click()
  await expect(getBuildCard(page, 'Dash bow')).toHaveText([/Dash bow copy/])
})

test('search finds one build among 1,000 and an unreadable record', async ({ page }) => {
  const builds = [...Array(999).fill(ENDGAME_BUILD), BOW_BUILD]
  await openWithBuilds(page, builds, [[`${GUEST_BUILD_KEY_PREFIX}corrupt`, '{']])
  await expect(getVisibleText(page, '1 saved build couldn’t be read')).toBeVisible()
  await getButton(page, 'Search builds').click()
  await page.getByRole('textbox').fill('angelbein')
  await expect(page.getByRole('heading', { name: '1 of 1000' })).toBeVisible()
  await expect(getBuildCard(page, 'Dash bow')).toBeVisible()
})
