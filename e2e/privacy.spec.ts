import { ENDGAME_BUILD_CODE } from '../test/fixtures/endgame-build'
import { expect, test } from './support/backend'
import { getButton, getVisibleText, openTab } from './support/browser'

test('the app contacts no host but its own server', async ({ backend, baseURL, openPhone }) => {
  const hunter = await backend.createHunter()
  const page = await openPhone(hunter, `/build/${ENDGAME_BUILD_CODE}`)
  const origins = new Set<string>()
  const recordOrigin = (connection) => origins.add(new URL(connection.url()).origin)
  page.on('request', recordOrigin)
  page.on('websocket', recordOrigin)

  await page.reload()
  await getButton(page, 'Import').click()
  for (const name of ['Compendium', 'Hunt', 'Chat']) {
    await openTab(page, name)
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible()
  }
  await openTab(page, 'Card')
  await expect(getVisibleText(page, hunter.displayName).first()).toBeVisible()
  await getButton(page, 'Settings').click()
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible()

  // `baseURL` serves the bundle and the assets that a phone has installed.
  expect(origins).toEqual(new Set([baseURL, backend.url, backend.url.replace('http', 'ws')]))
})
