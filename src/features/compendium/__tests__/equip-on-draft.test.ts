import { listArmorSets } from '../../../../core/catalog'
import { createMemoryKeyValueStore } from '../../../../test/app/memory-key-value-store'
import { registerServices } from '../../../services'
import { useDraftStore } from '../../builds/draft-store'
import { equipOnDraft } from '../equip-on-draft'

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'))

test('a whole set is equipped in one undo step', () => {
  registerServices({ keyValueStore: createMemoryKeyValueStore() })
  const { armorIds } = listArmorSets().find(({ name }) => name === 'Gore β')
  equipOnDraft(armorIds)
  expect(useDraftStore.getState()).toMatchObject({
    draft: { loadout: { armorIds } },
    undoStack: [expect.anything()],
  })
})
