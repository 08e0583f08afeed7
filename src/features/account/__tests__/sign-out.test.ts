import { createMemoryKeyValueStore } from '../../../../test/app/memory-key-value-store'
import { registerServices } from '../../../services'
import { storedSignedOutTokens } from '../../../storage/session'
import { revokeSignedOutSessions } from '../sign-out'

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'))

test('a token that the secure store could not read is revoked by the next call', async () => {
  const api = { request: jest.fn() }
  const secureStore = createMemoryKeyValueStore()
  registerServices({ api, secureStore })
  await storedSignedOutTokens.write(['token'])
  jest.spyOn(secureStore, 'getItem').mockRejectedValueOnce(new Error('keychain is locked'))

  await revokeSignedOutSessions()
  await revokeSignedOutSessions()

  expect(api.request.mock.calls).toEqual([['signOut', {}, 'token']])
})
