import { array, string } from 'yup'

import { createMemoryKeyValueStore } from '../../../test/app/memory-key-value-store'
import { registerServices } from '../../services'
import { defineStoredValue } from '../stored-value'

const storedName = defineStoredValue({
  key: 'name',
  version: 1,
  schema: string().strict().required(),
})
let keyValueStore

beforeEach(() => {
  keyValueStore = createMemoryKeyValueStore()
  registerServices({ keyValueStore })
})

test('read returns the written value', async () => {
  await storedName.write('Agitator')
  expect(await storedName.read()).toBe('Agitator')
})

test('read migrates a record of an earlier version', async () => {
  await storedName.write('Agitator')
  const storedNames = defineStoredValue({
    key: 'name',
    version: 2,
    schema: array(string()).required(),
    migrations: { 1: (name) => [name] },
  })
  expect(await storedNames.read()).toEqual(['Agitator'])
})

test.each([
  ['invalid JSON', '{"version":1,'],
  ['an unknown version', '{"version":2,"value":"Agitator"}'],
  ['a value of the wrong type', '{"version":1,"value":5}'],
])('a record with %s is copied before it can be replaced', async (_description, text) => {
  await keyValueStore.setItem('name', text)
  expect(await storedName.read()).toBeNull()
  expect(await keyValueStore.getItem('unreadable:name')).toBe(text)
})

describe('after a read rejects', () => {
  beforeEach(async () => {
    await storedName.write('Agitator')
    jest.spyOn(keyValueStore, 'getItem').mockRejectedValueOnce(new Error('database is locked'))
    await expect(storedName.read()).rejects.toThrow('database is locked')
  })

  test.each([
    ['write', () => storedName.write('Burst')],
    ['remove', () => storedName.remove()],
  ])('%s rejects and keeps the record', async (_name, changeRecord) => {
    await expect(changeRecord()).rejects.toThrow('key=name')
    expect(await storedName.read()).toBe('Agitator')
  })

  test('a successful read allows writes again', async () => {
    await storedName.read()
    await storedName.write('Burst')
    expect(await storedName.read()).toBe('Burst')
  })
})
