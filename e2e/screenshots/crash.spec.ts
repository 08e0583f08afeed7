import { test } from '../support/backend'
import { captureScreen } from '../support/capture-screen'
import { crashApp } from '../support/crash'

test('crash screen', async ({ backend, openPhone }) => {
  const page = await openPhone(await backend.createHunter())
  await crashApp(page)
  await captureScreen(page, 'crash')
})
