import { expect, test } from './support/backend'
import { getButton, getVisibleText } from './support/browser'
import { crashApp } from './support/crash'

test('Restart recovers from a crash that a server reply caused', async ({ backend, openPhone }) => {
  const page = await openPhone(await backend.createHunter())
  await crashApp(page)
  await getButton(page, 'Restart').click()
  await expect(getVisibleText(page, 'No builds yet')).toBeVisible()
})
