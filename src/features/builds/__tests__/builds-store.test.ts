import { createMemoryKeyValueStore } from '../../../../test/app/memory-key-value-store'
import { createLoadout } from '../../../../test/builds/loadouts'
import { createBuildsStore } from '../create-builds-store'

const BUILD_ID = '3f0c7a52-1d4e-4b6a-9c1e-7a2b5d8e9f01'
const createNamed = (name, fields = {}) => ({
  ...createLoadout('Varianza', 'Gore Helm β'),
  name,
  ...fields,
})

let storage
let nowMs

async function openStore(ownerId = null) {
  const store = createBuildsStore({
    getStorage: () => storage,
    now: () => nowMs++,
    createId: () => crypto.randomUUID(),
  })
  await store.getState().loadBuilds(ownerId)
  return store.getState
}

async function readNames(ownerId) {
  return (await openStore(ownerId))().builds.map(({ name }) => name)
}

beforeEach(() => {
  storage = createMemoryKeyValueStore()
  nowMs = 1_000
})

test('saved builds reopen with the last edited first', async () => {
  const getState = await openStore()
  const first = await getState().addBuild(createNamed('First'))
  await getState().addBuild(createNamed('Second'))
  await getState().saveBuild(first.id, createNamed('First, edited'))
  expect(await readNames()).toEqual(['First, edited', 'Second'])
})

test('a version 1 record opens whole', async () => {
  const build = {
    id: BUILD_ID,
    name: 'Frozen',
    updatedAt: 5,
    weaponId: 'weapon-999999',
    artian: {
      element: 'fire',
      hasThreeMatchingParts: true,
      attackPartCount: 2,
      reinforcements: [{ kind: 'attack', level: 'EX' }],
      setBonusId: 'skill-1',
      groupSkillId: null,
    },
    armorIds: ['armor-1', null, null, null, 'armor-999999'],
    talisman: {
      craftedId: null,
      skills: [{ skillId: 'skill-2', level: 3 }],
      sockets: [{ type: 'weapon', size: 1 }],
    },
    decorations: [{ pieceIndex: 6, slot: 0, decorationId: 'decoration-1' }],
    isTranscended: true,
  }
  storage.entries.set(
    `build/guest/${BUILD_ID}`,
    JSON.stringify({ version: 1, value: { id: BUILD_ID, updatedAt: 5, isDirty: true, build } }),
  )
  expect((await openStore())().builds).toEqual([build])
})

test.each([
  ['truncated', '{"version":1,"val'],
  ['from a later release', '{"version":2,"value":{}}'],
  [
    'of the wrong shape',
    `{"version":1,"value":{"id":"${BUILD_ID}","updatedAt":1,"isDirty":true,"build":{}}}`,
  ],
  ['null', 'null'],
])('a record that is %s hides no other and stays untouched', async (_description, text) => {
  const key = `build/guest/${BUILD_ID}`
  storage.entries.set(key, text)
  await (await openStore())().saveBuild(BUILD_ID, createNamed('Readable'))
  expect((await openStore())()).toMatchObject({
    builds: [{ name: 'Readable' }],
    unreadableIds: [BUILD_ID],
  })
  expect(storage.entries.get(key)).toBe(text)
})

test('an unreadable record is archived before sync replaces it', async () => {
  storage.entries.set(`build/kestrel/${BUILD_ID}`, 'corrupt')
  await (await openStore('kestrel'))().updateRecords('kestrel', () => ({ remove: [BUILD_ID] }))
  expect([...storage.entries]).toEqual([[`unreadable:build/kestrel/${BUILD_ID}`, 'corrupt']])
})

test('a failed write rejects and leaves the list unchanged', async () => {
  const getState = await openStore()
  jest.spyOn(storage, 'multiSet').mockRejectedValueOnce(new Error('disk full'))
  await expect(getState().addBuild(createNamed('Lost'))).rejects.toThrow('disk full')
  expect(getState().builds).toEqual([])
})

test('a failed read is an error, not an empty list', async () => {
  jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('database is locked'))
  expect((await openStore())().status).toBe('error')
})

test('an edit is newer than the version it replaces after the clock goes back', async () => {
  const getState = await openStore()
  const original = await getState().addBuild(createNamed('Build'))
  nowMs = 0
  expect((await getState().saveBuild(original.id, original)).updatedAt).toBe(original.updatedAt + 1)
})

test("deleting a guest's build leaves no record", async () => {
  const getState = await openStore()
  await getState().deleteBuild((await getState().addBuild(createNamed('Build'))).id)
  expect(storage.entries.size).toBe(0)
})

test("deleting an account's build leaves a tombstone to sync", async () => {
  const getState = await openStore('kestrel')
  const { id } = await getState().addBuild(createNamed('Build'))
  await getState().deleteBuild(id)
  expect((await openStore('kestrel'))().records.get(id)).toMatchObject({
    build: null,
    isDirty: true,
  })
})

test("the guest's builds move to the first account that signs in", async () => {
  await (await openStore())().addBuild(createNamed('Guest build'))
  expect([await readNames('kestrel'), await readNames(null), await readNames('wren')]).toEqual([
    ['Guest build'],
    [],
    [],
  ])
})

test("a failed move of the guest's builds is completed by the next load", async () => {
  await (await openStore('kestrel'))().addBuild(createNamed('Account build'))
  await (await openStore())().addBuild(createNamed('Guest build'))
  jest.spyOn(storage, 'multiSet').mockRejectedValueOnce(new Error('disk full'))
  expect((await openStore('kestrel'))().status).toBe('error')
  expect(await readNames('kestrel')).toEqual(['Guest build', 'Account build'])
})
