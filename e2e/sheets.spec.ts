import { expect, getButton, test } from './support/browser'
import { openWithBuilds } from './support/builds'

test.use({ reducedMotion: 'no-preference' })

test.beforeEach(async ({ page }) => {
  await openWithBuilds(page, [{ name: 'Dash bow' }])
  await getButton(page, 'Options for Dash bow').click()
  await expect(getButton(page, 'Delete')).toBeInViewport({ ratio: 1 })
})

test('a sheet that was dragged closed opens again', async ({ page }) => {
  await page.getByRole('dialog').getByRole('heading').hover()
  await page.mouse.down()
  await page.mouse.move(200, 840, { steps: 10 })
  await page.mouse.up()
  await expect(page.getByRole('dialog')).toBeHidden()

  await getButton(page, 'Options for Dash bow').click()
  await expect(getButton(page, 'Delete')).toBeInViewport({ ratio: 1 })
})

test('a tall sheet scrolls to its end with Close still in view', async ({ page }) => {
  await getButton(page, 'Share').click()
  const sheet = page.getByRole('dialog', { name: 'Share build' })
  const lastText = sheet.getByText('Whetstone', { exact: true })
  await lastText.hover()
  await expect(lastText).toBeInViewport({ ratio: 1 })
  await expect(getButton(sheet, 'Close')).toBeInViewport({ ratio: 1 })
})
