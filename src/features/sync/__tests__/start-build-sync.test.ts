import { EMPTY_LOADOUT } from '../../../../core/builds'
import { VIEWER } from '../../../../test/app/chat-fixtures'
import { createMemoryKeyValueStore } from '../../../../test/app/memory-key-value-store'
import { registerServices } from '../../../services'
import { beginSession } from '../../account/session-store'
import { useBuildsStore } from '../../builds/builds-store'
import { useConnectionStore } from '../../connection'
import { useToastStore } from '../../feedback/toasts'
import { startBuildSync } from '../start-build-sync'

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'))

async function replyAsFullAccount(name, input) {
  return name === 'pushBuilds'
    ? { cursor: 0, rejectedIds: input.builds.map(({ id }) => id) }
    : { cursor: 0, builds: [], deletions: [], hasMore: false }
}

it('tells the hunter once about each build that the account has no room for', async () => {
  jest.useFakeTimers()
  const keyValueStore = createMemoryKeyValueStore()
  registerServices({
    api: { request: replyAsFullAccount },
    keyValueStore,
    secureStore: keyValueStore,
  })
  await beginSession({ token: 'token', account: VIEWER })
  useConnectionStore.setState({ status: 'online' })
  const messages = []
  useToastStore.subscribe(({ toasts }) => messages.push(toasts.at(-1).message))
  startBuildSync()
  async function saveAndSync(id) {
    const build = await useBuildsStore.getState().saveBuild(id, { ...EMPTY_LOADOUT, name: 'Bow' })
    await jest.runAllTimersAsync()
    return build.id
  }

  const firstId = await saveAndSync(undefined)
  await saveAndSync(firstId)
  await saveAndSync(undefined)

  expect(messages).toEqual([
    expect.stringMatching(/^1 new build will stay on this phone only/),
    expect.stringMatching(/^2 new builds will stay on this phone only/),
  ])
})
