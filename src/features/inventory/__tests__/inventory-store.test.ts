import { parseTalismanList } from '../../../../core/builds/talismans'
import { listArmorOfPart } from '../../../../core/catalog'
import { createMemoryKeyValueStore } from '../../../../test/app/memory-key-value-store'
import { registerServices } from '../../../services'
import {
  addTalismans,
  listOwnedTalismans,
  loadInventory,
  setArmorExcluded,
  setArmorPinned,
  setCraftedOwned,
  setDecorationCount,
  updateInventory,
  useInventoryStore,
} from '../inventory-store'
import { filterTalismansBySkill } from '../talisman-box'

const { talismans } = parseTalismanList(
  'Attack Boost,1,Agitator,1,,0,1,1,0,1,0,0\nGuard,1,Burst,1,,0,0,0,0,0,0,0\nGuard,1,Agitator,2,,0,0,0,0,0,0,0',
)
const [firstHelm, secondHelm] = listArmorOfPart('head')

beforeEach(async () => {
  registerServices({ keyValueStore: createMemoryKeyValueStore() })
  await loadInventory()
})

test('a new user owns all 183 crafted talismans', () => {
  expect(listOwnedTalismans(useInventoryStore.getState())).toHaveLength(183)
})

test('every field survives a restart', async () => {
  addTalismans(talismans)
  setCraftedOwned(['talisman-1'], false)
  setDecorationCount(['decoration-1'], 0)
  setArmorPinned(firstHelm.id, true)
  setArmorExcluded([secondHelm.id], true)
  updateInventory({ isLowRankOnly: true, isTranscended: true })
  const expectedInventory = useInventoryStore.getState()
  useInventoryStore.setState(useInventoryStore.getInitialState())
  await loadInventory()
  expect(useInventoryStore.getState()).toEqual(expectedInventory)
})

test('pinning a piece replaces the pin on its part', () => {
  setArmorPinned(firstHelm.id, true)
  setArmorPinned(secondHelm.id, true)
  expect(useInventoryStore.getState().pinnedArmorIds).toEqual([secondHelm.id])
})

test('excluding a piece unpins it', () => {
  setArmorPinned(firstHelm.id, true)
  setArmorExcluded([firstHelm.id], true)
  expect(useInventoryStore.getState().pinnedArmorIds).toEqual([])
})

test('a skill search lists the highest level first', () => {
  expect(filterTalismansBySkill(talismans, 'agit')).toEqual([talismans[2], talismans[0]])
})

test('a search for two skills requires both', () => {
  expect(filterTalismansBySkill(talismans, 'guard, agitator')).toEqual([talismans[2]])
})
