import { startBackend, type BackendOptions, type TestBackend } from './backend'
import { createTestDatabase, type TestDatabase } from './database'

/** `backend` is filled before each test, with empty storage, so read it only inside tests. */
type DefineTests = (backend: TestBackend) => void

function describeWithBackend(
  storeKind: 'memory' | 'PostgreSQL',
  title: string,
  defineTests: DefineTests,
  options?: BackendOptions,
): void {
  describe(`${title} (${storeKind})`, () => {
    const backend = {} as TestBackend
    let database: TestDatabase | undefined

    beforeAll(async () => {
      if (storeKind === 'PostgreSQL') database = await createTestDatabase()
    })
    beforeEach(async () => {
      Object.assign(backend, await startBackend({ ...options, database }))
    })
    afterEach(async () => {
      // `close` is absent when set-up failed, and that failure is the one to report.
      await backend.close?.()
      await database?.deleteAllRows()
    })
    afterAll(() => database?.drop())

    defineTests(backend)
  })
}

export function describeOnPostgres(
  title: string,
  defineTests: DefineTests,
  options?: BackendOptions,
): void {
  describeWithBackend('PostgreSQL', title, defineTests, options)
}

/** Runs the same tests against the in-memory stores and against PostgreSQL. */
export function describeOnEachStore(
  title: string,
  defineTests: DefineTests,
  options?: BackendOptions,
): void {
  describeWithBackend('memory', title, defineTests, options)
  describeWithBackend('PostgreSQL', title, defineTests, options)
}
