import { ApiError } from '../../core/contract/errors'
import { expect, test } from '../support/backend'
import { getButton, getVisibleText, openTab } from '../support/browser'
import { captureScreen } from '../support/capture-screen'
import { openRoom } from '../support/chat'

test('a room that loads slowly, then fails', async ({ backend, openPhone }) => {
  const page = await openPhone(await backend.createHunter())
  let rejectRead
  const pendingRead = new Promise((_resolve, reject) => (rejectRead = reject))
  backend.stores.rooms.getLastSequence = () => pendingRead
  await openRoom(page, 'World')
  await expect(getVisibleText(page, 'Loading messages')).toBeVisible()
  await captureScreen(page, 'chat-room-loading')

  rejectRead(new ApiError('internal'))
  await expect(getButton(page, 'Try again')).toBeVisible()
  await captureScreen(page, 'chat-room-error')
})

test('a hub that fails', async ({ backend, openPhone }) => {
  const page = await openPhone(await backend.createHunter())
  await page.route(/\/rooms(\?|$)/, (route) =>
    route.fulfill({ status: 500, json: { error: { code: 'internal' } } }),
  )
  await page.reload()
  await openTab(page, 'Chat')
  await expect(getButton(page, 'Try again')).toBeVisible()
  await captureScreen(page, 'chat-hub-error')
})
