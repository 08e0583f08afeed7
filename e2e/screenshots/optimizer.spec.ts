import { expect, getButton, test } from '../support/browser'
import { captureScreen } from '../support/capture-screen'
import { addTargets, openOptimizer, openSetDetails, slowDownSearch } from '../support/optimizer'

function getSeeAllButton(page) {
  return page.getByRole('button', { name: /^See all/ }).and(page.locator('[aria-busy="false"]'))
}

test('optimizer results', async ({ page }) => {
  await openOptimizer(page)
  await captureScreen(page, 'optimizer-empty')

  await addTargets(page, 'Agitator', 'Weakness Exploit', 'Focus')
  await getButton(page, 'Decrease Weakness Exploit').click()
  await expect(getSeeAllButton(page)).toBeVisible()
  await captureScreen(page, 'optimizer-results')

  await getSeeAllButton(page).click()
  await captureScreen(page, 'optimizer-still-fits')
  await getButton(page.getByRole('dialog'), 'Add Burst 5').click()

  const details = await openSetDetails(page, 1)
  await captureScreen(page, 'optimizer-set-details')
  await details.getByRole('button', { name: /^Pin / }).first().click()

  await getButton(page, 'Search options').click()
  await page.getByRole('switch', { name: /^Transcended armor/ }).click()
  await captureScreen(page, 'optimizer-options')
})

test('optimizer without a solution', async ({ page }) => {
  await openOptimizer(page)
  await addTargets(page, "Guardian Arkveld's Vitality", 'Aquatic/Oilsilt Mobility', 'Defense Boost')
  const details = await openSetDetails(page, 1)
  await details.getByRole('button', { name: /^Pin / }).first().click()
  await getButton(page, 'Increase Defense Boost').click()
  await expect(getButton(page, 'Defense Boost 8 to 7')).toBeVisible()
  await captureScreen(page, 'optimizer-no-solution')
})

test('optimizer during a long search', async ({ page }) => {
  await openOptimizer(page)
  await addTargets(page, 'Agitator')
  const clock = await slowDownSearch(page, { pauseMs: 600_000, tickMs: 100 })
  await getButton(page, 'Decrease Agitator').click()
  await expect(getButton(page, 'Cancel')).toBeVisible()
  await clock.evaluate((state) => Object.assign(state, { pauseMs: 0, tickMs: 0 }))
  await captureScreen(page, 'optimizer-searching')

  await clock.evaluate((state) => (state.tickMs = 10_000))
  await getButton(page, 'Decrease Agitator').click()
  await expect(getButton(page, 'Retry')).toBeVisible()
  await clock.evaluate((state) => (state.tickMs = 0))
  await captureScreen(page, 'optimizer-timeout')
})

test('optimizer with eight skills', async ({ page }) => {
  await openOptimizer(page)
  await addTargets(page, 'Agitator', 'Weakness Exploit', 'Burst', 'Flayer')
  await addTargets(page, 'Earplugs', 'Maximum Might', 'Partbreaker', 'Critical Boost')
  const relaxation = page
    .getByRole('button')
    .filter({ hasText: /Apply$/ })
    .filter({ hasText: 'Partbreaker' })
  await relaxation.scrollIntoViewIfNeeded()
  await captureScreen(page, 'optimizer-relaxations')

  await relaxation.click()
  await addTargets(page, 'Focus', 'Guard')
  await getSeeAllButton(page).click()
  await page.getByRole('dialog').getByRole('button', { name: /^Add / }).first().click()
  await getButton(page, 'Show all').scrollIntoViewIfNeeded()
  await captureScreen(page, 'optimizer-extra-skill')
})
