import { waitUntil } from '../../test/server/wait-until'
import { getButton, openTab } from './browser'

/** Opens Friends or Guild from the Card tab. */
export async function openCardLink(page, title) {
  await openTab(page, 'Card')
  await page.getByRole('button', { name: new RegExp(`^${title}\\b`) }).click()
}

export function searchHunters(scope, text) {
  return scope.getByRole('textbox', { name: 'Hunter ID or Discord name' }).fill(text)
}

export async function chooseMenuItem(page, menuTitle, label) {
  await getButton(page, `Options for ${menuTitle}`).click()
  await page.getByRole('dialog').getByRole('button', { name: label }).click()
}

export function getNotificationBanners(page) {
  return page.getByTestId('system-notification')
}

export function waitForPushToken(backend, hunter) {
  return waitUntil(
    async () => (await backend.stores.sessions.listPushTokens(hunter.id, Date.now()))[0],
    'the app to register for pushes',
  )
}

/** Raises `receive` or `open` on the phone's local push service. */
export function triggerPush(page, event, notification) {
  return page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent('push-trigger', { detail })),
    { event, notification },
  )
}
