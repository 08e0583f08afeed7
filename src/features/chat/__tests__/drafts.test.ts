import { createMemoryKeyValueStore } from '../../../../test/app/memory-key-value-store'
import { registerServices } from '../../../services'
import { eraseStoredHunterData } from '../../../storage/session'
import {
  appendToChatDraft,
  loadChatDrafts,
  MAX_DRAFT_COUNT,
  setChatDraft,
  useChatDraftStore,
} from '../drafts'

const WORLD_DRAFT = { roomId: 'world', text: 'Anyone for ' }

async function readDrafts(userId) {
  await loadChatDrafts(userId)
  return useChatDraftStore.getState().drafts
}

beforeEach(async () => {
  registerServices({ keyValueStore: createMemoryKeyValueStore() })
  await loadChatDrafts('kestrel')
  setChatDraft(WORLD_DRAFT.roomId, WORLD_DRAFT.text)
})

it('restores a draft at the next sign-in', async () => {
  await loadChatDrafts(null)
  expect(await readDrafts('kestrel')).toEqual([WORLD_DRAFT])
})

it('does not give a draft to a hunter who signs in while it is being read', async () => {
  void loadChatDrafts('kestrel')
  expect(await readDrafts('wren')).toEqual([])
})

it('does not restore a draft that was cleared', async () => {
  setChatDraft('world', '')
  expect(await readDrafts('kestrel')).toEqual([])
})

it('keeps text that is typed while the drafts are being read', async () => {
  const loading = loadChatDrafts('kestrel')
  setChatDraft('EU', 'Hello')
  await loading
  expect(await readDrafts('kestrel')).toEqual([{ roomId: 'EU', text: 'Hello' }, WORLD_DRAFT])
})

it('appends an edited message without replacing the draft', async () => {
  appendToChatDraft('world', 'Arkveld?')
  expect(await readDrafts('kestrel')).toEqual([{ roomId: 'world', text: 'Anyone for \nArkveld?' }])
})

it('drops the least recently edited draft past the limit', async () => {
  const roomIds = Array.from({ length: MAX_DRAFT_COUNT }, (_, index) => `party:${index}`)
  for (const roomId of roomIds) setChatDraft(roomId, 'gg')
  expect((await readDrafts('kestrel')).map(({ roomId }) => roomId)).toEqual(roomIds.reverse())
})

it('erases the drafts with the account', async () => {
  await eraseStoredHunterData('kestrel')
  expect(await readDrafts('kestrel')).toEqual([])
})
