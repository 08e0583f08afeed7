import { expect, getButton, goBack, test } from './support/browser'
import { getBuildCard, openWithBuilds } from './support/builds'
import { openOptimizer } from './support/optimizer'

const MAX_MOUNTED_ROW_COUNT = 40
const MANY_BUILDS = Array.from({ length: 300 }, (_, index) => ({ name: `Set ${1000 - index}` }))

test('a covered list mounts no more rows than a visible one', async ({ page }) => {
  await openWithBuilds(page, MANY_BUILDS)
  await getBuildCard(page, 'Set 1000').click()
  await getButton(page, 'Optimize').click()
  await goBack(page)
  expect(await page.getByTestId('build-card').count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT)
})

test('a list returns to where it was scrolled', async ({ page }) => {
  await openWithBuilds(page, MANY_BUILDS)
  await getBuildCard(page, 'Set 1000').hover()
  const card = getBuildCard(page, 'Set 975')
  await expect(async () => {
    await page.mouse.wheel(0, 400)
    await expect(card).toBeInViewport({ timeout: 300 })
  }).toPass({ intervals: [0] })
  await card.click()
  await goBack(page)
  await expect(card).toBeInViewport()
})

test('a sort of many builds brings the oldest one to the top', async ({ page }) => {
  await openWithBuilds(page, MANY_BUILDS)
  await getButton(page, 'Sort: Recent').click()
  await page.getByRole('radio', { name: /^Name/ }).click()
  await expect(getBuildCard(page, 'Set 701')).toBeInViewport()
})

test('the skill picker mounts only the rows near the screen', async ({ page }) => {
  await openOptimizer(page)
  await getButton(page, 'Add skill or set bonus').click()
  const picker = page.getByRole('dialog')
  await expect(picker.getByRole('button').nth(11)).toBeAttached()
  expect(await picker.getByRole('button').count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT)
})
