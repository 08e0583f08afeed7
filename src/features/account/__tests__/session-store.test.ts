import { createMemoryKeyValueStore } from '../../../../test/app/memory-key-value-store'
import { getServices, registerServices } from '../../../services'
import { applyAccount, beginSession, restoreSession, useSessionStore } from '../session-store'

const ACCOUNT = { id: 'first', equipped: {}, version: 2 }

async function restartApp() {
  useSessionStore.setState(useSessionStore.getInitialState())
  await restoreSession()
  return useSessionStore.getState()
}

describe('the session store', () => {
  beforeEach(async () => {
    registerServices({
      keyValueStore: createMemoryKeyValueStore(),
      secureStore: createMemoryKeyValueStore(),
    })
    await beginSession({ token: 'secret', account: ACCOUNT })
  })

  it('restores the session and the latest account after a restart', async () => {
    applyAccount({ ...ACCOUNT, version: 3 })
    expect(await restartApp()).toMatchObject({
      status: 'signedIn',
      token: 'secret',
      account: { version: 3 },
    })
  })

  it('keeps the token out of ordinary storage', () => {
    expect(JSON.stringify([...getServices().keyValueStore.entries])).not.toContain('secret')
  })

  it('starts at Welcome after a reinstall that left the token in the keychain', async () => {
    getServices().keyValueStore.entries.clear()
    expect(await restartApp()).toMatchObject({ status: 'welcome', token: null })
  })

  it.each([
    ['an older version', { version: 1 }],
    ['another hunter’s account', { id: 'second', version: 3 }],
  ])('ignores %s', (_description, fields) => {
    applyAccount({ ...ACCOUNT, ...fields })
    expect(useSessionStore.getState().account).toBe(ACCOUNT)
  })
})
