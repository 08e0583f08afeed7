import { serializeBuildRecord } from '../../src/storage/builds'
import { createBuild } from '../../test/builds/loadouts'
import { expect, getButton } from './browser'

export const GUEST_BUILD_KEY_PREFIX = 'phone-1/build/guest/'

/** Opens the app as a guest who has saved `namedLoadouts`, the first of them most recently. */
export async function openWithBuilds(page, namedLoadouts, extraEntries = []) {
  const entries = namedLoadouts.map((fields, index) => {
    const build = createBuild({ ...fields, updatedAt: namedLoadouts.length - index })
    const record = { id: build.id, updatedAt: build.updatedAt, build, isDirty: true }
    return [GUEST_BUILD_KEY_PREFIX + build.id, serializeBuildRecord(record)]
  })
  await page.addInitScript(
    (seededEntries) => {
      // Init scripts run again on a reload, which must show what the app stored.
      if (sessionStorage.getItem('seeded')) return
      sessionStorage.setItem('seeded', 'true')
      for (const [key, value] of seededEntries) localStorage.setItem(key, value)
    },
    [...entries, ...extraEntries],
  )
  await page.goto('/')
}

export function getBuildCard(page, name) {
  return page.getByRole('button').and(page.getByTestId('build-card')).filter({ hasText: name })
}

export function getPickerOption(page, name) {
  return page.getByTestId('picker-option').filter({ has: page.getByText(name, { exact: true }) })
}

export async function chooseOption(page, name) {
  await page.getByRole('textbox', { name: 'Search by name or skill' }).fill(name)
  await getPickerOption(page, name).first().click()
}

export function getPieceButton(page, label) {
  return page.getByRole('button', { name: new RegExp(`^${label}:`) })
}

export async function equipPiece(page, label, name) {
  await getPieceButton(page, label).click()
  await chooseOption(page, name)
  await expect(getPieceButton(page, label)).toContainText(name)
}

export async function saveNewBuild(page, name) {
  await getButton(page, 'Save').click()
  const dialog = page.getByRole('dialog', { name: 'Name this build' })
  if (name !== undefined) await dialog.getByRole('textbox').fill(name)
  await getButton(dialog, 'Save').click()
}
