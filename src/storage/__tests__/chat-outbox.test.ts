import { createMemoryKeyValueStore } from '../../../test/app/memory-key-value-store'
import { registerServices } from '../../services'
import { getStoredOutbox } from '../chat-outbox'

const text = { clientId: crypto.randomUUID(), roomId: 'world', body: 'Arkveld?' }
const build = { ...text, body: '', buildCode: 'AQID', uploadId: crypto.randomUUID() }
const reason = 'You were offline for over a minute.'
let keyValueStore

beforeEach(() => {
  keyValueStore = createMemoryKeyValueStore()
  registerServices({ keyValueStore })
})

test('a version 1 outbox keeps its failed and queued messages', async () => {
  const value = [
    { message: text, queuedAt: 1, failure: reason },
    { message: build, queuedAt: 2, failure: null },
  ]
  await keyValueStore.setItem('chat-outbox/kestrel', JSON.stringify({ version: 1, value }))
  expect(await getStoredOutbox('kestrel').read()).toEqual([
    { message: text, queuedAt: 1, failure: { reason, cause: 'transient' } },
    { message: build, queuedAt: 2, failure: null },
  ])
})

test('the cause of a failure is stored', async () => {
  const entries = [{ message: text, queuedAt: 1, failure: { reason, cause: 'content' } }]
  await getStoredOutbox('kestrel').write(entries)
  expect(await getStoredOutbox('kestrel').read()).toEqual(entries)
})
