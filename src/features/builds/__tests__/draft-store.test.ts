import { createMemoryKeyValueStore } from '../../../../test/app/memory-key-value-store'
import { createLoadout } from '../../../../test/builds/loadouts'
import { registerServices } from '../../../services'
import { useBuildsStore } from '../builds-store'
import { useDraftStore } from '../draft-store'

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'))

const getDrafts = useDraftStore.getState
const getBuilds = useBuildsStore.getState
const HELM = createLoadout('Gore Helm β')
const HELM_AND_MAIL = createLoadout('Gore Helm β', 'Gore Mail β')

let keyValueStore

async function restartApp(ownerId = null) {
  useBuildsStore.setState(useBuildsStore.getInitialState())
  useDraftStore.setState(useDraftStore.getInitialState())
  await getBuilds().loadBuilds(ownerId)
  await getDrafts().loadDrafts()
}

function saveNewBuild(name, loadout) {
  getDrafts().openNewBuild()
  getDrafts().applyLoadout(loadout)
  getDrafts().renameDraft(name)
  return getDrafts().saveDraft()
}

beforeEach(async () => {
  keyValueStore = createMemoryKeyValueStore()
  registerServices({ keyValueStore })
  await restartApp()
})

test('an unsaved draft survives a restart', async () => {
  getDrafts().applyLoadout(HELM)
  await restartApp()
  expect(getDrafts().draft.loadout).toEqual(HELM)
})

test('opening another build keeps the edits of the first', async () => {
  const { id } = await saveNewBuild('Gore', HELM)
  getDrafts().applyLoadout(HELM_AND_MAIL)
  await saveNewBuild('Other', HELM)
  getDrafts().openBuild(id)
  expect(getDrafts().draft.loadout).toEqual(HELM_AND_MAIL)
})

test('saving twice updates one build and leaves no unsaved draft', async () => {
  await saveNewBuild('Gore', HELM)
  getDrafts().applyLoadout(HELM_AND_MAIL)
  await getDrafts().saveDraft()
  await restartApp()
  expect([getBuilds().builds, getDrafts().unsavedDrafts]).toMatchObject([[HELM_AND_MAIL], []])
})

test('two saves at once create one build', async () => {
  await Promise.all([saveNewBuild('Gore', HELM), getDrafts().saveDraft()])
  expect(getBuilds().builds).toHaveLength(1)
})

test('a failed save keeps the draft', async () => {
  jest.spyOn(keyValueStore, 'multiSet').mockRejectedValueOnce(new Error('disk full'))
  await expect(saveNewBuild('Gore', HELM)).rejects.toThrow('disk full')
  expect(getDrafts().unsavedDrafts).toMatchObject([{ name: 'Gore', loadout: HELM }])
})

test('undo steps back one edit', () => {
  getDrafts().applyLoadout(HELM)
  getDrafts().applyLoadout(HELM_AND_MAIL)
  getDrafts().applyLoadout(HELM_AND_MAIL)
  getDrafts().undoEdit()
  expect(getDrafts().draft.loadout).toEqual(HELM)
})

test('undoing every edit leaves no unsaved draft', () => {
  getDrafts().applyLoadout(HELM)
  getDrafts().undoEdit()
  expect(getDrafts().unsavedDrafts).toEqual([])
})

test('discarding a draft restores the saved build', async () => {
  const { id } = await saveNewBuild('Gore', HELM)
  getDrafts().applyLoadout(HELM_AND_MAIL)
  getDrafts().discardDraft(id)
  expect(getDrafts().draft.loadout).toEqual(HELM)
})

test('an unedited open build follows a change from another phone', async () => {
  const { id } = await saveNewBuild('Gore', HELM)
  await getBuilds().saveBuild(id, { ...HELM_AND_MAIL, name: 'Synced' })
  expect(getDrafts().draft).toMatchObject({ name: 'Synced', loadout: HELM_AND_MAIL })
})

test('edits to a build deleted on another phone save under a new id', async () => {
  await restartApp('kestrel')
  const { id } = await saveNewBuild('Gore', HELM)
  getDrafts().applyLoadout(HELM_AND_MAIL)
  await getBuilds().deleteBuild(id)
  expect(await getDrafts().saveDraft()).toMatchObject({
    ...HELM_AND_MAIL,
    id: expect.not.stringMatching(id),
  })
})

test("a guest's draft joins the account at sign-in", async () => {
  getDrafts().applyLoadout(HELM)
  await getBuilds().loadBuilds('kestrel')
  expect(getDrafts().draft).toMatchObject({ ownerId: 'kestrel', loadout: HELM })
})

test("the next account does not see the last one's draft", async () => {
  await restartApp('kestrel')
  getDrafts().applyLoadout(HELM)
  await getBuilds().loadBuilds(null)
  await getBuilds().loadBuilds('wren')
  expect(getDrafts().draft).toBeNull()
})

test("erasing an account's drafts keeps those of another account", async () => {
  for (const ownerId of ['wren', 'kestrel']) {
    await restartApp(ownerId)
    getDrafts().applyLoadout(HELM)
  }
  getDrafts().eraseDrafts('kestrel')
  await restartApp()
  expect(getDrafts().unsavedDrafts).toMatchObject([{ ownerId: 'wren' }])
})

test('an edit made during a save survives opening another build', async () => {
  const { multiSet } = keyValueStore
  jest.spyOn(keyValueStore, 'multiSet').mockImplementationOnce((entries) => {
    getDrafts().applyLoadout(HELM_AND_MAIL)
    getDrafts().openNewBuild()
    return multiSet(entries)
  })
  const { id } = await saveNewBuild('Gore', HELM)
  getDrafts().openBuild(id)
  expect(getDrafts().draft.loadout).toEqual(HELM_AND_MAIL)
})
