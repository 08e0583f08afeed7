import { startBackend } from '../../test/server/backend'
import { createTestDatabase } from '../../test/server/database'
import { startSmtpListener } from '../../test/server/smtp-listener'
import { waitUntil } from '../../test/server/wait-until'
import { createSmtpMailer } from '../../server/src/mail/smtp-mailer'
import { expect, preparePhoneContext, test as browserTest } from './browser'
import { createStorageState } from './phone'

const APP_START_TIMEOUT_MS = 60_000

/** Each worker has its own database and SMTP listener; each test, a new server and empty tables. */
export const test = browserTest.extend({
  database: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring
    async ({}, provide) => {
      const database = await createTestDatabase()
      await provide(database)
      await database.drop()
    },
    { scope: 'worker' },
  ],

  mailbox: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring
    async ({}, provide) => {
      const listener = await startSmtpListener()
      await provide(listener)
      await listener.close()
    },
    { scope: 'worker' },
  ],

  backend: async ({ database, mailbox }, provide) => {
    const backend = await startBackend({
      database,
      clock: Date,
      mailer: createSmtpMailer(mailbox.url, 'whetstone@example.test'),
      corsOrigin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    })
    backend.servers[0].startTimers()
    await provide(backend)
    await backend.close()
    await database.deleteAllRows()
  },

  /**
   * Opens the app on a phone of its own and returns the page. With a hunter, it is signed in and
   * connected; without, it is a fresh install on Welcome. `path` may carry page settings.
   */
  openPhone: async ({ backend, browser, baseURL }, provide) => {
    const phones = []
    await provide(async (hunter, path = '/') => {
      const storageState = hunter
        ? createStorageState(baseURL, hunter)
        : { cookies: [], origins: [] }
      const context = await browser.newContext({ storageState })
      phones.push({ context, uncaughtErrors: await preparePhoneContext(context) })
      const url = new URL(path, baseURL)
      url.searchParams.set('server', backend.url)
      const countSockets = () => backend.context.hub.getHunterConnections(hunter?.id).size
      const initialSocketCount = countSockets()
      const page = await context.newPage()
      await page.goto(url.href)
      if (hunter)
        await waitUntil(
          () => countSockets() > initialSocketCount,
          'the app to connect',
          APP_START_TIMEOUT_MS,
        )
      return page
    })
    await Promise.all(phones.map(({ context }) => context.close()))
    expect(phones.flatMap(({ uncaughtErrors }) => uncaughtErrors)).toEqual([])
  },
})

export { expect }
