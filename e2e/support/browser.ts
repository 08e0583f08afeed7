import { expect, test as baseTest } from '@playwright/test'

import { createStorageState } from './phone'

/** Prepares a browser context as one phone. Returns the list that collects its uncaught errors. */
export async function preparePhoneContext(context) {
  const uncaughtErrors = []
  context.on('weberror', (webError) => uncaughtErrors.push(webError.error().stack))
  // When `APP_URL` is a development server, its hot reloads would restart the app mid-test.
  await context.routeWebSocket(/\/(hot|message)$/, () => {})
  return uncaughtErrors
}

/** Starts as a guest, past Welcome. Fails any test in which the app throws an uncaught error. */
export const test = baseTest.extend({
  storageState: ({ baseURL }, provide) => provide(createStorageState(baseURL)),
  context: async ({ context }, provide) => {
    const uncaughtErrors = await preparePhoneContext(context)
    await provide(context)
    expect(uncaughtErrors).toEqual([])
  },
})

export { expect }

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true })
}

/** Unlike `getByText`, ignores inactive tabs, covered screens and closing sheets. */
export function getVisibleText(page, text) {
  return page
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true })
}

export async function openTab(page, name) {
  await page
    .getByRole('tab', { name: new RegExp(`^${name}\\b`) })
    .last()
    .click()
}

export function readClipboard(page) {
  return page.evaluate(() => navigator.clipboard.readText())
}

export function goBack(page) {
  return getButton(page, 'Back').click()
}
