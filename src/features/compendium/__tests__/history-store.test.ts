import { createMemoryKeyValueStore } from '../../../../test/app/memory-key-value-store'
import { registerServices } from '../../../services'
import { useToastStore } from '../../feedback/toasts'
import { useHistoryStore } from '../history-store'

const getHistory = useHistoryStore.getState

function resetHistory() {
  useHistoryStore.setState(useHistoryStore.getInitialState())
}

beforeEach(() => {
  registerServices({ keyValueStore: createMemoryKeyValueStore() })
  resetHistory()
})

test('bookmarks survive a restart, even those of an unknown entry', async () => {
  for (const id of ['rey-dau', 'weapon-99999']) getHistory().toggleBookmark(id)
  resetHistory()
  await getHistory().loadHistory()
  expect(getHistory().bookmarkIds).toEqual(['weapon-99999', 'rey-dau'])
})

test('a second toggle removes the bookmark', () => {
  for (const id of ['rey-dau', 'arkveld', 'rey-dau']) getHistory().toggleBookmark(id)
  expect(getHistory().bookmarkIds).toEqual(['arkveld'])
})

test('a revisited page moves to the front of the recent pages', () => {
  for (const id of ['rey-dau', 'arkveld', 'rey-dau']) getHistory().recordVisit(id)
  expect(getHistory().recentIds).toEqual(['rey-dau', 'arkveld'])
})

test('only the last ten pages are kept', () => {
  for (let serial = 1; serial <= 12; serial++) getHistory().recordVisit(`skill-${serial}`)
  expect(getHistory().recentIds.at(-1)).toBe('skill-3')
})

test('a failed save is reported', async () => {
  registerServices({ keyValueStore: { setItem: () => Promise.reject(new Error('Disk full')) } })
  getHistory().toggleBookmark('rey-dau')
  await new Promise(setImmediate)
  expect(useToastStore.getState().toasts).toMatchObject([{ tone: 'error' }])
})
