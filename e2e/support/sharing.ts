import { readFileSync } from 'node:fs'

import { getButton } from './browser'

export async function chooseBuildAction(page, buildName, action) {
  await getButton(page, `Options for ${buildName}`).click()
  await getButton(page.getByRole('dialog'), action).click()
}

export async function enterBuildCode(page, text) {
  await getButton(page, 'Import code').click()
  await page.getByRole('textbox', { name: 'Build code' }).fill(text)
}

/** Taps "Save image" and returns the PNG's bytes. */
export async function saveImage(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Save image').click(),
  ])
  return readFileSync(await download.path())
}
