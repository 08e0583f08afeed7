import { expect, getButton, getVisibleText, goBack, readClipboard, test } from './support/browser'
import { openInventoryScreen, pasteTalismanList } from './support/inventory'
import { addTargets, getSetCard, openOptimizer, openSetDetails } from './support/optimizer'

const LINE = 'Attack Boost,3,Agitator,5,,0,3,3,0,1,0,0'

test.beforeEach(({ page }) => openOptimizer(page))

test.describe('the talisman box', () => {
  test.beforeEach(({ page }) => openInventoryScreen(page, 'Talisman box'))

  test('names a bad line and imports the good ones once', async ({ page }) => {
    await pasteTalismanList(page, [LINE, 'Atack,1,,0,,0,0,0,0,0,0,0'])
    await expect(getVisibleText(page, 'Line 2: “Atack” is not a known skill.')).toBeVisible()
    await getButton(page, 'Add 1 talisman').click()
    await pasteTalismanList(page, [LINE])
    await expect(getVisibleText(page, 'Repeats').locator('..')).toHaveText('Repeats1')
  })

  test('copies out a talisman that was entered by hand', async ({ page }) => {
    await getButton(page, 'Add talisman').click()
    await getButton(page, 'Add skill').click()
    await page.getByRole('textbox', { name: 'Search skills' }).fill('crit eye')
    await getButton(page, 'Critical Eye').click()
    await getButton(page, 'Increase Critical Eye').click()
    await getButton(page, 'Add weapon slot').click()
    await getButton(page, 'Save talisman').click()
    await getButton(page, 'More').click()
    await page.getByRole('button', { name: /^Copy list/ }).click()
    await expect.poll(() => readClipboard(page)).toBe('Critical Eye,2,,0,,0,0,0,0,1,0,0')
  })

  test('feeds the optimizer', async ({ page }) => {
    await pasteTalismanList(page, [LINE])
    await getButton(page, 'Add 1 talisman').click()
    await expect(getButton(page, 'Paste a list')).toBeVisible()
    await goBack(page)
    await addTargets(page, 'Agitator')
    await expect(await openSetDetails(page, 1)).toContainText('Appraised Talisman')
  })
})

test('the optimizer leaves out a decoration whose count is 0', async ({ page }) => {
  await addTargets(page, 'Shock Absorber')
  await expect(await openSetDetails(page, 1)).toContainText('Shockproof')
  await getButton(page, 'Close').click()
  await openInventoryScreen(page, 'Decorations')
  await page.getByRole('textbox').fill('shockproof')
  await getButton(page, 'Set these to 0').click()
  await goBack(page)
  // No armor or talisman has this skill.
  await expect(getVisibleText(page, 'Relax a target level')).toBeVisible()
})

test('the optimizer leaves out an excluded set', async ({ page }) => {
  await addTargets(page, "Mizutsune's Prowess")
  await expect(getSetCard(page, 1)).toBeVisible()
  await openInventoryScreen(page, 'Excluded armor')
  await page.getByRole('textbox').fill('mizutsune')
  await getButton(page, 'Exclude set Mizutsune α').click()
  await getButton(page, 'Exclude set Mizutsune β').click()
  await goBack(page)
  await expect(getVisibleText(page, 'Relax a target level')).toBeVisible()
})
