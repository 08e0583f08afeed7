import { getButton } from './browser'

/** From the Optimizer screen. */
export async function openInventoryScreen(page, rowTitle) {
  await getButton(page, 'Search options').click()
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${rowTitle}`) })
    .click()
}

/** From the talisman box. */
export async function pasteTalismanList(page, lines) {
  await getButton(page, 'Paste a list').click()
  await page.evaluate((text) => navigator.clipboard.writeText(text), lines.join('\n'))
  await getButton(page, 'Paste from clipboard').click()
}
