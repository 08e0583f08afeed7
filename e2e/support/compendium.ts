import { expect, openTab } from './browser'

export async function openCompendium(page) {
  await page.goto('/')
  await openTab(page, 'Compendium')
}

export function searchCompendium(page, query) {
  return page.getByRole('textbox', { name: /^Search/ }).fill(query)
}

/** The first button on the front screen that has a line of exactly this text. */
export function getRow(page, title) {
  return page
    .getByRole('button')
    .filter({ has: page.getByText(title, { exact: true }) })
    .first()
}

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true })
}

export async function openEntry(page, name) {
  await searchCompendium(page, name)
  await expect(page.getByText(/^\d+ results?$/).visible()).toBeVisible()
  await getRow(page, name).click()
  await expect(getHeading(page, name)).toBeVisible()
}

export function openPageTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click()
}
